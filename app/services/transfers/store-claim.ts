import type { TransferClaimPayload } from '@sealpost/core'

import type { DatabaseTransaction } from '@/services/database/database.service'
import type { PaymentMessage } from '@/services/messaging/adm-ledger.type'
import { getCoinNetwork } from '@/services/wallets/get-coin-network'

import {
	findRecordsByHash,
	findReferencedRecords
} from './storage/transfer-queries'
import type { TransferTracker } from './tracking/transfer-tracker'
import type { TransferContext } from './transfer-context.type'
import { createRecordDefaults } from './transfer-defaults'
import type {
	ClaimRecord,
	ClaimedAttempt,
	SignedRecord,
	TransferRecord
} from './transfer-record.type'
import { UNSEEN_TIMEOUT_MS } from './transfer.constant'

type ClaimMessage = PaymentMessage & { content: TransferClaimPayload }

function mergeMessageIds(
	{ cardMessageId, messageId }: PaymentMessage,
	messageIds: readonly string[]
): string[] {
	return [...new Set([cardMessageId, ...messageIds, messageId])]
}

async function findSignedRecord(
	transaction: DatabaseTransaction,
	message: ClaimMessage
): Promise<SignedRecord | undefined> {
	if (message.direction !== 'out') return undefined
	const { coin, hash } = message.content
	const records = await findRecordsByHash(
		transaction,
		getCoinNetwork(coin),
		hash
	)
	return records.find(
		(record): record is SignedRecord =>
			record.origin === 'signed' &&
			record.coin === coin &&
			record.partnerAddress === message.partnerAddress
	)
}

function createClaimRecord(
	context: TransferContext,
	message: ClaimMessage
): ClaimRecord {
	const { coin, amount, hash, comment } = message.content
	const isOld =
		context.clock.getWallTimeMs() - message.timeMs > UNSEEN_TIMEOUT_MS
	return {
		...createRecordDefaults(),
		origin: 'claim',
		id: `claim:${message.messageId}`,
		coin,
		network: getCoinNetwork(coin),
		direction: message.direction,
		amount,
		hash,
		comment,
		timeMs: message.timeMs,
		partnerAddress: message.partnerAddress,
		tracking: isOld ? 'backlog' : 'active',
		attempts: [],
		claimedAtMs: message.timeMs,
		unseenSinceMs: message.timeMs
	}
}

/**
 * Combines `message` with the records of the claims that share its card. The
 * card's own message decides the amount that every attempt must match.
 */
function mergeClaim(
	newRecord: ClaimRecord,
	relatedRecords: readonly ClaimRecord[],
	message: ClaimMessage
): ClaimRecord {
	const { hash, replacesHash, comment } = message.content
	const base = relatedRecords[0] ?? newRecord
	const isCard = message.messageId === message.cardMessageId
	const amount = isCard ? newRecord.amount : base.amount
	const attempts: ClaimedAttempt[] = relatedRecords.flatMap(record =>
		record.attempts.map(attempt =>
			record.amount === amount ? attempt : { ...attempt, verdict: null }
		)
	)
	if (!attempts.some(attempt => attempt.hash === hash)) {
		attempts.push({
			hash,
			spendKeys: [],
			isReplacement: replacesHash !== undefined,
			claimedAtMs: message.timeMs,
			verdict: null
		})
	}
	const messageIds = mergeMessageIds(
		message,
		relatedRecords.flatMap(record => record.messageIds)
	)
	return {
		// A status that was verified for another amount does not carry over.
		...(base.amount === amount ? base : { ...newRecord, id: base.id }),
		...(isCard && { comment, claimedAtMs: message.timeMs }),
		attempts,
		messageIds,
		tracking: base.tracking === 'active' ? 'active' : newRecord.tracking,
		unseenSinceMs:
			base.unseenSinceMs === null
				? null
				: Math.max(base.unseenSinceMs, message.timeMs)
	}
}

/** A record lists its card's id before that message is reported, so the id alone proves nothing. */
function includesClaim(
	record: TransferRecord,
	{ cardMessageId, messageId, content }: ClaimMessage
): boolean {
	if (
		record.origin === 'adm' ||
		record.messageIds[0] !== cardMessageId ||
		!record.messageIds.includes(messageId)
	)
		return false
	const hasAttempt = record.attempts.some(({ hash }) => hash === content.hash)
	return (
		hasAttempt &&
		(messageId !== cardMessageId ||
			(record.amount === content.amount &&
				record.comment === content.comment))
	)
}

/** Creates or extends the transfer that a claim announces, in the transaction that stores the message. */
export async function storeClaim(
	context: TransferContext,
	tracker: TransferTracker,
	transaction: DatabaseTransaction,
	message: ClaimMessage
): Promise<void> {
	const { writer } = context
	const records = await findReferencedRecords(transaction, 'message', [
		message.cardMessageId,
		message.messageId
	])
	// The ledger reports a claim again whenever its message's status changes.
	if (
		records.length === 1 &&
		records.every(record => includesClaim(record, message))
	)
		return

	const signedRecord = await findSignedRecord(transaction, message)
	if (signedRecord)
		return writer.saveRecord(transaction, {
			...signedRecord,
			messageIds: mergeMessageIds(message, signedRecord.messageIds)
		})

	const relatedRecords = records.filter(record => record.origin === 'claim')
	const record = mergeClaim(
		createClaimRecord(context, message),
		relatedRecords,
		message
	)
	for (const { id } of relatedRecords.slice(1))
		await writer.deleteRecord(transaction, id)
	await writer.saveRecord(transaction, record)
	transaction.addCommitListener(() =>
		record.tracking === 'backlog'
			? tracker.resumeBacklog(record.network)
			: tracker.requestCheck(record)
	)
}
