import { parseAmount } from '@sealpost/core'
import fc from 'fast-check'

import { createNumberFormatters } from './format-number'

const english = createNumberFormatters('en-US')
const russian = createNumberFormatters('ru-RU')

describe('formatAmount', () => {
	it('groups digits and drops trailing zeros', () => {
		expect(english.formatAmount(124_851_200_000n, 'ADM')).toBe('1,248.512')
	})

	it('uses the separators of the locale', () => {
		expect(russian.formatAmount('124851200000', 'ADM')).toBe(
			'1\u00a0248,512'
		)
	})

	it('rounds down to 8 decimals', () => {
		expect(english.formatAmount(10n ** 18n - 1n, 'ETH')).toBe('0.99999999')
	})

	it('shows an amount below 8 decimals as a bound, not as 0', () => {
		expect(english.formatAmount(1n, 'ETH')).toBe('<0.00000001')
	})

	it('shows zero without decimals', () => {
		expect(english.formatAmount(0n, 'ETH')).toBe('0')
	})

	it('prefixes a negative amount with a minus sign', () => {
		expect(english.formatAmount(-5_000_000n, 'BTC')).toBe('−0.05')
	})
})

it('keeps every digit of a full amount beyond double precision', () => {
	expect(english.formatFullAmount(10n ** 27n + 1n, 'DAI')).toBe(
		'1,000,000,000.000000000000000001'
	)
})

it.each(['en-US', 'ru-RU', 'en-DE', 'en-CH', 'en-IN'])(
	'writes an input amount that parseAmount reads back in %s',
	locale => {
		const { formatInputAmount } = createNumberFormatters(locale)
		const roundTrip = fc.property(
			fc.bigInt({ min: 1n, max: 10n ** 15n }),
			amount => {
				const text = formatInputAmount(amount, 'USDT')
				expect(parseAmount({ text, coin: 'USDT', locale })).toBe(amount)
			}
		)

		fc.assert(roundTrip, { seed: 1 })
	}
)

it('formats a fiat value with the decimals of its currency', () => {
	expect(english.formatFiat('5156.034', 'USD')).toBe('$5,156.03')
})

it.each([
	[96_420, '$96,420.00'],
	[0.7, '$0.70'],
	[0.1624, '$0.162'],
	[0.02141, '$0.0214'],
	[0, '$0.00']
])('formats the unit price %d as %s', (price, expected) => {
	expect(english.formatUnitPrice(price, 'USD')).toBe(expected)
})
