import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import { RawOldTx } from '@scure/btc-signer/script.js'
import { mnemonicToSeedSync } from 'bip39'

import vectors from '../../../fixtures/coins.json'
import { deriveCoinKey } from '../coin-key'
import type { Coin, DerivationScheme, UtxoNetwork } from '../coin.constant'
import { decodeUtxoTransaction } from '../utxo/decode-utxo-transaction'
import { decodeUtxoAddress } from '../utxo/utxo-address'

const { passphrase } = vectors.transactions
const seed = new Uint8Array(mnemonicToSeedSync(passphrase))

/** The `adamant` keys signed the transaction vectors. */
export function deriveTestKey(coin: Coin, scheme: DerivationScheme) {
	return deriveCoinKey({ passphrase, seed, coin, scheme })
}

/** A P2PKH address that the test wallet does not own. */
export function getRecipient(network: UtxoNetwork) {
	return vectors.addresses[network].valid[0]!.address
}

/** Confirmed outputs of distinct transactions that do not exist. */
export function createOutputs(amounts: bigint[]) {
	return amounts.map((amount, index) => ({
		transactionId: index.toString(16).padStart(64, '0'),
		outputIndex: 0,
		amount,
		height: 1
	}))
}

/** One transaction that pays each of `amounts` to `address`. */
export function createFunding(
	network: UtxoNetwork,
	address: string,
	amounts: bigint[]
) {
	const { script } = decodeUtxoAddress(network, address)
	const input = {
		txid: hexToBytes('11'.repeat(32)),
		index: 0,
		finalScriptSig: Uint8Array.of(0x51),
		sequence: 0xffffffff
	}
	const outputs = amounts.map(amount => ({ script, amount }))
	const rawTx = bytesToHex(
		RawOldTx.encode({ version: 1, inputs: [input], outputs, lockTime: 0 })
	)
	const { id } = decodeUtxoTransaction({ network, rawTx })
	return {
		rawTx,
		previousTransactions: new Map([[id, rawTx]]),
		unspentOutputs: amounts.map((amount, outputIndex) => ({
			transactionId: id,
			outputIndex,
			amount,
			height: 1
		}))
	}
}
