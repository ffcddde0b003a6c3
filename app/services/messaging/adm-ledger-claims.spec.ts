import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import { deleteMessage } from '@/store/messages/messages.thunk'
import { selectWallet } from '@/store/wallets/wallets.selector'

import {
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

const fixture = createFixturePerTest(createChatFixture)

beforeEach(async () => {
	await fixture.device.getMessaging().findPublicKey(fixture.bob.address)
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
