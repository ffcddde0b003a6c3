import { COINS, type Coin } from '../coins/coin.constant'
import {
	MAX_AMOUNT_LENGTH,
	isWithinAmountLimit,
	readDecimal,
	scaleToInteger
} from '../coins/decimal'
import { formatAmount } from '../coins/format-amount'
import { InputError } from '../errors/input-error'

import { removeInvisibleCharacters } from './remove-invisible-characters'

/** Arabic-Indic and Persian digits. The low 4 bits of each code point are its value. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g
const ARABIC_DECIMAL_SEPARATOR = /\u066B/g

const UNGROUPED_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/
/** Captures the integer part, its grouping separator and the fraction digits. */
const GROUPED_NUMBER =
	/^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/
/** Reads as either a fraction or a thousands group; captures the separator. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/

interface AmountInput {
	text: string
	coin: Coin
	/** A BCP 47 tag. Decides only whether text such as `12,001` is ambiguous. */
	locale: string
}

function createFormatError(text: string): InputError {
	const message = `text of length ${text.length} is not an amount`
	return new InputError('invalid_format', message)
}

function normalizeCharacters(text: string): string {
	return removeInvisibleCharacters(text)
		.trim()
		.normalize('NFKC')
		.replace(EASTERN_DIGITS, digit => String(digit.charCodeAt(0) % 16))
		.replace(ARABIC_DECIMAL_SEPARATOR, '.')
}

// Hermes on iOS has no `formatToParts`, so this reads a formatted integer.
function isGroupingSeparator(separator: string, locale: string): boolean {
	return new Intl.NumberFormat(locale).format(1_000_000).includes(separator)
}

/** Rewrites `text` as digits with an optional dot. */
function normalizeSeparators(text: string, locale: string): string {
	const separator = AMBIGUOUS_NUMBER.exec(text)?.[1]
	if (separator !== undefined && isGroupingSeparator(separator, locale)) {
		const message = `separator "${separator}" groups digits in locale ${locale}`
		throw new InputError('ambiguous_separator', message, { separator })
	}
	if (UNGROUPED_NUMBER.test(text)) return text.replace(',', '.')
	const [, integerPart, , fractionDigits = ''] =
		GROUPED_NUMBER.exec(text) ?? []
	if (integerPart === undefined) throw createFormatError(text)
	return `${integerPart.replace(/\D/g, '')}.${fractionDigits}`
}

/** Base units of an amount as a person types or pastes it. Never rounds. */
export function parseAmount({ text, coin, locale }: AmountInput): bigint {
	const { decimals, minimumAmount } = COINS[coin]
	const normalizedText = normalizeCharacters(text)
	if (normalizedText.length > MAX_AMOUNT_LENGTH) throw createFormatError(text)

	const decimal = readDecimal(normalizeSeparators(normalizedText, locale))
	const amount = scaleToInteger(decimal, decimals)
	if (amount === null) {
		const message = `${coin} has ${decimals} decimals, but text has ${decimal.scale}`
		throw new InputError('too_many_decimals', message, { decimals })
	}
	if (!isWithinAmountLimit(amount)) throw createFormatError(text)
	if (amount === 0n) throw new InputError('not_positive', 'amount is 0')
	if (amount < minimumAmount) {
		const message = `amount ${amount} is below the minimum ${minimumAmount}`
		const minimum = formatAmount({ amount: minimumAmount, coin })
		throw new InputError('below_minimum', message, { minimum })
	}
	return amount
}
