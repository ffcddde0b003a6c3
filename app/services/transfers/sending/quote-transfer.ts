import { COINS, type Coin } from '@sealpost/core'

import type {
	TransferDraft,
	TransferErrorCode,
	TransferQuote
} from '@/types/transfer.type'

import { getCoinNetwork } from '@/services/wallets/get-coin-network'

import { TransferError } from '../transfer.error'

import { assertClaimAffordable, calculateClaimFee } from './claim-fee'
import { convertToTransferError } from './convert-to-transfer-error'
import { listWarnings } from './list-warnings'
import type { Order } from './order.type'
import { type ParsedDraft, isTopUpComment, parseDraft } from './parse-draft'
import {
	assertNetworksReachable,
	assertOwnAddressPublished
} from './preconditions'
import { priceTransfer } from './price-transfer'
import type { Pricing } from './pricing.type'
import {
	ABSENT_RECIPIENT,
	type Recipient,
	resolveRecipient
} from './resolve-recipient'
import type { SendContext } from './send-context'

interface QuoteParts {
	parsed: ParsedDraft
	recipient: Recipient
	pricing: Pricing | null
}

/** Collects the `TransferError` of each step, so that the form still shows what the other steps found. */
function createBlockerCollector() {
	const blockers: TransferErrorCode[] = []
	async function runStep<Result>(
		step: () => Result | Promise<Result>
	): Promise<Result | null> {
		try {
			return await step()
		} catch (cause) {
			const error = convertToTransferError(cause)
			if (!(error instanceof TransferError)) throw error
			blockers.push(error.code)
			return null
		}
	}
	return { blockers, runStep }
}

function listFieldErrors({
	parsed,
	recipient,
	pricing
}: QuoteParts): TransferQuote['fieldErrors'] {
	return {
		...parsed.fieldErrors,
		...(pricing?.shortfall && {
			amount: { code: pricing.shortfall, details: {} }
		}),
		...(recipient.isExchanger &&
			isTopUpComment(parsed.comment) && {
				comment: { code: 'reserved_comment', details: {} }
			})
	}
}

function createOrder(
	coin: Coin,
	{
		parsed: { amount, comment },
		recipient: { toAddress, partner, isExchanger },
		pricing
	}: QuoteParts
): Order | null {
	if (amount === null || toAddress === null || !pricing) return null
	const payment = { toAddress, amount, comment, partner }
	if (coin === 'ADM') return { kind: 'adm', network: 'ADM', ...payment }
	return (
		pricing.plan && {
			kind: 'coin',
			coin,
			network: getCoinNetwork(coin),
			plan: pricing.plan,
			isExchangerDeposit: isExchanger,
			isUnblocking: false,
			...payment
		}
	)
}

function formatAmounts(
	coin: Coin,
	{ parsed: { amount }, pricing }: QuoteParts
) {
	const formatUnits = (value: bigint | null | undefined): string | null =>
		value?.toString() ?? null
	const feeCoin = COINS[coin].network
	const fee = pricing?.fee ?? null
	const total =
		amount === null || fee === null
			? null
			: amount + (feeCoin === coin ? fee : 0n)
	return {
		amount: formatUnits(amount),
		feeCoin,
		fee: formatUnits(fee),
		total: formatUnits(total),
		availableAmount: formatUnits(pricing?.availableAmount),
		maxAmount: formatUnits(pricing?.maxAmount)
	}
}

/** `order` is `null` unless the draft can be sent as it is. */
export async function quoteTransfer(
	context: SendContext,
	draft: TransferDraft
): Promise<{ quote: Omit<TransferQuote, 'id'>; order: Order | null }> {
	const { coin } = draft
	const { network } = COINS[coin]
	const { blockers, runStep } = createBlockerCollector()
	const parsed = parseDraft(draft, context.keys.passphrase)
	const { amount, comment } = parsed
	const ownAddress = await context.keyring.getActiveAddress(coin)
	const hasClaim = draft.recipient.kind === 'partner' && coin !== 'ADM'
	const claimFee = hasClaim
		? calculateClaimFee(context, {
				coin,
				amount: String(amount ?? 1n),
				comment
			})
		: null

	await runStep(() =>
		assertNetworksReachable(
			context,
			hasClaim ? [network, 'ADM'] : [network]
		)
	)
	const recipient = (await runStep(() =>
		resolveRecipient(context, draft, parsed)
	)) ?? { ...ABSENT_RECIPIENT, toAddress: parsed.typedAddress }
	if (claimFee !== null)
		await runStep(() => assertClaimAffordable(context, claimFee))
	if (hasClaim)
		await runStep(async () =>
			assertOwnAddressPublished(
				await context.ownRecords.getRecord(getCoinNetwork(coin)),
				ownAddress
			)
		)
	const request = { coin, ownAddress, toAddress: recipient.toAddress, amount }
	const pricing = await runStep(() => priceTransfer(context, request))

	const parts = { parsed, recipient, pricing }
	const fieldErrors = listFieldErrors(parts)
	const warnings = [
		...recipient.warnings,
		...(await listWarnings(context, request, pricing))
	]
	if (hasClaim && coin === 'LSK')
		warnings.push('coin_unknown_to_official_apps')
	const isSendable =
		blockers.length === 0 && Object.keys(fieldErrors).length === 0
	return {
		order: isSendable ? createOrder(coin, parts) : null,
		quote: {
			coin,
			toAddress: recipient.toAddress,
			...formatAmounts(coin, parts),
			claimFee: claimFee?.toString() ?? null,
			isCommentSent: hasClaim || recipient.partner !== null,
			fieldErrors,
			blocker: blockers[0] ?? null,
			warnings
		}
	}
}
