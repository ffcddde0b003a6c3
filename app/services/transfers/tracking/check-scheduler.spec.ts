import { COINS } from '@sealpost/core'

import {
	createNetworkPerTest,
	isConfirmed,
	logInUser
} from '../test-support/wallet-user'
import { TRACKING_RULES } from '../transfer.constant'

const MINUTE_MS = 60_000

const network = createNetworkPerTest()

/** A confirmed incoming payment that is not final, on a chain that mines only on request. */
async function setUpRecentPayment(coin: 'DOGE' | 'ETH') {
	const alice = await logInUser(
		network,
		network.createFundedAccount('alice', { balances: {} })
	)
	const chain = network.chains[coin]
	await alice.readHistory(coin)
	chain.pauseMining()
	network.chains.fundAddress(
		coin,
		alice.account.getCoinAddress(coin),
		10n ** 8n
	)
	const minedHeight = chain.ledger.getHeight()
	chain.mineBlocks(COINS[coin].confirmationThreshold)
	await network.waitUntil(() => alice.getHistory(coin).some(isConfirmed))
	await network.advanceTime(1000)
	const initialCount = alice.listQueries('transaction').length

	return {
		alice,
		chain,
		getConfirmationCount: () => chain.ledger.getHeight() - minedHeight + 1,
		countLookups: () =>
			alice.listQueries('transaction').length - initialCount
	}
}

describe.each(['DOGE', 'ETH'] as const)('a confirmed payment of %s', coin => {
	const { finalityDepth } = TRACKING_RULES[coin]

	it('is not looked up before its finality depth', async () => {
		const { chain, countLookups, getConfirmationCount } =
			await setUpRecentPayment(coin)

		chain.mineBlocks(finalityDepth - 1 - getConfirmationCount())
		await network.advanceTime(4 * MINUTE_MS)

		expect(countLookups()).toBe(0)
	})

	it('is looked up once from its finality depth on', async () => {
		const { chain, countLookups, getConfirmationCount } =
			await setUpRecentPayment(coin)

		chain.mineBlocks(finalityDepth - getConfirmationCount())
		await network.advanceTime(10_000)
		chain.mineBlocks(5)
		await network.advanceTime(MINUTE_MS)

		expect(countLookups()).toBe(1)
	})

	it('returns to pending after a reorganization', async () => {
		const { alice, chain, getConfirmationCount } =
			await setUpRecentPayment(coin)

		chain.reorganizeBlocks(getConfirmationCount(), { isDiscarding: true })
		await network.advanceTime(5000)

		expect(alice.getHistory(coin)).toMatchObject([{ status: 'pending' }])
	})
})

it('finds a reorganization whose frames are all lost within 15 minutes', async () => {
	const { alice, chain, getConfirmationCount } =
		await setUpRecentPayment('DOGE')
	alice.device.link.interceptFrames(({ text }, deliver) => {
		if (JSON.parse(text).type !== 'block') deliver(text)
	})

	chain.reorganizeBlocks(getConfirmationCount(), { isDiscarding: true })
	await alice.advanceIdleMinutes(15)

	expect(alice.getHistory('DOGE')).toMatchObject([{ status: 'pending' }])
})
