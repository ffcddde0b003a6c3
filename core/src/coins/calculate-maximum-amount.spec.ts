import userInputs from '../../fixtures/user-inputs.json'
import { parseDecimalAmount } from '../parsers/parse-decimal-amount'

import { calculateMaximumAmount } from './calculate-maximum-amount'
import { COINS } from './coin.constant'
import { catchErrorCode } from './test-support/catch-error-code'

const cases = userInputs.amount.filter(entry => entry.operation === 'max_send')

function createRequest({ coin, input }) {
	const feeCoin = COINS[coin].network
	return {
		coin,
		balance: parseDecimalAmount({ text: input.balance, coin }),
		fee: parseDecimalAmount({ text: input.fee, coin: feeCoin }),
		feeBalance: parseDecimalAmount({
			text: input.eth_balance ?? '0',
			coin: feeCoin
		})
	}
}

it.each(cases.filter(entry => entry.expected))('calculates: $reason', entry => {
	expect(calculateMaximumAmount(createRequest(entry))).toBe(
		BigInt(entry.expected.base_units)
	)
})

it.each(cases.filter(entry => entry.error))('refuses: $reason', entry => {
	expect(
		catchErrorCode(() => calculateMaximumAmount(createRequest(entry)))
	).toBe(entry.error)
})

it('refuses a balance that equals the fee', () => {
	const request = { coin: 'ETH', balance: 5n, fee: 5n }

	expect(catchErrorCode(() => calculateMaximumAmount(request))).toBe(
		'insufficient_balance'
	)
})

it('sends the whole token balance when the ETH balance equals the fee', () => {
	expect(
		calculateMaximumAmount({
			coin: 'USDT',
			balance: 3n,
			fee: 5n,
			feeBalance: 5n
		})
	).toBe(3n)
})
