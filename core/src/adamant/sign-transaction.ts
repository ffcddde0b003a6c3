import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import nacl from 'tweetnacl'

import { AdamantError } from './adamant-error'
import {
	ADM_TRANSACTION_TYPE,
	MAX_ASSET_LENGTH,
	MAX_PLAINTEXT_BYTE_COUNT
} from './adamant.constant'
import { encryptMessage } from './encryption'
import type { MessagingKeys } from './keys'
import {
	hasCanonicalRecipient,
	serializeTransaction
} from './serialize-transaction'
import type { AdmTransaction } from './transaction.schema'

const FULL_VALUE_RECORD_TYPE = 0

interface SigningRequest {
	keys: MessagingKeys
	/** ADM timestamp, from network time. */
	timestamp: number
}

export interface AdmTransferRequest extends SigningRequest {
	recipientAddress: string
	amount: bigint
}

export interface AdmMessageRequest extends SigningRequest {
	recipientAddress: string
	/** Base units that the message transfers; 0 by default. */
	amount?: bigint
	chatType: number
	plaintext: string
	sharedKey: Uint8Array
	/** `NONCE_BYTE_COUNT` random bytes that are never used again. */
	nonce: Uint8Array
}

export interface AdmRecordRequest extends SigningRequest {
	key: string
	value: string
}

/** The node's JSON form holds `amount` as a number, which must not be rounded. */
function convertAmount(amount: bigint): number {
	if (BigInt(Number(amount)) !== amount) {
		const message = `amount ${amount} has no exact JSON number`
		throw new AdamantError('malformed_transaction', message)
	}
	return Number(amount)
}

function signTransaction(
	{ keys, timestamp }: SigningRequest,
	fields: Pick<AdmTransaction, 'type' | 'amount' | 'recipientId' | 'asset'>
): AdmTransaction {
	const transaction = {
		...fields,
		timestamp,
		senderPublicKey: bytesToHex(keys.publicKey),
		senderId: keys.address
	}
	if (!hasCanonicalRecipient(transaction)) {
		const message = 'recipientAddress is not a canonical ADM address'
		throw new AdamantError('malformed_transaction', message)
	}
	const hash = sha256(serializeTransaction(transaction))
	const signature = nacl.sign.detached(hash, keys.secretKey)
	return { ...transaction, signature: bytesToHex(signature) }
}

export function signAdmTransfer(request: AdmTransferRequest): AdmTransaction {
	return signTransaction(request, {
		type: ADM_TRANSACTION_TYPE.transfer,
		amount: convertAmount(request.amount),
		recipientId: request.recipientAddress,
		asset: {}
	})
}

/** Encrypts `plaintext` and signs the result. */
export function signAdmMessage(request: AdmMessageRequest): AdmTransaction {
	const message = bytesToHex(encryptMessage(request))
	if (message.length > MAX_ASSET_LENGTH) {
		throw new AdamantError(
			'plaintext_too_long',
			`plaintext exceeds ${MAX_PLAINTEXT_BYTE_COUNT} bytes`
		)
	}
	return signTransaction(request, {
		type: ADM_TRANSACTION_TYPE.message,
		amount: convertAmount(request.amount ?? 0n),
		recipientId: request.recipientAddress,
		asset: {
			chat: {
				message,
				own_message: bytesToHex(request.nonce),
				type: request.chatType
			}
		}
	})
}

export function signAdmRecord(request: AdmRecordRequest): AdmTransaction {
	const { key, value } = request
	return signTransaction(request, {
		type: ADM_TRANSACTION_TYPE.record,
		amount: 0,
		recipientId: null,
		asset: { state: { key, value, type: FULL_VALUE_RECORD_TYPE } }
	})
}
