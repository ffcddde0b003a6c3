import { type Coin, isAdmTransaction } from '@sealpost/core'

import type { BalanceReading } from '@/services/wallets/balance-reader'
import type { WalletService } from '@/services/wallets/wallets.type'

import { createHistoryPager } from './history/history-pager'
import { createHistorySync } from './history/history-sync'
import { rethrowAsTransferError } from './sending/convert-to-transfer-error'
import { createSendService } from './sending/send.service'
import { convertToTransfer } from './storage/convert-to-transfer'
import {
	findRecord,
	findReferencedRecords,
	isCoinRecord
} from './storage/transfer-queries'
import { storeAdmPayment } from './store-adm-payment'
import { storeClaim } from './store-claim'
import { createTransferTracker } from './tracking/transfer-tracker'
import type { TransferContext } from './transfer-context.type'
import type { CoinRecord } from './transfer-record.type'

type TransferMethodName =
	| 'loadHistory'
	| 'loadOlderHistory'
	| 'loadMessageTransfers'
	| 'recheckTransfer'
	| 'quoteTransfer'
	| 'quoteReplacement'
	| 'submitTransfer'
	| 'sendTransferAgain'

export interface TransferService extends Pick<
	WalletService,
	TransferMethodName
> {
	start(): void
	handleBalanceRead(reading: BalanceReading): void
}

/** Nodes drop old transactions from their index, so a lookup could undo a final outcome. */
function canChange({ tracking, failure }: CoinRecord): boolean {
	// The partner's address records can have been incomplete.
	const dependsOnRecords =
		failure?.code === 'mismatch' &&
		(failure.mismatch === 'sender' || failure.mismatch === 'recipient')
	return (
		tracking !== null || failure?.code === 'not_found' || dependsOnRecords
	)
}

/** `onBalanceChange` reports that a transaction has changed a coin's balance. */
export function createTransferService(
	context: TransferContext,
	onBalanceChange: (coin: Coin) => void
): TransferService {
	const { database, emitEvent, messaging, relay, scope } = context
	const tracker = createTransferTracker(context, reportBalanceChange)
	const historySync = createHistorySync(context, tracker, reportBalanceChange)
	const { clearCache, ...sendMethods } = createSendService(
		context,
		tracker,
		record => onBalanceChange(record.coin)
	)

	function reportBalanceChange(coin: Coin): void {
		clearCache()
		onBalanceChange(coin)
	}

	messaging.addLedgerObserver(async (transaction, { payments }) => {
		for (const payment of payments) {
			const { content } = payment
			if (content.kind === 'adm_transfer')
				await storeAdmPayment(context, transaction, payment, content)
			else
				await storeClaim(context, tracker, transaction, {
					...payment,
					content
				})
		}
	})

	return {
		...sendMethods,
		...createHistoryPager(context, historySync),
		start() {
			tracker.start()
			scope.addCleanup(relay.addListener('resync', clearCache))
			scope.addCleanup(
				relay.addListener('transaction', ({ coin, transaction }) => {
					if (coin === 'ADM' || isAdmTransaction(transaction)) return
					scope.runInBackground('store_push', () =>
						historySync.storePush(coin, transaction)
					)
					reportBalanceChange(coin)
				})
			)
		},
		handleBalanceRead({ coin, address, ...balance }) {
			if (coin !== 'ADM')
				scope.runInBackground('sync_history', () =>
					historySync.syncAfterBalanceChange(
						{ coin, address },
						balance
					)
				)
		},
		loadMessageTransfers: messageIds =>
			database.runRead(async sql => {
				const records = await findReferencedRecords(
					sql,
					'message',
					messageIds
				)
				emitEvent({
					type: 'transfers/loaded',
					payload: { transfers: records.map(convertToTransfer) }
				})
				// A card on the screen does not wait for its turn in the backlog.
				records
					.filter(isCoinRecord)
					.filter(record => record.tracking === 'backlog')
					.forEach(tracker.requestCheck)
			}),
		async recheckTransfer(transferId) {
			const record = await database.runRead(sql =>
				findRecord(sql, transferId)
			)
			if (isCoinRecord(record) && canChange(record))
				await tracker.runCheck(record).catch(rethrowAsTransferError)
		}
	}
}
