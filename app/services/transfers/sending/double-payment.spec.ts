import { submitTransfer } from '@/store/transfers/transfers.thunk'

import { TEST_PIN } from '../../../../dev/development.config'
import { setUpSender } from '../test-support/transfer-scenarios'
import {
	createNetworkPerTest,
	isConfirmed,
	isSettled,
	toBaseUnits,
	toPartner
} from '../test-support/wallet-user'

const network = createNetworkPerTest()

describe.each(['BTC', 'ETH'])('never paying %s twice', coin => {
	it('broadcasts nothing when the commit fails', async () => {
		const { alice, chain, draft } = await setUpSender(network, coin)
		const { id } = await alice.quote(draft)
		alice.device.standIns.databaseStorage.failOperations('write')

		await expect(alice.submit(id)).rejects.toThrow()

		expect(chain.receivedBroadcasts).toEqual([])
	})

	it('sends the same bytes and then the claim after a kill before the broadcast', async () => {
		const { alice, bob, chain, draft, amount } = await setUpSender(
			network,
			coin
		)
		const { id } = await alice.quote({
			...draft,
			recipient: toPartner(bob)
		})
		let lostRawTx
		alice.device.link.interceptFrames(({ text }, deliver) => {
			const frame = JSON.parse(text)
			if (frame.type === 'broadcast') lostRawTx = frame.rawTx
			else deliver(text)
		})
		void alice.device.dispatch(submitTransfer(id, TEST_PIN))
		await network.waitUntil(() => lostRawTx)

		alice.device.link.interceptFrames(null)
		await alice.device.restart()
		await network.waitUntil(() => bob.readMessages().length === 1)

		expect(chain.receivedBroadcasts).toEqual([lostRawTx])
		expect(bob.getBalance(coin)).toBe(amount)
	})

	it('rebroadcasts a dropped transaction until a node has it', async () => {
		const { alice, chain, draft } = await setUpSender(network, coin)
		chain.setBroadcastBehavior('drop', 2)

		const { getTransfer } = await alice.send(draft)
		await network.waitUntil(() => isConfirmed(getTransfer()))

		expect(chain.receivedBroadcasts).toHaveLength(3)
		expect(new Set(chain.receivedBroadcasts).size).toBe(1)
	})

	it('does not report a rejection of a transaction that the node has', async () => {
		const { alice, chain, draft } = await setUpSender(network, coin)
		chain.setBroadcastBehavior('reject_yet_mine')

		expect((await alice.send(draft)).isRejected).toBe(false)
	})

	it('confirms a rejected transfer that is mined later', async () => {
		const { alice, chain, draft } = await setUpSender(network, coin)
		chain.setBroadcastBehavior('reject')
		const { getTransfer } = await alice.send(draft)
		const { failure } = getTransfer()

		chain.submitTransaction(chain.receivedBroadcasts[0])
		await network.waitUntil(() => isConfirmed(getTransfer()))

		expect(failure).toEqual({ code: 'rejected' })
	})

	it('makes the next transfer conflict with a rejected one', async () => {
		const { alice, bob, chain, draft } = await setUpSender(network, coin)
		chain.setBroadcastBehavior('reject', 1)
		const first = await alice.send(draft)
		// Without the rule, coin selection would prefer this larger output.
		network.chains.fundAddress(
			coin,
			alice.account.getCoinAddress(coin),
			toBaseUnits('50', coin)
		)
		await network.advanceTime(2000)

		await alice.send({ ...draft, amountText: '3' })
		await network.waitUntil(
			() => first.getTransfer().failure.code === 'conflict'
		)

		expect(() =>
			chain.submitTransaction(chain.receivedBroadcasts[0])
		).toThrow()
		expect(bob.getBalance(coin)).toBe(toBaseUnits('3', coin))
	})

	it('expires the retry of a rejected transfer that appears during the review', async () => {
		const { alice, chain, draft } = await setUpSender(network, coin)
		chain.setBroadcastBehavior('reject', 1)
		await alice.send(draft)
		const { id } = await alice.quote(draft)

		chain.submitTransaction(chain.receivedBroadcasts[0])

		await expect(alice.submit(id)).rejects.toMatchObject({
			code: 'quote_expired'
		})
	})

	it('expires a quote whose funds another device has used', async () => {
		const { alice, bob, draft } = await setUpSender(network, coin)
		const { id } = await alice.quote(draft)

		alice.account.sendCoins({
			coin,
			recipient: bob.getCoinAddress(coin),
			amount: 10_000n
		})
		await network.advanceTime(4000)

		await expect(alice.submit(id)).rejects.toMatchObject({
			code: 'quote_expired'
		})
	})

	it('fails a transfer when a conflicting one of another device confirms', async () => {
		const { alice, bob, chain, draft } = await setUpSender(network, coin)
		chain.setBroadcastBehavior('drop')
		const { getTransfer } = await alice.send(draft)

		alice.account.sendCoins({
			coin,
			recipient: bob.getCoinAddress(coin),
			amount: 10_000n
		})
		await network.waitUntil(
			() =>
				isSettled(getTransfer()) &&
				getTransfer().failure.code !== 'rejected'
		)

		expect(getTransfer().failure).toEqual({ code: 'conflict' })
	})
})

it('warns when a relay reports the nonce of a rejected transfer as used', async () => {
	const { alice, chain, draft } = await setUpSender(network, 'ETH')
	chain.setBroadcastBehavior('reject')
	await alice.send(draft)

	alice.forgeResults({ nonce: () => ({ latest: 1, pending: 1 }) })

	expect((await alice.quote(draft)).warnings).toEqual([
		'earlier_transfer_may_arrive'
	])
})

it.each(['DOGE', 'ETH'])(
	'warns after a conflict on %s, whose inclusion only the relay reports',
	async coin => {
		const { alice, chain, draft } = await setUpSender(network, coin)
		chain.setBroadcastBehavior('drop')
		const { getTransfer } = await alice.send(draft)

		alice.account.sendCoins({
			coin,
			recipient: alice.account.getCoinAddress(coin),
			amount: 100_000_000n
		})
		await network.waitUntil(
			() => getTransfer().failure?.code === 'conflict'
		)

		expect((await alice.quote(draft)).warnings).toContain(
			'earlier_transfer_may_arrive'
		)
	}
)

it('warns while a reorganization can undo the revert of a transfer', async () => {
	const { alice, chain, draft } = await setUpSender(network, 'ETH')
	chain.pauseMining()
	chain.revertTransactions(1)
	const { getTransfer } = await alice.send(draft)

	chain.mineBlocks(1)
	await network.waitUntil(() => isSettled(getTransfer()))

	expect((await alice.quote(draft)).warnings).toEqual([
		'earlier_transfer_may_arrive'
	])
})
