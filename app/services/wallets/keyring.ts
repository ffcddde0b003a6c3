import {
	COINS,
	type Coin,
	type CoinKey,
	type DerivationScheme,
	NETWORKS,
	type Network,
	deriveCoinKey,
	exportPrivateKey
} from '@sealpost/core'

import type { Observable } from '@/types/subscription.type'
import type { ExportedKey, WalletAddresses } from '@/types/wallet.type'

import { SessionClosedError } from '@/services/session/session-closed.error'
import type { SessionContext } from '@/services/session/session-context.type'

import { DERIVATION_SCHEMES } from './wallets.constant'
import type { WalletPreferences } from './wallets.type'

interface AddressRow {
	scheme: DerivationScheme
	network: Network
	address: string
}

/** The account's coin addresses. A private key exists only while it is in use. */
export interface Keyring {
	getActiveScheme(): DerivationScheme
	/** Derives and stores the addresses after a log-in; an unlock only reads them. */
	getAddresses(): Promise<WalletAddresses>
	getActiveAddress(coin: Coin): Promise<string>
	/** `undefined` when `address` is not the account's. */
	findScheme(
		network: Network,
		address: string
	): Promise<DerivationScheme | undefined>
	/** The addresses of both schemes. */
	listOwnAddresses(network: Network): Promise<string[]>
	/** Calls `sign` with the private key of `address`, and zeroes the key when `sign` has settled. */
	signWithKey<Result>(
		network: Network,
		address: string,
		sign: (privateKey: Uint8Array) => Result | Promise<Result>
	): Promise<Result>
	exportKeys(): Promise<ExportedKey[]>
}

function groupAddresses(rows: readonly AddressRow[]): WalletAddresses {
	const addresses = { standard: {}, adamant: {} } as WalletAddresses
	for (const { scheme, network, address } of rows)
		addresses[scheme][network] = address
	return addresses
}

export function createKeyring(
	context: SessionContext,
	preferences: Observable<WalletPreferences>
): Keyring {
	const { database, emitEvent, keys, scope } = context
	let loading: Promise<WalletAddresses> | null = null

	async function applyKey<Result>(
		network: Network,
		scheme: DerivationScheme,
		operation: (key: CoinKey) => Result | Promise<Result>
	): Promise<Result> {
		// Locking zeroes the seed, from which a valid but foreign key would be derived.
		if (scope.isClosed()) throw new SessionClosedError()
		const key = deriveCoinKey({
			passphrase: keys.passphrase,
			seed: keys.seed,
			coin: network,
			scheme
		})
		try {
			return await operation(key)
		} finally {
			key.privateKey.fill(0)
		}
	}

	/** Yields to the UI before each derivation. */
	async function mapKeys<Result>(
		convertKey: (row: AddressRow, privateKey: Uint8Array) => Result
	): Promise<Result[]> {
		const results: Result[] = []
		for (const scheme of DERIVATION_SCHEMES) {
			for (const network of NETWORKS) {
				await scope.waitForDelay(0)
				results.push(
					await applyKey(network, scheme, ({ address, privateKey }) =>
						convertKey({ scheme, network, address }, privateKey)
					)
				)
			}
		}
		return results
	}

	async function deriveAndStoreRows(): Promise<AddressRow[]> {
		const rows = await mapKeys(row => row)
		await database.runTransaction(async transaction => {
			for (const { scheme, network, address } of rows) {
				await transaction.runStatement(
					'INSERT OR REPLACE INTO own_addresses VALUES (?, ?, ?)',
					[scheme, network, address]
				)
			}
		})
		return rows
	}

	async function loadAddresses(): Promise<WalletAddresses> {
		const storedRows = await database.runRead(sql =>
			sql.selectRows<AddressRow>(
				'SELECT scheme, network, address FROM own_addresses'
			)
		)
		const addresses = groupAddresses(
			storedRows.length > 0 ? storedRows : await deriveAndStoreRows()
		)
		emitEvent({ type: 'wallets/addressesLoaded', payload: addresses })
		return addresses
	}

	function getAddresses(): Promise<WalletAddresses> {
		loading ??= loadAddresses().catch((error: unknown) => {
			loading = null
			throw error
		})
		return loading
	}

	const getActiveScheme = (): DerivationScheme =>
		preferences.getValue().scheme

	async function findScheme(
		network: Network,
		address: string
	): Promise<DerivationScheme | undefined> {
		const addresses = await getAddresses()
		return DERIVATION_SCHEMES.find(
			scheme => addresses[scheme][network] === address
		)
	}

	return {
		getActiveScheme,
		findScheme,
		getAddresses,
		getActiveAddress: async coin =>
			(await getAddresses())[getActiveScheme()][COINS[coin].network],
		async listOwnAddresses(network) {
			const addresses = await getAddresses()
			return DERIVATION_SCHEMES.map(scheme => addresses[scheme][network])
		},
		async signWithKey(network, address, sign) {
			const scheme = await findScheme(network, address)
			if (!scheme)
				throw new Error(`address is not an own address on ${network}`)
			return applyKey(network, scheme, ({ privateKey }) =>
				sign(privateKey)
			)
		},
		exportKeys: () =>
			mapKeys((row, privateKey) => ({
				...row,
				privateKey: exportPrivateKey({ coin: row.network, privateKey })
			}))
	}
}
