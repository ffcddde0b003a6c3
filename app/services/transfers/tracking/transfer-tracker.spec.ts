import { recheckTransfer } from '@/store/transfers/transfers.thunk'

import { setUpSender } from '../test-support/transfer-scenarios'
import { createNetworkPerTest, isConfirmed } from '../test-support/wallet-user'

const network = createNetworkPerTest()

it('confirms a transfer although every push is lost', async () => {
	const { alice, draft } = await setUpSender(network, 'ETH')
	alice.device.link.interceptFrames(({ text }, deliver) => {
		if (!['tx', 'block'].includes(JSON.parse(text).type)) deliver(text)
	})

	const { getTransfer } = await alice.send(draft)
	await network.advanceTime(20_000)

	expect(getTransfer().status).toBe('confirmed')
})

it('keeps a stalled transfer pending however long it waits', async () => {
	const { alice, chain, draft } = await setUpSender(network, 'DOGE')
	chain.setBroadcastBehavior('stall')
	const { getTransfer } = await alice.send(draft)

	await alice.advanceIdleMinutes(12)

	expect(getTransfer().status).toBe('pending')
})

it('fails a reverted transfer and does not send it again', async () => {
	const { alice, chain, draft } = await setUpSender(network, 'USDT', {
		USDT: '10',
		ETH: '1'
	})
	chain.revertTransactions(1)

	const { getTransfer } = await alice.send(draft)
	await network.advanceTime(20_000)

	expect(getTransfer().failure).toEqual({ code: 'reverted' })
	expect(chain.receivedBroadcasts).toHaveLength(1)
})

it('rebroadcasts a lost transaction before the one that spends its change', async () => {
	const { alice, bob, chain, draft, amount } = await setUpSender(
		network,
		'DASH'
	)
	chain.pauseMining()
	await alice.send(draft)
	await network.advanceTime(1000)
	await alice.send(draft)

	chain.discardPool()
	await alice.device.restart()
	chain.resumeMining()
	await network.advanceTime(10_000)

	expect(bob.getBalance('DASH')).toBe(2n * amount)
})

it('ignores a relay that answers a lookup with another transaction', async () => {
	const { alice, draft } = await setUpSender(network, 'BTC')
	alice.forgeResults({
		transaction: result => ({
			...result,
			transaction: result.transaction && {
				...result.transaction,
				id: 'f'.repeat(64)
			}
		})
	})

	const { getTransfer } = await alice.send(draft)
	await network.advanceTime(10_000)

	expect(getTransfer().status).toBe('pending')
})

it('keeps a transfer confirmed when a lagging node lacks it', async () => {
	const { alice, chain, draft } = await setUpSender(network, 'BTC')
	const { getTransfer } = await alice.send(draft)
	await network.waitUntil(() => isConfirmed(getTransfer()))
	alice.forgeResults({
		transaction: () => ({
			transaction: null,
			height: getTransfer().height - 1
		})
	})

	alice.device.link.dropSockets()
	await network.advanceTime(5000)

	expect(getTransfer().status).toBe('confirmed')
	expect(chain.receivedBroadcasts).toHaveLength(1)
})

it('keeps a final transfer confirmed when the node no longer indexes it', async () => {
	const { alice, draft } = await setUpSender(network, 'BTC')
	const { getTransfer, transferId } = await alice.send(draft)
	await network.advanceTime(15_000)
	alice.forgeResults({
		transaction: result => ({ ...result, transaction: null })
	})

	await alice.device.runThunk(recheckTransfer(transferId))

	expect(getTransfer().status).toBe('confirmed')
})
