import fc from 'fast-check'

import { SUPPORTED_COINS } from '../coins/coin.constant'
import { formatAmount } from '../coins/format-amount'
import {
	PROPERTY_OPTIONS,
	createTextInputs
} from '../coins/test-support/arbitraries'
import { catchErrorCode } from '../coins/test-support/catch-error-code'

import {
	parseDecimalAmount,
	parseScientificAmount
} from './parse-decimal-amount'

describe('parseDecimalAmount', () => {
	it.each([
		'',
		'.',
		' 1',
		'1\n',
		'1,5',
		'-1',
		'1e3',
		'0x10',
		'1.2.3',
		'0.0000001',
		'9'.repeat(78)
	])('refuses %j', text => {
		expect(
			catchErrorCode(() => parseDecimalAmount({ text, coin: 'USDT' }))
		).toBe('invalid_amount')
	})

	it('inverts formatAmount', () => {
		fc.assert(
			fc.property(
				fc.bigInt(0n, 2n ** 256n - 1n),
				fc.constantFrom(...SUPPORTED_COINS),
				(amount, coin) => {
					expect(
						parseDecimalAmount({
							text: formatAmount({ amount, coin }),
							coin
						})
					).toBe(amount)
				}
			),
			PROPERTY_OPTIONS
		)
	})

	it('returns a value or a typed error for any text', () => {
		fc.assert(
			fc.property(createTextInputs(['1.5', '0.00000001']), text => {
				const code = catchErrorCode(() =>
					parseDecimalAmount({ text, coin: 'BTC' })
				)
				expect([null, 'invalid_amount']).toContain(code)
			}),
			PROPERTY_OPTIONS
		)
	})
})

describe('parseScientificAmount', () => {
	it('reads the exponent that JavaScript prints', () => {
		expect(parseScientificAmount(String(1.5e21))).toBe(15n * 10n ** 20n)
	})

	it.each(['1e999999999', '1.55e1', '1e-1', 'e1', '1..2e3'])(
		'refuses %j',
		text => {
			expect(catchErrorCode(() => parseScientificAmount(text))).toBe(
				'invalid_amount'
			)
		}
	)
})
