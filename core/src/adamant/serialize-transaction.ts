import { sha256 } from '@noble/hashes/sha2.js'
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import nacl from 'tweetnacl'

import { normalizeAddress } from '../coins/address'

import { AdamantError } from './adamant-error'
import { ADM_TRANSACTION_TYPE } from './adamant.constant'
import { decodeHexPrefix, decodeStrictHex, formatHashNumber } from './encoding'
import type { AdmTransaction } from './transaction.schema'

export type UnsignedAdmTransaction = Omit<
	AdmTransaction,
	'signature' | 'signSignature'
>

const OFFSET = {
	timestamp: 1,
	publicKey: 5,
	recipient: 37,
	amount: 45,
	asset: 53
}
const ASSET_TYPE_BYTE_COUNT = 4
const UINT64_LIMIT = 2n ** 64n
const RECIPIENT_PATTERN = /^U\d{1,22}$/i

/** The two variable-length asset fields in signing order, and the asset's type. */
export interface DecodedAsset {
	fields: [Uint8Array, Uint8Array]
	type: number
}

function createFieldError(fieldName: string): AdamantError {
	const message = `transaction field "${fieldName}" is missing or out of range`
	return new AdamantError('malformed_transaction', message)
}

// DataView wraps an integer that is out of range, so without these checks one
// signature would cover several values of a field.
function requireInt32(value: number, fieldName: string): number {
	if ((value | 0) !== value) throw createFieldError(fieldName)
	return value
}

function requireUint64(value: bigint, fieldName: string): bigint {
	if (value < 0n || value >= UINT64_LIMIT) throw createFieldError(fieldName)
	return value
}

function decodeAmount(amount: number): bigint {
	if (!Number.isInteger(amount)) throw createFieldError('amount')
	return requireUint64(BigInt(amount), 'amount')
}

function decodeRecipient(recipientId: string | null): bigint {
	if (recipientId === null) return 0n
	if (!RECIPIENT_PATTERN.test(recipientId))
		throw createFieldError('recipientId')
	return requireUint64(BigInt(recipientId.slice(1)), 'recipientId')
}

function decodeFixedHex(
	text: string,
	byteCount: number,
	fieldName: string
): Uint8Array {
	const bytes = decodeStrictHex(text)
	if (bytes?.length !== byteCount) throw createFieldError(fieldName)
	return bytes
}

/** Returns `null` for a transfer, whose signature covers no asset. */
export function decodeAsset(
	transaction: UnsignedAdmTransaction
): DecodedAsset | null {
	const { chat, state } = transaction.asset
	switch (transaction.type) {
		case ADM_TRANSACTION_TYPE.transfer:
			return null
		case ADM_TRANSACTION_TYPE.message:
			if (!chat) throw createFieldError('asset.chat')
			return {
				fields: [
					decodeHexPrefix(chat.message),
					decodeHexPrefix(chat.own_message)
				],
				type: requireInt32(chat.type, 'asset.chat.type')
			}
		case ADM_TRANSACTION_TYPE.record:
			if (!state) throw createFieldError('asset.state')
			return {
				fields: [utf8ToBytes(state.value), utf8ToBytes(state.key)],
				type: requireInt32(state.type, 'asset.state.type')
			}
		default:
			throw createFieldError('type')
	}
}

/** The bytes whose SHA-256 hash is signed. Throws `malformed_transaction`. */
export function serializeTransaction(
	transaction: UnsignedAdmTransaction,
	asset: DecodedAsset | null = decodeAsset(transaction)
): Uint8Array {
	const { type, timestamp, senderPublicKey, recipientId, amount } =
		transaction
	const assetByteCount = asset
		? asset.fields[0].length +
			asset.fields[1].length +
			ASSET_TYPE_BYTE_COUNT
		: 0
	const bytes = new Uint8Array(OFFSET.asset + assetByteCount)
	const view = new DataView(bytes.buffer)
	view.setUint8(0, type)
	view.setInt32(OFFSET.timestamp, requireInt32(timestamp, 'timestamp'), true)
	bytes.set(
		decodeFixedHex(
			senderPublicKey,
			nacl.sign.publicKeyLength,
			'senderPublicKey'
		),
		OFFSET.publicKey
	)
	// The recipient is the only big-endian field.
	view.setBigUint64(OFFSET.recipient, decodeRecipient(recipientId), false)
	view.setBigUint64(OFFSET.amount, decodeAmount(amount), true)
	if (asset) {
		bytes.set(asset.fields[0], OFFSET.asset)
		bytes.set(asset.fields[1], OFFSET.asset + asset.fields[0].length)
		view.setInt32(bytes.length - ASSET_TYPE_BYTE_COUNT, asset.type, true)
	}
	return bytes
}

/** `signature`, then `signSignature` if the sender has a second passphrase. */
export function decodeSignatures(
	transaction: AdmTransaction
): [Uint8Array] | [Uint8Array, Uint8Array] {
	const { signature, signSignature } = transaction
	const { signatureLength } = nacl.sign
	const firstSignature = decodeFixedHex(
		signature,
		signatureLength,
		'signature'
	)
	if (!signSignature) return [firstSignature]
	return [
		firstSignature,
		decodeFixedHex(signSignature, signatureLength, 'signSignature')
	]
}

export function hashSignedBytes(
	bytes: Uint8Array,
	signatures: Uint8Array[]
): string {
	return formatHashNumber(sha256(concatBytes(bytes, ...signatures)))
}

/** Throws `AdamantError` with the code `malformed_transaction`. */
export function calculateTransactionId(transaction: AdmTransaction): string {
	return hashSignedBytes(
		serializeTransaction(transaction),
		decodeSignatures(transaction)
	)
}

/**
 * A node credits `U0123456` and `U123456` to separate accounts although their
 * signed bytes are equal, and nobody holds the key of the first.
 */
export function hasCanonicalRecipient(
	transaction: UnsignedAdmTransaction
): boolean {
	const { type, recipientId } = transaction
	if (type === ADM_TRANSACTION_TYPE.record) return recipientId === null
	return (
		recipientId !== null &&
		normalizeAddress('ADM', recipientId) === recipientId
	)
}
