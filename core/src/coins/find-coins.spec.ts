import vectors from '../../fixtures/coins.json'

import { COINS } from './coin.constant'
import { findCoinByContract, getNetworkCoins } from './find-coins'

describe.each(Object.entries(vectors.tokens))('%s', (coin, token) => {
	it('has the published contract and decimals', () => {
		expect(COINS[coin]).toMatchObject(token)
	})

	it('is found by its lower-case contract', () => {
		expect(findCoinByContract(token.contract.toLowerCase())).toBe(coin)
	})
})

it.each(['', `0x${'1'.repeat(40)}`])(
	'finds no coin at contract "%s"',
	contract => {
		expect(findCoinByContract(contract)).toBeUndefined()
	}
)

it('lists ETH and every token on the Ethereum network', () => {
	const expectedCoins = ['ETH', ...Object.keys(vectors.tokens)]

	expect(getNetworkCoins('ETH').sort()).toEqual(expectedCoins.sort())
})
