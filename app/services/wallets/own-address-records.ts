import { ADDRESS_RECORD_KEYS, normalizeAddress } from '@sealpost/core'

import type { SqlExecutor } from '@/types/storage.type'
import type { CoinNetwork, OwnAddressRecord } from '@/types/wallet.type'

import type { DatabaseTransaction } from '@/services/database/database.service'
import type { AdmLedger, OwnRecord } from '@/services/messaging/adm-ledger.type'
import { createSerialTask } from '@/services/session/serial-task'
import type { SessionContext } from '@/services/session/session-context.type'

import type { Keyring } from './keyring'
import type { PublishedAddresses } from './published-addresses'
import { COIN_NETWORKS } from './wallets.constant'

/** An exchanger refunds no deposit from an address whose record has fewer blocks above it. */
const REQUIRED_RECORD_DEPTH = 2
const DEPTH_POLL_INTERVAL_MS = 3000

interface RecordRow {
	address: string | null
	height: number | null
}

interface OwnAddressRecordDependencies {
	context: SessionContext
	ledger: AdmLedger
	keyring: Keyring
	publishedAddresses: PublishedAddresses
	/** Receives the address of every record that is read. */
	onAddressPublished(network: CoinNetwork, address: string): void
}

export interface OwnAddressRecords {
	start(): void
	/** The result can be a minute old. Rejects with `RelayError`. */
	getRecord(network: CoinNetwork): Promise<OwnAddressRecord>
	refreshRecord(network: CoinNetwork): Promise<OwnAddressRecord>
	publishAddresses(networks: readonly CoinNetwork[]): Promise<void>
	storeLedgerRecords(
		transaction: DatabaseTransaction,
		records: readonly OwnRecord[]
	): Promise<void>
}

async function findNewestRow(
	sql: SqlExecutor,
	network: CoinNetwork
): Promise<RecordRow | undefined> {
	const [row] = await sql.selectRows<RecordRow>(
		'SELECT address, height FROM own_address_records WHERE record_key = ? ORDER BY height IS NULL DESC, height DESC, time_ms DESC LIMIT 1',
		[ADDRESS_RECORD_KEYS[network]]
	)
	return row
}

/** The ledger knows a pending record; the node knows those that a restore has not reached. */
function pickNewest(
	stored: RecordRow | undefined,
	published: RecordRow | undefined
): RecordRow | undefined {
	if (!stored || !published) return stored ?? published
	return (stored.height ?? Infinity) > (published.height ?? Infinity)
		? stored
		: published
}

export function createOwnAddressRecords(
	dependencies: OwnAddressRecordDependencies
): OwnAddressRecords {
	const { context, ledger, keyring, publishedAddresses, onAddressPublished } =
		dependencies
	const { database, emitEvent, keys, relay, scope } = context
	const outdatedNetworks = new Set(COIN_NETWORKS)
	const refreshTask = createSerialTask(
		scope,
		'refresh_address_records',
		refreshOutdatedRecords
	)
	let cancelDepthPoll: (() => void) | undefined

	async function getRecord(network: CoinNetwork): Promise<OwnAddressRecord> {
		const { records, newestRecord, tipHeight } =
			await publishedAddresses.getRecords(keys.address, network)
		for (const { address } of records) onAddressPublished(network, address)
		const newest = pickNewest(
			await database.runRead(sql => findNewestRow(sql, network)),
			newestRecord
		)
		const isPending = newest?.height === null
		const isShallow =
			typeof newest?.height === 'number' &&
			tipHeight - newest.height < REQUIRED_RECORD_DEPTH
		if (isShallow) scheduleDepthPoll(network)
		const record = {
			address: newest?.address ?? null,
			isConfirming: isPending || isShallow
		}
		emitEvent({
			type: 'wallets/addressRecordRead',
			payload: { network, record }
		})
		return record
	}

	async function refreshRecord(
		network: CoinNetwork
	): Promise<OwnAddressRecord> {
		await publishedAddresses.refreshRecords(keys.address, network)
		return getRecord(network)
	}

	function scheduleDepthPoll(network: CoinNetwork): void {
		outdatedNetworks.add(network)
		cancelDepthPoll ??= scope.scheduleTimeout(() => {
			cancelDepthPoll = undefined
			refreshTask.requestRun()
		}, DEPTH_POLL_INTERVAL_MS)
	}

	async function refreshOutdatedRecords(): Promise<void> {
		for (const network of [...outdatedNetworks]) {
			if (!relay.isNetworkReachable('ADM')) return
			outdatedNetworks.delete(network)
			try {
				await refreshRecord(network)
			} catch (error) {
				outdatedNetworks.add(network)
				throw error
			}
		}
	}

	async function storeLedgerRecord(
		transaction: DatabaseTransaction,
		network: CoinNetwork,
		record: OwnRecord
	): Promise<void> {
		const { messageId, key, height, timeMs } = record
		const address = normalizeAddress(network, record.value)
		if (record.status === 'failed' || address === null) {
			await transaction.runStatement(
				'DELETE FROM own_address_records WHERE message_id = ?',
				[messageId]
			)
		} else {
			await transaction.runStatement(
				'INSERT OR REPLACE INTO own_address_records VALUES (?, ?, ?, ?, ?)',
				[messageId, key, address, height, timeMs]
			)
		}
		transaction.addCommitListener(() => {
			outdatedNetworks.add(network)
			refreshTask.requestRun()
		})
	}

	async function publishAddresses(
		networks: readonly CoinNetwork[]
	): Promise<void> {
		const addresses = (await keyring.getAddresses())[
			keyring.getActiveScheme()
		]
		// A failed read rejects, so an unreadable record is never paid for again.
		const pages = await Promise.all(
			networks.map(network =>
				publishedAddresses.refreshRecords(keys.address, network)
			)
		)
		await database.runTransaction(async transaction => {
			for (const [index, network] of networks.entries()) {
				const newest = pickNewest(
					await findNewestRow(transaction, network),
					pages[index]?.newestRecord
				)
				if (newest?.address === addresses[network]) continue
				await ledger.enqueueRecord(transaction, {
					key: ADDRESS_RECORD_KEYS[network],
					value: addresses[network]
				})
			}
		})
		await Promise.all(networks.map(getRecord))
	}

	return {
		start() {
			scope.addCleanup(
				relay.addListener('resync', ({ network }) => {
					if (network === 'ADM') refreshTask.requestRun()
				})
			)
		},
		getRecord,
		refreshRecord,
		publishAddresses,
		async storeLedgerRecords(transaction, records) {
			for (const record of records) {
				const network = COIN_NETWORKS.find(
					candidate => ADDRESS_RECORD_KEYS[candidate] === record.key
				)
				if (network)
					await storeLedgerRecord(transaction, network, record)
			}
		}
	}
}
