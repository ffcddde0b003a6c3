import { bytesToHex } from '@noble/hashes/utils.js'

import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import { forgetAccount } from '@/store/account/account.thunk'

import { setUpAccount } from './test-support/set-up-account'

const fixture = createFixturePerTest(setUpAccount)
let queueMessage: () => Promise<unknown>

beforeEach(async () => {
	const { device, network } = fixture
	const { address, publicKey } = network.createEmptyAccount('partner')
	const { messaging } = device.getSession()
	await network.awaitResult(
		messaging.startChat({ address, publicKey: bytesToHex(publicKey) })
	)
	await network.advanceTime(1000)
	device.setOnline(false)
	queueMessage = () =>
		messaging.sendText({ partnerAddress: address, text: 'hello' })
})

const getUnsentCount = () => fixture.getAccountState().unsentMessageCount

it('counts a queued message until it confirms', async () => {
	await fixture.network.awaitResult(queueMessage())
	const offlineCount = getUnsentCount()

	fixture.device.setOnline(true)
	await fixture.network.advanceTime(10_000)

	expect([offlineCount, getUnsentCount()]).toEqual([1, 0])
})

it('knows the count before the first unlock', async () => {
	await fixture.network.awaitResult(queueMessage())

	await fixture.relaunchApp()

	expect(getUnsentCount()).toBe(1)
})

it('counts a message that was queued just before the lock', async () => {
	await fixture.network.awaitResult(
		queueMessage().then(fixture.device.runtime.services.account.lockAccount)
	)

	expect(getUnsentCount()).toBe(1)
})

it('stores no count after the account is forgotten', async () => {
	await fixture.network.awaitResult(
		queueMessage().then(() => fixture.device.dispatch(forgetAccount()))
	)
	await fixture.network.advanceTime(1000)

	expect([
		getUnsentCount(),
		fixture.standIns.keyValueStorage.items.size
	]).toEqual([0, 0])
})
