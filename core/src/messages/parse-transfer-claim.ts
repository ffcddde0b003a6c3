import { z } from 'zod'

import { COINS, type Coin, SUPPORTED_COINS } from '../coins/coin.constant'
import { isWithinAmountLimit, readDecimal } from '../coins/decimal'
import { normalizeTransactionId } from '../coins/transaction-id'

import type {
	TransferClaimPayload,
	UnknownCoinClaimPayload
} from './message-payload.type'

// JavaScript clients write a small number as `1e-7`.
const AMOUNT_PATTERN = /^\d{1,40}(\.\d{1,40})?(e[+-]?\d{1,2})?$/i

const claimSchema = z.object({
	type: z.string().regex(/^[a-z0-9]{1,12}_transaction$/i),
	amount: z
		.union([z.string(), z.number().transform(String)])
		.pipe(z.string().regex(AMOUNT_PATTERN)),
	hash: z.string().regex(/^[0-9a-z]{1,128}$/i),
	comments: z.string().catch(''),
	replaces_hash: z.string().catch('')
})

/** Discards digits below the base unit, which are a floating-point client's rounding error. */
function convertToBaseUnits(amountText: string, coin: Coin): bigint {
	const [significand = '', exponent = '0'] = amountText.split(/e/i)
	const { coefficient, scale } = readDecimal(significand)
	const shift = COINS[coin].decimals + Number(exponent) - scale
	const factor = 10n ** BigInt(Math.abs(shift))
	return shift >= 0 ? coefficient * factor : coefficient / factor
}

/** Returns `null` when `value` is not a well-formed claim. */
export function parseTransferClaim(
	value: unknown
): TransferClaimPayload | UnknownCoinClaimPayload | null {
	const claim = claimSchema.safeParse(value).data
	if (!claim) return null
	const ticker = claim.type.slice(0, claim.type.indexOf('_')).toUpperCase()
	const coin = SUPPORTED_COINS.find(supportedCoin => supportedCoin === ticker)
	// An ADM transfer is the amount of the message transaction, never a claim.
	if (coin === 'ADM') return null

	// `lsk_transaction` also named the discontinued Lisk chain, whose ids have no `0x`.
	const isFormerLiskChain = coin === 'LSK' && !/^0x/i.test(claim.hash)
	if (coin === undefined || isFormerLiskChain) {
		return {
			kind: 'unknown_coin_claim',
			ticker,
			amountText: claim.amount,
			hash: claim.hash,
			comment: claim.comments
		}
	}

	const amount = convertToBaseUnits(claim.amount, coin)
	const { network } = COINS[coin]
	const hash = normalizeTransactionId(network, claim.hash)
	if (hash === null || amount === 0n || !isWithinAmountLimit(amount))
		return null
	const replacesHash = normalizeTransactionId(network, claim.replaces_hash)
	return {
		kind: 'transfer_claim',
		coin,
		amount: amount.toString(),
		hash,
		comment: claim.comments,
		...(replacesHash !== null && replacesHash !== hash && { replacesHash })
	}
}
