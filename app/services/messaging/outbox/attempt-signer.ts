import {
	type AdmTransaction,
	NONCE_BYTE_COUNT,
	calculateTransactionId,
	convertToAdmTimestamp,
	convertToUnixTimeMs,
	signAdmMessage,
	signAdmRecord,
	signAdmTransfer
} from '@sealpost/core'

import type { SqlExecutor } from '@/types/storage.type'

import type { DatabaseTransaction } from '@/services/database/database.service'

import { selectFunds } from '../adm-balance'
import { selectPublicKey } from '../contacts/contact-table'
import type { MessageCipher } from '../contacts/message-cipher'
import type { MessagingContext } from '../messaging-context.type'
import { insertAttempt, selectAttemptsIn } from '../storage/attempt-table'
import { selectMessage } from '../storage/message-table'
import {
	attachTransaction,
	markAwaitingBlock
} from '../storage/message-transitions'
import { getCost, isDirectTransfer } from '../storage/stored-message'
import type { Attempt, StoredMessage } from '../storage/stored-message.type'

import { resolveFailure } from './resolve-failure'
import { serializeContent } from './serialize-content'

/** A timestamp further ahead of network time is wrong, and following it would stall the chat. */
const MAX_TIMESTAMP_LEAD_SECONDS = 5

/** Signs a queued message and commits the attempt. Resolves to `null` if it cannot be sent now. */
export type AttemptSigner = (message: StoredMessage) => Promise<Attempt | null>

async function selectLatestTimestamp(
	sql: SqlExecutor,
	partnerAddress: string,
	networkTimeMs: number
): Promise<number | null> {
	const [row] = await sql.selectRows<{ timestamp: number | null }>(
		'SELECT MAX(timestamp) AS timestamp FROM messages WHERE partner_address = ? AND timestamp <= ?',
		[
			partnerAddress,
			convertToAdmTimestamp(networkTimeMs) + MAX_TIMESTAMP_LEAD_SECONDS
		]
	)
	return row?.timestamp ?? null
}

export function createAttemptSigner(
	context: MessagingContext,
	cipher: MessageCipher
): AttemptSigner {
	const { chain, crypto, database, keys, relay, scope, writer } = context

	/** Timestamps order the messages of a block, so in one chat they strictly increase. */
	async function waitForNextTimestamp(
		partnerAddress: string
	): Promise<number> {
		const networkTimeMs = await chain.fetchTimeMs()
		const latestTimestamp = await database.runRead(sql =>
			selectLatestTimestamp(sql, partnerAddress, networkTimeMs)
		)
		const earliestTimeMs =
			latestTimestamp === null
				? 0
				: convertToUnixTimeMs(latestTimestamp + 1)
		if (earliestTimeMs > networkTimeMs)
			await scope.waitForDelay(earliestTimeMs - networkTimeMs)
		return Math.max(earliestTimeMs, await chain.fetchTimeMs())
	}

	async function signMessage(
		sql: SqlExecutor,
		message: StoredMessage,
		timestamp: number
	): Promise<AdmTransaction> {
		const { content, partnerAddress: recipientAddress } = message
		if (content.kind === 'record')
			return signAdmRecord({
				keys,
				timestamp,
				key: content.key,
				value: content.value
			})
		const amount =
			content.kind === 'adm_transfer' ? BigInt(content.amount) : 0n
		if (isDirectTransfer(message))
			return signAdmTransfer({
				keys,
				timestamp,
				recipientAddress,
				amount
			})
		const publicKey = await selectPublicKey(sql, recipientAddress)
		if (!publicKey)
			throw new Error(
				'partnerAddress of a queued message has no pinned public key'
			)
		return signAdmMessage({
			keys,
			timestamp,
			recipientAddress,
			amount,
			...serializeContent(content),
			sharedKey: cipher.getSharedKey(publicKey),
			nonce: crypto.getRandomBytes(NONCE_BYTE_COUNT)
		})
	}

	async function saveAttempt(
		sql: SqlExecutor,
		message: StoredMessage,
		timeMs: number
	): Promise<Attempt> {
		// A payment is signed once: a second signature would be a second payment.
		if (message.content.kind === 'adm_transfer') {
			const [earlierAttempt] = await selectAttemptsIn(sql, 'message_id', [
				message.id
			])
			if (earlierAttempt) return earlierAttempt
		}
		const transaction = await signMessage(
			sql,
			message,
			convertToAdmTimestamp(timeMs)
		)
		const attempt = {
			transactionId: calculateTransactionId(transaction),
			messageId: message.id,
			transaction
		}
		await insertAttempt(sql, attempt)
		return attempt
	}

	async function commitAttempt(
		transaction: DatabaseTransaction,
		messageId: string,
		timeMs: number
	): Promise<Attempt | null> {
		const previous = await selectMessage(transaction, messageId)
		const funds = await selectFunds(transaction)
		if (
			previous?.status !== 'pending' ||
			previous.outbox?.stage !== 'queued' ||
			!funds
		)
			return null
		if (funds.confirmed < getCost(previous)) {
			const next = resolveFailure(previous, 'insufficient_balance', {
				height: chain.estimateHeight(),
				timeMs
			})
			await writer.saveChanges(transaction, [{ previous, next }])
			return null
		}
		// A node accepts transactions that together exceed the balance, then drops one.
		// The message waits until the pending ones confirm or fail.
		if (funds.unspent < getCost(previous)) return null
		// After a lock or a disconnection the attempt would expire before its broadcast.
		if (scope.isClosed() || !relay.isNetworkReachable('ADM')) return null
		const attempt = await saveAttempt(transaction, previous, timeMs)
		const next = markAwaitingBlock(
			attachTransaction({ ...previous, timeMs }, attempt),
			'broadcast',
			timeMs
		)
		await writer.saveChanges(transaction, [{ previous, next }])
		return attempt
	}

	return async ({ id, partnerAddress }) => {
		const timeMs = await waitForNextTimestamp(partnerAddress)
		return database.runTransaction(transaction =>
			commitAttempt(transaction, id, timeMs)
		)
	}
}
