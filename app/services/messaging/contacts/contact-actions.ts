import { ADM_MINIMUM_FEE, countCodePoints, parseAddress } from '@sealpost/core'

import type { DatabaseTransaction } from '@/services/database/database.service'

import { MAX_NICKNAME_LENGTH } from '@/config/contact.constant'

import { publishChats, saveChatFields } from '../chats/chat-table'
import type { MessagingContext } from '../messaging-context.type'
import { MessagingError } from '../messaging.error'
import type { MessagingService } from '../messaging.type'

import {
	publishContacts,
	saveContactField,
	selectContacts
} from './contact-table'
import type { PublicKeyDirectory } from './public-key-directory'

type ContactActions = Pick<
	MessagingService,
	| 'getBotKind'
	| 'checkNeedsInvitation'
	| 'setBotKind'
	| 'setNickname'
	| 'setContactVerified'
	| 'startChat'
>

function parseNickname(text: string): string | null {
	const nickname = text.replace(/[\s\p{Cc}]+/gu, ' ').trim()
	const codePointCount = countCodePoints(nickname)
	if (codePointCount > MAX_NICKNAME_LENGTH) {
		throw new MessagingError(
			'nickname_too_long',
			`code point count ${codePointCount} exceeds ${MAX_NICKNAME_LENGTH}`
		)
	}
	return nickname || null
}

export function createContactActions(
	context: MessagingContext,
	directory: PublicKeyDirectory
): ContactActions {
	const { configuration, database, keys, relay } = context

	function changeContact(
		address: string,
		write: (transaction: DatabaseTransaction) => Promise<void>
	): Promise<void> {
		return database.runTransaction(async transaction => {
			await write(transaction)
			await publishContacts(context, transaction, [address])
		})
	}

	return {
		async startChat(chat) {
			const address = parseAddress({ text: chat.address, coin: 'ADM' })
			if (address === keys.address)
				throw new MessagingError(
					'own_address',
					"address is the account's own"
				)
			const nickname = parseNickname(chat.nickname ?? '')
			if (!chat.publicKey) await directory.requirePublicKey(address)
			await changeContact(address, async transaction => {
				if (chat.publicKey)
					await directory.pinScannedKey(
						transaction,
						address,
						chat.publicKey
					)
				if (nickname)
					await saveContactField(
						transaction,
						address,
						'nickname',
						nickname
					)
				await saveChatFields(context, transaction, address, {
					is_hidden: 0
				})
				await publishChats(context, transaction, [address])
			})
		},
		setNickname: (address, nickname) =>
			changeContact(address, transaction =>
				saveContactField(
					transaction,
					address,
					'nickname',
					parseNickname(nickname)
				)
			),
		setBotKind: (address, botKind) =>
			changeContact(address, transaction =>
				saveContactField(transaction, address, 'bot_kind', botKind)
			),
		async setContactVerified(address, isVerified, scannedPublicKey) {
			if (isVerified && !scannedPublicKey)
				await directory.requirePublicKey(address)
			await changeContact(address, async transaction => {
				if (scannedPublicKey)
					await directory.pinScannedKey(
						transaction,
						address,
						scannedPublicKey
					)
				await saveContactField(
					transaction,
					address,
					'is_verified',
					Number(isVerified)
				)
			})
		},
		async checkNeedsInvitation(address) {
			const { confirmed } = await relay.sendQuery('ADM', 'balance', {
				address
			})
			return BigInt(confirmed) < ADM_MINIMUM_FEE
		},
		async getBotKind(address) {
			const [contact] = await database.runRead(sql =>
				selectContacts(sql, configuration, [address])
			)
			return contact?.botKind ?? null
		}
	}
}
