import { COINS, type Coin } from '../coins/coin.constant'
import {
	MAX_AMOUNT_LENGTH,
	isWithinAmountLimit,
	readDecimal,
	scaleToInteger
} from '../coins/decimal'
import { InputError } from '../errors/input-error'

const DECIMAL_NUMBER = /^(\d+\.?\d*|\.\d+)$/
/** EIP-681. The exponent has at most 2 digits, since 10^78 exceeds a uint256. */
const SCIENTIFIC_NUMBER = /^([\d.]+)(?:e\+?(\d{1,2}))?$/i

function createAmountError(text: string): InputError {
	const message = `text of length ${text.length} is not a whole number of base units below 2^256`
	return new InputError('invalid_amount', message)
}

function parseScaledNumber(text: string, exponent: number): bigint {
	const isNumber =
		text.length <= MAX_AMOUNT_LENGTH && DECIMAL_NUMBER.test(text)
	const amount = isNumber ? scaleToInteger(readDecimal(text), exponent) : null
	if (amount === null || !isWithinAmountLimit(amount)) {
		throw createAmountError(text)
	}
	return amount
}

/**
 * Base units of whole coins that a program wrote, as in a claim or a URI: ASCII
 * digits with an optional dot, and no whitespace, sign, grouping or exponent.
 * Accepts zero and never rounds. Throws `invalid_amount`.
 */
export function parseDecimalAmount(input: {
	text: string
	coin: Coin
}): bigint {
	return parseScaledNumber(input.text, COINS[input.coin].decimals)
}

/** Base units with an optional exponent, such as `2.014e18`. Throws `invalid_amount`. */
export function parseScientificAmount(text: string): bigint {
	const [, significand, exponent = '0'] = SCIENTIFIC_NUMBER.exec(text) ?? []
	if (significand === undefined) throw createAmountError(text)
	return parseScaledNumber(significand, Number(exponent))
}
