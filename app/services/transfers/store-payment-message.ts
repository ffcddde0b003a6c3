import type { TransferClaimPayload } from '@sealpost/core'

import type { AdmTransferContent } from '@/types/message.type'
import type { TransferFailure } from '@/types/transfer.type'

import type { DatabaseTransaction } from '@/services/database/database.service'
import type { PaymentMessage } from '@/services/messaging/adm-ledger.type'
import { getCoinNetwork } from '@/services/wallets/get-coin-network'

import {
	findRecord,
	findRecordsByHash,
	findReferencedRecords
} from './storage/transfer-queries'
import type { TransferTracker } from './tracking/transfer-tracker'
import type { TransferContext } from './transfer-context.type'
import { createRecordDefaults } from './transfer-defaults'
import type {
	ClaimRecord,
	ClaimedAttempt,
	SignedRecord
} from './transfer-record.type'
import { UNSEEN_TIMEOUT_MS } from './transfer.constant'

type ClaimMessage = PaymentMessage & { content: TransferClaimPayload }

export function formatAdmTransferId(messageId: string): string {
	return `adm:${messageId}`
}

function getAdmFailure({
	status,
	failureCode
}: PaymentMessage): TransferFailure | null {
	if (status !== 'failed') return null
	return { code: failureCode === 'timeout' ? 'timeout' : 'rejected' }
}

async function storeAdmPayment(
	context: TransferContext,
	transaction: DatabaseTransaction,
	message: PaymentMessage,
	content: AdmTransferContent
): Promise<void> {
	const { messageId, direction, partnerAddress, status } = message
	const id = formatAdmTransferId(messageId)
	const ownAddress = context.keys.address
	await context.writer.saveRecord(transaction, {
		...createRecordDefaults(),
		origin: 'adm',
		id,
		coin: 'ADM',
		network: 'ADM',
		direction,
		amount: content.amount,
		fee: message.fee,
		fromAddress: direction === 'out' ? ownAddress : partnerAddress,
		toAddress: direction === 'out' ? partnerAddress : ownAddress,
		hash: message.transactionId,
		// The comment of a direct transfer is a note that only this device has.
		comment:
			content.comment ??
			(await findRecord(transaction, id))?.comment ??
			'',
		status,
		failure: getAdmFailure(message),
		confirmationCount: status === 'confirmed' ? 1 : 0,
		height: message.height,
		timeMs: message.timeMs,
		partnerAddress,
		messageIds: [messageId],
		walletAddress: ownAddress,
		canSendAgain: message.canSendAgain
	})
}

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

async function storeClaim(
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
	const [firstRecord] = records
	const isKnown =
		records.length === 1 &&
		firstRecord?.messageIds[0] === message.cardMessageId &&
		firstRecord.messageIds.includes(message.messageId)
	const isCardAmountKnown =
		message.messageId !== message.cardMessageId ||
		firstRecord?.amount === message.content.amount
	const hasAttempt =
		firstRecord?.origin !== 'adm' &&
		firstRecord?.attempts.some(({ hash }) => hash === message.content.hash)
	if (isKnown && isCardAmountKnown && hasAttempt) return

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

/** Creates or updates the transfer of a chat message, in the transaction that stores the message. */
export function storePaymentMessage(
	context: TransferContext,
	tracker: TransferTracker,
	transaction: DatabaseTransaction,
	message: PaymentMessage
): Promise<void> {
	const { content } = message
	return content.kind === 'adm_transfer'
		? storeAdmPayment(context, transaction, message, content)
		: storeClaim(context, tracker, transaction, { ...message, content })
}
