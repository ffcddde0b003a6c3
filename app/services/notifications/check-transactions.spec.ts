import { CHAT_TYPE } from '@sealpost/core'

import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import {
	CONFIRMATION_TIME_MS,
	NOTIFICATION,
	createNotificationFixture
} from './test-support/notification-fixture'

const fixture = createFixturePerTest(createNotificationFixture)

async function hidePartner() {
	fixture.partner.sendText(fixture.owner, 'first')
	await fixture.waitForConfirmation()
	await fixture.network.awaitResult(
		fixture.device
			.getSession()
			.messaging.setChatHidden(fixture.partner.address, true)
	)
}

describe('when enabled', () => {
	beforeEach(() => fixture.enableNotifications())

	it('shows one notification without content for new messages', async () => {
		await fixture.closeApp()
		fixture.partner.sendText(fixture.owner, 'one')
		fixture.partner.sendText(fixture.owner, 'two')

		expect(await fixture.runTask()).toEqual([NOTIFICATION])
	})

	it('notifies of an ADM payment', async () => {
		await fixture.closeApp()
		fixture.partner.sendCoins({
			coin: 'ADM',
			recipient: fixture.owner.address,
			amount: 1n
		})

		expect(await fixture.runTask()).toEqual([NOTIFICATION])
	})

	it('notifies of a message only once', async () => {
		await fixture.closeApp()
		fixture.partner.sendText(fixture.owner, 'hello')
		await fixture.runTask()

		expect(await fixture.runTask()).toEqual([])
	})

	it('is silent for an own message from another device', async () => {
		await fixture.closeApp()
		fixture.owner.sendText(fixture.partner, 'hello')

		expect(await fixture.runTask()).toEqual([])
	})

	it('is silent for a signal message', async () => {
		await fixture.closeApp()
		fixture.partner.sendRawMessage(fixture.owner, {
			chatType: CHAT_TYPE.signal,
			plaintext: '{}'
		})

		expect(await fixture.runTask()).toEqual([])
	})

	it('is silent for a hidden chat', async () => {
		await hidePartner()
		await fixture.closeApp()
		fixture.partner.sendText(fixture.owner, 'second')

		expect(await fixture.runTask()).toEqual([])
	})

	it('stores no hidden address in plain text', async () => {
		await hidePartner()
		await fixture.closeApp()

		const { keyValueStorage, secureStorage } = fixture.standIns
		expect(
			[
				...keyValueStorage.items.values(),
				...secureStorage.items.values()
			].join()
		).not.toContain(fixture.partner.address)
	})

	it('is silent for a forged message', async () => {
		await fixture.closeApp()
		fixture.device.link.interceptFrames(({ text }, deliver) =>
			deliver(text.replace('"amount":0', '"amount":1'))
		)
		fixture.partner.sendText(fixture.owner, 'hello')

		expect(await fixture.runTask()).toEqual([])
	})

	it.each([
		['confirmed', CONFIRMATION_TIME_MS],
		['pending', 100]
	])(
		'is silent for a message that the app showed as %s',
		async (_status, delayMs) => {
			fixture.partner.sendText(fixture.owner, 'hello')
			await fixture.network.advanceTime(delayMs)
			await fixture.closeApp()

			expect(await fixture.runTask()).toEqual([])
		}
	)

	it('is silent for a message that the app showed before it locked', async () => {
		fixture.partner.sendText(fixture.owner, 'hello')
		await fixture.waitForConfirmation()
		await fixture.device.lock()
		await fixture.closeApp()

		expect(await fixture.runTask()).toEqual([])
	})

	it('notifies of a message that the app stored in the background', async () => {
		await fixture.moveToBackground()
		fixture.partner.sendText(fixture.owner, 'hello')
		await fixture.waitForConfirmation()
		await fixture.device.lock()

		expect(await fixture.runTask()).toEqual([NOTIFICATION])
	})

	it('finds a message behind more than one page of silent transactions', async () => {
		await fixture.closeApp()
		const ownMessages = Array.from({ length: 250 }, () => ({
			sender: fixture.owner,
			recipient: fixture.partner,
			text: 'own'
		}))
		fixture.network.seedMessages([
			{
				sender: fixture.partner,
				recipient: fixture.owner,
				text: 'hello'
			},
			...ownMessages
		])

		expect(await fixture.runTask()).toEqual([NOTIFICATION])
	})

	it('notifies at the next run when no relay answered', async () => {
		await fixture.closeApp()
		fixture.partner.sendText(fixture.owner, 'hello')
		fixture.device.setOnline(false)
		await fixture.runTask({ isFailureExpected: true })

		fixture.device.setOnline(true)

		expect(await fixture.runTask()).toEqual([NOTIFICATION])
	})

	it('notifies after a relay once reported a height far above the chain', async () => {
		const { device, network } = fixture
		device.link.interceptFrames(({ text }, deliver) =>
			deliver(text.replace(/"toHeight":\d+/, '"toHeight":1000000000'))
		)
		await network.advanceTime(61_000)
		device.link.interceptFrames(null)
		await network.advanceTime(61_000)
		await fixture.closeApp()

		fixture.partner.sendText(fixture.owner, 'hello')

		expect(await fixture.runTask()).toEqual([NOTIFICATION])
	})
})
