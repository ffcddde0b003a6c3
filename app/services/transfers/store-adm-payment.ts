import type { AdmTransferContent } from '@/types/message.type'
import type { TransferFailure } from '@/types/transfer.type'

import type { DatabaseTransaction } from '@/services/database/database.service'
import type { PaymentMessage } from '@/services/messaging/adm-ledger.type'

import { findRecord } from './storage/transfer-queries'
import type { TransferContext } from './transfer-context.type'
import { createRecordDefaults } from './transfer-defaults'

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

/** Mirrors the message's state, in the transaction that stores the message. */
export async function storeAdmPayment(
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
