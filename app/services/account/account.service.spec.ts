import { SessionClosedError } from '@/services/session/session-closed.error'
import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import {
	changePin,
	exportKeys,
	revealPassphrase,
	unlockWithPin,
	verifyPin
} from '@/store/account/account.thunk'

import { TEST_PIN, setUpAccount } from './test-support/set-up-account'

const NEW_PIN = '135791'
const fixture = createFixturePerTest(setUpAccount)

const changeToNewPin = () =>
	fixture.device.runThunk(
		changePin({ currentPin: TEST_PIN, newPin: NEW_PIN })
	)

it('reveals the passphrase after the PIN', async () => {
	expect(await fixture.device.runThunk(revealPassphrase(TEST_PIN))).toEqual(
		fixture.owner.passphrase.split(' ')
	)
})

it('exports the keys after the PIN', async () => {
	const keys = await fixture.device.runThunk(exportKeys(TEST_PIN))

	expect(keys).toContainEqual(
		expect.objectContaining({
			address: fixture.owner.getCoinAddress('BTC')
		})
	)
})

it('verifies no PIN while locked', async () => {
	await fixture.device.lock()

	await expect(fixture.device.runThunk(verifyPin(TEST_PIN))).rejects.toThrow(
		SessionClosedError
	)
})

it('withholds the passphrase when the app locks during the check', async () => {
	const { crypto } = fixture.standIns
	const { deriveScryptKey } = crypto
	jest.spyOn(crypto, 'deriveScryptKey').mockImplementationOnce(
		async request => {
			await fixture.device.runtime.services.account.lockAccount()
			return deriveScryptKey(request)
		}
	)

	await expect(
		fixture.device.runThunk(revealPassphrase(TEST_PIN))
	).rejects.toThrow(SessionClosedError)
})

it('opens one session for two concurrent unlocks', async () => {
	await fixture.device.lock()
	const openDatabase = jest.spyOn(
		fixture.standIns.databaseStorage,
		'openDatabase'
	)

	await fixture.network.awaitResult(
		Promise.all(
			[TEST_PIN, TEST_PIN].map(pin =>
				fixture.device.dispatch(unlockWithPin(pin))
			)
		)
	)

	expect(openDatabase).toHaveBeenCalledTimes(1)
})

it('stays locked when the database cannot be opened', async () => {
	await fixture.device.lock()
	fixture.standIns.databaseStorage.failOperations('read')

	await expect(fixture.device.unlock()).rejects.toMatchObject({
		code: 'device_failure'
	})
	expect(fixture.getAccountState().status).toBe('locked')
})

describe('changing the PIN', () => {
	it('makes the new PIN unlock the account', async () => {
		await changeToNewPin()
		await fixture.relaunchApp()

		await fixture.device.runThunk(unlockWithPin(NEW_PIN))

		expect(fixture.getAccountState().address).toBe(fixture.owner.address)
	})

	it('makes the old PIN wrong', async () => {
		await changeToNewPin()

		await expect(
			fixture.device.runThunk(verifyPin(TEST_PIN))
		).rejects.toMatchObject({ code: 'wrong_pin' })
	})

	it('keeps the old PIN when the write fails', async () => {
		const { secureStorage } = fixture.standIns
		const { setItem } = secureStorage
		jest.spyOn(secureStorage, 'setItem').mockImplementation((key, value) =>
			key === 'sealpost.credentials'
				? Promise.reject(new Error('disk is full'))
				: setItem(key, value)
		)

		await expect(changeToNewPin()).rejects.toMatchObject({
			code: 'device_failure'
		})
		await expect(
			fixture.device.runThunk(verifyPin(TEST_PIN))
		).resolves.toBeUndefined()
	})
})
