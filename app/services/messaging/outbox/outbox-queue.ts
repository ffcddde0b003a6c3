import { init } from '@paralleldrive/cuid2'
import { InputError, parseAddress, validateMessageText } from '@sealpost/core'

import type { DatabaseTransaction } from '@/services/database/database.service'

import { type AdmBalanceTracker, selectFunds } from '../adm-balance'
import type { AdmLedger } from '../adm-ledger.type'
import { selectPublicKey } from '../contacts/contact-table'
import type { MessagingContext } from '../messaging-context.type'
import { MessagingError } from '../messaging.error'
import { selectMessage, selectPendingMessages } from '../storage/message-table'
import { markQueued } from '../storage/message-transitions'
import {
	NO_PARTNER,
	getCost,
	isDirectTransfer
} from '../storage/stored-message'
import type { StoredMessage } from '../storage/stored-message.type'

import { type OutgoingContent, calculateContentFee } from './serialize-content'

type LedgerWrites = Pick<
	AdmLedger,
	| 'discardHeldClaim'
	| 'enqueueAdmTransfer'
	| 'enqueueClaim'
	| 'enqueueRecord'
	| 'releaseClaim'
>

/** Adds unsigned entries to the outbox, after checking that the balance covers them. */
export interface OutboxQueue extends LedgerWrites {
	enqueueMessage(
		transaction: DatabaseTransaction,
		partnerAddress: string,
		content: OutgoingContent
	): Promise<string>
	/** Moves a failed message to the end of the queue. */
	requeueMessage(
		transaction: DatabaseTransaction,
		message: StoredMessage
	): Promise<void>
	/** Runs `operation` again with a fresh balance before it reports `insufficient_balance`. */
	runPaidTransaction<Result>(
		operation: (transaction: DatabaseTransaction) => Promise<Result>
	): Promise<Result>
}

async function getNextSequenceNumber(
	transaction: DatabaseTransaction
): Promise<number> {
	const messages = await selectPendingMessages(transaction)
	return (
		1 +
		messages.reduce(
			(greatest, { outbox }) =>
				Math.max(greatest, outbox?.sequenceNumber ?? 0),
			0
		)
	)
}

/** An unknown balance passes; the sender checks again before it signs. */
async function requireFunds(
	transaction: DatabaseTransaction,
	message: StoredMessage
): Promise<void> {
	const funds = await selectFunds(transaction)
	if (funds && funds.available < getCost(message)) {
		throw new MessagingError(
			'insufficient_balance',
			'amount plus fee exceeds the available balance'
		)
	}
}

/** Maps `bytes` to a number from 0 to just below 1. */
function convertToFraction(bytes: Uint8Array): number {
	return bytes.reduce((fraction, byte) => (fraction + byte) / 256, 0)
}

export function createOutboxQueue(
	context: MessagingContext,
	balance: AdmBalanceTracker
): OutboxQueue {
	const { chain, crypto, database, keys, relay, writer } = context
	// By default cuid2 reads a global random source instead of the injected one.
	const createId = init({
		fingerprint: keys.address,
		random: () => convertToFraction(crypto.getRandomBytes(4))
	})

	function validateComment(text: string): void {
		try {
			validateMessageText({ text, passphrase: keys.passphrase })
		} catch (error) {
			if (!(
				error instanceof InputError && error.code === 'empty_message'
			))
				throw error
		}
	}

	async function enqueueMessage(
		transaction: DatabaseTransaction,
		partnerAddress: string,
		content: OutgoingContent
	): Promise<string> {
		const message: StoredMessage = {
			id: createId(),
			partnerAddress,
			direction: 'out',
			content,
			fee: calculateContentFee(content).toString(),
			status: 'pending',
			failure: null,
			signed: null,
			height: null,
			timeMs: chain.estimateTimeMs(),
			deadlineMs: null,
			outbox: {
				stage: content.kind === 'transfer_claim' ? 'held' : 'queued',
				sequenceNumber: await getNextSequenceNumber(transaction),
				automaticRetryCount: 0,
				notBeforeMs: 0
			},
			isUnread: false
		}
		const isEncrypted =
			content.kind !== 'record' && !isDirectTransfer(message)
		if (
			isEncrypted &&
			!(await selectPublicKey(transaction, partnerAddress))
		) {
			throw new MessagingError(
				'no_public_key',
				'partnerAddress has no pinned public key'
			)
		}
		await requireFunds(transaction, message)
		await writer.saveChanges(transaction, [
			{ previous: null, next: message }
		])
		return message.id
	}

	return {
		enqueueMessage,
		async enqueueAdmTransfer(
			transaction,
			{ amount, comment, recipientAddress }
		) {
			if (amount <= 0n)
				throw new InputError('not_positive', 'amount is not above 0')
			validateComment(comment ?? '')
			const partnerAddress = parseAddress({
				text: recipientAddress,
				coin: 'ADM'
			})
			return enqueueMessage(transaction, partnerAddress, {
				kind: 'adm_transfer',
				amount: amount.toString(),
				comment
			})
		},
		async enqueueClaim(transaction, { claim, partnerAddress }) {
			validateComment(claim.comment)
			return enqueueMessage(transaction, partnerAddress, {
				...claim,
				kind: 'transfer_claim'
			})
		},
		enqueueRecord: (transaction, { key, value }) =>
			enqueueMessage(transaction, NO_PARTNER, {
				kind: 'record',
				key,
				value
			}),
		releaseClaim: (transaction, messageId) =>
			writer.updateMessage(transaction, messageId, message =>
				message.outbox?.stage === 'held'
					? markQueued(message, {})
					: message
			),
		async discardHeldClaim(transaction, messageId) {
			const previous = await selectMessage(transaction, messageId)
			if (previous?.outbox?.stage === 'held')
				await writer.saveChanges(transaction, [
					{ previous, next: null }
				])
		},
		async requeueMessage(transaction, previous) {
			await requireFunds(transaction, previous)
			const sequenceNumber = await getNextSequenceNumber(transaction)
			const next = markQueued(
				{ ...previous, timeMs: chain.estimateTimeMs() },
				{ sequenceNumber, automaticRetryCount: 0, notBeforeMs: 0 }
			)
			await writer.saveChanges(transaction, [{ previous, next }])
		},
		async runPaidTransaction(operation) {
			if (!balance.getBalance() && relay.isNetworkReachable('ADM')) {
				// After a failed read the message is queued, as it is offline.
				await balance.refreshBalance().catch(() => undefined)
			}
			try {
				return await database.runTransaction(operation)
			} catch (error) {
				const isInsufficientBalance =
					error instanceof MessagingError &&
					error.code === 'insufficient_balance'
				if (!isInsufficientBalance || !relay.isNetworkReachable('ADM'))
					throw error
				await balance
					.refreshBalance()
					.catch(() => Promise.reject(error))
				return database.runTransaction(operation)
			}
		}
	}
}
