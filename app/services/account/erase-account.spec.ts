import { SessionClosedError } from '@/services/session/session-closed.error'
import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import {
	beginLogIn,
	completeOnboarding,
	copySecret,
	enableBiometrics,
	forgetAccount,
	setNotificationsEnabled,
	verifyPin
} from '@/store/account/account.thunk'
import { setFiat } from '@/store/settings/settings.slice'

import {
	TEST_PIN,
	WRONG_PIN,
	setUpAccount
} from './test-support/set-up-account'

const NO_TRACES = {
	secureKeys: [],
	plainKeys: [],
	hasDatabase: false,
	biometricKey: null,
	clipboardText: '',
	isTaskRegistered: false,
	shownNotifications: []
}
const ERASURE_STEPS = [
	['biometrics', 'deleteKey'],
	['databaseStorage', 'deleteDatabase'],
	['keyValueStorage', 'removeItem'],
	['secureStorage', 'removeItem']
]
const fixture = createFixturePerTest(setUpAccount)

beforeEach(async () => {
	const { device, network, standIns } = fixture
	standIns.biometrics.isEnrolled = true
	await device.runThunk(enableBiometrics({ pin: TEST_PIN, prompt: 'Unlock' }))
	await device.runThunk(setNotificationsEnabled(true))
	await device.runThunk(copySecret('secret'))
	await device.runThunk(verifyPin(WRONG_PIN)).catch(() => undefined)
	await standIns.notifications.showNotification({
		title: 'Sealpost',
		body: 'New message'
	})
	device.dispatch(setFiat('EUR'))
	await network.advanceTime(100)
})

const eraseAccount = () => fixture.device.runThunk(forgetAccount())

function logInAsNextAccount() {
	fixture.device.dispatch(
		beginLogIn(fixture.network.createEmptyAccount('next').passphrase)
	)
	return fixture.device.runThunk(completeOnboarding(TEST_PIN))
}

/** Waits first, so that a delayed write is found too. */
async function readTraces() {
	const { network, standIns } = fixture
	await network.advanceTime(5000)
	return {
		secureKeys: [...standIns.secureStorage.items.keys()],
		plainKeys: [...standIns.keyValueStorage.items.keys()],
		hasDatabase: await standIns.databaseStorage.hasDatabase(),
		biometricKey: standIns.biometrics.storedKey,
		clipboardText: standIns.clipboard.text,
		isTaskRegistered: standIns.backgroundTask.isRegistered,
		shownNotifications: standIns.notifications.shownNotifications
	}
}

it('empties every store while unlocked', async () => {
	await eraseAccount()

	expect(await readTraces()).toEqual(NO_TRACES)
})

it('empties every store while locked', async () => {
	await fixture.relaunchApp()

	await eraseAccount()

	expect(await readTraces()).toEqual(NO_TRACES)
})

it('resets the state to that of a fresh installation', async () => {
	await eraseAccount()
	const erasedState = fixture.device.getState()

	await fixture.relaunchApp()

	expect(erasedState).toEqual(fixture.device.getState())
})

it('ends a PIN lockout', async () => {
	for (let index = 0; index < 4; index++)
		await fixture.device
			.runThunk(verifyPin(WRONG_PIN))
			.catch(() => undefined)

	await eraseAccount()
	await logInAsNextAccount()

	await expect(
		fixture.device.runThunk(verifyPin(TEST_PIN))
	).resolves.toBeUndefined()
})

it('changes nothing when its first write fails', async () => {
	fixture.standIns.secureStorage.failOperations('write', 1)

	await expect(eraseAccount()).rejects.toMatchObject({
		code: 'device_failure'
	})

	await fixture.device.restart()
	expect(fixture.getAccountState().address).toBe(fixture.owner.address)
})

it.each(ERASURE_STEPS)(
	'resumes at the next start after a kill in %s.%s',
	async (standInName, methodName) => {
		jest.spyOn(
			fixture.standIns[standInName],
			methodName
		).mockReturnValueOnce(new Promise(() => undefined))
		fixture.device.dispatch(forgetAccount())
		await fixture.network.advanceTime(100)

		await fixture.relaunchApp()

		expect(await readTraces()).toEqual(NO_TRACES)
	}
)

describe('when the database cannot be deleted', () => {
	let failure

	beforeEach(async () => {
		jest.spyOn(
			fixture.standIns.databaseStorage,
			'deleteDatabase'
		).mockRejectedValueOnce(new Error('file is busy'))
		failure = await eraseAccount().catch(error => error)
	})

	it('reports the failure', () => {
		expect(failure).toMatchObject({ code: 'device_failure' })
	})

	it('removes everything else', async () => {
		expect(await readTraces()).toEqual({
			...NO_TRACES,
			hasDatabase: true,
			secureKeys: ['sealpost.credentials']
		})
	})

	it('finishes before the next account is stored', async () => {
		await logInAsNextAccount()

		expect(fixture.getAccountState().status).toBe('unlocked')
	})
})

it('refuses a PIN check that was queued behind it', async () => {
	const erasure = fixture.device.dispatch(forgetAccount())

	await expect(fixture.device.runThunk(verifyPin(TEST_PIN))).rejects.toThrow(
		SessionClosedError
	)
	await erasure
})

it('keeps late replies for the previous account from the next one', async () => {
	const { device, network, owner } = fixture
	const partner = network.createFundedAccount('partner', {
		balances: { ADM: '1' },
		hasAddressRecords: false
	})
	const heldDeliveries = []
	device.link.interceptFrames(({ sender, text }, deliver) =>
		sender === 'relay'
			? heldDeliveries.push(() => deliver(text))
			: deliver(text)
	)
	partner.sendText(owner, 'late message')
	await network.advanceTime(3000)
	device.link.interceptFrames(null)

	await eraseAccount()
	await logInAsNextAccount()
	heldDeliveries.forEach(deliver => deliver())
	await network.advanceTime(3000)

	expect(JSON.stringify(device.getState())).not.toMatch(
		new RegExp(`late message|${partner.address}|${owner.address}`)
	)
})
