import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import {
	ADM_TRANSACTION_TYPE,
	type AdmTransaction,
	CHAT_TYPE,
	type MessagingKeys,
	NONCE_BYTE_COUNT,
	convertToAdmTimestamp,
	deriveSharedKey,
	encryptMessage
} from '@sealpost/core'
import { type KeyObject, createPrivateKey, sign } from 'node:crypto'

import { serializeTransaction } from '../../core/src/adamant/serialize-transaction'
import { createAdmEntry } from '../chains/adm/adm-entry'
import type { StandInChains } from '../chains/create-stand-in-chains'

const SEED_BYTE_COUNT = 32

export interface SeededMessage {
	sender: MessagingKeys
	recipient: MessagingKeys
	text: string
}

function importPrivateKey({ secretKey, publicKey }: MessagingKeys): KeyObject {
	const encodeBytes = (bytes: Uint8Array): string =>
		Buffer.from(bytes).toString('base64url')
	return createPrivateKey({
		format: 'jwk',
		key: {
			kty: 'OKP',
			crv: 'Ed25519',
			d: encodeBytes(secretKey.subarray(0, SEED_BYTE_COUNT)),
			x: encodeBytes(publicKey)
		}
	})
}

/**
 * Confirms valid messages at once, in full blocks, one second apart and ending
 * now, at no cost to the senders. Returns their ids. `node:crypto` signs about
 * 50 times faster than the app's signer.
 */
export function seedMessages(
	chains: StandInChains,
	messages: readonly SeededMessage[]
): string[] {
	const firstTimestamp =
		convertToAdmTimestamp(chains.getTimeMs()) - messages.length
	const keysByPair = new Map<
		string,
		{ privateKey: KeyObject; sharedKey: Uint8Array }
	>()

	function signMessage(
		{ sender, recipient, text }: SeededMessage,
		messageIndex: number
	): AdmTransaction {
		const pairId = sender.address + recipient.address
		const pairKeys = keysByPair.get(pairId) ?? {
			privateKey: importPrivateKey(sender),
			sharedKey: deriveSharedKey({
				ownSecretKey: sender.secretKey,
				partnerPublicKey: recipient.publicKey
			})
		}
		keysByPair.set(pairId, pairKeys)
		const nonce = chains.crypto.getRandomBytes(NONCE_BYTE_COUNT)
		const ciphertext = encryptMessage({
			plaintext: text,
			nonce,
			sharedKey: pairKeys.sharedKey
		})
		const transaction = {
			type: ADM_TRANSACTION_TYPE.message,
			timestamp: firstTimestamp + messageIndex,
			amount: 0,
			senderPublicKey: bytesToHex(sender.publicKey),
			senderId: sender.address,
			recipientId: recipient.address,
			asset: {
				chat: {
					message: bytesToHex(ciphertext),
					own_message: bytesToHex(nonce),
					type: CHAT_TYPE.basic
				}
			}
		}
		return {
			...transaction,
			signature: sign(
				null,
				sha256(serializeTransaction(transaction)),
				pairKeys.privateKey
			).toString('hex')
		}
	}

	const entries = messages.map(signMessage).map(createAdmEntry)
	for (const { recipient } of messages) chains.ADM.sharePublicKey(recipient)
	for (const { senderId, fee } of entries)
		chains.ADM.ledger.creditBalance(senderId, BigInt(fee))
	chains.ADM.confirmEntries(entries)
	return entries.map(({ id }) => id)
}
