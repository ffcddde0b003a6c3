import { parsePassphrase } from '@sealpost/core'

import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import {
	beginAccountCreation,
	beginLogIn,
	cancelOnboarding,
	completeOnboarding,
	getPendingWords
} from '@/store/account/account.thunk'

import { TEST_PIN, setUpAccount } from './test-support/set-up-account'

const fixture = createFixturePerTest(() => setUpAccount({ isLoggedIn: false }))

function logIn(passphrase = fixture.owner.passphrase, pin = TEST_PIN) {
	fixture.device.dispatch(beginLogIn(passphrase))
	return fixture.device.runThunk(completeOnboarding(pin))
}

it('reports no account on a fresh installation', () => {
	expect(fixture.getAccountState().status).toBe('absent')
})

it('generates a valid passphrase', () => {
	const passphrase = fixture.device.dispatch(beginAccountCreation()).join(' ')

	expect(parsePassphrase(passphrase)).toBe(passphrase)
})

it('creates the account of the words that it showed', async () => {
	const words = fixture.device.dispatch(beginAccountCreation())

	await fixture.device.runThunk(completeOnboarding(TEST_PIN))

	expect(fixture.device.getSession().context.keys.passphrase).toBe(
		words.join(' ')
	)
})

it('opens the same account for a passphrase with capitals and extra spaces', async () => {
	await logIn(` ${fixture.owner.passphrase.toUpperCase()}\n`)

	expect(fixture.getAccountState()).toMatchObject({
		status: 'unlocked',
		address: fixture.owner.address
	})
})

it('leaves no passphrase pending after invalid text', () => {
	fixture.device.dispatch(beginAccountCreation())

	expect(() =>
		fixture.device.dispatch(beginLogIn('abandon '.repeat(12)))
	).toThrow('checksum')
	expect(fixture.device.dispatch(getPendingWords())).toEqual([])
})

it('creates no account after a cancellation', async () => {
	fixture.device.dispatch(beginAccountCreation())
	fixture.device.dispatch(cancelOnboarding())

	await expect(
		fixture.device.runThunk(completeOnboarding(TEST_PIN))
	).rejects.toMatchObject({ code: 'no_pending_passphrase' })
})

it('discards the pending passphrase once it is stored', async () => {
	await logIn()

	expect(fixture.device.dispatch(getPendingWords())).toEqual([])
})

it.each(['12345', '1234567', '12345a', '123456\n'])(
	'refuses the PIN %j',
	async pin => {
		await expect(
			logIn(fixture.owner.passphrase, pin)
		).rejects.toMatchObject({ code: 'invalid_pin_format' })
	}
)

it('stores the credentials as one keystore value below 2 kB', async () => {
	await logIn()

	const values = [...fixture.standIns.secureStorage.items.values()]
	expect(values.map(value => value.length < 2048)).toEqual([true])
})

it('stores the scrypt parameters that it used', async () => {
	const deriveScryptKey = jest.spyOn(
		fixture.standIns.crypto,
		'deriveScryptKey'
	)

	await logIn()

	const { scrypt } = JSON.parse(
		fixture.standIns.secureStorage.items.get('sealpost.credentials')
	)
	expect(scrypt).toEqual({ N: 2 ** 15, r: 8, p: 3 })
	expect(deriveScryptKey).toHaveBeenCalledWith(
		expect.objectContaining(scrypt)
	)
})

it('keeps the passphrase pending when the keystore write fails', async () => {
	fixture.standIns.secureStorage.failOperations('write', 1)
	await expect(logIn()).rejects.toMatchObject({ code: 'device_failure' })

	await fixture.device.runThunk(completeOnboarding(TEST_PIN))

	expect(fixture.getAccountState().address).toBe(fixture.owner.address)
})

it('never overwrites stored credentials', async () => {
	await logIn()
	await fixture.device.lock()

	await expect(
		logIn(fixture.network.createEmptyAccount('other').passphrase)
	).rejects.toThrow()

	await fixture.device.unlock()
	expect(fixture.getAccountState().address).toBe(fixture.owner.address)
})

describe('after the system has reset the keystore', () => {
	const form = { name: 'send', key: '1' }
	const readDraft = () =>
		fixture.network.awaitResult(
			fixture.device.getSession().formDrafts.readDraft(form)
		)

	beforeEach(async () => {
		await logIn()
		await fixture.network.awaitResult(
			fixture.device
				.getSession()
				.formDrafts.saveDraft(form, { text: 'kept' })
		)
		fixture.standIns.secureStorage.items.clear()
		await fixture.relaunchApp()
	})

	it('keeps the database for the same account', async () => {
		await logIn()

		expect(await readDraft()).toEqual({ text: 'kept' })
	})

	it('gives another account an empty database', async () => {
		await logIn(fixture.network.createEmptyAccount('other').passphrase)

		expect(await readDraft()).toBeNull()
	})
})
