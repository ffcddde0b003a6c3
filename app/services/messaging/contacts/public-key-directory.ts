import { isPublicKeyOfAddress } from '@sealpost/core'

import type { DatabaseTransaction } from '@/services/database/database.service'

import type { MessagingContext } from '../messaging-context.type'
import { MessagingError } from '../messaging.error'
import { selectMessages } from '../storage/message-table'
import type { MessageChange } from '../storage/stored-message.type'

import {
	insertPublicKeys,
	publishContacts,
	selectPublicKey,
	selectPublicKeys
} from './contact-table'
import type { MessageCipher } from './message-cipher'

export interface PublicKeyDirectory {
	/** Pins checked keys by address, and decrypts the messages that waited for a key. */
	pinPublicKeys(
		transaction: DatabaseTransaction,
		publicKeys: ReadonlyMap<string, string>
	): Promise<void>
	/** The network's key if it belongs to `address`. Rejects with `RelayError`. */
	fetchPublicKey(address: string): Promise<string | null>
	/** The pinned key, or else the network's, which it pins. */
	findPublicKey(address: string): Promise<string | null>
	/** Like `findPublicKey`, but throws `no_public_key`. */
	requirePublicKey(address: string): Promise<string>
	/** Pins a key from a QR code, or throws `public_key_mismatch`. */
	pinScannedKey(
		transaction: DatabaseTransaction,
		address: string,
		publicKey: string
	): Promise<void>
}

export function createPublicKeyDirectory(
	context: MessagingContext,
	cipher: MessageCipher
): PublicKeyDirectory {
	const { database, logger, relay, writer } = context

	async function decryptDeferredMessages(
		transaction: DatabaseTransaction
	): Promise<void> {
		const messages = await selectMessages(
			transaction,
			'WHERE is_encrypted = 1'
		)
		if (messages.length === 0) return
		const publicKeys = await selectPublicKeys(
			transaction,
			messages.map(message => message.partnerAddress)
		)
		const changes = messages.flatMap((previous): MessageChange[] => {
			const { encryptedContent, ...message } = previous
			const publicKey = publicKeys.get(message.partnerAddress)
			if (!encryptedContent || !publicKey) return []
			const amount =
				message.content.kind === 'adm_transfer'
					? message.content.amount
					: '0'
			return [
				{
					previous,
					next: {
						...message,
						content: cipher.decryptContent(
							encryptedContent,
							publicKey,
							amount
						)
					}
				}
			]
		})
		await writer.saveChanges(transaction, changes)
	}

	async function pinPublicKeys(
		transaction: DatabaseTransaction,
		publicKeys: ReadonlyMap<string, string>
	): Promise<void> {
		if (publicKeys.size > 0) {
			await insertPublicKeys(transaction, publicKeys)
			await publishContacts(context, transaction, [...publicKeys.keys()])
		}
		await decryptDeferredMessages(transaction)
	}

	async function fetchPublicKey(address: string): Promise<string | null> {
		const { publicKey } = await relay.sendQuery('ADM', 'public_key', {
			address
		})
		if (
			publicKey === null ||
			isPublicKeyOfAddress({ publicKeyHex: publicKey, address })
		)
			return publicKey
		logger.logWarning('public_key_refused')
		return null
	}

	async function findPublicKey(address: string): Promise<string | null> {
		const pinnedKey = await database.runRead(sql =>
			selectPublicKey(sql, address)
		)
		if (pinnedKey) return pinnedKey
		const publicKey = await fetchPublicKey(address)
		if (!publicKey) return null
		return database.runTransaction(async transaction => {
			await pinPublicKeys(transaction, new Map([[address, publicKey]]))
			return selectPublicKey(transaction, address)
		})
	}

	return {
		pinPublicKeys,
		fetchPublicKey,
		findPublicKey,
		async requirePublicKey(address) {
			const publicKey = await findPublicKey(address)
			if (!publicKey)
				throw new MessagingError(
					'no_public_key',
					'address has no public key on the network'
				)
			return publicKey
		},
		async pinScannedKey(transaction, address, publicKey) {
			const pinnedKey = await selectPublicKey(transaction, address)
			if (pinnedKey === publicKey) return
			if (
				pinnedKey !== null ||
				!isPublicKeyOfAddress({ publicKeyHex: publicKey, address })
			) {
				throw new MessagingError(
					'public_key_mismatch',
					'publicKey is not the key of address'
				)
			}
			await pinPublicKeys(transaction, new Map([[address, publicKey]]))
		}
	}
}
