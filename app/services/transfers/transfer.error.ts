import type { TransferErrorCode } from '@/types/transfer.type'

/** A transfer cannot be quoted or sent; nothing was signed. */
export class TransferError extends Error {
	override readonly name = 'TransferError'

	constructor(
		readonly code: TransferErrorCode,
		message: string
	) {
		super(message)
	}
}
