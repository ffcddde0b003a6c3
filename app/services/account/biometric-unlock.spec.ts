import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import {
	changePin,
	disableBiometrics,
	enableBiometrics,
	unlockWithBiometrics,
	unlockWithPin
} from '@/store/account/account.thunk'

import {
	TEST_PIN,
	WRONG_PIN,
	setUpAccount
} from './test-support/set-up-account'

const fixture = createFixturePerTest(setUpAccount)

beforeEach(() => {
	fixture.standIns.biometrics.isEnrolled = true
})

const enableUnlock = (pin = TEST_PIN) =>
	fixture.device.runThunk(enableBiometrics({ pin, prompt: 'Unlock' }))
const unlockAccount = () =>
	fixture.device.runThunk(unlockWithBiometrics('Unlock'))

it('stores no key after a wrong PIN', async () => {
	await expect(enableUnlock(WRONG_PIN)).rejects.toMatchObject({
		code: 'wrong_pin'
	})
	expect(fixture.standIns.biometrics.storedKey).toBeNull()
})

it('stays off when the user cancels the first check', async () => {
	fixture.standIns.biometrics.isCheckSuccessful = false

	await expect(enableUnlock()).rejects.toMatchObject({
		code: 'biometrics_failed'
	})
	expect(fixture.getAccountState().biometrics.isEnabled).toBe(false)
})

it('notices an enrollment on return to the foreground', async () => {
	fixture.standIns.appState.setValue('background')
	fixture.standIns.appState.setValue('active')
	await fixture.network.advanceTime(0)

	expect(fixture.getAccountState().biometrics.isAvailable).toBe(true)
})

it('deletes the key when it is turned off', async () => {
	await enableUnlock()

	await fixture.device.runThunk(disableBiometrics())

	expect(fixture.standIns.biometrics.storedKey).toBeNull()
})

it('still unlocks after a PIN change', async () => {
	await enableUnlock()
	await fixture.device.runThunk(
		changePin({ currentPin: TEST_PIN, newPin: '135791' })
	)
	await fixture.relaunchApp()

	await unlockAccount()

	expect(fixture.getAccountState().status).toBe('unlocked')
})

describe('when enabled and locked', () => {
	beforeEach(async () => {
		await enableUnlock()
		await fixture.relaunchApp()
	})

	it('is offered before the unlock', () => {
		expect(fixture.getAccountState().biometrics).toEqual({
			isAvailable: true,
			isEnabled: true
		})
	})

	it('unlocks the account', async () => {
		await unlockAccount()

		expect(fixture.getAccountState().address).toBe(fixture.owner.address)
	})

	it('stays locked and enabled after a failed check', async () => {
		fixture.standIns.biometrics.isCheckSuccessful = false

		await expect(unlockAccount()).rejects.toMatchObject({
			code: 'biometrics_failed'
		})
		expect(fixture.getAccountState()).toMatchObject({
			status: 'locked',
			biometrics: { isEnabled: true }
		})
	})

	it.each([
		['invalidated', null],
		['replaced', 'ab'.repeat(32)]
	])(
		'turns itself off when the key was %s',
		async (_description, storedKey) => {
			fixture.standIns.biometrics.storedKey = storedKey

			await expect(unlockAccount()).rejects.toMatchObject({
				code: 'biometrics_invalidated'
			})
			await fixture.relaunchApp()
			expect(fixture.getAccountState().biometrics.isEnabled).toBe(false)
		}
	)

	it('leaves the PIN usable after an invalidation', async () => {
		fixture.standIns.biometrics.storedKey = null
		await unlockAccount().catch(() => undefined)

		await fixture.device.unlock()

		expect(fixture.getAccountState().status).toBe('unlocked')
	})

	it('is refused during a PIN lockout', async () => {
		for (let index = 0; index < 5; index++)
			await fixture.device
				.runThunk(unlockWithPin(WRONG_PIN))
				.catch(() => undefined)

		await expect(unlockAccount()).rejects.toMatchObject({
			code: 'pin_locked_out'
		})
	})
})
