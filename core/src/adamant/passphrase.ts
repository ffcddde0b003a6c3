import { bytesToHex } from '@noble/hashes/utils.js'
import { entropyToMnemonic, wordlists } from 'bip39'

export const PASSPHRASE_WORD_COUNT = 12
export const PASSPHRASE_ENTROPY_BYTE_COUNT = 16

/** The 2,048 English BIP-39 words, in alphabetical order. `bip39` types every word list as optional. */
export const PASSPHRASE_WORDS = wordlists.english as string[]

const WORD_SET: ReadonlySet<string> = new Set(PASSPHRASE_WORDS)
const MAX_SUGGESTION_COUNT = 4

/** `randomBytes` is `PASSPHRASE_ENTROPY_BYTE_COUNT` bytes from a secure source. */
export function generatePassphrase(randomBytes: Uint8Array): string {
	if (randomBytes.length !== PASSPHRASE_ENTROPY_BYTE_COUNT) {
		throw new RangeError(
			`randomBytes has length ${randomBytes.length}, expected ${PASSPHRASE_ENTROPY_BYTE_COUNT}`
		)
	}
	return entropyToMnemonic(bytesToHex(randomBytes), PASSPHRASE_WORDS)
}

export function isPassphraseWord(word: string): boolean {
	return WORD_SET.has(word.trim().toLowerCase())
}

/** The first words that start with `prefix`; none for an empty `prefix`. */
export function suggestPassphraseWords(prefix: string): string[] {
	const normalizedPrefix = prefix.trim().toLowerCase()
	if (normalizedPrefix === '') return []
	return PASSPHRASE_WORDS.filter(word =>
		word.startsWith(normalizedPrefix)
	).slice(0, MAX_SUGGESTION_COUNT)
}
