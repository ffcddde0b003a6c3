import type { BTC_NETWORK } from '@scure/btc-signer/utils.js'

import type { UtxoNetwork } from '../coin.constant'

interface UtxoNetworkDefinition {
	/** An empty `bech32` prefix means that the network has no SegWit. */
	encoding: BTC_NETWORK
	standardPath: string
	/** Confirmations after which a coinbase output can be spent. */
	coinbaseMaturity: number
	sequence: number
	/** The fee for each started 1,000 bytes; absent where the fee follows an estimate. */
	fixedFeePerKilobyte?: bigint
	/** The smallest output; absent where it depends on the output type. */
	fixedDustLimit?: bigint
}

const FINAL_SEQUENCE = 0xffffffff
/** BIP-125. */
const REPLACEABLE_SEQUENCE = 0xfffffffd

export const UTXO_NETWORKS: Record<UtxoNetwork, UtxoNetworkDefinition> = {
	BTC: {
		encoding: {
			bech32: 'bc',
			pubKeyHash: 0x00,
			scriptHash: 0x05,
			wif: 0x80
		},
		standardPath: "m/84'/0'/0'/0/0",
		coinbaseMaturity: 100,
		sequence: REPLACEABLE_SEQUENCE
	},
	DOGE: {
		encoding: { bech32: '', pubKeyHash: 0x1e, scriptHash: 0x16, wif: 0x9e },
		standardPath: "m/44'/3'/0'/0/0",
		coinbaseMaturity: 240,
		sequence: FINAL_SEQUENCE,
		fixedFeePerKilobyte: 1_000_000n,
		fixedDustLimit: 1_000_000n
	},
	DASH: {
		encoding: { bech32: '', pubKeyHash: 0x4c, scriptHash: 0x10, wif: 0xcc },
		standardPath: "m/44'/5'/0'/0/0",
		coinbaseMaturity: 100,
		sequence: FINAL_SEQUENCE,
		fixedFeePerKilobyte: 10_000n
	}
}

/** `size` is in bytes. `dustLimit` is Bitcoin Core's, at 3 base units per virtual byte. */
export const OUTPUT_TYPES = {
	pkh: { size: 34, dustLimit: 546n, isSegwit: false },
	sh: { size: 32, dustLimit: 540n, isSegwit: false },
	wpkh: { size: 31, dustLimit: 294n, isSegwit: true },
	wsh: { size: 43, dustLimit: 330n, isSegwit: true },
	tr: { size: 43, dustLimit: 330n, isSegwit: true }
} as const
export type OutputType = keyof typeof OUTPUT_TYPES

/** Nodes do not relay a transaction of this many virtual bytes or more. */
export const STANDARD_SIZE_LIMIT = 100_000
