import { bytesToHex } from '@noble/hashes/utils.js'
import { COINS, type Network } from '@sealpost/core'
import { Mutex } from 'async-mutex'

import type { SubmittedTransfer } from '@/types/transfer.type'

import type { WalletService } from '@/services/wallets/wallets.type'

import { findRecord } from '../storage/transfer-queries'
import { formatAdmTransferId } from '../store-adm-payment'
import { broadcastAttempt } from '../tracking/broadcast-attempt'
import type { TransferTracker } from '../tracking/transfer-tracker'
import type { TransferContext } from '../transfer-context.type'
import type { SignedRecord } from '../transfer-record.type'
import { TransferError } from '../transfer.error'

import {
	type CommittedAttempt,
	commitAdmOrder,
	commitCoinOrder,
	commitReplacementOrder
} from './commit-order'
import {
	rethrowAsAdmTransferError,
	rethrowAsTransferError
} from './convert-to-transfer-error'
import type { Order } from './order.type'
import { quoteReplacement } from './quote-replacement'
import { quoteTransfer } from './quote-transfer'
import { quoteUnblocking } from './quote-unblocking'
import { createSendContext } from './send-context'

/** The form can quote again while the user reviews an earlier quote. */
const MAX_OPEN_QUOTE_COUNT = 100

interface OpenQuote {
	order: Order
	/** The number of commits on the order's network when the quote began. */
	commitCount: number
}

export interface SendService extends Pick<
	WalletService,
	| 'quoteTransfer'
	| 'quoteReplacement'
	| 'submitTransfer'
	| 'sendTransferAgain'
> {
	/** Makes the next quote read balances, outputs and fees again. */
	clearCache(): void
}

export function createSendService(
	transferContext: TransferContext,
	tracker: TransferTracker,
	onBroadcast: (record: SignedRecord) => void
): SendService {
	const context = createSendContext(transferContext, tracker)
	const openQuotes = new Map<string, OpenQuote>()
	const submissions = new Map<string, Promise<SubmittedTransfer>>()
	const commitCounts: Record<Network, number> = {
		ADM: 0,
		BTC: 0,
		ETH: 0,
		DOGE: 0,
		DASH: 0
	}
	// One queue assigns every nonce and input.
	const mutex = new Mutex()

	function registerQuote(order: Order, commitCount: number): string {
		// Random, so that an id from before a lock names no quote of this session.
		const quoteId = bytesToHex(context.crypto.getRandomBytes(16))
		openQuotes.set(quoteId, { order, commitCount })
		const [oldestId] = openQuotes.keys()
		if (openQuotes.size > MAX_OPEN_QUOTE_COUNT && oldestId !== undefined)
			openQuotes.delete(oldestId)
		return quoteId
	}

	/** Never rejects: once the bytes are committed, an error would invite a second payment. */
	async function broadcastCommitted({
		record,
		attempt
	}: CommittedAttempt): Promise<SubmittedTransfer> {
		const isRejected = await broadcastAttempt(
			context,
			record,
			attempt
		).catch(() => false)
		tracker.requestCheck(record)
		onBroadcast(record)
		return { transferId: record.id, isRejected }
	}

	async function sendQuote(quoteId: string): Promise<SubmittedTransfer> {
		const quote = openQuotes.get(quoteId)
		// A quote made before another send is a second tap on a form that was quoted twice.
		if (!quote || quote.commitCount !== commitCounts[quote.order.network])
			throw new TransferError(
				'quote_expired',
				'quoteId is unknown or precedes another transfer'
			)
		const { order } = quote
		if (order.kind === 'adm') {
			const transferId = await commitAdmOrder(context, order)
			commitCounts.ADM++
			return { transferId, isRejected: false }
		}
		const committed = await (order.kind === 'coin'
			? commitCoinOrder(context, order)
			: commitReplacementOrder(context, order))
		commitCounts[order.network]++
		return broadcastCommitted(committed)
	}

	async function repeatAdmTransfer(
		transferId: string
	): Promise<SubmittedTransfer> {
		const record = await context.database.runRead(sql =>
			findRecord(sql, transferId)
		)
		const messageId =
			record?.origin === 'adm' && record.canSendAgain
				? record.messageIds[0]
				: undefined
		if (messageId === undefined)
			throw new TransferError(
				'quote_expired',
				'the transfer is not a failed ADM transfer'
			)
		return {
			transferId: formatAdmTransferId(
				await context.messaging.sendAdmTransferAgain(messageId)
			),
			isRejected: false
		}
	}

	return {
		clearCache: context.clearCache,
		async quoteTransfer(draft) {
			const commitCount = commitCounts[COINS[draft.coin].network]
			const { quote, order } = await quoteTransfer(context, draft)
			return { ...quote, id: order && registerQuote(order, commitCount) }
		},
		async quoteReplacement(transferId, kind) {
			const countsAtStart = { ...commitCounts }
			const { quote, order } = await (
				kind === 'unblock'
					? quoteUnblocking(context, transferId)
					: quoteReplacement(context, transferId, kind)
			).catch(rethrowAsTransferError)
			return {
				...quote,
				id: registerQuote(order, countsAtStart[order.network])
			}
		},
		sendTransferAgain: transferId =>
			mutex
				.runExclusive(() => repeatAdmTransfer(transferId))
				.catch(rethrowAsAdmTransferError),
		submitTransfer(quoteId) {
			const submission =
				submissions.get(quoteId) ??
				mutex
					.runExclusive(() =>
						sendQuote(quoteId).finally(context.clearCache)
					)
					.catch((error: unknown) => {
						submissions.delete(quoteId)
						return rethrowAsTransferError(error)
					})
			submissions.set(quoteId, submission)
			return submission
		}
	}
}
