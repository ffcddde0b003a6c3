import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import { createChatFixture } from './test-support/chat-fixture'

const fixture = createFixturePerTest(createChatFixture)

beforeEach(async () => {
	await fixture.device.getMessaging().findPublicKey(fixture.bob.address)
})

describe('records', () => {
	const readRecords = () =>
		fixture.network.awaitResult(
			fixture.device.getMessaging().readRecords({
				address: fixture.bob.address,
				key: 'btc:address'
			})
		)

	it('reports an own record up to its confirmation', async () => {
		const { device } = fixture
		const { records } = device.observeLedger()

		const messageId = await device.runTransaction(transaction =>
			device
				.getMessaging()
				.enqueueRecord(transaction, { key: 'note', value: 'value' })
		)
		await fixture.waitForBlock()

		expect(records.at(-1)).toMatchObject({
			messageId,
			key: 'note',
			value: 'value',
			status: 'confirmed'
		})
	})

	it("reads a partner's records newest first", async () => {
		for (const value of ['old', 'new']) {
			fixture.bob.writeRecord('btc:address', value)
			await fixture.waitForBlock()
		}

		expect((await readRecords()).records).toMatchObject([
			{ value: 'new' },
			{ value: 'old' }
		])
	})

	it('omits a record that another key than the pinned one signed', async () => {
		fixture.bob.writeRecord('btc:address', 'value')
		await fixture.waitForBlock()

		// Two keys of one address take about 2^64 hashes to find, so the test replaces the pinned key.
		await fixture.device.runTransaction(transaction =>
			transaction.runStatement('UPDATE contacts SET public_key = ?', [
				'ab'.repeat(32)
			])
		)

		expect((await readRecords()).records).toEqual([])
	})

	it('omits a record whose value the relay changed', async () => {
		fixture.bob.writeRecord('btc:address', 'genuine')
		await fixture.waitForBlock()

		fixture.device.link.interceptFrames(({ text }, deliver) =>
			deliver(text.replace('genuine', 'changed'))
		)

		expect((await readRecords()).records).toEqual([])
	})
})

it('tells a known address from one that the chain has never seen', async () => {
	const messaging = fixture.device.getMessaging()

	await expect(messaging.isKnownAddress(fixture.bob.address)).resolves.toBe(
		true
	)
	await expect(
		messaging.isKnownAddress(
			fixture.network.createEmptyAccount('carol').address
		)
	).resolves.toBe(false)
})
