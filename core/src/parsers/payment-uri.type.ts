import type { Coin } from '../coins/coin.constant'

export interface PaymentUri {
	coin: Coin
	address: string
	/** Base units. */
	amount?: bigint
	label?: string
	message?: string
	/** ADM only. Lower-case hexadecimal; derives `address`. */
	publicKey?: string
}
