import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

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

import {
	NOTIFICATION,
	createNotificationFixture
} from './test-support/notification-fixture'

const fixture = createFixturePerTest(createNotificationFixture)

it('is off by default', () => {
	expect([
		fixture.getAccountState().areNotificationsEnabled,
		fixture.standIns.backgroundTask.isRegistered
	]).toEqual([false, false])
})

it('stays off when the permission is denied', async () => {
	fixture.standIns.notifications.isPermissionGranted = false

	await expect(fixture.enableNotifications()).rejects.toMatchObject({
		code: 'notifications_denied'
	})
	expect(fixture.getAccountState().areNotificationsEnabled).toBe(false)
})

it('stays off when the task cannot be registered', async () => {
	jest.spyOn(
		fixture.standIns.backgroundTask,
		'registerTask'
	).mockRejectedValue(new Error('unavailable'))

	await expect(fixture.enableNotifications()).rejects.toMatchObject({
		code: 'device_failure'
	})
	await fixture.relaunchApp()
	expect(fixture.getAccountState().areNotificationsEnabled).toBe(false)
})

describe('when enabled', () => {
	beforeEach(() => fixture.enableNotifications())

	it('stays enabled after a restart', async () => {
		await fixture.relaunchApp()

		expect(fixture.getAccountState().areNotificationsEnabled).toBe(true)
	})

	it('unregisters the task when it is turned off', async () => {
		await fixture.device.runThunk(setNotificationsEnabled(false))

		expect(fixture.standIns.backgroundTask.isRegistered).toBe(false)
	})

	it('uses the language of the app', async () => {
		fixture.device.dispatch(setLanguage('ru'))
		await fixture.closeApp()
		fixture.partner.sendText(fixture.owner, 'hello')

		expect(await fixture.runTask()).toEqual([
			{ title: 'Sealpost', body: 'У вас новое сообщение или перевод' }
		])
	})

	it('closes its connection after a run', async () => {
		await fixture.closeApp()
		await fixture.runTask()
		const frameCount = fixture.device.link.frames.length

		await fixture.network.advanceTime(30_000)

		expect(fixture.device.link.frames).toHaveLength(frameCount)
	})

	it('does not contact a relay that the user removed', async () => {
		fixture.device.dispatch(addRelay('wss://other.test'))
		fixture.device.dispatch(removeRelay(fixture.network.relays[0].url))
		await fixture.closeApp()
		const frameCount = fixture.device.link.frames.length

		await fixture.runTask({ isFailureExpected: true })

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
		await fixture.closeApp()
		fixture.device.link.frames.length = 0

		await fixture.runTask()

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
		await fixture.moveToBackground()
		const frameCount = fixture.device.link.frames.length

		await fixture.runTask({ isFailureExpected: true })

		expect(fixture.device.link.frames).toHaveLength(frameCount)
	})

	it('removes the notification when the user returns', async () => {
		await fixture.moveToBackground()
		await fixture.standIns.notifications.showNotification(NOTIFICATION)

		fixture.standIns.appState.setValue('active')

		expect(fixture.standIns.notifications.shownNotifications).toEqual([])
	})

	it('leaves no state when the account is forgotten during a run', async () => {
		await fixture.moveToBackground()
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
