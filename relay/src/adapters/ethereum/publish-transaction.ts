import { decodeEthereumTransaction } from '@sealpost/core'
import { z } from 'zod'

import { assertReply } from '../assert-reply'
import { type JsonRpc, parseResult } from '../coins/json-rpc'
import { createUnknownOutcomeError, settleRefusal } from '../settle-refusal'

import { wordSchema } from './ethereum-reply.schema'

const DUPLICATE_PATTERN = /already ?(known|imported)|\bknown transaction/i

/** Verdicts on the transaction. Error codes differ between implementations, so the message decides. */
const REFUSAL_PATTERNS = [
	/nonce too (low|high)/i,
	/underpriced/i,
	/insufficient funds/i,
	/less than block base fee/i,
	/max priority fee per gas higher than max fee/i,
	/gas price below minimum/i,
	/intrinsic gas too (low|high)/i,
	/exceeds (block gas limit|the configured cap)/i,
	/invalid (sender|signature|chain ?id)/i,
	/oversized data/i
]

export async function publishTransaction(
	rpc: JsonRpc,
	rawTx: string
): Promise<void> {
	const { id } = decodeEthereumTransaction(rawTx)
	const reply = await rpc.sendCall(['eth_sendRawTransaction', rawTx])
	if (!reply.error)
		return assertReply(
			parseResult(reply, wordSchema) === id,
			'hold the broadcast id'
		)

	const { message } = reply.error
	if (DUPLICATE_PATTERN.test(message)) return
	if (!REFUSAL_PATTERNS.some(pattern => pattern.test(message)))
		throw createUnknownOutcomeError()
	// `nonce too low` is also the reply to a mined duplicate.
	await settleRefusal(message, () =>
		rpc.fetchResult(
			['eth_getTransactionByHash', id],
			z.object({ hash: z.literal(id) }).nullable()
		)
	)
}
