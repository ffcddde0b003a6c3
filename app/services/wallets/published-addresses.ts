import { ADDRESS_RECORD_KEYS, normalizeAddress } from '@sealpost/core'

import type { Clock } from '@/types/device.type'
import type { CoinNetwork } from '@/types/wallet.type'

import type { AdmLedger } from '@/services/messaging/adm-ledger.type'

import { createExpiringCache } from './expiring-cache'

const CACHE_LIFETIME_MS = 60_000

/** A confirmed address record whose signature and sender are verified. */
export interface PublishedAddress {
	address: string
	height: number
	timeMs: number
}

interface RecordPage {
	/** Newest first, without malformed values. */
	records: PublishedAddress[]
	/** The record that decides where partners pay. `address` is `null` when its value is malformed. */
	newestRecord: { address: string | null; height: number } | undefined
	tipHeight: number
}

export interface PublishedAddresses {
	/** The result can be a minute old. Rejects with `RelayError`. */
	getRecords(ownerAddress: string, network: CoinNetwork): Promise<RecordPage>
	/** As `getRecords`, but always asks the relay. */
	refreshRecords(
		ownerAddress: string,
		network: CoinNetwork
	): Promise<RecordPage>
}

export function createPublishedAddresses(
	clock: Clock,
	ledger: AdmLedger
): PublishedAddresses {
	const cache = createExpiringCache<RecordPage>(clock, CACHE_LIFETIME_MS)

	async function readRecords(
		ownerAddress: string,
		network: CoinNetwork
	): Promise<RecordPage> {
		const page = await ledger.readRecords({
			address: ownerAddress,
			key: ADDRESS_RECORD_KEYS[network]
		})
		const records = page.records.flatMap(({ value, height, timeMs }) => {
			const address = normalizeAddress(network, value)
			return address === null ? [] : [{ address, height, timeMs }]
		})
		const [newest] = page.records
		const newestRecord = newest && {
			address: normalizeAddress(network, newest.value),
			height: newest.height
		}
		return { records, newestRecord, tipHeight: page.height }
	}

	const getRecords: PublishedAddresses['getRecords'] = (
		ownerAddress,
		network
	) =>
		cache.getValue(`${ownerAddress}:${network}`, () =>
			readRecords(ownerAddress, network)
		)

	return {
		getRecords,
		refreshRecords(ownerAddress, network) {
			cache.deleteValue(`${ownerAddress}:${network}`)
			return getRecords(ownerAddress, network)
		}
	}
}
