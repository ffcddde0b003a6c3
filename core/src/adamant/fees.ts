import { utf8ToBytes } from '@noble/hashes/utils.js'

import { AdamantError } from './adamant-error'
import {
	ADM_TRANSACTION_TYPE,
	CHAT_TYPE,
	TAG_BYTE_COUNT
} from './adamant.constant'
import { decodeHexPrefix } from './encoding'
import type { AdmTransaction } from './transaction.schema'

/** Fee of a transfer, and of a message of any length that carries an amount. */
export const ADM_TRANSFER_FEE = 50_000_000n

/** Fee of a short message, an address record or the contact list. */
export const ADM_MINIMUM_FEE = 100_000n

const LEGACY_MINIMUM_FEE = 500_000n
const BYTES_PER_FEE_STEP = 382.5

function countFeeSteps(byteCount: number): bigint {
	return BigInt(Math.max(1, Math.floor(byteCount / BYTES_PER_FEE_STEP)))
}

/** Fee in base units of a message without an amount. */
export function calculateMessageFee(plaintext: string): bigint {
	const ciphertextByteCount = utf8ToBytes(plaintext).length + TAG_BYTE_COUNT
	return countFeeSteps(ciphertextByteCount) * ADM_MINIMUM_FEE
}

/** Fee in base units that a node charges for a transfer, message or record. */
export function calculateAdmTransactionFee(
	transaction: Pick<AdmTransaction, 'type' | 'amount' | 'asset'>
): bigint {
	const { type, amount } = transaction
	const { chat, state } = transaction.asset
	if (type === ADM_TRANSACTION_TYPE.transfer) return ADM_TRANSFER_FEE
	if (type === ADM_TRANSACTION_TYPE.message && chat) {
		if (amount > 0) return ADM_TRANSFER_FEE
		const stepFee =
			chat.type === CHAT_TYPE.legacy
				? LEGACY_MINIMUM_FEE
				: ADM_MINIMUM_FEE
		return countFeeSteps(decodeHexPrefix(chat.message).length) * stepFee
	}
	if (type === ADM_TRANSACTION_TYPE.record && state) {
		// A node measures a record's value as if it were hexadecimal.
		return (
			countFeeSteps(decodeHexPrefix(state.value).length) * ADM_MINIMUM_FEE
		)
	}
	throw new AdamantError(
		'malformed_transaction',
		`type ${type} is unsupported or lacks its asset`
	)
}
