import type { Coin } from '@sealpost/core'

import type { Observable, Unsubscribe } from '@/types/subscription.type'

import type { MessagingService } from '@/services/messaging/messaging.type'
import { createRatesService } from '@/services/rates/rates.service'
import { createSerialTask } from '@/services/session/serial-task'
import type { SessionContext } from '@/services/session/session-context.type'
import { createRawTransactions } from '@/services/transfers/raw-transactions'
import { rethrowAsTransferError } from '@/services/transfers/sending/convert-to-transfer-error'
import { createTransferWriter } from '@/services/transfers/storage/transfer-writer'
import { createTransferService } from '@/services/transfers/transfers.service'

import { createAddressWatcher } from './address-watcher'
import { createKeyring } from './keyring'
import { createOwnAddressRecords } from './own-address-records'
import { createPublishedAddresses } from './published-addresses'
import { COIN_NETWORKS } from './wallets.constant'
import type { WalletPreferences, WalletService } from './wallets.type'

/** A changed balance then triggers a read of the history. */
const POOL_POLL_INTERVAL_MS = 15_000

export function createWalletService(
	context: SessionContext,
	messaging: MessagingService,
	preferences: Observable<WalletPreferences>
): WalletService {
	const { appState, clock, emitEvent, relay, scope } = context
	const rates = createRatesService(context)
	const keyring = createKeyring(context, preferences)
	const watcher = createAddressWatcher(context, keyring, reading =>
		handleBalanceRead(reading)
	)
	const publishedAddresses = createPublishedAddresses(clock, messaging)
	const ownRecords = createOwnAddressRecords({
		context,
		ledger: messaging,
		keyring,
		publishedAddresses,
		onAddressPublished: (network, address) =>
			scope.runInBackground('watch_address', () =>
				watcher.watchAddress(network, address)
			)
	})
	const transferContext = {
		...context,
		messaging,
		keyring,
		ownRecords,
		publishedAddresses,
		rawTransactions: createRawTransactions(context),
		writer: createTransferWriter(emitEvent)
	}
	const {
		start: startTransfers,
		handleBalanceRead,
		...transferMethods
	} = createTransferService(
		transferContext,
		coin => void watcher.refreshCoin(coin)
	)
	const watchTask = createSerialTask(
		scope,
		'watch_addresses',
		watcher.watchActiveAddresses
	)

	messaging.addLedgerObserver((transaction, { records }) =>
		ownRecords.storeLedgerRecords(transaction, records)
	)

	function watchWallet(coin: Coin): Unsubscribe {
		let cancelPoll = scope.scheduleTimeout(
			pollBalance,
			POOL_POLL_INTERVAL_MS
		)
		function pollBalance(): void {
			// The relay pushes ADM transactions from the pool.
			if (coin !== 'ADM' && appState.getValue() === 'active')
				void watcher.refreshCoin(coin)
			cancelPoll = scope.scheduleTimeout(
				pollBalance,
				POOL_POLL_INTERVAL_MS
			)
		}
		return () => cancelPoll()
	}

	return {
		...transferMethods,
		start() {
			scope.addCleanup(
				relay.addListener('resync', ({ network }) => {
					if (network !== 'ADM') void watcher.refreshNetwork(network)
				})
			)
			scope.addCleanup(preferences.subscribe(watchTask.requestRun))
			watchTask.requestRun()
			ownRecords.start()
			startTransfers()
			rates.start()
		},
		async refreshWallets() {
			// Each part reports its failure as an event.
			await Promise.allSettled([
				rates.refreshRates(),
				messaging.refreshAdmBalance(),
				watcher.refreshAll()
			])
		},
		watchWallet,
		exportKeys: keyring.exportKeys,
		async refreshAddressRecords() {
			await Promise.all(
				COIN_NETWORKS.map(ownRecords.refreshRecord)
			).catch(rethrowAsTransferError)
		},
		publishAddresses: networks =>
			ownRecords.publishAddresses(networks).catch(rethrowAsTransferError)
	}
}
