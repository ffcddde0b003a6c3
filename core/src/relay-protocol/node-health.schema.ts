import { z } from 'zod'

import { heightSchema, networkSchema } from './primitive.schema'

/** A node is `slow` when it is more than this many blocks behind the tip. */
export const MAX_NODE_LAG_BLOCKS = 10

export const nodeHealthSchema = z.object({
	/** `${network}:${url}` */
	id: z.string(),
	network: networkSchema,
	url: z.string(),
	/** The client named this node; it is not in the operator's list and has no feed. */
	isCustom: z.boolean(),
	status: z.enum(['online', 'slow', 'offline']),
	pingMs: z.number().nonnegative().nullable(),
	height: heightSchema.nullable()
})
export type NodeHealth = z.infer<typeof nodeHealthSchema>

export function getNodeId(node: Pick<NodeHealth, 'network' | 'url'>): string {
	return `${node.network}:${node.url}`
}
