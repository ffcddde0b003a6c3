import {
	alterBroadcast,
	malleateScripts
} from '../test-support/alter-broadcast'
import { setUpSender } from '../test-support/transfer-scenarios'
import { createNetworkPerTest } from '../test-support/wallet-user'

const SETTLING_TIME_MS = 20_000

const network = createNetworkPerTest()

function mineAlteredBroadcast(coin, alterFields) {
	network.chains[coin].confirmEntries([
		alterBroadcast(network, coin, alterFields)
	])
}

const removePayment = fields => ({
	...fields,
	outputs: fields.outputs.slice(1)
})

describe.each(['BTC', 'DOGE', 'DASH'] as const)('a transfer of %s', coin => {
	it('stays pending when a conflicting transaction has an invalid signature', async () => {
		const { alice, chain, draft } = await setUpSender(network, coin)
		chain.setBroadcastBehavior('drop')
		const { getTransfer } = await alice.send(draft)

		mineAlteredBroadcast(coin, removePayment)
		await network.advanceTime(SETTLING_TIME_MS)

		expect(getTransfer().status).toBe('pending')
	})

	it('fails when another device signed the conflicting transaction', async () => {
		const { alice, bob, chain, draft } = await setUpSender(network, coin)
		chain.setBroadcastBehavior('drop')
		const { getTransfer } = await alice.send(draft)

		alice.account.sendCoins({
			coin,
			recipient: bob.getCoinAddress(coin),
			amount: 100_000_000n
		})
		await network.advanceTime(SETTLING_TIME_MS)

		expect(getTransfer().failure).toEqual({ code: 'conflict' })
	})
})

it('keeps a transfer pending when the conflicting transaction is a malleated copy of a rejected one', async () => {
	const { alice, chain, draft } = await setUpSender(network, 'DOGE')
	chain.setBroadcastBehavior('reject')
	await alice.send(draft)
	chain.setBroadcastBehavior('drop')
	const { getTransfer } = await alice.send({ ...draft, amountText: '3' })

	mineAlteredBroadcast('DOGE', malleateScripts)
	await network.advanceTime(SETTLING_TIME_MS)

	expect(getTransfer().status).toBe('pending')
})
