import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import { recordActivity } from '@/store/account/account.thunk'
import { setAutoLockMinutes } from '@/store/settings/settings.slice'

import { setUpAccount } from './test-support/set-up-account'

const HOUR_MS = 3_600_000
const fixture = createFixturePerTest(setUpAccount)

beforeEach(() => {
	fixture.device.dispatch(setAutoLockMinutes(1))
	fixture.device.dispatch(recordActivity())
})

const getStatus = () => fixture.getAccountState().status

function sleepInBackground(durationMs, wallTimeOffsetMs = 0) {
	fixture.standIns.appState.setValue('background')
	fixture.standIns.clock.simulateSleep(durationMs)
	fixture.standIns.clock.setWallTimeOffset(wallTimeOffsetMs)
	fixture.standIns.appState.setValue('active')
}

it('closes the database when it locks', async () => {
	await fixture.device.lock()

	expect(fixture.standIns.databaseStorage.isOpen()).toBe(false)
})

it('zeroes the keys when it locks', async () => {
	const { seed, secretKey } = fixture.device.getSession().context.keys

	await fixture.device.lock()

	expect(new Set([...seed, ...secretKey])).toEqual(new Set([0]))
})

it('locks when the inactivity reaches the configured time', async () => {
	await fixture.network.advanceTime(59_999)
	const earlierStatus = getStatus()
	await fixture.network.advanceTime(1)

	expect([earlierStatus, getStatus()]).toEqual(['unlocked', 'locked'])
})

it('counts from the last activity', async () => {
	await fixture.network.advanceTime(40_000)
	fixture.device.dispatch(recordActivity())
	await fixture.network.advanceTime(59_999)
	const earlierStatus = getStatus()
	await fixture.network.advanceTime(1)

	expect([earlierStatus, getStatus()]).toEqual(['unlocked', 'locked'])
})

it('locks again after the next unlock', async () => {
	await fixture.device.lock()
	await fixture.device.unlock()

	await fixture.network.advanceTime(60_000)

	expect(getStatus()).toBe('locked')
})

it.each([HOUR_MS, -HOUR_MS])(
	'ignores a clock change of %i ms in the foreground',
	async offsetMs => {
		fixture.standIns.clock.setWallTimeOffset(offsetMs)
		await fixture.network.advanceTime(59_999)
		const earlierStatus = getStatus()
		await fixture.network.advanceTime(1)

		expect([earlierStatus, getStatus()]).toEqual(['unlocked', 'locked'])
	}
)

it('is locked as soon as it returns from a long sleep', () => {
	sleepInBackground(60_000)

	expect(getStatus()).toBe('locked')
})

it('adds a short sleep to the inactivity', async () => {
	sleepInBackground(45_000)
	const earlierStatus = getStatus()
	await fixture.network.advanceTime(15_000)

	expect([earlierStatus, getStatus()]).toEqual(['unlocked', 'locked'])
})

it('locks when the clock was set back by the time that it slept', () => {
	sleepInBackground(HOUR_MS, -HOUR_MS)

	expect(getStatus()).toBe('locked')
})

it.each([HOUR_MS, -HOUR_MS])(
	'ignores a clock change of %i ms in the background',
	offsetMs => {
		sleepInBackground(1000, offsetMs)

		expect(getStatus()).toBe('unlocked')
	}
)

it('locks on the first touch after a sleep that no app state change reported', () => {
	fixture.standIns.clock.simulateSleep(HOUR_MS)

	fixture.device.dispatch(recordActivity())

	expect(getStatus()).toBe('locked')
})

it('ignores activity that precedes the return to the foreground', async () => {
	fixture.standIns.appState.setValue('background')
	await fixture.network.advanceTime(59_000)

	fixture.device.dispatch(recordActivity())
	await fixture.network.advanceTime(1000)

	expect(getStatus()).toBe('locked')
})
