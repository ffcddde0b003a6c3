import { CHAT_TYPE } from '@sealpost/core'

import {
	type AccountFixture,
	setUpAccount
} from '@/services/account/test-support/set-up-account'

import {
	forgetAccount,
	setNotificationsEnabled
} from '@/store/account/account.thunk'
import {
	addRelay,
	removeRelay,
	setNodeEnabled
} from '@/store/nodes/nodes.slice'
import { setLanguage } from '@/store/settings/settings.slice'

const CONFIRMATION_TIME_MS = 4000
const NOTIFICATION = {
	title: 'Sealpost',
	body: 'You have a new message or payment'
}
let fixture: AccountFixture
let partner

beforeEach(async () => {
	fixture = await setUpAccount()
	partner = fixture.network.createFundedAccount('partner', {
		balances: { ADM: '10' },
		hasAddressRecords: false
	})
	await fixture.network.advanceTime(1000)
})
afterEach(() => fixture.network.stop())

const enableNotifications = () =>
	fixture.device.runThunk(setNotificationsEnabled(true))
const waitForConfirmation = () =>
	fixture.network.advanceTime(CONFIRMATION_TIME_MS)

async function moveToBackground() {
	fixture.standIns.appState.setValue('background')
	await fixture.network.advanceTime(100)
}

/** The task then runs in a new process, which has neither restored its state nor opened the database. */
async function closeApp() {
	await moveToBackground()
	fixture.device.kill()
}

/** Resolves to the notifications that this run showed. A failed run is silent too, so it must be expected. */
async function runTask({ isFailureExpected = false } = {}) {
	await waitForConfirmation()
	await fixture.network.awaitResult(fixture.standIns.backgroundTask.runTask())
	const warnings = fixture.standIns.logger.warnings.splice(0)
	expect(
		warnings.some(
			({ eventName }) => eventName === 'notification_check_failed'
		)
	).toBe(isFailureExpected)
	return fixture.standIns.notifications.shownNotifications.splice(0)
}

async function hidePartner() {
	partner.sendText(fixture.owner, 'first')
	await waitForConfirmation()
	await fixture.network.awaitResult(
		fixture.device
			.getSession()
			.messaging.setChatHidden(partner.address, true)
	)
}

it('is off by default', () => {
	expect([
		fixture.getAccountState().areNotificationsEnabled,
		fixture.standIns.backgroundTask.isRegistered
	]).toEqual([false, false])
})

it('stays off when the permission is denied', async () => {
	fixture.standIns.notifications.isPermissionGranted = false

	await expect(enableNotifications()).rejects.toMatchObject({
		code: 'notifications_denied'
	})
	expect(fixture.getAccountState().areNotificationsEnabled).toBe(false)
})

it('stays off when the task cannot be registered', async () => {
	jest.spyOn(
		fixture.standIns.backgroundTask,
		'registerTask'
	).mockRejectedValue(new Error('unavailable'))

	await expect(enableNotifications()).rejects.toMatchObject({
		code: 'device_failure'
	})
	await fixture.relaunchApp()
	expect(fixture.getAccountState().areNotificationsEnabled).toBe(false)
})

describe('when enabled', () => {
	beforeEach(enableNotifications)

	it('stays enabled after a restart', async () => {
		await fixture.relaunchApp()

		expect(fixture.getAccountState().areNotificationsEnabled).toBe(true)
	})

	it('unregisters the task when it is turned off', async () => {
		await fixture.device.runThunk(setNotificationsEnabled(false))

		expect(fixture.standIns.backgroundTask.isRegistered).toBe(false)
	})

	it('shows one notification without content for new messages', async () => {
		await closeApp()
		partner.sendText(fixture.owner, 'one')
		partner.sendText(fixture.owner, 'two')

		expect(await runTask()).toEqual([NOTIFICATION])
	})

	it('notifies of an ADM payment', async () => {
		await closeApp()
		partner.sendCoins({
			coin: 'ADM',
			recipient: fixture.owner.address,
			amount: 1n
		})

		expect(await runTask()).toEqual([NOTIFICATION])
	})

	it('notifies of a message only once', async () => {
		await closeApp()
		partner.sendText(fixture.owner, 'hello')
		await runTask()

		expect(await runTask()).toEqual([])
	})

	it('uses the language of the app', async () => {
		fixture.device.dispatch(setLanguage('ru'))
		await closeApp()
		partner.sendText(fixture.owner, 'hello')

		expect(await runTask()).toEqual([
			{ title: 'Sealpost', body: 'У вас новое сообщение или перевод' }
		])
	})

	it('is silent for an own message from another device', async () => {
		await closeApp()
		fixture.owner.sendText(partner, 'hello')

		expect(await runTask()).toEqual([])
	})

	it('is silent for a signal message', async () => {
		await closeApp()
		partner.sendRawMessage(fixture.owner, {
			chatType: CHAT_TYPE.signal,
			plaintext: '{}'
		})

		expect(await runTask()).toEqual([])
	})

	it('is silent for a hidden chat', async () => {
		await hidePartner()
		await closeApp()
		partner.sendText(fixture.owner, 'second')

		expect(await runTask()).toEqual([])
	})

	it('stores no hidden address in plain text', async () => {
		await hidePartner()
		await closeApp()

		const { keyValueStorage, secureStorage } = fixture.standIns
		expect(
			[
				...keyValueStorage.items.values(),
				...secureStorage.items.values()
			].join()
		).not.toContain(partner.address)
	})

	it('is silent for a forged message', async () => {
		await closeApp()
		fixture.device.link.interceptFrames(({ text }, deliver) =>
			deliver(text.replace('"amount":0', '"amount":1'))
		)
		partner.sendText(fixture.owner, 'hello')

		expect(await runTask()).toEqual([])
	})

	it.each([
		['confirmed', CONFIRMATION_TIME_MS],
		['pending', 100]
	])(
		'is silent for a message that the app showed as %s',
		async (_status, delayMs) => {
			partner.sendText(fixture.owner, 'hello')
			await fixture.network.advanceTime(delayMs)
			await closeApp()

			expect(await runTask()).toEqual([])
		}
	)

	it('is silent for a message that the app showed before it locked', async () => {
		partner.sendText(fixture.owner, 'hello')
		await waitForConfirmation()
		await fixture.device.lock()
		await closeApp()

		expect(await runTask()).toEqual([])
	})

	it('notifies of a message that the app stored in the background', async () => {
		await moveToBackground()
		partner.sendText(fixture.owner, 'hello')
		await waitForConfirmation()
		await fixture.device.lock()

		expect(await runTask()).toEqual([NOTIFICATION])
	})

	it('finds a message behind more than one page of silent transactions', async () => {
		await closeApp()
		const ownMessages = Array.from({ length: 250 }, () => ({
			sender: fixture.owner,
			recipient: partner,
			text: 'own'
		}))
		fixture.network.seedMessages([
			{ sender: partner, recipient: fixture.owner, text: 'hello' },
			...ownMessages
		])

		expect(await runTask()).toEqual([NOTIFICATION])
	})

	it('notifies at the next run when no relay answered', async () => {
		await closeApp()
		partner.sendText(fixture.owner, 'hello')
		fixture.device.setOnline(false)
		await runTask({ isFailureExpected: true })

		fixture.device.setOnline(true)

		expect(await runTask()).toEqual([NOTIFICATION])
	})

	it('closes its connection after a run', async () => {
		await closeApp()
		await runTask()
		const frameCount = fixture.device.link.frames.length

		await fixture.network.advanceTime(30_000)

		expect(fixture.device.link.frames).toHaveLength(frameCount)
	})

	it('does not contact a relay that the user removed', async () => {
		fixture.device.dispatch(addRelay('wss://other.test'))
		fixture.device.dispatch(removeRelay(fixture.network.relays[0].url))
		await closeApp()
		const frameCount = fixture.device.link.frames.length

		await runTask({ isFailureExpected: true })

		expect(fixture.device.link.frames).toHaveLength(frameCount)
	})

	it('reads only from nodes that the user left enabled', async () => {
		const nodes = [1, 2, 3].map(nodeNumber =>
			fixture.network.chains.getNode('ADM', nodeNumber)
		)
		for (const { url } of nodes.slice(0, 2))
			fixture.device.dispatch(
				setNodeEnabled({ network: 'ADM', url, isEnabled: false })
			)
		await closeApp()
		fixture.device.link.frames.length = 0

		await runTask()

		const selections = fixture.device.link.frames
			.map(({ text }) => JSON.parse(text))
			.filter(
				frame =>
					frame.type === 'select_nodes' && frame.network === 'ADM'
			)
		expect(selections.map(frame => frame.urls)).toEqual([[nodes[2].url]])
	})

	it('does not contact a relay that the user removed just before a crash', async () => {
		fixture.device.dispatch(removeRelay(fixture.network.relays[0].url))
		await fixture.network.advanceTime(100)
		fixture.device.kill()
		await moveToBackground()
		const frameCount = fixture.device.link.frames.length

		await runTask({ isFailureExpected: true })

		expect(fixture.device.link.frames).toHaveLength(frameCount)
	})

	it('notifies after a relay once reported a height far above the chain', async () => {
		const { device, network } = fixture
		device.link.interceptFrames(({ text }, deliver) =>
			deliver(text.replace(/"toHeight":\d+/, '"toHeight":1000000000'))
		)
		await network.advanceTime(61_000)
		device.link.interceptFrames(null)
		await network.advanceTime(61_000)
		await closeApp()

		partner.sendText(fixture.owner, 'hello')

		expect(await runTask()).toEqual([NOTIFICATION])
	})

	it('removes the notification when the user returns', async () => {
		await moveToBackground()
		await fixture.standIns.notifications.showNotification(NOTIFICATION)

		fixture.standIns.appState.setValue('active')

		expect(fixture.standIns.notifications.shownNotifications).toEqual([])
	})

	it('leaves no state when the account is forgotten during a run', async () => {
		await moveToBackground()
		fixture.device.link.interceptFrames(({ text }, deliver) =>
			setTimeout(() => deliver(text), 1000)
		)
		const run = fixture.standIns.backgroundTask.runTask()
		await fixture.network.advanceTime(100)

		await fixture.device.runThunk(forgetAccount())
		await fixture.network.awaitResult(run)

		expect([...fixture.standIns.keyValueStorage.items.keys()]).toEqual([])
	})
})
