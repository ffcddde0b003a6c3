import { changeDraft, sendDraft } from '@/store/messages/messages.thunk'

import { createTestDevice } from '../../../dev/testing/create-test-device'

import {
	type ChatFixture,
	MESSAGE_FEE,
	ONE_ADM,
	createAdmAccount,
	createChatDevice,
	createChatFixture
} from './test-support/chat-fixture'

let fixture: ChatFixture

afterEach(() => fixture.network.stop())

const getBalance = () => fixture.device.getMessaging().getAdmBalance()

it('subtracts pending spending from the available balance only', async () => {
	fixture = await createChatFixture({ balance: '1' })

	await fixture.device.sendText('hello')

	expect(getBalance()).toMatchObject({
		confirmed: String(ONE_ADM),
		available: String(ONE_ADM - MESSAGE_FEE)
	})
})

it('equals the balance on the chain after a confirmation', async () => {
	fixture = await createChatFixture({ balance: '1' })

	await fixture.device.sendText('hello')
	await fixture.waitForBlock()

	const expected = String(fixture.alice.getBalance('ADM'))
	expect(getBalance()).toMatchObject({
		confirmed: expected,
		available: expected
	})
})

it('counts a confirmed fee until the balance has been read again', async () => {
	fixture = await createChatFixture({ balance: '1' })
	const { device } = fixture
	await device.sendText('hello')

	device.rewriteFrames(frame =>
		frame.type === 'query' && frame.method === 'balance' ? null : frame
	)
	await fixture.waitForBlock()

	expect(getBalance()).toMatchObject({
		confirmed: String(ONE_ADM),
		available: String(ONE_ADM - MESSAGE_FEE)
	})
})

it('drops an incoming payment that a reorganization removed', async () => {
	fixture = await createChatFixture({ balance: '1' })
	const { alice, bob, chain, waitForBlock } = fixture
	bob.sendCoins({ coin: 'ADM', recipient: alice.address, amount: ONE_ADM })
	await waitForBlock()
	expect(getBalance().confirmed).toBe(String(2n * ONE_ADM))

	chain.reorganizeBlocks(5, { isDiscarding: true })
	await waitForBlock()

	expect(getBalance().confirmed).toBe(String(ONE_ADM))
})

it('is unknown, not 0, until it has been read', async () => {
	fixture = await createChatFixture()
	const { bob, network } = fixture
	for (const nodeNumber of [1, 2, 3] as const) {
		network.chains.getNode('ADM', nodeNumber).setCondition('stopped')
	}
	const device = await createTestDevice(network)

	await device.logIn(bob)

	expect(device.getSession().messaging.getAdmBalance()).toBeNull()
})

it('is available offline after a restart', async () => {
	fixture = await createChatFixture({ balance: '1' })
	fixture.device.setOnline(false)

	await fixture.device.reopen()

	expect(getBalance().confirmed).toBe(String(ONE_ADM))
})

it('refuses a message at zero balance and keeps the draft', async () => {
	fixture = await createChatFixture()
	const { bob, network } = fixture
	const device = await createChatDevice(
		network,
		network.createEmptyAccount('carol'),
		bob
	)
	await device.runThunk(changeDraft(bob.address, { text: 'hello' }))

	await expect(device.runThunk(sendDraft(bob.address))).rejects.toMatchObject(
		{ code: 'insufficient_balance' }
	)

	await device.reopen()
	expect(device.getState().messages.drafts[bob.address].text).toBe('hello')
})

it('refuses a message whose fee only pending spending puts out of reach', async () => {
	fixture = await createChatFixture({ balance: '0.001' })
	await fixture.device.sendText('first')

	await expect(fixture.device.sendText('second')).rejects.toMatchObject({
		code: 'insufficient_balance'
	})
})

it('uses the exact fee of a long message', async () => {
	fixture = await createChatFixture({ balance: '0.001' })

	await expect(
		fixture.device.sendText('a'.repeat(749))
	).rejects.toMatchObject({ code: 'insufficient_balance' })
	await expect(fixture.device.sendText('a'.repeat(748))).resolves.toEqual(
		expect.any(String)
	)
})

it('reads the balance again before it refuses a message', async () => {
	fixture = await createChatFixture({ balance: '0.0001' })

	fixture.chain.ledger.creditBalance(fixture.alice.address, ONE_ADM)

	await expect(fixture.device.sendText('hello')).resolves.toEqual(
		expect.any(String)
	)
})

it('fails a queued message after another device spent the balance', async () => {
	fixture = await createChatFixture({ balance: '0.001' })
	const { alice, bob, device, network, waitForBlock } = fixture
	await device.getMessaging().findPublicKey(bob.address)
	device.setOnline(false)
	await device.sendText('hello')
	alice.sendText(createAdmAccount(network, 'carol'), 'elsewhere')
	await waitForBlock()

	device.setOnline(true)
	await waitForBlock()

	expect(device.getMessages()).toMatchObject([
		{ status: 'failed', failureCode: 'insufficient_balance' }
	])
})
