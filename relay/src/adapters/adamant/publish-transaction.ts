import { admTransactionSchema, calculateTransactionId } from '@sealpost/core'
import { z } from 'zod'

import { assertReply } from '../assert-reply'
import { createUnknownOutcomeError, settleRefusal } from '../settle-refusal'

import { findTransaction } from './find-transaction'
import type { NodeApi } from './node-api'

const DUPLICATE_PATTERN = /^Transaction is already (processed|confirmed)/

/**
 * Errors that are verdicts on the transaction. Any other error leaves the outcome
 * open: a node forwards a transaction to its peers before it finds its pool full.
 */
const REFUSAL_PATTERNS = [
	/^Account does not have enough ADM/,
	/^Transaction timestamp is /,
	/^Failed to (validate|verify) /,
	/^(Invalid|Missing|Unknown) /,
	/^Object didn't pass validation/,
	/^(Message|Value) (must not be blank|is too long)/,
	/^Sender does not have a second signature/
]

const acceptanceSchema = z.object({ transactionId: z.string() })

/** `rawTx` must be the JSON of a signed transaction, which the relay checks on receipt. */
export async function publishTransaction(
	api: NodeApi,
	rawTx: string
): Promise<void> {
	// The schema removes unsigned fields that the node would act on, such as `signatures`.
	const transaction = admTransactionSchema.parse(JSON.parse(rawTx))
	const id = calculateTransactionId(transaction)
	const reply = await api.sendRequest({
		path: '/transactions/process',
		json: { transaction },
		schema: acceptanceSchema
	})
	if (reply.success)
		return assertReply(
			reply.value.transactionId === id,
			'hold the broadcast id'
		)

	const { error } = reply
	if (DUPLICATE_PATTERN.test(error)) return
	if (!REFUSAL_PATTERNS.some(pattern => pattern.test(error)))
		throw createUnknownOutcomeError()
	// A node checks the timestamp and the balance before it checks for a duplicate.
	await settleRefusal(error, () => findTransaction(api, id))
}
