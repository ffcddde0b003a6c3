import { filterUsableNodes } from './rank-nodes'
import type { UpstreamNode } from './upstream-node'

/** Extrapolates from the median clock of `nodes`, so that one wrong clock has no effect. */
export function estimateNetworkTimeMs(
	nodes: readonly UpstreamNode[]
): number | null {
	const usableNodes = filterUsableNodes(nodes)
	const offsetsMs = (usableNodes.length > 0 ? usableNodes : nodes)
		.flatMap(node => node.health.state.clockOffsetMs ?? [])
		.sort((first, second) => first - second)
	const medianOffsetMs = offsetsMs[Math.floor((offsetsMs.length - 1) / 2)]
	return medianOffsetMs === undefined ? null : Date.now() + medianOffsetMs
}
