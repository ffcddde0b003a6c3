import type { CoinTransaction } from '@sealpost/core'

import type { CoinNetwork } from '@/types/wallet.type'

import type { DatabaseTransaction } from '@/services/database/database.service'

import {
	conflictsWithEveryAttempt,
	getTransactionSpendKeys
} from '../spend-keys'
import {
	findReferencedRecords,
	isCoinRecord
} from '../storage/transfer-queries'
import type { TransferWriter } from '../storage/transfer-writer'
import type { CoinRecord } from '../transfer-record.type'

/** Notes `reported` on the unsettled records that share an input or the nonce with it. Returns those to check. */
export async function markConflicts(
	writer: TransferWriter,
	transaction: DatabaseTransaction,
	network: CoinNetwork,
	reported: CoinTransaction
): Promise<CoinRecord[]> {
	const spendKeys = getTransactionSpendKeys(reported)
	const records = await findReferencedRecords(
		transaction,
		'spend_key',
		spendKeys
	)
	const conflictingRecords = records
		.filter(isCoinRecord)
		.filter(
			record =>
				record.network === network &&
				record.attempts.every(({ hash }) => hash !== reported.id) &&
				conflictsWithEveryAttempt(record, spendKeys)
		)
		// A mined conflict supersedes one in the pool, never the reverse.
		.filter(
			record =>
				record.conflictHash !== reported.id &&
				(record.conflictHash === null || reported.height !== null)
		)
	for (const record of conflictingRecords)
		await writer.saveRecord(transaction, {
			...record,
			conflictHash: reported.id
		})
	return conflictingRecords
}
