import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import {
	changePin,
	enableBiometrics,
	exportKeys,
	revealPassphrase,
	unlockWithPin,
	verifyPin
} from '@/store/account/account.thunk'

import {
	TEST_PIN,
	WRONG_PIN,
	setUpAccount
} from './test-support/set-up-account'

const DAY_MS = 86_400_000
const fixture = createFixturePerTest(setUpAccount)

const getFailure = thunk =>
	fixture.device.runThunk(thunk).then(
		() => null,
		error => error
	)

async function enterWrongPins(count: number) {
	let error
	for (let index = 0; index < count; index++)
		error = await getFailure(verifyPin(WRONG_PIN))
	return error
}

it('reports the remaining attempts', async () => {
	expect(await enterWrongPins(2)).toMatchObject({
		code: 'wrong_pin',
		details: { remainingAttemptCount: 3 }
	})
})

it('locks out for 60 s at the fifth wrong PIN', async () => {
	expect(await enterWrongPins(5)).toMatchObject({
		code: 'pin_locked_out',
		details: { remainingLockoutSeconds: 60 }
	})
})

it('accepts the correct PIN as the fifth attempt', async () => {
	await enterWrongPins(4)

	expect(await getFailure(verifyPin(TEST_PIN))).toBeNull()
	expect(fixture.getAccountState().lockoutSeconds).toBe(0)
})

it('resets the count after the correct PIN', async () => {
	await enterWrongPins(4)
	await fixture.device.runThunk(verifyPin(TEST_PIN))

	expect((await enterWrongPins(1)).details.remainingAttemptCount).toBe(4)
})

it('refuses the correct PIN until the lockout ends', async () => {
	await enterWrongPins(5)
	await fixture.network.advanceTime(59_999)

	expect(await getFailure(verifyPin(TEST_PIN))).toMatchObject({
		code: 'pin_locked_out'
	})
})

it('allows five more attempts after the lockout', async () => {
	await enterWrongPins(5)
	await fixture.network.advanceTime(60_000)

	expect((await enterWrongPins(1)).details.remainingAttemptCount).toBe(4)
})

it('counts the lockout down in the store', async () => {
	await enterWrongPins(5)
	const seconds = []

	for (const durationMs of [0, 13_000, 47_000]) {
		await fixture.network.advanceTime(durationMs)
		seconds.push(fixture.getAccountState().lockoutSeconds)
	}

	expect(seconds).toEqual([60, 47, 0])
})

it('shares one count between all prompts', async () => {
	await getFailure(revealPassphrase(WRONG_PIN))
	await getFailure(exportKeys(WRONG_PIN))
	await getFailure(changePin({ currentPin: WRONG_PIN, newPin: '111111' }))
	await getFailure(enableBiometrics({ pin: WRONG_PIN, prompt: 'Unlock' }))
	await fixture.device.lock()

	expect(await getFailure(unlockWithPin(WRONG_PIN))).toMatchObject({
		code: 'pin_locked_out'
	})
})

it('checks only five of many concurrent attempts', async () => {
	const deriveScryptKey = jest.spyOn(
		fixture.standIns.crypto,
		'deriveScryptKey'
	)
	const attempts = Array.from({ length: 20 }, () =>
		fixture.device.dispatch(verifyPin(WRONG_PIN))
	)

	await fixture.network.awaitResult(Promise.allSettled(attempts))

	expect(deriveScryptKey).toHaveBeenCalledTimes(5)
})

it('checks no PIN when the attempt cannot be stored', async () => {
	fixture.standIns.secureStorage.failOperations('write')

	expect(await getFailure(verifyPin(TEST_PIN))).toMatchObject({
		code: 'device_failure'
	})
})

it('starts the whole lockout again after a restart', async () => {
	await enterWrongPins(5)
	await fixture.network.advanceTime(30_000)

	await fixture.relaunchApp()

	expect(await getFailure(unlockWithPin(TEST_PIN))).toMatchObject({
		details: { remainingLockoutSeconds: 60 }
	})
})

it('does not repeat a finished lockout after a restart', async () => {
	await enterWrongPins(5)
	await fixture.network.advanceTime(60_000)

	await fixture.relaunchApp()

	expect(await getFailure(unlockWithPin(TEST_PIN))).toBeNull()
})

it('counts an attempt whose process was killed during the check', async () => {
	await enterWrongPins(4)
	jest.spyOn(fixture.standIns.crypto, 'deriveScryptKey').mockReturnValueOnce(
		new Promise(() => undefined)
	)
	fixture.device.dispatch(verifyPin(WRONG_PIN))
	await fixture.network.advanceTime(0)

	await fixture.relaunchApp()

	expect(fixture.getAccountState().lockoutSeconds).toBe(60)
})

it.each([DAY_MS, -DAY_MS])(
	'keeps the lockout when the clock changes by %i ms',
	async offsetMs => {
		await enterWrongPins(5)

		fixture.standIns.clock.setWallTimeOffset(offsetMs)

		expect(await getFailure(verifyPin(TEST_PIN))).toMatchObject({
			details: { remainingLockoutSeconds: 60 }
		})
	}
)

it('treats a damaged count as the limit', async () => {
	fixture.standIns.secureStorage.items.set(
		'sealpost.pin-attempt-count',
		'-100'
	)

	await fixture.relaunchApp()

	expect(fixture.getAccountState().lockoutSeconds).toBe(60)
})
