import { getCurrentTimeMs } from '@/services/wallets/get-current-time'

import { saveWithClaim } from '../save-with-claim'
import {
	findCurrentAttempt,
	getPlanFee,
	isRejected,
	isReplaceable
} from '../signed-record'
import { findRecord } from '../storage/transfer-queries'
import { formatAdmTransferId } from '../store-adm-payment'
import { discardHeldClaims } from '../tracking/held-claims'
import { resolveUnminedRecord } from '../tracking/resolve-signed-record'
import {
	createRecordDefaults,
	formatWalletTransferId
} from '../transfer-defaults'
import type { SignedAttempt, SignedRecord } from '../transfer-record.type'
import { TransferError } from '../transfer.error'

import { rethrowAsAdmTransferError } from './convert-to-transfer-error'
import { loadReplaceableTransfer } from './load-replaceable-transfer'
import type { AdmOrder, CoinOrder, ReplacementOrder } from './order.type'
import {
	assertNetworksReachable,
	assertOwnAddressPublished
} from './preconditions'
import { assertEthereumPlanCurrent } from './price-ethereum-transfer'
import { assertUtxoPlanCurrent } from './price-utxo-transfer'
import { recheckRejectedTransfers } from './recheck-rejected-transfers'
import type { Partner } from './resolve-recipient'
import type { SendContext } from './send-context'
import { signAttempt } from './sign-attempt'

export interface CommittedAttempt {
	record: SignedRecord
	attempt: SignedAttempt
}

async function pinScannedKey(
	{ messaging }: SendContext,
	partner: Partner | null
): Promise<void> {
	if (partner?.publicKey !== undefined) await messaging.startChat(partner)
}

/** Resolves to the transfer's id. The ledger signs and broadcasts it. */
export async function commitAdmOrder(
	context: SendContext,
	{ toAddress, amount, comment, partner }: AdmOrder
): Promise<string> {
	const { database, messaging, writer } = context
	assertNetworksReachable(context, ['ADM'])
	await pinScannedKey(context, partner)
	return database
		.runTransaction(async transaction => {
			const messageId = await messaging.enqueueAdmTransfer(transaction, {
				recipientAddress: toAddress,
				amount,
				comment: partner ? comment : null
			})
			const transferId = formatAdmTransferId(messageId)
			const record = await findRecord(transaction, transferId)
			if (record && !partner)
				await writer.saveRecord(transaction, { ...record, comment })
			return transferId
		})
		.catch(rethrowAsAdmTransferError)
}

async function assertOrderCurrent(
	context: SendContext,
	order: CoinOrder
): Promise<void> {
	const { coin, network, plan, partner } = order
	assertNetworksReachable(context, partner ? [network, 'ADM'] : [network])
	context.clearCache()
	if (partner)
		assertOwnAddressPublished(
			await context.ownRecords.refreshRecord(network),
			plan.ownAddress
		)
	await recheckRejectedTransfers(context, {
		coin,
		ownAddress: plan.ownAddress
	})
	await (plan.family === 'utxo'
		? assertUtxoPlanCurrent(context, plan)
		: assertEthereumPlanCurrent(context, order, plan))
}

function createSignedRecord(
	order: CoinOrder,
	attempt: SignedAttempt,
	timeMs: number
): SignedRecord {
	const { coin, network, plan, toAddress, comment, isExchangerDeposit } =
		order
	const wallet = { coin, hash: attempt.hash, walletAddress: plan.ownAddress }
	return {
		...createRecordDefaults(),
		...wallet,
		origin: 'signed',
		id: formatWalletTransferId(wallet),
		network,
		direction: 'out',
		amount: String(order.amount),
		fee: String(getPlanFee(plan)),
		fromAddress: plan.ownAddress,
		toAddress,
		comment,
		timeMs,
		partnerAddress: order.partner?.address ?? null,
		attempts: [attempt],
		isExchangerDeposit
	}
}

export async function commitCoinOrder(
	context: SendContext,
	order: CoinOrder
): Promise<CommittedAttempt> {
	await assertOrderCurrent(context, order)
	await pinScannedKey(context, order.partner)
	const attempt = await signAttempt(context, order.plan, null)
	const record = createSignedRecord(
		order,
		attempt,
		await getCurrentTimeMs(context)
	)
	await context.database.runTransaction(async transaction => {
		// Signing is deterministic, so sending a rejected transfer again can give the same bytes.
		const previous = await findRecord(transaction, record.id)
		if (!previous)
			return saveWithClaim(context, transaction, record, attempt)
		if (previous.origin !== 'signed' || !isRejected(previous))
			throw new TransferError(
				'quote_expired',
				'the signed transaction was sent before'
			)
		const { messageIds, attempts } = await discardHeldClaims(
			context.messaging,
			transaction,
			previous
		)
		const otherAttempts = attempts.filter(
			({ hash }) => hash !== attempt.hash
		)
		return saveWithClaim(
			context,
			transaction,
			{ ...record, messageIds, attempts: [...otherAttempts, attempt] },
			attempt
		)
	})
	return { record, attempt }
}

export async function commitReplacementOrder(
	context: SendContext,
	order: ReplacementOrder
): Promise<CommittedAttempt> {
	const { transferId, replacedHash } = order
	await loadReplaceableTransfer(context, transferId, order.replacement)
	const attempt = await signAttempt(context, order.plan, order.replacement)
	return context.database.runTransaction(async transaction => {
		const stored = await findRecord(transaction, transferId)
		if (stored?.origin !== 'signed' || !isReplaceable(stored))
			throw new TransferError(
				'not_replaceable',
				'the transfer is no longer pending'
			)
		if (findCurrentAttempt(stored)?.hash !== replacedHash)
			throw new TransferError(
				'quote_expired',
				'the transfer was replaced after the quote'
			)
		// A rejected replacement can have the same bytes as this one.
		const previous = await discardHeldClaims(
			context.messaging,
			transaction,
			stored,
			attempt.hash
		)
		const record = resolveUnminedRecord({
			...previous,
			attempts: [
				...previous.attempts.filter(
					({ hash }) => hash !== attempt.hash
				),
				attempt
			]
		})
		await saveWithClaim(context, transaction, record, {
			hash: attempt.hash,
			replacesHash: replacedHash
		})
		return { record, attempt }
	})
}
