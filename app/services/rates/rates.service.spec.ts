import {
	createNetworkPerTest,
	logInUser
} from '@/services/transfers/test-support/wallet-user'

import { setFiat } from '@/store/settings/settings.slice'
import { refreshWallets } from '@/store/wallets/wallets.thunk'

import { getRatesUrl } from './rates.service'

it.each([
	['wss://relay.test', 'https://relay.test/rates'],
	['ws://127.0.0.1:8787/', 'http://127.0.0.1:8787/rates'],
	['wss://host.test/sealpost/?token=1', 'https://host.test/sealpost/rates']
])('reads the rates of %s from %s', (relayUrl, expectedUrl) => {
	expect(getRatesUrl(relayUrl)).toBe(expectedUrl)
})

describe('with a relay', () => {
	const network = createNetworkPerTest()
	const logIn = () =>
		logInUser(
			network,
			network.createFundedAccount('alice', { balances: { BTC: '0.05' } })
		)

	function failRateRequests() {
		network.relays[0].getRates = () => {
			throw new Error('rates are unavailable')
		}
	}

	it('values a balance in the chosen currency', async () => {
		const alice = await logIn()

		alice.device.dispatch(setFiat('EUR'))

		expect(alice.getWallet('BTC').fiatValue).toMatchObject({
			value: 4140,
			currency: 'EUR',
			isStale: false
		})
	})

	it('has no fiat value without rates', async () => {
		failRateRequests()

		expect((await logIn()).getWallet('BTC').fiatValue).toBeNull()
	})

	it('keeps the last rates after a failure, and marks them stale after 10 minutes', async () => {
		const alice = await logIn()
		failRateRequests()

		await alice.advanceIdleMinutes(9)
		const earlierValue = alice.getWallet('BTC').fiatValue
		await alice.advanceIdleMinutes(2)

		expect([earlierValue, alice.getWallet('BTC').fiatValue]).toMatchObject([
			{ value: 4500, isStale: false },
			{ value: 4500, isStale: true }
		])
	})

	it('skips a malformed row', async () => {
		const alice = await logIn()
		const row = {
			coin: 'BTC',
			usdPrice: '100',
			fiat: 'USD',
			fiatPerUsd: '1',
			fetchedAt: new Date().toISOString()
		}
		network.relays[0].getRates = () => [
			{ coin: 'ETH', usdPrice: 'NaN' },
			row
		]

		await alice.device.runThunk(refreshWallets())

		expect(alice.getWallet('BTC').fiatValue.value).toBe(5)
	})
})
