import {
	type AdmTransaction,
	type ReportedAdmTransaction,
	convertToUnixTimeMs
} from '@sealpost/core'

import type { MessageFailureCode } from '@/types/message.type'

import type { OutboxState, StoredMessage } from './stored-message.type'

const CONFIRMATION_TIMEOUT_MS = 5 * 60_000

function updateOutbox(
	{ outbox }: StoredMessage,
	fields: Partial<OutboxState>
): OutboxState | null {
	return outbox && { ...outbox, ...fields }
}

/** Makes `transaction` the one that `message` tracks. */
export function attachTransaction(
	message: StoredMessage,
	{
		transactionId,
		transaction
	}: { transactionId: string; transaction: AdmTransaction }
): StoredMessage {
	const { timestamp, signature } = transaction
	const nonce = transaction.asset.chat?.own_message ?? null
	return {
		...message,
		signed: { transactionId, timestamp, signature, nonce }
	}
}

export function markQueued(
	message: StoredMessage,
	fields: Partial<OutboxState>
): StoredMessage {
	const outbox = updateOutbox(message, { ...fields, stage: 'queued' })
	return {
		...message,
		status: 'pending',
		failure: null,
		deadlineMs: null,
		outbox
	}
}

/** Starts the confirmation timeout at `networkTimeMs`. */
export function markAwaitingBlock(
	message: StoredMessage,
	stage: 'broadcast' | 'seen',
	networkTimeMs: number
): StoredMessage {
	return {
		...message,
		status: 'pending',
		failure: null,
		height: null,
		deadlineMs: networkTimeMs + CONFIRMATION_TIMEOUT_MS,
		outbox: updateOutbox(message, { stage })
	}
}

/** A pool has the transaction that `message` tracks. Returns `message` when that changes nothing. */
export function markSeen(
	message: StoredMessage,
	networkTimeMs: number
): StoredMessage {
	// A pool keeps a transaction for hours, so only a block reverses a timeout.
	if (message.status === 'confirmed' || message.failure?.code === 'timeout')
		return message
	if (message.deadlineMs === null)
		return markAwaitingBlock(message, 'seen', networkTimeMs)
	if (message.outbox?.stage !== 'broadcast') return message
	return { ...message, outbox: updateOutbox(message, { stage: 'seen' }) }
}

/** The sender chooses `timestamp` and can backdate it, so the block's time is preferred. */
export function getInclusionTimeMs({
	blockTimestamp,
	timestamp
}: ReportedAdmTransaction): number {
	return convertToUnixTimeMs(blockTimestamp ?? timestamp)
}

export function markConfirmed(
	message: StoredMessage,
	report: ReportedAdmTransaction
): StoredMessage {
	return {
		...message,
		status: 'confirmed',
		failure: null,
		height: report.height,
		timeMs: getInclusionTimeMs(report),
		deadlineMs: null,
		outbox: updateOutbox(message, { stage: 'seen' })
	}
}

export function markFailed(
	message: StoredMessage,
	code: MessageFailureCode,
	chainHeight: number
): StoredMessage {
	return {
		...message,
		status: 'failed',
		failure: { code, height: chainHeight },
		deadlineMs: null
	}
}
