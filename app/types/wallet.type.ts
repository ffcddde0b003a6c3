import type { Coin, DerivationScheme, Network } from '@sealpost/core'

/** A coin on another chain than the one that carries the messages. */
export type ExternalCoin = Exclude<Coin, 'ADM'>

/** A network whose address depends on the derivation scheme. */
export type CoinNetwork = Exclude<Network, 'ADM'>

/** A token uses the address of its network. */
export type WalletAddresses = Record<DerivationScheme, Record<Network, string>>

/** Amounts are decimal strings of base units. */
export interface Balance {
	/** Confirmed funds, less the spending that the node has in its pool. */
	amount: string
	/** Unconfirmed incoming funds, which `amount` does not include. */
	incomingAmount: string
	syncedAtMs: number
}

export interface FiatValue {
	/** For display only: computed exactly, then converted. */
	value: number
	currency: string
	/** The rate is over 10 minutes old. */
	isStale: boolean
	fetchedAtMs: number
}

export interface Wallet {
	coin: Coin
	/** `null` until the database has been read. */
	address: string | null
	/** `null` until the first successful read; never show that as 0. */
	balance: Balance | null
	/** The last read of the balance failed. */
	isOutdated: boolean
	isVisible: boolean
	/** `null` without a balance or a rate. */
	fiatValue: FiatValue | null
}

/** The account's newest address record for one network. */
export interface OwnAddressRecord {
	/** `null` when the account has published none. */
	address: string | null
	/** The record is queued, in the pool, or less than 2 blocks deep. */
	isConfirming: boolean
}

/** `different`: the newest record names an address other than the active one. */
export type AddressRecordStatus =
	'unknown' | 'unpublished' | 'different' | 'confirming' | 'published'

export interface ExportedKey {
	/** The ETH key also controls every token. */
	network: Network
	scheme: DerivationScheme
	address: string
	/** WIF for BTC, DOGE and DASH; hexadecimal otherwise. */
	privateKey: string
}
