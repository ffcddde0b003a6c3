import type { NodeError } from '../adapters/node-error'

import type { RequestScope } from './request-scope.type'
import { summarizeNodeErrors } from './summarize-node-errors'

/** A registration does not propagate, so every usable node receives it. Resolves when one accepts it. */
export async function registerPublicKey(
	publicKey: string,
	{ clientId, clientKey, selection, service }: RequestScope
): Promise<void> {
	const nodes = await selection.getUsableNodes(service.pool)
	const registrations = nodes
		.filter(node => node.adapter.registerPublicKey)
		.map(node =>
			node.sendRequest({
				priority: 'write',
				clientId,
				clientKey,
				call: async signal =>
					node.adapter.registerPublicKey?.(publicKey, signal)
			})
		)
	await Promise.any(registrations).catch((error: AggregateError) => {
		throw summarizeNodeErrors(error.errors as NodeError[])
	})
	service.revision += 1
}
