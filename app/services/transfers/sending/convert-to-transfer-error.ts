import { CoinError, type CoinErrorCode } from '@sealpost/core'

import type { TransferErrorCode } from '@/types/transfer.type'

import {
	MessagingError,
	type MessagingErrorCode
} from '@/services/messaging/messaging.error'
import { RelayError } from '@/services/relay/relay.error'

import { TransferError } from '../transfer.error'

const COIN_ERROR_CODES: Record<CoinErrorCode, TransferErrorCode> = {
	fee_too_high: 'fee_out_of_bounds',
	transaction_too_large: 'transaction_too_large',
	malformed_transaction: 'invalid_relay_data',
	previous_transaction_mismatch: 'invalid_relay_data'
}

const MESSAGING_ERROR_CODES: Partial<
	Record<MessagingErrorCode, TransferErrorCode>
> = {
	insufficient_balance: 'insufficient_message_fee',
	no_public_key: 'partner_key_missing',
	public_key_mismatch: 'partner_key_missing'
}

/** Returns any other error, such as a storage failure, unchanged. */
export function convertToTransferError(error: unknown): unknown {
	if (error instanceof RelayError)
		return new TransferError(
			error.code === 'malformed_result'
				? 'invalid_relay_data'
				: 'network_unavailable',
			error.message
		)
	if (error instanceof CoinError)
		return new TransferError(COIN_ERROR_CODES[error.code], error.message)
	if (error instanceof MessagingError)
		return new TransferError(
			MESSAGING_ERROR_CODES[error.code] ?? 'quote_expired',
			error.message
		)
	return error
}

export function rethrowAsTransferError(error: unknown): never {
	throw convertToTransferError(error)
}

/** For an ADM transfer, `insufficient_balance` concerns the amount and not a message's fee. */
export function rethrowAsAdmTransferError(error: unknown): never {
	if (
		error instanceof MessagingError &&
		error.code === 'insufficient_balance'
	)
		throw new TransferError('quote_expired', error.message)
	return rethrowAsTransferError(error)
}
