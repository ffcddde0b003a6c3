import { ed25519 } from '@noble/curves/ed25519.js'
import { numberToBytesLE } from '@noble/curves/utils.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'

import type { CryptoProvider, SignatureVerifier } from '../crypto-provider.type'

import { AdamantError } from './adamant-error'
import { ADM_TRANSACTION_TYPE, NONCE_BYTE_COUNT } from './adamant.constant'
import type { EncryptedMessage } from './encryption'
import { deriveAdmAddress, isValidPublicKey } from './keys'
import {
	type DecodedAsset,
	decodeAsset,
	decodeSignatures,
	hasCanonicalRecipient,
	hashSignedBytes,
	serializeTransaction
} from './serialize-transaction'
import type { AdmTransaction } from './transaction.schema'

const MAX_CACHED_SENDER_COUNT = 1000
const SCALAR_BYTE_COUNT = 32
const GROUP_ORDER_BYTES = numberToBytesLE(
	ed25519.Point.Fn.ORDER,
	SCALAR_BYTE_COUNT
)
const SUPPORTED_TYPES: readonly number[] = Object.values(ADM_TRANSACTION_TYPE)

export type VerificationFailure =
	| 'unsupported_type'
	| 'malformed_transaction'
	| 'non_canonical_recipient'
	| 'invalid_public_key'
	| 'sender_mismatch'
	| 'id_mismatch'
	| 'invalid_signature'

export type TransactionVerdict =
	| {
			isValid: true
			id: string
			/**
			 * Equals `id` unless the transaction has a `signSignature`. That field
			 * changes `id` and cannot be verified, so a relay could replay one
			 * transaction under many ids; all of them share this value.
			 */
			deduplicationId: string
			/**
			 * `null` for other types than a message, and for a message whose
			 * ciphertext or nonce is malformed; its `amount` is still transferred.
			 */
			encryptedMessage: EncryptedMessage | null
	  }
	| { isValid: false; reason: VerificationFailure }

/** Returns a verdict for any field values. `id` is checked when it is present. */
export type TransactionVerifier = (
	transaction: AdmTransaction & { id?: string }
) => TransactionVerdict

interface Sender {
	address: string
	verifySignature: SignatureVerifier
}

function createFailure(reason: VerificationFailure): TransactionVerdict {
	return { isValid: false, reason }
}

/** Adding the group order to S gives a copy with another id that some libraries accept. */
function hasCanonicalScalar(signature: Uint8Array): boolean {
	for (let index = SCALAR_BYTE_COUNT - 1; index >= 0; index--) {
		const difference =
			signature[SCALAR_BYTE_COUNT + index]! - GROUP_ORDER_BYTES[index]!
		if (difference !== 0) return difference < 0
	}
	return false
}

/** Asset fields have no length prefix: only the nonce length fixes their boundary. */
function getEncryptedMessage(
	transaction: AdmTransaction,
	asset: DecodedAsset | null
): EncryptedMessage | null {
	const { chat } = transaction.asset
	if (transaction.type !== ADM_TRANSACTION_TYPE.message || !chat || !asset)
		return null
	const [ciphertext, nonce] = asset.fields
	const isWellFormed =
		nonce.length === NONCE_BYTE_COUNT &&
		chat.own_message.length === 2 * nonce.length &&
		chat.message.length === 2 * ciphertext.length
	return isWellFormed ? { ciphertext, nonce } : null
}

export function createTransactionVerifier(
	cryptoProvider: Pick<CryptoProvider, 'createSignatureVerifier'>
): TransactionVerifier {
	const sendersByPublicKey = new Map<string, Sender>()

	function getSender(publicKeyHex: string): Sender | null {
		const cachedSender = sendersByPublicKey.get(publicKeyHex)
		if (cachedSender) return cachedSender
		const publicKey = hexToBytes(publicKeyHex)
		// Callers pin keys as strings, so only the lower-case form is accepted.
		if (bytesToHex(publicKey) !== publicKeyHex) return null
		if (!isValidPublicKey(publicKey)) return null
		if (sendersByPublicKey.size >= MAX_CACHED_SENDER_COUNT)
			sendersByPublicKey.clear()
		const sender = {
			address: deriveAdmAddress(publicKey),
			verifySignature: cryptoProvider.createSignatureVerifier(publicKey)
		}
		sendersByPublicKey.set(publicKeyHex, sender)
		return sender
	}

	const verifySupportedTransaction: TransactionVerifier = transaction => {
		const asset = decodeAsset(transaction)
		const bytes = serializeTransaction(transaction, asset)
		const signatures = decodeSignatures(transaction)
		const [signature] = signatures

		const sender = getSender(transaction.senderPublicKey)
		if (!sender) return createFailure('invalid_public_key')
		if (sender.address !== transaction.senderId)
			return createFailure('sender_mismatch')
		if (
			!hasCanonicalScalar(signature) ||
			!sender.verifySignature(sha256(bytes), signature)
		) {
			return createFailure('invalid_signature')
		}
		const id = hashSignedBytes(bytes, signatures)
		if (transaction.id !== undefined && transaction.id !== id) {
			return createFailure('id_mismatch')
		}
		return {
			isValid: true,
			id,
			deduplicationId:
				signatures.length === 1
					? id
					: hashSignedBytes(bytes, [signature]),
			encryptedMessage: getEncryptedMessage(transaction, asset)
		}
	}

	return transaction => {
		if (!SUPPORTED_TYPES.includes(transaction.type))
			return createFailure('unsupported_type')
		if (!hasCanonicalRecipient(transaction))
			return createFailure('non_canonical_recipient')
		try {
			return verifySupportedTransaction(transaction)
		} catch (error) {
			if (error instanceof AdamantError)
				return createFailure('malformed_transaction')
			throw error
		}
	}
}
