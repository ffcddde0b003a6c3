import {
	COINS,
	type Coin,
	calculateMessageFee,
	isSimilarAddress
} from '@sealpost/core'

import type { TransferWarning } from '@/types/transfer.type'

import { getCurrentTimeMs } from '@/services/wallets/get-current-time'

import { conflictsWithEveryAttempt, getPlanSpendKeys } from '../spend-keys'
import {
	listPaymentsToAddress,
	listRecipientsWithSameSuffix
} from '../storage/transfer-queries'
import type { SigningPlan, TransferRecord } from '../transfer-record.type'

import type { Pricing, PricingRequest } from './pricing.type'
import type { SendContext } from './send-context'

const REPEAT_INTERVAL_MS = 60 * 60_000
const RECENT_PAYMENT_COUNT = 10
/** A fee is high from a quarter of the amount. */
const HIGH_FEE_DIVISOR = 4n

/** The fixed fee of ADM cannot be inflated, and a token's fee is in another unit than its amount. */
export function isFeeHigh(coin: Coin, amount: bigint, fee: bigint): boolean {
	return (
		coin !== 'ADM' &&
		COINS[coin].contract === undefined &&
		fee * HIGH_FEE_DIVISOR >= amount
	)
}

function canStillArrive(
	record: TransferRecord,
	plan: SigningPlan | null
): boolean {
	if (record.origin === 'adm')
		return record.status === 'failed' && record.hash !== null
	switch (record.failure?.code) {
		case 'rejected':
			return (
				plan !== null &&
				!conflictsWithEveryAttempt(record, getPlanSpendKeys(plan))
			)
		// Below the confirmation threshold, a reorganization can execute the call again.
		case 'reverted':
			return record.tracking === 'active'
		// The conflicting transaction is authentic, but its inclusion is only the relay's claim.
		case 'conflict':
			return true
		default:
			return false
	}
}

async function listRecipientWarnings(
	context: SendContext,
	{ coin, amount }: PricingRequest,
	address: string,
	plan: SigningPlan | null
): Promise<TransferWarning[]> {
	const { network } = COINS[coin]
	const ownAddresses = await context.keyring.listOwnAddresses(network)
	const nowMs = await getCurrentTimeMs(context)
	const { knownAddresses, payments } = await context.database.runRead(
		async sql => ({
			knownAddresses: await listRecipientsWithSameSuffix(
				sql,
				network,
				address
			),
			payments: await listPaymentsToAddress(sql, {
				network,
				address,
				limit: RECENT_PAYMENT_COUNT
			})
		})
	)
	const isRepeatOf = (payment: TransferRecord): boolean =>
		payment.coin === coin &&
		payment.amount === String(amount) &&
		(payment.status === 'pending' ||
			(payment.status === 'confirmed' &&
				nowMs - payment.timeMs < REPEAT_INTERVAL_MS))
	const warnings: TransferWarning[] = []
	if (ownAddresses.includes(address)) warnings.push('own_address')
	if (
		isSimilarAddress({
			network,
			address,
			knownAddresses: [...knownAddresses, ...ownAddresses]
		})
	)
		warnings.push('similar_address')
	if (payments.some(isRepeatOf)) warnings.push('repeated_payment')
	if (payments[0] && canStillArrive(payments[0], plan))
		warnings.push('earlier_transfer_may_arrive')
	return warnings
}

export async function listWarnings(
	context: SendContext,
	request: PricingRequest,
	pricing: Pricing | null
): Promise<TransferWarning[]> {
	const { coin, toAddress, amount } = request
	const warnings =
		toAddress === null
			? []
			: await listRecipientWarnings(
					context,
					request,
					toAddress,
					pricing?.plan ?? null
				)
	const isPriced =
		pricing &&
		pricing.fee !== null &&
		pricing.shortfall === null &&
		amount !== null
	if (
		isPriced &&
		(pricing.isGasPriceHigh || isFeeHigh(coin, amount, pricing.fee ?? 0n))
	)
		warnings.push('high_fee')
	if (
		isPriced &&
		coin === 'ADM' &&
		(pricing.maxAmount ?? 0n) - amount < calculateMessageFee('')
	)
		warnings.push('no_message_balance')
	return warnings
}
