import { sha256 } from '@noble/hashes/sha2.js'
import { utf8ToBytes } from '@noble/hashes/utils.js'
import {
	COINS,
	type Coin,
	type CoinKey,
	type DerivationScheme,
	type MessagingKeys,
	type Network,
	PASSPHRASE_ENTROPY_BYTE_COUNT,
	deriveCoinKey,
	deriveMessagingKeys,
	generatePassphrase
} from '@sealpost/core'
import { mnemonicToSeedSync } from 'bip39'

export interface AccountIdentity extends MessagingKeys {
	name: string
	passphrase: string
	seed: Uint8Array
	getCoinKey(coin: Coin): CoinKey
	getCoinAddress(coin: Coin): string
}

/** The passphrase depends only on `name`, so it is public: never send real coins to such an account. */
export function createTestPassphrase(name: string): string {
	const entropy = sha256(utf8ToBytes(`sealpost/test-account/${name}`))
	return generatePassphrase(
		entropy.subarray(0, PASSPHRASE_ENTROPY_BYTE_COUNT)
	)
}

function deriveAccountIdentity(
	name: string,
	scheme: DerivationScheme
): AccountIdentity {
	const passphrase = createTestPassphrase(name)
	const seed = new Uint8Array(mnemonicToSeedSync(passphrase))
	const coinKeys: Partial<Record<Network, CoinKey>> = {}
	const getCoinKey = (coin: Coin): CoinKey =>
		(coinKeys[COINS[coin].network] ??= deriveCoinKey({
			passphrase,
			seed,
			coin,
			scheme
		}))
	return {
		...deriveMessagingKeys(seed),
		name,
		passphrase,
		seed,
		getCoinKey,
		getCoinAddress: coin => getCoinKey(coin).address
	}
}

/** Derivation takes longer than most tests, and every test of a file uses the same few names. */
const derivedIdentities = new Map<string, AccountIdentity>()

export function createAccountIdentity(
	name: string,
	scheme: DerivationScheme = 'standard'
): AccountIdentity {
	const cacheKey = `${scheme}/${name}`
	const identity =
		derivedIdentities.get(cacheKey) ?? deriveAccountIdentity(name, scheme)
	derivedIdentities.set(cacheKey, identity)
	return identity
}
