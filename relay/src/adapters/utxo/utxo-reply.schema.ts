import { z } from 'zod'

const COIN_DECIMALS = 8
const DECIMAL_PATTERN = /^(\d{1,30})(?:\.(\d{1,30}))?(?:e([+-]?\d{1,2}))?$/i

export const hashSchema = z.string().regex(/^[0-9a-f]{64}$/)
export const bytesSchema = z
	.string()
	.regex(/^[0-9a-f]*$/)
	.refine(hex => hex.length % 2 === 0)
export const outputIndexSchema = z.uint32()
/** Unix seconds as milliseconds. */
export const blockTimeSchema = z.uint32().transform(seconds => seconds * 1000)

/** A losslessly parsed JSON number, or a number in a string, as text. */
const numberTextSchema = z.union([z.int(), z.string()]).transform(String)

export const signedAmountSchema = numberTextSchema
	.pipe(z.string().regex(/^-?\d{1,30}$/))
	.transform(text => BigInt(text))
export const amountSchema = signedAmountSchema.refine(amount => amount >= 0n)

/** A non-negative decimal times `10^decimals`, as the integers around it. */
export function createScaledDecimalSchema(
	decimals: number
): z.ZodType<{ floor: bigint; ceiling: bigint }> {
	return numberTextSchema
		.pipe(z.string().regex(DECIMAL_PATTERN))
		.transform(text => {
			const [, integerDigits = '', fractionDigits = '', exponent = '0'] =
				DECIMAL_PATTERN.exec(text) ?? []
			const shift = decimals + Number(exponent) - fractionDigits.length
			const dividend =
				BigInt(integerDigits + fractionDigits) *
				10n ** BigInt(Math.max(shift, 0))
			const divisor = 10n ** BigInt(Math.max(-shift, 0))
			return {
				floor: dividend / divisor,
				ceiling: (dividend + divisor - 1n) / divisor
			}
		})
		.refine(({ ceiling }) => ceiling < 2n ** 64n)
}

/** Whole coins, such as `0.1` or `1e-8`, as base units. */
export const coinAmountSchema = createScaledDecimalSchema(COIN_DECIMALS)
	.refine(({ floor, ceiling }) => floor === ceiling)
	.transform(({ floor }) => floor)
