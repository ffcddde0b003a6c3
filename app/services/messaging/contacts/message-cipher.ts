import { hexToBytes } from '@noble/hashes/utils.js'
import {
	AdamantError,
	CHAT_TYPE,
	type MessagePayload,
	decryptMessage,
	deriveSharedKey,
	parseMessagePayload
} from '@sealpost/core'

import type { SessionContext } from '@/services/session/session-context.type'

import type {
	EncryptedContent,
	StoredContent
} from '../storage/stored-message.type'

export interface MessageCipher {
	/** The result is zeroed when the session closes, so use it before the next `await`. */
	getSharedKey(publicKey: string): Uint8Array
	/** `amount` is the transaction's, in base units. */
	decryptContent(
		encrypted: EncryptedContent,
		publicKey: string,
		amount: string
	): StoredContent
}

function getComment(payload: MessagePayload | null): string {
	if (payload?.kind === 'text') return payload.text
	return payload && 'comment' in payload ? payload.comment : ''
}

/** ADM that a message carries appears whatever its payload is; `null` is an unreadable one. */
export function createContent(
	payload: MessagePayload | null,
	amount: string
): StoredContent {
	if (amount === '0')
		return payload === null || payload.kind === 'signal'
			? { kind: 'hidden' }
			: payload
	const replyToId =
		payload && 'replyToId' in payload ? payload.replyToId : undefined
	return {
		kind: 'adm_transfer',
		amount,
		comment: getComment(payload),
		...(replyToId && { replyToId })
	}
}

export function createMessageCipher({
	keys,
	logger,
	scope
}: SessionContext): MessageCipher {
	const sharedKeys = new Map<string, Uint8Array>()
	scope.addCleanup(() => {
		for (const sharedKey of sharedKeys.values()) sharedKey.fill(0)
		sharedKeys.clear()
	})

	function getSharedKey(publicKey: string): Uint8Array {
		const sharedKey =
			sharedKeys.get(publicKey) ??
			deriveSharedKey({
				ownSecretKey: keys.secretKey,
				partnerPublicKey: hexToBytes(publicKey)
			})
		if (!scope.isClosed()) sharedKeys.set(publicKey, sharedKey)
		return sharedKey
	}

	function decryptPayload(
		{ chatType, ciphertext, nonce }: EncryptedContent,
		publicKey: string
	): MessagePayload | null {
		if (chatType === CHAT_TYPE.signal) return { kind: 'signal' }
		try {
			const plaintext = decryptMessage({
				ciphertext: hexToBytes(ciphertext),
				nonce: hexToBytes(nonce),
				sharedKey: getSharedKey(publicKey)
			})
			return parseMessagePayload({ chatType, plaintext })
		} catch (error) {
			if (!(error instanceof AdamantError)) throw error
			logger.logWarning('message_dropped', { reason: error.code })
			return null
		}
	}

	return {
		getSharedKey,
		decryptContent: (encrypted, publicKey, amount) =>
			createContent(decryptPayload(encrypted, publicKey), amount)
	}
}
