import {
	createNetworkPerTest,
	logInUser
} from '@/services/transfers/test-support/wallet-user'

import { refreshWallets } from '@/store/wallets/wallets.thunk'

const network = createNetworkPerTest()

/** Pays 5 wei to an account whose relay reports every balance from before the payment. */
async function receiveThroughLaggingNode() {
	const alice = await logInUser(network, network.createEmptyAccount('alice'))
	await network.advanceTime(2000)
	const height = network.chains.ETH.ledger.getHeight()
	alice.forgeResults({
		balance: () => ({ confirmed: '0', unconfirmed: '0', height })
	})
	network.chains.fundAddress('ETH', alice.account.getCoinAddress('ETH'), 5n)
	await network.advanceTime(3000)
	alice.forgeResults({})
	await network.advanceTime(2000)
	return alice
}

it('reads a balance again when its node was behind the pushed transaction', async () => {
	const alice = await receiveThroughLaggingNode()

	expect(alice.getWallet('ETH').balance.amount).toBe('5')
})

it('stops reading once the node has reached the pushed transaction', async () => {
	const alice = await receiveThroughLaggingNode()
	const queryCount = alice.listQueries('balance').length

	await network.advanceTime(5000)

	expect(alice.listQueries('balance')).toHaveLength(queryCount)
})

it('removes an incoming amount whose transaction has left the pool', async () => {
	const alice = await logInUser(network, network.createEmptyAccount('alice'))
	const bob = network.createFundedAccount('bob', {
		balances: { BTC: '1' },
		hasAddressRecords: false
	})
	bob.sendCoins({
		coin: 'BTC',
		recipient: alice.account.getCoinAddress('BTC'),
		amount: 50_000n
	})
	await alice.device.runThunk(refreshWallets())
	expect(alice.getWallet('BTC').balance.incomingAmount).toBe('50000')

	network.chains.BTC.discardPool()
	await network.advanceTime(3000)

	expect(alice.getWallet('BTC').balance.incomingAmount).toBe('0')
})
