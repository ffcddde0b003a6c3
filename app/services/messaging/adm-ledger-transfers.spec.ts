import { ADM_TRANSFER_FEE } from '@sealpost/core'

import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import { retryMessage } from '@/store/messages/messages.thunk'

import {
	ONE_ADM,
	TIMEOUT_MS,
	createChatFixture
} from './test-support/chat-fixture'

const fixture = createFixturePerTest(createChatFixture)

beforeEach(async () => {
	await fixture.device.getMessaging().findPublicKey(fixture.bob.address)
})

describe('an ADM transfer', () => {
	function enqueueTransfer(comment: string | null, amount = ONE_ADM) {
		const { bob, device } = fixture
		return device.runTransaction(transaction =>
			device.getMessaging().enqueueAdmTransfer(transaction, {
				recipientAddress: bob.address,
				amount,
				comment
			})
		)
	}

	async function enqueueExpiredTransfer(comment: string | null) {
		fixture.chain.setBroadcastBehavior('drop')
		const id = await enqueueTransfer(comment)
		await fixture.network.advanceTime(TIMEOUT_MS + 1000)
		fixture.chain.setBroadcastBehavior('accept')
		return id
	}

	const sendAgain = (id: string) =>
		fixture.network.awaitResult(
			fixture.device.getMessaging().sendAdmTransferAgain(id)
		)

	it.each(['lunch', '', null])(
		'with the comment %j costs its amount plus the fee',
		async comment => {
			await enqueueTransfer(comment)
			await fixture.waitForBlock()

			expect(fixture.alice.getBalance('ADM')).toBe(
				9n * ONE_ADM - ADM_TRANSFER_FEE
			)
			expect(fixture.device.getMessages()).toMatchObject([
				{
					status: 'confirmed',
					content: { kind: 'adm_transfer', comment }
				}
			])
		}
	)

	it('is refused when amount plus fee exceeds the balance', async () => {
		await expect(
			enqueueTransfer(null, 10n * ONE_ADM)
		).rejects.toMatchObject({ code: 'insufficient_balance' })
	})

	it('is refused when its comment holds the passphrase', async () => {
		await expect(
			enqueueTransfer(fixture.alice.passphrase)
		).rejects.toMatchObject({ code: 'contains_passphrase' })
	})

	it('pays twice for two equal direct transfers in one second', async () => {
		await Promise.all([enqueueTransfer(null), enqueueTransfer(null)])
		await fixture.network.advanceTime(10_000)

		expect(fixture.bob.getBalance('ADM')).toBe(12n * ONE_ADM)
	})

	it('is not sent when an observer rolls the transaction back', async () => {
		fixture.device
			.getMessaging()
			.addLedgerObserver(() =>
				Promise.reject(new Error('observer failed'))
			)

		await expect(enqueueTransfer('lunch')).rejects.toThrow(
			'observer failed'
		)
		await fixture.waitForBlock()

		expect(fixture.chain.receivedBroadcasts).toEqual([])
	})

	it('reaches the observer with one id from queued to confirmed', async () => {
		const { payments } = fixture.device.observeLedger()

		const messageId = await enqueueTransfer('lunch')
		await fixture.waitForBlock()

		expect(payments[0]).toMatchObject({
			messageId,
			status: 'pending',
			transactionId: null
		})
		expect(payments.at(-1)).toMatchObject({
			messageId,
			status: 'confirmed',
			height: expect.any(Number)
		})
	})

	it('reaches the observer when another device sends it', async () => {
		const { payments } = fixture.device.observeLedger()

		fixture.alice.sendChatTransfer(fixture.bob, {
			coin: 'ADM',
			amount: ONE_ADM,
			comment: 'lunch'
		})
		await fixture.waitForBlock()

		expect(payments.at(-1)).toMatchObject({
			direction: 'out',
			status: 'confirmed',
			content: { amount: String(ONE_ADM), comment: 'lunch' }
		})
	})

	it('is signed once even when the relay reports that no node received it', async () => {
		const { chain, countSignedTransactions, device, network } = fixture
		chain.setBroadcastBehavior('drop')
		device.rewriteFrames(frame =>
			frame.type === 'ack'
				? { type: 'error', code: 'no_node', message: '', id: frame.id }
				: frame
		)

		await enqueueTransfer('lunch')
		await network.advanceTime(TIMEOUT_MS + 1000)

		expect(countSignedTransactions()).toBe(1)
		expect(device.getMessages()).toMatchObject([{ status: 'failed' }])
	})

	it('cannot be retried as a text message can', async () => {
		const id = await enqueueExpiredTransfer('lunch')

		await expect(
			fixture.device.runThunk(retryMessage(id))
		).rejects.toMatchObject({ code: 'message_unavailable' })
	})

	it('with a comment is sent again as a new payment', async () => {
		const id = await enqueueExpiredTransfer('lunch')

		const newId = await sendAgain(id)
		await fixture.waitForBlock()

		expect(fixture.device.getMessages()).toMatchObject([
			{ id, status: 'failed', canRetry: false },
			{ id: newId, status: 'confirmed' }
		])
	})

	it('is sent again at most once', async () => {
		const id = await enqueueExpiredTransfer('lunch')
		await sendAgain(id)

		await expect(sendAgain(id)).rejects.toMatchObject({
			code: 'message_unavailable'
		})
	})

	it('is not sent again when the lookup finds it', async () => {
		const { chain, confirmTransactions, countSignedTransactions, device } =
			fixture
		const id = await enqueueExpiredTransfer('lunch')
		device.rewriteFrames(frame => (frame.type === 'tx' ? null : frame))
		confirmTransactions(JSON.parse(chain.receivedBroadcasts[0]))

		await expect(sendAgain(id)).resolves.toBe(id)

		expect(countSignedTransactions()).toBe(1)
		expect(device.getMessages()).toMatchObject([
			{ id, status: 'confirmed' }
		])
	})

	it('without a comment is sent again with the same bytes', async () => {
		const id = await enqueueExpiredTransfer(null)

		await sendAgain(id)
		await fixture.waitForBlock()

		expect(fixture.countSignedTransactions()).toBe(1)
		expect(fixture.device.getMessages()).toMatchObject([
			{ id, status: 'confirmed' }
		])
	})
})
