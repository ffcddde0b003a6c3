import { convertToUnixTimeMs, heightSchema } from '@sealpost/core'
import { z } from 'zod'

import type { NodeStatus } from '../node-adapter.type'
import { NodeError } from '../node-error'

import type { NodeApi } from './node-api'

const statusSchema = z.object({
	/** Seconds since the ADAMANT epoch. */
	nodeTimestamp: z.int32(),
	/** The same in milliseconds; an older node omits it. */
	nodeTimestampMs: z.int().optional(),
	loader: z.object({ loaded: z.boolean() }),
	network: z.object({ height: heightSchema, nethash: z.string() })
})

const heightReplySchema = z.object({ height: heightSchema })

export async function readStatus(
	api: NodeApi,
	admNethash: string
): Promise<NodeStatus> {
	const { nodeTimestamp, nodeTimestampMs, loader, network } =
		await api.fetchValue({ path: '/node/status', schema: statusSchema })
	if (network.nethash !== admNethash)
		throw new NodeError('wrong_network', `nethash is not ${admNethash}`)
	if (!loader.loaded)
		throw new NodeError('unavailable', 'node is loading its blockchain')
	return {
		height: network.height,
		timeMs:
			convertToUnixTimeMs(0) + (nodeTimestampMs ?? nodeTimestamp * 1000)
	}
}

export async function readHeight(api: NodeApi): Promise<number> {
	const { height } = await api.fetchValue({
		path: '/blocks/getHeight',
		schema: heightReplySchema
	})
	return height
}
