import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import { deleteMessage, retryMessage } from '@/store/messages/messages.thunk'

import { TIMEOUT_MS, createChatFixture } from '../test-support/chat-fixture'

const fixture = createFixturePerTest(() =>
	createChatFixture({
		chainOptions: { ADM: { isPoolLastInFirstOut: true } }
	})
)

describe('retry', () => {
	async function sendUntilTimeout(behavior: 'drop' | 'stall') {
		fixture.chain.setBroadcastBehavior(behavior, 1)
		const id = await fixture.device.sendText('hello')
		await fixture.network.advanceTime(TIMEOUT_MS + 1000)
		return id
	}

	it('signs with a new nonce when no earlier attempt is found', async () => {
		const { device, waitForBlock } = fixture
		const id = await sendUntilTimeout('drop')
		const [{ nonce }] = device.getMessages()

		await device.runThunk(retryMessage(id))
		await waitForBlock()

		expect(device.getMessages()).toMatchObject([
			{ id, status: 'confirmed', nonce: expect.not.stringMatching(nonce) }
		])
	})

	it('follows an earlier attempt that is still in the pool', async () => {
		const { countSignedTransactions, device } = fixture
		const id = await sendUntilTimeout('stall')

		await device.runThunk(retryMessage(id))
		await fixture.waitForBlock()

		expect(device.getMessages()).toMatchObject([
			{ status: 'pending', isQueued: false }
		])
		expect(countSignedTransactions()).toBe(1)
	})

	it('sends once after two taps', async () => {
		const { device } = fixture
		const id = await sendUntilTimeout('drop')

		await Promise.all([
			device.dispatch(retryMessage(id)),
			device.dispatch(retryMessage(id))
		])
		await fixture.network.advanceTime(20_000)

		expect(fixture.getDeliveredTexts()).toEqual(['hello'])
	})

	it('shows both attempts when both confirm', async () => {
		const { chain, confirmTransactions, device, waitForBlock } = fixture
		const id = await sendUntilTimeout('drop')
		await device.runThunk(retryMessage(id))
		await waitForBlock()

		confirmTransactions(JSON.parse(chain.receivedBroadcasts[0]))
		await waitForBlock()

		expect(device.getTexts()).toEqual(['hello', 'hello'])
	})

	it('confirms the message when only its earlier attempt is mined', async () => {
		const { chain, confirmTransactions, device, waitForBlock } = fixture
		const id = await sendUntilTimeout('drop')
		const [{ transactionId }] = device.getMessages()
		chain.setBroadcastBehavior('drop')
		await device.runThunk(retryMessage(id))

		confirmTransactions(JSON.parse(chain.receivedBroadcasts[0]))
		await waitForBlock()

		expect(device.getMessages()).toMatchObject([
			{ id, status: 'confirmed', transactionId }
		])
	})
})

describe('deletion', () => {
	it('never sends a deleted queued message', async () => {
		const { bob, chain, device } = fixture
		await device.getMessaging().findPublicKey(bob.address)
		device.setOnline(false)

		await device.runThunk(deleteMessage(await device.sendText('hello')))
		device.setOnline(true)
		await fixture.waitForBlock()

		expect(device.getMessages()).toEqual([])
		expect(chain.receivedBroadcasts).toEqual([])
	})

	it('refuses to delete a message that a node may have', async () => {
		const id = await fixture.device.sendText('hello')

		await expect(
			fixture.device.runThunk(deleteMessage(id))
		).rejects.toMatchObject({ code: 'message_unavailable' })
	})
})
