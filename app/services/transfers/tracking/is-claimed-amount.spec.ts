import fc from 'fast-check'

import { isClaimedAmount } from './is-claimed-amount'

it('accepts every 8-decimal amount of ETH that a floating-point client converts to wei', () => {
	fc.assert(
		fc.property(
			fc.integer({ min: 1, max: 10 ** 14 }),
			hundredMillionths => {
				const paidAmount = BigInt(
					(hundredMillionths / 1e8).toFixed(18).replace('.', '')
				)

				expect(
					isClaimedAmount(
						paidAmount,
						BigInt(hundredMillionths) * 10n ** 10n
					)
				).toBe(true)
			}
		),
		{ seed: 1, numRuns: 1000 }
	)
})

it.each([-1000n, 1000n])(
	'refuses 1 ETH with a difference of %s wei',
	difference => {
		expect(isClaimedAmount(10n ** 18n + difference, 10n ** 18n)).toBe(false)
	}
)
