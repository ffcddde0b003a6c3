import type { UpstreamNode } from './upstream-node'

/** Blocks propagate with a delay, so a node this far behind the tip is still in sync. */
export const IN_SYNC_LAG_BLOCKS = 1

/** Online nodes, then slow ones, each group in the order of `nodes`. */
export function filterUsableNodes(
	nodes: readonly UpstreamNode[]
): UpstreamNode[] {
	return [
		...nodes.filter(node => node.health.state.status === 'online'),
		...nodes.filter(node => node.health.state.status === 'slow')
	]
}

/** The usable nodes: highest height first, within `IN_SYNC_LAG_BLOCKS`, then lowest ping. */
export function rankNodes(
	nodes: readonly UpstreamNode[],
	tipHeight: number
): UpstreamNode[] {
	const getLag = (node: UpstreamNode) =>
		Math.max(
			IN_SYNC_LAG_BLOCKS,
			tipHeight - (node.health.state.height ?? 0)
		)
	const getPingMs = (node: UpstreamNode) => node.health.state.pingMs ?? 0
	return filterUsableNodes(
		[...nodes].sort(
			(first, second) =>
				getLag(first) - getLag(second) ||
				getPingMs(first) - getPingMs(second)
		)
	)
}
