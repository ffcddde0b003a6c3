import userInputs from '../../fixtures/user-inputs.json'

import { formatAmount } from './format-amount'

it.each(userInputs.amount.filter(entry => entry.operation === 'format'))(
	'$reason',
	({ input, coin, expected }) => {
		expect(formatAmount({ amount: BigInt(input), coin })).toBe(
			expected.decimal
		)
	}
)

it.each([
	[0n, 'BTC', '0'],
	[10_000_000_000n, 'BTC', '100'],
	[10n ** 18n + 1n, 'ETH', '1.000000000000000001'],
	[-500_000n, 'USDT', '-0.5']
])('formats %s base units of %s as %s', (amount, coin, expected) => {
	expect(formatAmount({ amount, coin })).toBe(expected)
})
