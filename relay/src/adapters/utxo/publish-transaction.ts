import { assertReply } from '../assert-reply'
import type { HttpReply } from '../http-client'
import { createUnknownOutcomeError, settleRefusal } from '../settle-refusal'

import type { SubmissionReply, UtxoNode } from './utxo-node.type'

const ALREADY_MINED_CODE = -27
/** An undecodable transaction, a failed verification and a policy violation. */
const REFUSAL_CODES = [-22, -25, -26]
/** Nodes forked before Bitcoin Core 0.16 can report a duplicate as a policy violation. */
const DUPLICATE_PATTERN = /txn-already-(in-mempool|known)/
/** Matches `RPC error -26: dust`, `"code":-26`, `Code:-26` and `(code -26)`. */
const EMBEDDED_CODE_PATTERN = /(?:code"?|RPC error)[: ]+(-\d{1,5})/i

/** Esplora and Insight pass the error of their Core node on as text. */
export function convertTextRejection({
	status,
	text
}: HttpReply): SubmissionReply {
	const code =
		status === 400 ? EMBEDDED_CODE_PATTERN.exec(text)?.[1] : undefined
	return {
		isAccepted: false,
		code: code === undefined ? null : Number(code),
		message: text
	}
}

export async function publishTransaction(
	node: UtxoNode,
	{ id, rawTx }: { id: string; rawTx: string }
): Promise<void> {
	const reply = await node.submitTransaction(rawTx)
	if (reply.isAccepted)
		return assertReply(reply.id === id, 'hold the broadcast id')

	const { code, message } = reply
	if (code === ALREADY_MINED_CODE) return
	if (code === null || !REFUSAL_CODES.includes(code))
		throw createUnknownOutcomeError()
	if (DUPLICATE_PATTERN.test(message)) return
	// A mined transaction whose outputs are all spent is refused for its missing inputs.
	await settleRefusal(message, () => node.findRawTransaction(id))
}
