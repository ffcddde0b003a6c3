import { type Coin, formatAmount as formatPlainAmount } from '@sealpost/core'

/** An amount in a coin's base units, as a `bigint` or its decimal string. */
type BaseUnits = bigint | string

/** A number or its decimal string. */
type FiatValue = number | string

export interface NumberFormatters {
	/** For lists: at most 8 decimals, rounded down. A smaller amount reads "<0.00000001". */
	formatAmount(amount: BaseUnits, coin: Coin): string
	/** Every decimal, for a review or a detail view. */
	formatFullAmount(amount: BaseUnits, coin: Coin): string
	/** Every decimal and no grouping, as the initial text of an amount field. */
	formatInputAmount(amount: BaseUnits, coin: Coin): string
	formatFiat(value: FiatValue, currency: string): string
	/** As `formatFiat`, with 3 significant digits for a price below 1. */
	formatUnitPrice(price: FiatValue, currency: string): string
	formatInteger(value: number): string
}

const LIST_DECIMAL_COUNT = 8
const PRICE_SIGNIFICANT_DIGIT_COUNT = 3
const MAX_PRICE_DECIMAL_COUNT = 12
const GROUP_BOUNDARY = /\B(?=(\d{3})+$)/g
const MINUS_SIGN = '−'

/** Hermes formats no `bigint` and has no `NumberFormat.formatToParts` on iOS. */
function getSeparators(locale: string) {
	const sample = new Intl.NumberFormat(locale).format(1_000_000.5)
	const separators = sample.match(/\D/g) ?? []
	return { group: separators[0] ?? ',', decimal: separators.at(-1) ?? '.' }
}

function splitAmount(baseUnits: BaseUnits, coin: Coin) {
	const amount = BigInt(baseUnits)
	const text = formatPlainAmount({ amount, coin }).replace('-', '')
	const [integer = '', fraction = ''] = text.split('.')
	return { sign: amount < 0n ? MINUS_SIGN : '', integer, fraction }
}

function getPriceDecimalCount(price: number): number {
	const leadingZeroCount = -Math.floor(Math.log10(price)) - 1
	return Math.min(
		leadingZeroCount + PRICE_SIGNIFICANT_DIGIT_COUNT,
		MAX_PRICE_DECIMAL_COUNT
	)
}

export function createNumberFormatters(locale: string): NumberFormatters {
	const separators = getSeparators(locale)
	const integerFormat = new Intl.NumberFormat(locale, {
		maximumFractionDigits: 0
	})
	// Constructing a format is a slow native call on Hermes.
	const currencyFormats = new Map<string, Intl.NumberFormat>()

	function getCurrencyFormat(
		currency: string,
		maximumFractionDigits?: number
	) {
		const cacheKey = `${currency}:${maximumFractionDigits}`
		const format =
			currencyFormats.get(cacheKey) ??
			new Intl.NumberFormat(locale, {
				style: 'currency',
				currency,
				maximumFractionDigits
			})
		currencyFormats.set(cacheKey, format)
		return format
	}

	const groupDigits = (integer: string) =>
		integer.replace(GROUP_BOUNDARY, separators.group)

	function formatFraction(fraction: string) {
		const significantDigits = fraction.replace(/0+$/, '')
		return significantDigits && separators.decimal + significantDigits
	}

	return {
		formatAmount(amount, coin) {
			const { sign, integer, fraction } = splitAmount(amount, coin)
			const text =
				groupDigits(integer) +
				formatFraction(fraction.slice(0, LIST_DECIMAL_COUNT))
			if (text !== '0' || BigInt(amount) === 0n) return sign + text
			const smallestFraction = '1'.padStart(LIST_DECIMAL_COUNT, '0')
			return `${sign}<0${formatFraction(smallestFraction)}`
		},
		formatFullAmount(amount, coin) {
			const { sign, integer, fraction } = splitAmount(amount, coin)
			return sign + groupDigits(integer) + formatFraction(fraction)
		},
		formatInputAmount(amount, coin) {
			const { sign, integer, fraction } = splitAmount(amount, coin)
			return sign + integer + formatFraction(fraction)
		},
		formatFiat: (value, currency) =>
			getCurrencyFormat(currency).format(Number(value)),
		formatUnitPrice(value, currency) {
			const price = Number(value)
			const decimalCount =
				price > 0 && price < 1 ? getPriceDecimalCount(price) : undefined
			return getCurrencyFormat(currency, decimalCount).format(price)
		},
		formatInteger: value => integerFormat.format(value)
	}
}
