import { parseSourceRates } from './parse-source-rates'

const createReply = (result, overrides) =>
	JSON.stringify({
		success: true,
		date: 1_799_530_000_000,
		last_updated: 1_735_725_600_000,
		result,
		...overrides
	})

it('gives one row per coin and fiat currency, dated by last_updated', () => {
	const row = {
		coin: 'BTC',
		usdPrice: '90000.5',
		fetchedAt: '2025-01-01T10:00:00.000Z'
	}

	expect(
		parseSourceRates(
			createReply({ 'BTC/USD': 90_000.5, 'EUR/USD': 1.25, 'XRP/USD': 2 })
		)
	).toEqual([
		{ ...row, fiat: 'EUR', fiatPerUsd: '0.8' },
		{ ...row, fiat: 'USD', fiatPerUsd: '1' }
	])
})

it('prefers USD/FIAT to the reciprocal of FIAT/USD', () => {
	const [row] = parseSourceRates(
		createReply({ 'BTC/USD': 1, 'EUR/USD': 1.25, 'USD/EUR': 0.81 })
	)

	expect(row.fiatPerUsd).toBe('0.81')
})

it('writes a price with an exponent as a decimal', () => {
	expect(
		parseSourceRates(createReply({ 'ADM/USD': 1.5e-7 }))[0].usdPrice
	).toBe('0.00000015')
})

it.each([0, -1, null, '5', 1e300])('gives no row for the price %j', price => {
	expect(parseSourceRates(createReply({ 'BTC/USD': price }))).toEqual([])
})

it.each([{ success: false }, { last_updated: null }])(
	'throws for a reply with %j',
	overrides => {
		expect(() =>
			parseSourceRates(createReply({ 'BTC/USD': 1 }, overrides))
		).toThrow('missing or invalid')
	}
)
