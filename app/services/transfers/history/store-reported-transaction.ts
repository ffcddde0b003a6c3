import type { CoinTransaction } from '@sealpost/core'

import type { CoinNetwork, ExternalCoin } from '@/types/wallet.type'

import type { DatabaseTransaction } from '@/services/database/database.service'

import { getTransactionSpendKeys } from '../spend-keys'
import { findRecordsByHash } from '../storage/transfer-queries'
import type { TransferWriter } from '../storage/transfer-writer'
import { describePayment } from '../tracking/describe-payment'
import { markConflicts } from '../tracking/mark-conflicts'
import { applyHistoryLookup } from '../tracking/resolve-history-record'
import {
	createRecordDefaults,
	formatWalletTransferId
} from '../transfer-defaults'
import type { CoinRecord, HistoryRecord } from '../transfer-record.type'

interface TransactionReport {
	coin: ExternalCoin
	network: CoinNetwork
	walletAddress: string
	reported: CoinTransaction
	/** `null` for a push, which can be late: its row stays pending until a lookup. */
	tipHeight: number | null
	nowMs: number
}

function createHistoryRecord({
	coin,
	network,
	walletAddress,
	reported,
	tipHeight,
	nowMs
}: TransactionReport): HistoryRecord | null {
	const payment = describePayment(coin, walletAddress, reported)
	if (!payment) return null
	const hash = reported.id
	const record: HistoryRecord = {
		...createRecordDefaults(),
		...payment,
		origin: 'history',
		id: formatWalletTransferId({ coin, hash, walletAddress }),
		coin,
		network,
		hash,
		walletAddress,
		timeMs: reported.blockTimeMs ?? nowMs,
		attempts: [{ hash, spendKeys: getTransactionSpendKeys(reported) }],
		unseenSinceMs: null
	}
	return tipHeight === null
		? record
		: applyHistoryLookup(record, { transaction: reported, tipHeight })
}

function isListedBy(
	record: CoinRecord,
	{ coin, walletAddress, reported }: TransactionReport
): boolean {
	const representsTransaction =
		record.origin === 'signed' || record.hash === reported.id
	return (
		representsTransaction &&
		record.coin === coin &&
		record.walletAddress === walletAddress
	)
}

function isRecordOutdated(
	record: CoinRecord,
	reported: CoinTransaction
): boolean {
	const isUnseen =
		record.failure?.code === 'rejected' ||
		(record.origin !== 'signed' && record.unseenSinceMs !== null)
	return (
		isUnseen ||
		record.hash !== reported.id ||
		record.height !== reported.height ||
		record.blockHash !== reported.blockHash
	)
}

/**
 * Adds a transaction of a history page or a push to the wallet, unless a row
 * already stands for it. Returns the records that need a check: only a lookup
 * changes an existing row, so a late or repeated report cannot regress it.
 */
export async function storeReportedTransaction(
	writer: TransferWriter,
	transaction: DatabaseTransaction,
	report: TransactionReport
): Promise<CoinRecord[]> {
	const { network, reported } = report
	const knownRecords = await findRecordsByHash(
		transaction,
		network,
		reported.id
	)
	const newRecord = knownRecords.some(record => isListedBy(record, report))
		? null
		: createHistoryRecord(report)
	if (newRecord) await writer.saveRecord(transaction, newRecord)
	return [
		...knownRecords.filter(
			record =>
				record.tracking !== 'backlog' &&
				isRecordOutdated(record, reported)
		),
		...(newRecord?.tracking ? [newRecord] : []),
		...(await markConflicts(writer, transaction, network, reported))
	]
}
