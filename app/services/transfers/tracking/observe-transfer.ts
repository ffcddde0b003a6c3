import { formatOutpoint } from '@sealpost/core'

import { getCurrentTimeMs } from '@/services/wallets/get-current-time'

import { conflictsWithEveryAttempt, formatNonceKey } from '../spend-keys'
import type { TransferContext } from '../transfer-context.type'
import type { CoinRecord } from '../transfer-record.type'
import { TransferError } from '../transfer.error'

import {
	type LookupResult,
	type Observation,
	lookUpTransaction
} from './observation'
import { verifyUtxoConflict } from './verify-utxo-conflict'

async function readSpendKeys(
	{ rawTransactions }: TransferContext,
	{ network }: CoinRecord,
	hash: string
): Promise<string[]> {
	if (network !== 'ETH')
		return (
			await rawTransactions.getUtxoTransaction(network, hash)
		).inputs.map(formatOutpoint)
	const { from, nonce } = await rawTransactions.getEthereumTransaction(hash)
	return [formatNonceKey(from, nonce)]
}

/** A conflict releases the inputs or the nonce, so its spend keys come from bytes that hash to `conflictHash`. */
async function findConflict(
	context: TransferContext,
	record: CoinRecord
): Promise<LookupResult | null> {
	const { conflictHash, network } = record
	if (
		conflictHash === null ||
		record.attempts.some(({ hash }) => hash === conflictHash)
	)
		return null
	const { transaction, tipHeight } = await lookUpTransaction(
		context.relay,
		network,
		conflictHash
	)
	if (!transaction) return null
	const spendKeys = await readSpendKeys(context, record, conflictHash)
	if (!conflictsWithEveryAttempt(record, spendKeys)) return null
	// An Ethereum spend key names the sender, which is recovered from the signature.
	const isAuthentic =
		network === 'ETH' ||
		record.origin !== 'signed' ||
		(await verifyUtxoConflict(context, record, { network, conflictHash }))
	return isAuthentic ? { transaction, tipHeight } : null
}

export async function observeTransfer(
	context: TransferContext,
	record: CoinRecord
): Promise<Observation> {
	const lookupResults = new Map<string, LookupResult>()
	for (const { hash } of record.attempts) {
		const { transaction, tipHeight } = await lookUpTransaction(
			context.relay,
			record.coin,
			hash
		)
		const isMined = transaction !== null && transaction.height !== null
		if (
			hash === record.hash &&
			!isMined &&
			record.height !== null &&
			tipHeight < record.height
		) {
			throw new TransferError(
				'invalid_relay_data',
				`node height ${tipHeight} lags behind the transaction's height ${record.height}`
			)
		}
		if (transaction) lookupResults.set(hash, { transaction, tipHeight })
	}
	const hasMinedAttempt = [...lookupResults.values()].some(
		({ transaction }) => transaction.height !== null
	)
	const conflict = hasMinedAttempt
		? null
		: await findConflict(context, record)
	return { lookupResults, conflict, nowMs: await getCurrentTimeMs(context) }
}
