import { z } from 'zod'

import { COINS, type Coin, SUPPORTED_COINS } from '../coins/coin.constant'

import type {
	TransferClaimPayload,
	UnknownCoinClaimPayload
} from './message-payload.type'

// JavaScript clients write a small number as `1e-7`.
const AMOUNT_PATTERN = /^(\d{1,40})(?:\.(\d{1,40}))?(?:e([+-]?\d{1,2}))?$/i
const HASH_PATTERN = /^(?:0x)?([0-9a-f]{64})$/
const MAX_BASE_UNITS = 2n ** 256n - 1n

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
	const [, whole = '', fraction = '', exponent = '0'] =
		AMOUNT_PATTERN.exec(amountText) ?? []
	const digits = BigInt(whole + fraction)
	const shift = COINS[coin].decimals + Number(exponent) - fraction.length
	const scale = 10n ** BigInt(Math.abs(shift))
	return shift >= 0 ? digits * scale : digits / scale
}

/** One transaction has one spelling, so that it cannot settle two claims. */
function normalizeHash(hash: string, coin: Coin): string | null {
	const digits = HASH_PATTERN.exec(hash.toLowerCase())?.[1]
	if (digits === undefined) return null
	return COINS[coin].network === 'ETH' ? `0x${digits}` : digits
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
	const hash = normalizeHash(claim.hash, coin)
	if (hash === null || amount === 0n || amount > MAX_BASE_UNITS) return null
	const replacesHash = normalizeHash(claim.replaces_hash, coin)
	return {
		kind: 'transfer_claim',
		coin,
		amount: amount.toString(),
		hash,
		comment: claim.comments,
		...(replacesHash !== null && replacesHash !== hash && { replacesHash })
	}
}
