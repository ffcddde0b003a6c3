import type { Transfer } from '@/types/transfer.type'

import { isReplaceable } from '../signed-record'
import type { TransferRecord } from '../transfer-record.type'

/** The part of `record` that screens show. Signed bytes never enter the store. */
export function convertToTransfer(record: TransferRecord): Transfer {
	return {
		id: record.id,
		coin: record.coin,
		direction: record.direction,
		amount: record.amount,
		fee: record.fee,
		fromAddress: record.fromAddress,
		toAddress: record.toAddress,
		hash: record.hash,
		comment: record.comment,
		status: record.status,
		failure: record.failure,
		confirmationCount: record.confirmationCount,
		height: record.height,
		timeMs: record.timeMs,
		partnerAddress: record.partnerAddress,
		messageIds: [...record.messageIds],
		walletAddress: record.walletAddress,
		hasTimeWarning: record.hasTimeWarning,
		replacement: record.replacement,
		isReplaceable: record.origin === 'signed' && isReplaceable(record),
		...(record.isBlocked &&
			record.status === 'pending' &&
			record.height === null && { isBlocked: true }),
		canSendAgain: record.origin === 'adm' && record.canSendAgain
	}
}
