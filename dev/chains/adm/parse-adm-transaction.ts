import {
	ADM_TRANSACTION_TYPE,
	type AdmTransaction,
	CHAT_TYPE,
	MAX_ASSET_LENGTH,
	type TransactionVerifier,
	admTransactionSchema,
	checkTimestampWindow
} from '@sealpost/core'

import { createRefusal } from '../chain-state'

import { type AdmEntry, createAdmEntry } from './adm-entry'

const MAX_RECORD_KEY_LENGTH = 20

// The texts in this file are those of the ADAMANT node 0.11.
const TIMESTAMP_ERRORS = {
	accepted: null,
	in_future: 'Transaction timestamp is in the future',
	expired: 'Transaction timestamp is more than 5 seconds in the past'
}

function findLengthError(
	schemaName: string,
	text: string,
	maxLength: number
): string | null {
	if (text.length <= maxLength) return null
	return `Failed to validate ${schemaName} schema: String is too long (${text.length} chars), maximum ${maxLength}`
}

function findFieldError({
	type,
	amount,
	recipientId,
	asset: { chat, state }
}: AdmTransaction): string | null {
	switch (type) {
		case ADM_TRANSACTION_TYPE.transfer:
			if (!recipientId) return 'Missing recipient'
			return amount > 0 ? null : 'Invalid transaction amount'
		case ADM_TRANSACTION_TYPE.message:
			if (!recipientId) return 'Missing recipient'
			if (!chat || chat.type > CHAT_TYPE.signal)
				return 'Invalid message type'
			return findLengthError('chat', chat.message, MAX_ASSET_LENGTH)
		case ADM_TRANSACTION_TYPE.record:
			if (!state?.value.trim()) return 'Value must not be blank'
			return (
				findLengthError('state', state.key, MAX_RECORD_KEY_LENGTH) ??
				findLengthError('state', state.value, MAX_ASSET_LENGTH)
			)
		default:
			return `Unknown transaction type ${type}`
	}
}

function readTransaction(rawTx: string): AdmTransaction {
	try {
		return admTransactionSchema.parse(JSON.parse(rawTx))
	} catch {
		throw createRefusal(
			'Failed to validate transaction schema: Invalid transaction'
		)
	}
}

/** The checks that precede the node's search for a duplicate. */
export function parseAdmTransaction(
	rawTx: string,
	node: { timeMs: number; verifyTransaction: TransactionVerifier }
): AdmEntry {
	const transaction = readTransaction(rawTx)
	const fieldError = findFieldError(transaction)
	if (fieldError) throw createRefusal(fieldError)
	if (!node.verifyTransaction(transaction).isValid)
		throw createRefusal('Failed to verify signature')
	const timestampError =
		TIMESTAMP_ERRORS[checkTimestampWindow(transaction, node.timeMs)]
	if (timestampError) throw createRefusal(timestampError)
	return createAdmEntry(transaction)
}
