import { planUtxoTransfer, signUtxoTransaction } from '@sealpost/core'

import {
	type TestNetwork,
	createTestNetwork
} from '../../testing/create-test-network'

let network: TestNetwork
let alice, bob

beforeEach(async () => {
	network = await createTestNetwork({ relayCount: 0 })
	alice = network.createEmptyAccount('alice')
	bob = network.createEmptyAccount('bob')
})
afterEach(() => network.stop())

/** Funds one output, and returns a function that signs a transfer spending it. */
function fundOutput(coin) {
	const { address, privateKey } = alice.getCoinKey(coin)
	const chain = network.chains[coin]
	const transactionId = chain.fundAddress(address, 1_000_000_000n)
	const previousTransactions = new Map([
		[transactionId, chain.ledger.findEntry(transactionId).entry.rawTx]
	])
	return (amount, satoshisPerKilobyte = 4000n) => {
		const plan = planUtxoTransfer({
			network: coin,
			ownAddress: address,
			recipient: bob.getCoinAddress(coin),
			amount,
			unspentOutputs: [
				{
					transactionId,
					outputIndex: 0,
					amount: 1_000_000_000n,
					height: 1
				}
			],
			tipHeight: chain.ledger.getHeight(),
			satoshisPerKilobyte
		})
		return {
			...signUtxoTransaction({ plan, previousTransactions, privateKey }),
			fee: plan.fee
		}
	}
}

it.each(['BTC', 'DOGE', 'DASH'])(
	'moves the amount and charges the fee on %s',
	coin => {
		const { rawTx, fee } = fundOutput(coin)(200_000_000n)

		network.chains[coin].receiveBroadcast(rawTx)
		network.chains[coin].mineBlocks()

		expect([alice.getBalance(coin), bob.getBalance(coin)]).toEqual([
			800_000_000n - fee,
			200_000_000n
		])
	}
)

it('refuses an input that a block has spent', () => {
	const signTransfer = fundOutput('BTC')
	network.chains.BTC.receiveBroadcast(signTransfer(1000n).rawTx)
	network.chains.BTC.mineBlocks()

	expect(() =>
		network.chains.BTC.receiveBroadcast(signTransfer(2000n).rawTx)
	).toThrow('bad-txns-inputs-missingorspent')
})

it('replaces a BTC transaction, with its descendants, for a higher fee', () => {
	const signTransfer = fundOutput('BTC')
	network.chains.BTC.receiveBroadcast(signTransfer(100_000n).rawTx)
	bob.sendCoins({
		coin: 'BTC',
		recipient: alice.getCoinAddress('BTC'),
		amount: 1000n
	})
	const replacement = signTransfer(100_000n, 20_000n)

	network.chains.BTC.receiveBroadcast(replacement.rawTx)

	expect([...network.chains.BTC.pool.keys()]).toEqual([replacement.id])
})

it('refuses a BTC replacement with the same fee', () => {
	const signTransfer = fundOutput('BTC')
	network.chains.BTC.receiveBroadcast(signTransfer(1000n).rawTx)

	expect(() =>
		network.chains.BTC.receiveBroadcast(signTransfer(2000n).rawTx)
	).toThrow('insufficient fee')
})

it('refuses any replacement on DASH', () => {
	const signTransfer = fundOutput('DASH')
	network.chains.DASH.receiveBroadcast(signTransfer(10_000n).rawTx)

	expect(() =>
		network.chains.DASH.receiveBroadcast(signTransfer(20_000n).rawTx)
	).toThrow('txn-mempool-conflict')
})

it('keeps the child of a stalled transaction in the pool', () => {
	network.chains.BTC.setBroadcastBehavior('stall')
	network.chains.BTC.receiveBroadcast(fundOutput('BTC')(100_000n).rawTx)
	bob.sendCoins({
		coin: 'BTC',
		recipient: alice.getCoinAddress('BTC'),
		amount: 1000n
	})

	network.chains.BTC.mineBlocks()

	expect(network.chains.BTC.pool.size).toBe(2)
})
