import { formatQuoteCommand } from './format-quote-command'

it('writes the amount with a dot and without grouping', () => {
	const command = formatQuoteCommand({
		amount: '123456750000000',
		depositCoin: 'ADM',
		payoutCoin: 'BTC'
	})

	expect(command).toBe('/test 1234567.5 ADM to BTC')
})

it('writes a small amount without an exponent', () => {
	const command = formatQuoteCommand({
		amount: '1',
		depositCoin: 'ETH',
		payoutCoin: 'ADM'
	})

	expect(command).toBe('/test 0.000000000000000001 ETH to ADM')
})
