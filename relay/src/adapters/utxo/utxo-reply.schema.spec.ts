import { coinAmountSchema } from './utxo-reply.schema'

it.each([
	[1, 100_000_000n],
	['0.10000000', 10_000_000n],
	['1e-8', 1n],
	['1.5E+2', 15_000_000_000n],
	['100000000.00000001', 10_000_000_000_000_001n]
])('converts %s coins exactly', (value, expected) => {
	expect(coinAmountSchema.parse(value)).toBe(expected)
})

it.each(['', '-1', '0.000000001', '1e99', '1e999999999', '0x10', 0.1, null])(
	'rejects the coin amount %j',
	value => {
		expect(coinAmountSchema.safeParse(value).success).toBe(false)
	}
)
