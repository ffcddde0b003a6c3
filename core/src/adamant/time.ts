import { ADM_TRANSACTION_TYPE } from './adamant.constant'
import type { AdmTransaction } from './transaction.schema'

const EPOCH_MS = Date.UTC(2017, 8, 2, 17)
const SLOT_SECONDS = 5
const FUTURE_TOLERANCE_MS = 500

/** Converts Unix milliseconds to whole seconds since the ADAMANT epoch. */
export function convertToAdmTimestamp(unixTimeMs: number): number {
	return Math.floor((unixTimeMs - EPOCH_MS) / 1000)
}

export function convertToUnixTimeMs(admTimestamp: number): number {
	return EPOCH_MS + admTimestamp * 1000
}

function getSlotIndex(admTimestamp: number): number {
	return Math.floor(admTimestamp / SLOT_SECONDS)
}

/** A node's admission rule for `timestamp`; `nodeTimeMs` is its Unix time. */
export function checkTimestampWindow(
	transaction: Pick<AdmTransaction, 'type' | 'timestamp'>,
	nodeTimeMs: number
): 'accepted' | 'in_future' | 'expired' {
	const slotIndex = getSlotIndex(transaction.timestamp)
	const nodeSlotIndex = getSlotIndex(convertToAdmTimestamp(nodeTimeMs))
	const leadMs = convertToUnixTimeMs(transaction.timestamp) - nodeTimeMs
	if (slotIndex > nodeSlotIndex && leadMs > FUTURE_TOLERANCE_MS) {
		return 'in_future'
	}
	const canExpire =
		transaction.type === ADM_TRANSACTION_TYPE.message ||
		transaction.type === ADM_TRANSACTION_TYPE.record
	return canExpire && slotIndex < nodeSlotIndex - 1 ? 'expired' : 'accepted'
}
