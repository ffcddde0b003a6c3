import type { ReportedAdmTransaction } from '@sealpost/core'
import { z } from 'zod'

import { assertReply } from '../assert-reply'

import type { NodeApi } from './node-api'
import {
	confirmedTransactionSchema,
	poolTransactionSchema
} from './node-transaction.schema'

interface Stage {
	path: string
	query: Record<string, number>
	schema: z.ZodType<{ transaction: ReportedAdmTransaction }>
}

const poolReplySchema = z.object({ transaction: poolTransactionSchema })

/** In the order in which a transaction passes them, so a move between two requests is not missed. */
const STAGES: readonly Stage[] = [
	{ path: '/transactions/queued/get', query: {}, schema: poolReplySchema },
	{
		path: '/transactions/unconfirmed/get',
		query: {},
		schema: poolReplySchema
	},
	{
		path: '/transactions/get',
		query: { returnAsset: 1 },
		schema: z.object({ transaction: confirmedTransactionSchema })
	}
]

export async function findTransaction(
	api: NodeApi,
	id: string
): Promise<ReportedAdmTransaction | null> {
	for (const { path, query, schema } of STAGES) {
		const reply = await api.findValue(
			{ path, query: { id, ...query }, schema },
			'Transaction not found'
		)
		if (!reply) continue
		assertReply(reply.transaction.id === id, 'hold the requested id')
		return reply.transaction
	}
	return null
}
