import { secp256k1 } from '@noble/curves/secp256k1.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import { HDKey } from '@scure/bip32'
import { WIF, p2pkh, p2wpkh } from '@scure/btc-signer'
import { pubECDSA } from '@scure/btc-signer/utils.js'
import { addr } from 'micro-eth-signer'

import { deriveMessagingKeys } from '../adamant'

import {
	COINS,
	type Coin,
	type DerivationScheme,
	type UtxoNetwork
} from './coin.constant'
import { UTXO_NETWORKS } from './utxo/utxo-network.constant'

const ETHEREUM_PATHS: Record<DerivationScheme, string> = {
	standard: "m/44'/60'/0'/0/0",
	adamant: "m/44'/60'/3'/1/0"
}

// The first multiplication builds a table without yielding. On Hermes the default
// window of 6 makes that 2.5 times longer, and pays off only after about 50 multiplications.
const BASE_POINT_WINDOW_SIZE = 4
secp256k1.Point.BASE.precompute(BASE_POINT_WINDOW_SIZE)

export interface CoinKey {
	address: string
	/** 32 bytes; for ADM, the 64-byte Ed25519 secret key. */
	privateKey: Uint8Array
}

interface CoinKeyRequest {
	/** The result of `parsePassphrase`: the `adamant` scheme hashes this exact text. */
	passphrase: string
	/** The 64-byte BIP-39 seed of `passphrase`. */
	seed: Uint8Array
	coin: Coin
	scheme: DerivationScheme
}

function deriveKeyPair(seed: Uint8Array, path: string) {
	const { privateKey, publicKey } = HDKey.fromMasterSeed(seed).derive(path)
	if (!privateKey || !publicKey) throw new Error(`path ${path} has no key`)
	return { privateKey, publicKey }
}

function deriveUtxoKey(network: UtxoNetwork, request: CoinKeyRequest): CoinKey {
	const { encoding, standardPath } = UTXO_NETWORKS[network]
	if (request.scheme === 'adamant') {
		const privateKey = sha256(utf8ToBytes(request.passphrase))
		const { address } = p2pkh(pubECDSA(privateKey), encoding)
		return { address, privateKey }
	}
	const { privateKey, publicKey } = deriveKeyPair(request.seed, standardPath)
	const createPayment = encoding.bech32 ? p2wpkh : p2pkh
	return { address: createPayment(publicKey, encoding).address, privateKey }
}

/** Every coin of one network has the same key. The ADM key ignores `scheme`. */
export function deriveCoinKey(request: CoinKeyRequest): CoinKey {
	const { seed, coin, scheme } = request
	const { network } = COINS[coin]
	if (network === 'ADM') {
		const { address, secretKey } = deriveMessagingKeys(seed)
		return { address, privateKey: secretKey }
	}
	if (network === 'ETH') {
		const keyPair = deriveKeyPair(seed, ETHEREUM_PATHS[scheme])
		const address = addr.fromPublicKey(keyPair.publicKey)
		return { address, privateKey: keyPair.privateKey }
	}
	return deriveUtxoKey(network, request)
}

/** The form that other wallets import: compressed WIF, or hexadecimal for ADM and Ethereum. */
export function exportPrivateKey(request: {
	coin: Coin
	privateKey: Uint8Array
}): string {
	const { coin, privateKey } = request
	const { network } = COINS[coin]
	if (network === 'ADM') return bytesToHex(privateKey)
	if (network === 'ETH') return `0x${bytesToHex(privateKey)}`
	return WIF(UTXO_NETWORKS[network].encoding).encode(privateKey)
}
