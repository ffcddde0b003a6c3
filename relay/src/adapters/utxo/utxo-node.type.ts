import type { QueryResult, UtxoTransaction } from '@sealpost/core'

import type { ChainBlock } from '../node-adapter.type'

export type HistoryPage = Omit<QueryResult<'history'>, 'height'>
export type UnspentOutput = QueryResult<'unspent_outputs'>['outputs'][number]

export type SubmissionReply =
	| { isAccepted: true; id: string }
	/** `code` is Bitcoin Core's RPC error code, or `null` when the reply has none. */
	| { isAccepted: false; code: number | null; message: string }

/**
 * One node's API for the duration of one adapter call. Addresses and ids are already
 * validated, and `tipHeight` is the result of a preceding `readHeight`.
 */
export interface UtxoNode {
	readHeight(): Promise<number>
	readBlockHash(height: number): Promise<string>
	readBlock(height: number, hash: string): Promise<ChainBlock>
	/** `poolChange` is the signed sum of the pool transactions. */
	readBalance(
		address: string
	): Promise<{ confirmed: bigint; poolChange: bigint }>
	readUnspentOutputs(
		address: string,
		tipHeight: number
	): Promise<UnspentOutput[]>
	readHistory(request: {
		address: string
		cursor?: string
		tipHeight: number
	}): Promise<HistoryPage>
	findTransaction(
		id: string,
		tipHeight: number
	): Promise<UtxoTransaction | null>
	findRawTransaction(id: string): Promise<string | null>
	submitTransaction(rawTx: string): Promise<SubmissionReply>
}
