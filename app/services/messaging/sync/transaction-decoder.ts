import { bytesToHex } from '@noble/hashes/utils.js'
import {
	ADM_TRANSACTION_TYPE,
	type ReportedAdmTransaction,
	type TransactionVerifier,
	calculateAdmTransactionFee,
	isPublicKeyOfAddress
} from '@sealpost/core'

import { runInTimeSlices } from '@/services/session/run-in-time-slices'

import { selectPublicKeys } from '../contacts/contact-table'
import { type MessageCipher, createContent } from '../contacts/message-cipher'
import type { PublicKeyDirectory } from '../contacts/public-key-directory'
import type { MessagingContext } from '../messaging-context.type'
import { attachTransaction } from '../storage/message-transitions'
import { NO_PARTNER } from '../storage/stored-message'
import type { StoredMessage } from '../storage/stored-message.type'

export interface DecodedTransactions {
	/** Verified messages by reported id, without their inclusion and their time. */
	messages: Map<string, StoredMessage>
	/** Checked keys of partners that had none pinned, by address. */
	newPublicKeys: Map<string, string>
}

export type TransactionDecoder = (
	transactions: readonly ReportedAdmTransaction[]
) => Promise<DecodedTransactions>

export function getPartnerAddress(
	{ recipientId, senderId }: ReportedAdmTransaction,
	ownAddress: string
): string {
	return senderId === ownAddress ? (recipientId ?? NO_PARTNER) : senderId
}

export function createTransactionDecoder(
	context: MessagingContext,
	{
		cipher,
		directory,
		verifyTransaction
	}: {
		cipher: MessageCipher
		directory: PublicKeyDirectory
		verifyTransaction: TransactionVerifier
	}
): TransactionDecoder {
	const { database, keys, logger } = context

	function decodeContent(
		transaction: ReportedAdmTransaction,
		isWellFormed: boolean,
		publicKey: string | undefined
	): Pick<StoredMessage, 'content' | 'encryptedContent'> | null {
		const { chat, state } = transaction.asset
		const amount = BigInt(transaction.amount).toString()
		if (transaction.type === ADM_TRANSACTION_TYPE.transfer) {
			return { content: { kind: 'adm_transfer', amount, comment: null } }
		}
		if (transaction.type === ADM_TRANSACTION_TYPE.record && state) {
			// Another account could copy an old contact list into a record of its own.
			if (transaction.senderId !== keys.address)
				return { content: { kind: 'hidden' } }
			return {
				content: { kind: 'record', key: state.key, value: state.value }
			}
		}
		if (!chat || !isWellFormed) {
			logger.logWarning('message_dropped', {
				reason: 'malformed_ciphertext'
			})
			// A relay can malform these fields without changing the id, and a row would block the intact copy.
			return amount === '0'
				? null
				: { content: createContent(null, amount) }
		}
		const encryptedContent = {
			ciphertext: chat.message,
			nonce: chat.own_message,
			chatType: chat.type
		}
		return publicKey
			? {
					content: cipher.decryptContent(
						encryptedContent,
						publicKey,
						amount
					)
				}
			: { content: createContent(null, amount), encryptedContent }
	}

	/** Adds the key that a verified transaction reveals. Returns false if it contradicts a known one. */
	function collectPublicKey(
		transaction: ReportedAdmTransaction,
		publicKeys: Map<string, string>
	): boolean {
		const address = getPartnerAddress(transaction, keys.address)
		const knownKey = publicKeys.get(address)
		if (transaction.senderId === address) {
			if (!knownKey) publicKeys.set(address, transaction.senderPublicKey)
			return !knownKey || knownKey === transaction.senderPublicKey
		}
		if (transaction.senderPublicKey !== bytesToHex(keys.publicKey))
			return false
		// No signature covers `recipientPublicKey`.
		const publicKeyHex = transaction.recipientPublicKey
		if (
			!knownKey &&
			publicKeyHex &&
			isPublicKeyOfAddress({ publicKeyHex, address })
		)
			publicKeys.set(address, publicKeyHex)
		return true
	}

	function decodeTransaction(
		transaction: ReportedAdmTransaction,
		publicKeys: Map<string, string>
	): StoredMessage | null {
		const verdict = verifyTransaction(transaction)
		if (!verdict.isValid || !collectPublicKey(transaction, publicKeys)) {
			logger.logWarning('message_dropped', {
				reason: verdict.isValid ? 'public_key_mismatch' : verdict.reason
			})
			return null
		}
		const partnerAddress = getPartnerAddress(transaction, keys.address)
		const decodedContent = decodeContent(
			transaction,
			verdict.encryptedMessage !== null,
			publicKeys.get(partnerAddress)
		)
		if (!decodedContent) return null
		const message: StoredMessage = {
			id: verdict.deduplicationId,
			partnerAddress,
			direction: transaction.senderId === keys.address ? 'out' : 'in',
			...decodedContent,
			fee: calculateAdmTransactionFee(transaction).toString(),
			status: 'pending',
			failure: null,
			signed: null,
			height: null,
			timeMs: 0,
			deadlineMs: null,
			outbox: null,
			isUnread: false
		}
		return attachTransaction(message, {
			transactionId: verdict.id,
			transaction
		})
	}

	function* decodeInSteps(
		transactions: readonly ReportedAdmTransaction[],
		publicKeys: Map<string, string>
	): Generator<void, Map<string, StoredMessage>> {
		const messages = new Map<string, StoredMessage>()
		for (const transaction of transactions) {
			const message = decodeTransaction(transaction, publicKeys)
			if (message) messages.set(transaction.id, message)
			yield
		}
		return messages
	}

	/** A message that stays encrypted is decrypted when its key is pinned later. */
	async function fetchMissingKeys(
		messages: Iterable<StoredMessage>,
		publicKeys: Map<string, string>
	): Promise<void> {
		const addresses = new Set(
			[...messages]
				.filter(message => message.encryptedContent)
				.map(message => message.partnerAddress)
		)
		for (const address of addresses) {
			if (publicKeys.has(address)) continue
			const publicKey = await directory.fetchPublicKey(address)
			if (publicKey) publicKeys.set(address, publicKey)
		}
	}

	return async transactions => {
		if (transactions.length === 0)
			return { messages: new Map(), newPublicKeys: new Map() }
		const addresses = new Set(
			transactions.map(transaction =>
				getPartnerAddress(transaction, keys.address)
			)
		)
		const pinnedKeys = await database.runRead(sql =>
			selectPublicKeys(sql, [...addresses])
		)
		const publicKeys = new Map(pinnedKeys)
		const messages = await runInTimeSlices(
			context,
			decodeInSteps(transactions, publicKeys)
		)
		await fetchMissingKeys(messages.values(), publicKeys)
		return {
			messages,
			newPublicKeys: new Map(
				[...publicKeys].filter(([address]) => !pinnedKeys.has(address))
			)
		}
	}
}
