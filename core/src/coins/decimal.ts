/** The exclusive upper bound of an amount on any supported network. */
const AMOUNT_LIMIT = 2n ** 256n
const AMOUNT_LIMIT_DIGIT_COUNT = 78

/** The number `coefficient / 10^scale`. */
interface Decimal {
	coefficient: bigint
	scale: number
}

/** `text` is ASCII digits with an optional dot; the caller validates it. */
export function readDecimal(text: string): Decimal {
	const [integerDigits = '', fractionDigits = ''] = text.split('.')
	return {
		coefficient: BigInt(`0${integerDigits}${fractionDigits}`),
		scale: fractionDigits.length
	}
}

/** A non-negative decimal with no exponent and no trailing zeros. */
export function formatDecimal({ coefficient, scale }: Decimal): string {
	const digits = coefficient.toString().padStart(scale + 1, '0')
	const integerDigits = digits.slice(0, digits.length - scale)
	const fractionDigits = digits.slice(integerDigits.length).replace(/0+$/, '')
	return fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits
}

/** `decimal * 10^exponent`, or `null` when that is not an integer. */
export function scaleToInteger(
	{ coefficient, scale }: Decimal,
	exponent: number
): bigint | null {
	const shift = exponent - scale
	if (shift >= 0) return coefficient * 10n ** BigInt(shift)
	const divisor = 10n ** BigInt(-shift)
	return coefficient % divisor === 0n ? coefficient / divisor : null
}

export function isWithinAmountLimit(amount: bigint): boolean {
	return amount < AMOUNT_LIMIT
}

/** Longer text is refused before any arithmetic. Allows grouping and trailing zeros. */
export const MAX_AMOUNT_LENGTH = 2 * AMOUNT_LIMIT_DIGIT_COUNT
