import { quoteReplacement } from '@/store/transfers/transfers.thunk'

import { setUpSender } from '../test-support/transfer-scenarios'
import {
	createNetworkPerTest,
	isConfirmed,
	isSettled,
	toAddress,
	toBaseUnits
} from '../test-support/wallet-user'

const SETTLING_TIME_MS = 20_000

const network = createNetworkPerTest()

/** The pool loses a transfer of 2 ETH and refuses it from then on, while it keeps a later one of 3 USDT. */
async function setUpNonceGap({ isDeposit = false } = {}) {
	const sender = await setUpSender(network, 'ETH', {
		ADM: '1',
		ETH: '10',
		USDT: '10'
	})
	const { alice, bob, chain, draft } = sender
	if (isDeposit) {
		const { messaging } = alice.device.getSession()
		await network.awaitResult(
			messaging.setBotKind(bob.address, 'exchanger')
		)
	}
	chain.setBroadcastBehavior('stall', 1)
	const refused = await alice.send(draft)
	const waiting = await alice.send({
		coin: 'USDT',
		recipient: isDeposit
			? { kind: 'partner', address: bob.address }
			: toAddress(bob, 'USDT'),
		amountText: '3'
	})
	chain.pool.delete(refused.getTransfer().hash)
	chain.setBroadcastBehavior('reject', 1)
	await network.waitUntil(() => refused.getTransfer().failure)
	await network.advanceTime(1000)

	const quoteAction = kind =>
		alice.device.runThunk(quoteReplacement(waiting.transferId, kind))
	async function submitAction(kind) {
		await alice.submit((await quoteAction(kind)).id)
		await network.advanceTime(SETTLING_TIME_MS)
	}
	return { ...sender, refused, waiting, quoteAction, submitAction }
}

it('shows a transfer behind a refused one as blocked', async () => {
	const { waiting } = await setUpNonceGap()

	expect(waiting.getTransfer()).toMatchObject({
		status: 'pending',
		isBlocked: true
	})
})

it('does not show a transfer behind a pending one as blocked', async () => {
	const { alice, chain, draft } = await setUpSender(network, 'ETH')
	chain.setBroadcastBehavior('stall', 1)
	await alice.send(draft)

	const { getTransfer } = await alice.send(draft)
	await network.advanceTime(SETTLING_TIME_MS)

	expect(getTransfer().isBlocked).toBeUndefined()
})

it('refuses a new transfer that would release the blocked one', async () => {
	const { alice, draft } = await setUpNonceGap()

	expect(await alice.quote(draft)).toMatchObject({
		id: null,
		blocker: 'blocked_transfer'
	})
})

it('pays the blocked transfer and not the refused one when the user unblocks it', async () => {
	const { bob, submitAction } = await setUpNonceGap()

	await submitAction('unblock')

	expect([bob.getBalance('ETH'), bob.getBalance('USDT')].map(String)).toEqual(
		['0', String(toBaseUnits('3', 'USDT'))]
	)
})

it('pays the blocked transfer when the user unblocks it after a rejected cancellation', async () => {
	const { chain, waiting, submitAction } = await setUpNonceGap()
	chain.setBroadcastBehavior('reject', 1)
	await submitAction('cancel')
	chain.pool.delete(waiting.getTransfer().hash)

	await submitAction('unblock')
	await network.waitUntil(() => isSettled(waiting.getTransfer()))

	expect(waiting.getTransfer().status).toBe('confirmed')
})

it('settles both transfers when the user unblocks the later one', async () => {
	const { refused, waiting, submitAction } = await setUpNonceGap()

	await submitAction('unblock')

	expect(refused.getTransfer().failure).toEqual({ code: 'conflict' })
	expect(waiting.getTransfer().status).toBe('confirmed')
})

it('pays neither transfer when the user cancels the blocked one and sends a new one', async () => {
	const { alice, bob, draft, waiting, submitAction } = await setUpNonceGap()
	await submitAction('cancel')

	await alice.send({ ...draft, amountText: '1' })
	await network.advanceTime(SETTLING_TIME_MS)

	expect(waiting.getTransfer().failure).toEqual({ code: 'cancelled' })
	expect([bob.getBalance('ETH'), bob.getBalance('USDT')].map(String)).toEqual(
		[String(toBaseUnits('1', 'ETH')), '0']
	)
})

it('refuses a new transfer until a pool has the cancellation of the blocked one', async () => {
	const { alice, chain, draft, submitAction } = await setUpNonceGap()
	chain.setBroadcastBehavior('drop')

	await submitAction('cancel')

	expect((await alice.quote(draft)).blocker).toBe('cancellation_pending')
})

it('refuses to unblock a transfer until a pool has its cancellation', async () => {
	const { chain, quoteAction, submitAction } = await setUpNonceGap()
	chain.setBroadcastBehavior('drop')

	await submitAction('cancel')

	await expect(quoteAction('unblock')).rejects.toMatchObject({
		code: 'cancellation_pending'
	})
})

it('refuses a reviewed transfer when the pool has lost the cancellation since', async () => {
	const { alice, chain, draft, waiting, submitAction } = await setUpNonceGap()
	await submitAction('cancel')
	const { id } = await alice.quote(draft)

	chain.pool.delete(waiting.getTransfer().hash)

	await expect(alice.submit(id)).rejects.toMatchObject({
		code: 'cancellation_pending'
	})
})

describe('a blocked deposit to an exchanger', () => {
	it('can be cancelled', async () => {
		const { waiting, submitAction } = await setUpNonceGap({
			isDeposit: true
		})

		await submitAction('cancel')

		expect(waiting.getTransfer().replacement).toBe('cancel')
	})

	it('cannot be sped up', async () => {
		const { quoteAction } = await setUpNonceGap({ isDeposit: true })

		await expect(quoteAction('speed_up')).rejects.toMatchObject({
			code: 'not_replaceable'
		})
	})
})

it('no longer shows the transfer as blocked once a pool has the refused one', async () => {
	const { chain, waiting } = await setUpNonceGap()
	chain.pauseMining()

	chain.submitTransaction(chain.receivedBroadcasts[0])
	await network.advanceTime(SETTLING_TIME_MS)

	expect(waiting.getTransfer().isBlocked).toBeUndefined()
})

it('refuses to unblock a transfer twice', async () => {
	const { chain, quoteAction, submitAction } = await setUpNonceGap()
	chain.pauseMining()

	await submitAction('unblock')

	await expect(quoteAction('unblock')).rejects.toMatchObject({
		code: 'not_replaceable'
	})
})

it('unblocks a transfer after a restart', async () => {
	const { alice, waiting, submitAction } = await setUpNonceGap()
	await alice.device.restart()
	await alice.waitUntilSynced()
	await alice.readHistory('USDT')

	await submitAction('unblock')

	expect(isConfirmed(waiting.getTransfer())).toBe(true)
})
