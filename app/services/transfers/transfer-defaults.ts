import type { Transfer } from '@/types/transfer.type'

/** The state of a payment that no block holds. */
export const PENDING_STATE = {
	status: 'pending',
	failure: null,
	confirmationCount: 0,
	height: null,
	blockHash: null,
	tracking: 'active'
} as const

/** The fields that a new record starts with, unless its origin knows better. */
export function createRecordDefaults() {
	const fields = {
		fee: null,
		fromAddress: null,
		toAddress: null,
		comment: '',
		partnerAddress: null,
		messageIds: [] as string[],
		walletAddress: null,
		hasTimeWarning: false,
		replacement: null
	} satisfies Partial<Transfer>
	return { ...fields, ...PENDING_STATE, conflictHash: null }
}

/** A wallet lists each transaction once, so its rows have a deterministic id. */
export function formatWalletTransferId({
	coin,
	hash,
	walletAddress
}: Pick<Transfer, 'coin' | 'hash' | 'walletAddress'>): string {
	return `${coin}:${hash}:${walletAddress}`
}
