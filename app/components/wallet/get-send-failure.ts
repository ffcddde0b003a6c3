import type { TransferErrorCode } from '@/types/transfer.type'

import { TransferError } from '@/store/transfers/transfers.thunk'

/** A key of `failures` in the `send` namespace. */
export type SendFailure = TransferErrorCode | 'rejected' | 'unexpected'

export const getSendFailure = (error: unknown): SendFailure =>
	error instanceof TransferError ? error.code : 'unexpected'
