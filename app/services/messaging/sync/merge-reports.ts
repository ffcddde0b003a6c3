import type { ReportedAdmTransaction } from '@sealpost/core'

import type { SqlExecutor } from '@/types/storage.type'

import { selectAttemptsIn } from '../storage/attempt-table'
import {
	selectConfirmedMessages,
	selectMessagesIn
} from '../storage/message-table'
import {
	attachTransaction,
	markAwaitingBlock,
	markConfirmed,
	markSeen
} from '../storage/message-transitions'
import type {
	MessageChange,
	StoredMessage
} from '../storage/stored-message.type'

import { getPartnerAddress } from './transaction-decoder'

/** The reports hold every transaction of the account in these blocks. */
export interface CompleteRange {
	fromHeight: number
	toHeight: number
	/** Stored heights below this one are final: no reply changes them. */
	mutableFromHeight: number
	/** Incoming messages up to this height are history, and not unread. */
	restoreHeight: number
}

export interface ReportBatch {
	reports: readonly ReportedAdmTransaction[]
	/** The verified form of the reports that were not stored when the batch was prepared. */
	decodedMessages: ReadonlyMap<string, StoredMessage>
	ownAddress: string
	networkTimeMs: number
	range?: CompleteRange
}

function applyReport(
	message: StoredMessage,
	report: ReportedAdmTransaction,
	{ networkTimeMs, range }: ReportBatch
): StoredMessage {
	if (report.height === null) return markSeen(message, networkTimeMs)
	if (message.height === null) return markConfirmed(message, report)
	// A push can be late, so only a complete range moves a confirmed message.
	const isMoved =
		range &&
		message.height !== report.height &&
		Math.max(message.height, report.height) >= range.mutableFromHeight
	return isMoved ? markConfirmed(message, report) : message
}

function createNewMessage(
	decoded: StoredMessage,
	report: ReportedAdmTransaction,
	batch: ReportBatch
): StoredMessage {
	const isHistory =
		batch.range !== undefined &&
		(report.height ?? Infinity) <= batch.range.restoreHeight
	const message = {
		...decoded,
		timeMs: batch.networkTimeMs,
		isUnread: decoded.direction === 'in' && !isHistory
	}
	return applyReport(message, report, batch)
}

/** Confirmed messages of the range's mutable part that its reports lack. */
async function findAbsentMessages(
	sql: SqlExecutor,
	{ range, reports }: ReportBatch
): Promise<StoredMessage[]> {
	if (!range || range.toHeight < range.mutableFromHeight) return []
	const reportedIds = new Set<string | undefined>(
		reports.map(report => report.id)
	)
	const messages = await selectConfirmedMessages(sql, {
		fromHeight: Math.max(range.fromHeight, range.mutableFromHeight),
		toHeight: range.toHeight
	})
	return messages.filter(
		message => !reportedIds.has(message.signed?.transactionId)
	)
}

/** Compares what a relay reports with the stored messages and returns the differences. */
export async function mergeReports(
	sql: SqlExecutor,
	batch: ReportBatch
): Promise<MessageChange[]> {
	const { decodedMessages, networkTimeMs, ownAddress, reports } = batch
	const changes = new Map<
		string,
		{ previous: StoredMessage | null; next: StoredMessage }
	>()
	const getCurrent = (stored: StoredMessage) =>
		changes.get(stored.id)?.next ?? stored
	function recordChange(stored: StoredMessage, next: StoredMessage): void {
		if (next !== stored) changes.set(stored.id, { previous: stored, next })
	}

	for (const message of await findAbsentMessages(sql, batch)) {
		recordChange(
			message,
			markAwaitingBlock(message, 'broadcast', networkTimeMs)
		)
	}

	const trackingMessages = await selectMessagesIn(
		sql,
		'transaction_id',
		reports.map(report => report.id)
	)
	const trackingMessagesById = new Map(
		trackingMessages.map(message => [
			message.signed?.transactionId,
			message
		])
	)
	const untrackedReports: {
		report: ReportedAdmTransaction
		decoded: StoredMessage
	}[] = []
	for (const report of reports) {
		const stored = trackingMessagesById.get(report.id)
		const decoded = decodedMessages.get(report.id)
		// `U0123` has the same id as `U123`, but the node credits another account.
		if (stored?.partnerAddress === getPartnerAddress(report, ownAddress))
			recordChange(stored, applyReport(stored, report, batch))
		else if (decoded) untrackedReports.push({ report, decoded })
	}

	const deduplicationIds = untrackedReports.map(({ decoded }) => decoded.id)
	const attempts = await selectAttemptsIn(
		sql,
		'transaction_id',
		deduplicationIds
	)
	const relatedMessages = await selectMessagesIn(sql, 'id', [
		...deduplicationIds,
		...attempts.map(attempt => attempt.messageId)
	])
	const relatedMessagesById = new Map(
		relatedMessages.map(message => [message.id, message])
	)
	for (const { report, decoded } of untrackedReports) {
		const attempt = attempts.find(
			candidate => candidate.transactionId === decoded.id
		)
		// An attempt has one signature, so a copy with another id is a replay.
		if (attempt && report.id !== attempt.transactionId) continue
		const owner =
			relatedMessagesById.get(decoded.id) ??
			(attempt && relatedMessagesById.get(attempt.messageId))
		if (owner && getCurrent(owner).status !== 'confirmed') {
			if (report.height !== null)
				recordChange(
					owner,
					markConfirmed(
						attachTransaction(getCurrent(owner), {
							transactionId: report.id,
							transaction: report
						}),
						report
					)
				)
		} else if (owner?.id !== decoded.id && !changes.has(decoded.id)) {
			// This includes a second attempt that confirmed, which other devices show too.
			changes.set(decoded.id, {
				previous: null,
				next: createNewMessage(decoded, report, batch)
			})
		}
	}
	return [...changes.values()]
}
