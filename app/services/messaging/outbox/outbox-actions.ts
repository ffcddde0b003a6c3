import { validateMessageText } from '@sealpost/core'

import type { SqlExecutor } from '@/types/storage.type'

import type { DatabaseTransaction } from '@/services/database/database.service'

import { saveChatFields } from '../chats/chat-table'
import { createMessageViews } from '../chats/message-views'
import type { PublicKeyDirectory } from '../contacts/public-key-directory'
import type { MessagingContext } from '../messaging-context.type'
import { MessagingError } from '../messaging.error'
import type { MessagingService, TextOrder } from '../messaging.type'
import { selectMessage } from '../storage/message-table'
import {
	canDelete,
	canReply,
	canRetry,
	isDirectTransfer
} from '../storage/stored-message'
import type { StoredMessage } from '../storage/stored-message.type'

import type { AttemptLookup } from './attempt-lookup'
import type { OutboxQueue } from './outbox-queue'

type OutboxActions = Pick<
	MessagingService,
	| 'deleteMessage'
	| 'retryMessage'
	| 'sendAdmTransferAgain'
	| 'sendReaction'
	| 'sendText'
>

async function requireMessage(
	sql: SqlExecutor,
	id: string,
	isAllowed: (message: StoredMessage) => boolean
): Promise<StoredMessage> {
	const message = await selectMessage(sql, id)
	if (message && isAllowed(message)) return message
	throw new MessagingError(
		'message_unavailable',
		'message is absent or its state forbids the action'
	)
}

/** The id with which a reply or a reaction refers to a message of the chat. */
async function requireTargetId(
	sql: SqlExecutor,
	id: string,
	partnerAddress: string
): Promise<string> {
	const { signed } = await requireMessage(
		sql,
		id,
		message =>
			message.partnerAddress === partnerAddress && canReply(message)
	)
	if (!signed)
		throw new Error('message in a pool or a block has no transaction')
	return signed.transactionId
}

/** `null` when the latest own reaction has failed; empty without one. */
async function selectOwnEmoji(
	sql: SqlExecutor,
	messageId: string
): Promise<string | null> {
	const [view] = await createMessageViews(sql, [
		await requireMessage(sql, messageId, canReply)
	])
	const reaction = view?.reactions.find(
		({ direction }) => direction === 'out'
	)
	return reaction?.status === 'failed' ? null : (reaction?.emoji ?? '')
}

export function createOutboxActions(
	context: MessagingContext,
	{
		directory,
		lookUpAttempts,
		queue
	}: {
		directory: PublicKeyDirectory
		lookUpAttempts: AttemptLookup
		queue: OutboxQueue
	}
): OutboxActions {
	const { database, emitEvent, keys, writer } = context
	// A second tap on "Send" joins the commit in progress, since the composer has not cleared yet.
	const draftCommits = new Map<string, Promise<string>>()

	async function enqueueSecondPayment(
		transaction: DatabaseTransaction,
		messageId: string
	): Promise<string> {
		const previous = await requireMessage(
			transaction,
			messageId,
			() => true
		)
		// The lookup's result can be outdated by now.
		if (previous.status !== 'failed') return messageId
		if (!previous.outbox || previous.content.kind !== 'adm_transfer') {
			throw new MessagingError(
				'message_unavailable',
				'transfer was already sent again'
			)
		}
		if (isDirectTransfer(previous) || !previous.signed) {
			await queue.requeueMessage(transaction, previous)
			return messageId
		}
		// Leaving the outbox makes a second call fail instead of paying a third time.
		await writer.saveChanges(transaction, [
			{ previous, next: { ...previous, outbox: null } }
		])
		return queue.enqueueMessage(
			transaction,
			previous.partnerAddress,
			previous.content
		)
	}

	async function commitText({
		isDraft,
		partnerAddress,
		replyToMessageId,
		text
	}: TextOrder): Promise<string> {
		validateMessageText({ text, passphrase: keys.passphrase })
		await directory.requirePublicKey(partnerAddress)
		return queue.runPaidTransaction(async transaction => {
			const replyToId =
				replyToMessageId &&
				(await requireTargetId(
					transaction,
					replyToMessageId,
					partnerAddress
				))
			if (isDraft) {
				await saveChatFields(context, transaction, partnerAddress, {
					draft_text: '',
					draft_reply_to_id: null
				})
				transaction.addCommitListener(() =>
					emitEvent({
						type: 'messaging/draftSent',
						payload: { partnerAddress, text }
					})
				)
			}
			return queue.enqueueMessage(transaction, partnerAddress, {
				kind: 'text',
				text: text.trim(),
				...(replyToId && { replyToId })
			})
		})
	}

	return {
		sendText(order) {
			if (!order.isDraft) return commitText(order)
			const draftCommit =
				draftCommits.get(order.partnerAddress) ??
				commitText(order).finally(() =>
					draftCommits.delete(order.partnerAddress)
				)
			draftCommits.set(order.partnerAddress, draftCommit)
			return draftCommit
		},
		async sendReaction({ emoji, messageId }) {
			const { partnerAddress } = await database.runRead(sql =>
				requireMessage(sql, messageId, canReply)
			)
			await directory.requirePublicKey(partnerAddress)
			await queue.runPaidTransaction(async transaction => {
				const targetId = await requireTargetId(
					transaction,
					messageId,
					partnerAddress
				)
				// A second tap must not pay for the same reaction again.
				if ((await selectOwnEmoji(transaction, messageId)) === emoji)
					return
				await queue.enqueueMessage(transaction, partnerAddress, {
					kind: 'reaction',
					targetId,
					emoji
				})
			})
		},
		// The sender looks up the earlier attempts before it signs, so this also works offline.
		retryMessage: messageId =>
			queue.runPaidTransaction(async transaction => {
				const message = await requireMessage(
					transaction,
					messageId,
					({ content }) => content.kind !== 'adm_transfer'
				)
				if (canRetry(message))
					await queue.requeueMessage(transaction, message)
			}),
		deleteMessage: messageId =>
			database.runTransaction(async transaction => {
				const previous = await requireMessage(
					transaction,
					messageId,
					canDelete
				)
				await writer.saveChanges(transaction, [
					{ previous, next: null }
				])
			}),
		async sendAdmTransferAgain(messageId) {
			const message = await database.runRead(sql =>
				requireMessage(
					sql,
					messageId,
					({ content }) => content.kind === 'adm_transfer'
				)
			)
			if (
				message.status !== 'failed' ||
				(await lookUpAttempts(message, { shouldFollowPool: true }))
			)
				return messageId
			return queue.runPaidTransaction(transaction =>
				enqueueSecondPayment(transaction, messageId)
			)
		}
	}
}
