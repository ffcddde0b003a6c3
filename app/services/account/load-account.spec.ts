import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import { forgetAccount } from '@/store/account/account.thunk'

import { setUpAccount } from './test-support/set-up-account'

const fixture = createFixturePerTest(setUpAccount)

it('starts locked', async () => {
	await fixture.relaunchApp()

	expect(fixture.getAccountState().status).toBe('locked')
})

it('removes keychain entries that survived an uninstall', async () => {
	fixture.device.kill()
	fixture.standIns.keyValueStorage.items.clear()
	await fixture.standIns.databaseStorage.deleteDatabase()

	await fixture.relaunchApp()

	expect(fixture.getAccountState().status).toBe('absent')
	expect(fixture.standIns.secureStorage.items.size).toBe(0)
})

it('keeps the account when only the key-value store is lost', async () => {
	fixture.standIns.keyValueStorage.items.clear()

	await fixture.relaunchApp()
	await fixture.device.unlock()

	expect(fixture.getAccountState().address).toBe(fixture.owner.address)
})

it.each(['secureStorage', 'keyValueStorage'])(
	'keeps the account when a read of %s fails',
	async storageName => {
		fixture.standIns[storageName].failOperations('read')
		await expect(fixture.relaunchApp()).rejects.toThrow()

		fixture.standIns[storageName].clearFailures()
		await fixture.network.awaitResult(fixture.device.runtime.start())
		await fixture.device.unlock()

		expect(fixture.getAccountState().address).toBe(fixture.owner.address)
	}
)

it('reads the keystore only once the app is in the foreground', async () => {
	fixture.device.kill()
	fixture.standIns.appState.setValue('background')
	fixture.standIns.secureStorage.failOperations('read')
	const startup = fixture.device.runtime.start()
	await fixture.network.advanceTime(1000)

	fixture.standIns.secureStorage.clearFailures()
	fixture.standIns.appState.setValue('active')
	await fixture.network.awaitResult(startup)

	expect(fixture.getAccountState().status).toBe('locked')
})

describe.each([
	['damaged', () => '{"version":1'],
	['of a later version', text => text.replace('"version":1', '"version":2')],
	['modified', text => text.replace('"ciphertext":"', '"ciphertext":"00')]
])('with credentials that are %s', (_description, changeText) => {
	beforeEach(async () => {
		const { items } = fixture.standIns.secureStorage
		items.set(
			'sealpost.credentials',
			changeText(items.get('sealpost.credentials'))
		)
		await fixture.relaunchApp()
	})

	it('names the cause instead of a wrong PIN', async () => {
		await expect(fixture.device.unlock()).rejects.toMatchObject({
			code: 'credentials_unreadable'
		})
	})

	it('can still forget the account', async () => {
		await fixture.device.runThunk(forgetAccount())

		expect(fixture.getAccountState().status).toBe('absent')
	})
})
