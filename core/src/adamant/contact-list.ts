import { ed25519 } from '@noble/curves/ed25519.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import { z } from 'zod'

import type { CryptoProvider } from '../crypto-provider.type'

import { AdamantError } from './adamant-error'
import { MAX_ASSET_LENGTH, NONCE_BYTE_COUNT } from './adamant.constant'
import { decodeStrictHex, parseJson } from './encoding'
import { decryptMessage, encryptMessage } from './encryption'

const PADDING_LETTERS = 'abcdefghijklmnopqrstuvwxyz'
const MAX_PADDING_LENGTH = 10

const envelopeSchema = z.object({ message: z.string(), nonce: z.string() })
const objectSchema = z.record(z.string(), z.unknown())
const plaintextSchema = z.object({ payload: objectSchema })

/** Entries by ADM address. Other clients store properties that must survive a write. */
export type ContactList = Record<string, unknown>

type RandomSource = CryptoProvider['getRandomBytes']

function deriveContactListKey(secretKey: Uint8Array): Uint8Array {
	return ed25519.utils.toMontgomerySecret(sha256(secretKey))
}

function generatePadding(getRandomBytes: RandomSource): string {
	const [lengthByte = 0, ...letterBytes] = getRandomBytes(
		1 + MAX_PADDING_LENGTH
	)
	return letterBytes
		.slice(0, 1 + (lengthByte % MAX_PADDING_LENGTH))
		.map(byte => PADDING_LETTERS[byte % PADDING_LETTERS.length])
		.join('')
}

/** Returns the record's value. Throws `contact_list_too_large`. */
export function encryptContactList(request: {
	contactList: ContactList
	secretKey: Uint8Array
	getRandomBytes: RandomSource
}): string {
	const { contactList, secretKey, getRandomBytes } = request
	const prefix = generatePadding(getRandomBytes)
	const suffix = generatePadding(getRandomBytes)
	const nonce = getRandomBytes(NONCE_BYTE_COUNT)
	const ciphertext = encryptMessage({
		plaintext: prefix + JSON.stringify({ payload: contactList }) + suffix,
		nonce,
		sharedKey: deriveContactListKey(secretKey)
	})
	const value = JSON.stringify({
		message: bytesToHex(ciphertext),
		nonce: bytesToHex(nonce)
	})
	// The limit assumes the longest padding, so that it does not depend on chance.
	const unusedPaddingLength =
		2 * MAX_PADDING_LENGTH - prefix.length - suffix.length
	const maxValueLength = value.length + 2 * unusedPaddingLength
	if (maxValueLength > MAX_ASSET_LENGTH) {
		throw new AdamantError(
			'contact_list_too_large',
			`value length ${maxValueLength} exceeds ${MAX_ASSET_LENGTH}`
		)
	}
	return value
}

/** Throws `invalid_contact_list` or `decryption_failed`. */
export function decryptContactList(record: {
	value: string
	secretKey: Uint8Array
}): ContactList {
	const envelope = envelopeSchema.safeParse(parseJson(record.value)).data
	const ciphertext = envelope && decodeStrictHex(envelope.message)
	const nonce = envelope && decodeStrictHex(envelope.nonce)
	if (!ciphertext || !nonce) {
		throw new AdamantError(
			'invalid_contact_list',
			'value lacks a hexadecimal message or nonce'
		)
	}
	const sharedKey = deriveContactListKey(record.secretKey)
	const plaintext = decryptMessage({ ciphertext, nonce, sharedKey })
	const json = plaintext.slice(
		plaintext.indexOf('{'),
		plaintext.lastIndexOf('}') + 1
	)
	const result = plaintextSchema.safeParse(parseJson(json))
	if (!result.success) {
		throw new AdamantError(
			'invalid_contact_list',
			'plaintext lacks a payload object'
		)
	}
	return result.data.payload
}

/** The non-empty `displayName` of each entry, by address. */
export function getContactNames(
	contactList: ContactList
): Record<string, string> {
	const namedEntries = Object.entries(contactList).flatMap(
		([address, entry]) => {
			const name = objectSchema.safeParse(entry).data?.displayName
			return typeof name === 'string' && name !== ''
				? [[address, name] as const]
				: []
		}
	)
	return Object.fromEntries(namedEntries)
}

/** Sets names by address and keeps all other data; an empty name clears a stored one. */
export function mergeContactNames(
	contactList: ContactList,
	namesByAddress: Record<string, string>
): ContactList {
	const mergedList = { ...contactList }
	for (const [address, displayName] of Object.entries(namesByAddress)) {
		const entry = objectSchema.safeParse(contactList[address]).data
		if (entry || displayName !== '')
			mergedList[address] = { ...entry, displayName }
	}
	return mergedList
}
