import { ADM_TRANSFER_FEE } from '@sealpost/core'

import { deleteMessage, retryMessage } from '@/store/messages/messages.thunk'
import { selectWallet } from '@/store/wallets/wallets.selector'

import {
	type ChatFixture,
	MESSAGE_FEE,
	ONE_ADM,
	TIMEOUT_MS,
	createAdmAccount,
	createChatDevice,
	createChatFixture
} from './test-support/chat-fixture'

const CLAIM = {
	coin: 'BTC',
	amount: '15000',
	hash: 'a'.repeat(64),
	comment: ''
} as const
const REPLACEMENT = { ...CLAIM, hash: 'b'.repeat(64), replacesHash: CLAIM.hash }

let fixture: ChatFixture

beforeEach(async () => {
	fixture = await createChatFixture()
	await fixture.device.getMessaging().findPublicKey(fixture.bob.address)
})
afterEach(() => fixture.network.stop())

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

describe('an own claim', () => {
	function enqueueClaim() {
		const { bob, device } = fixture
		return device.runTransaction(transaction =>
			device.getMessaging().enqueueClaim(transaction, {
				partnerAddress: bob.address,
				claim: CLAIM
			})
		)
	}

	function releaseClaim(id: string) {
		return fixture.device.runTransaction(transaction =>
			fixture.device.getMessaging().releaseClaim(transaction, id)
		)
	}

	it('is held until it is released', async () => {
		const id = await enqueueClaim()
		await fixture.waitForBlock()
		expect(fixture.getDeliveredTexts()).toEqual([])

		await releaseClaim(id)
		await fixture.waitForBlock()

		expect(fixture.getDeliveredTexts()).toEqual(['transfer_claim'])
	})

	it('reserves its fee while held', async () => {
		await enqueueClaim()

		expect(fixture.device.getMessaging().getAdmBalance().available).toBe(
			String(10n * ONE_ADM - MESSAGE_FEE)
		)
	})

	it("does not lower the wallet's balance while held", async () => {
		await enqueueClaim()

		const { balance } = selectWallet(fixture.device.getState(), 'ADM')
		expect(balance.amount).toBe(String(fixture.alice.getBalance('ADM')))
	})

	it('does not delay later messages while held', async () => {
		await enqueueClaim()

		await fixture.device.sendText('hello')
		await fixture.waitForBlock()

		expect(fixture.getDeliveredTexts()).toEqual(['hello'])
	})

	it('can be discarded while held', async () => {
		const { device } = fixture
		const id = await enqueueClaim()

		await device.runTransaction(transaction =>
			device.getMessaging().discardHeldClaim(transaction, id)
		)

		expect(device.getMessages()).toEqual([])
	})

	it.each(['reject', 'drop'] as const)(
		'retries by itself when the node answers with "%s"',
		async behavior => {
			fixture.chain.setBroadcastBehavior(behavior, 1)

			await releaseClaim(await enqueueClaim())
			await fixture.network.advanceTime(TIMEOUT_MS + 20_000)

			expect(fixture.getDeliveredTexts()).toEqual(['transfer_claim'])
		}
	)

	it('cannot be deleted', async () => {
		await expect(
			fixture.device.runThunk(deleteMessage(await enqueueClaim()))
		).rejects.toMatchObject({ code: 'message_unavailable' })
	})
})

describe('incoming claims', () => {
	async function receiveClaims(...claims: (typeof CLAIM)[]) {
		const ids = []
		for (const claim of claims) {
			ids.push(
				fixture.bob.sendPayload(fixture.alice, {
					...claim,
					kind: 'transfer_claim'
				})
			)
			await fixture.waitForBlock()
		}
		return ids
	}

	it.each([
		['a repeat', [CLAIM, CLAIM]],
		['a replacement', [CLAIM, REPLACEMENT]],
		['a replacement that precedes its original', [REPLACEMENT, CLAIM]]
	])('show one card for %s', async (_name, claims) => {
		const [firstId] = await receiveClaims(...claims)

		expect(fixture.device.getMessages()).toMatchObject([{ id: firstId }])
		expect(fixture.device.getChat().unreadCount).toBe(1)
	})

	it('report a replacement with the card of its original', async () => {
		const { payments } = fixture.device.observeLedger()

		const [originalId, replacementId] = await receiveClaims(
			CLAIM,
			REPLACEMENT
		)

		expect(payments.at(-1)).toMatchObject({
			messageId: replacementId,
			cardMessageId: originalId
		})
	})

	it('show the same card after a restore', async () => {
		const [originalId] = await receiveClaims(CLAIM, REPLACEMENT)

		const device = await createChatDevice(
			fixture.network,
			fixture.alice,
			fixture.bob
		)

		expect(device.getMessages()).toMatchObject([{ id: originalId }])
	})

	it('move the card to a repeat when a reorganization discards the first', async () => {
		await receiveClaims(CLAIM)
		fixture.chain.reorganizeBlocks(10, { isDiscarding: true })
		await fixture.network.advanceTime(TIMEOUT_MS + 20_000)

		const [repeatId] = await receiveClaims(CLAIM)

		expect(fixture.device.getMessages()).toMatchObject([
			{ id: repeatId, status: 'confirmed' }
		])
	})

	it('keep their card when another chat claimed the hash first', async () => {
		createAdmAccount(fixture.network, 'carol').sendPayload(fixture.alice, {
			...CLAIM,
			kind: 'transfer_claim'
		})
		await fixture.waitForBlock()

		const [id] = await receiveClaims(CLAIM)

		expect(fixture.device.getMessages()).toMatchObject([{ id }])
	})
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
