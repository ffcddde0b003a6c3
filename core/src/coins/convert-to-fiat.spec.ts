import { convertToFiat, sumFiatValues } from './convert-to-fiat'

it('multiplies the amount, the USD price and the exchange rate', () => {
	const rate = { usdPrice: '3000.5', fiatPerUsd: '0.92' }

	expect(convertToFiat({ amount: 15n * 10n ** 17n, coin: 'ETH', rate })).toBe(
		'4140.69'
	)
})

it('keeps digits that a double would lose', () => {
	const rate = { usdPrice: '0.1', fiatPerUsd: '3' }

	expect(convertToFiat({ amount: 10n ** 18n + 1n, coin: 'DAI', rate })).toBe(
		'0.3000000000000000003'
	)
})

it('sums values of different scales exactly', () => {
	expect(sumFiatValues(['0.1', '0.2', '100', '0.005'])).toBe('100.305')
})

it('sums no values to zero', () => {
	expect(sumFiatValues([])).toBe('0')
})
