import {
	CHAT_TYPE,
	calculateTransactionId,
	deriveSharedKey,
	signAdmMessage,
	signAdmTransfer
} from '@sealpost/core'

import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import { startChat } from '@/store/chats/chats.thunk'

import vectors from '../../../../core/fixtures/adamant.json'
import {
	ONE_ADM,
	createChatDevice,
	createChatFixture
} from '../test-support/chat-fixture'

const fixture = createFixturePerTest(createChatFixture)

function signUndecryptableMessage(amount: bigint) {
	const { alice, bob } = fixture
	return signAdmMessage({
		keys: bob,
		timestamp: 1,
		recipientAddress: alice.address,
		amount,
		chatType: CHAT_TYPE.basic,
		plaintext: 'secret',
		sharedKey: deriveSharedKey({
			ownSecretKey: bob.secretKey,
			partnerPublicKey: bob.publicKey
		}),
		nonce: new Uint8Array(24)
	})
}

it('drops a forged message and logs no content', async () => {
	const { alice, bob, confirmTransactions, device } = fixture

	confirmTransactions({
		...bob.signMessage(alice, {
			chatType: CHAT_TYPE.basic,
			plaintext: 'secret'
		}),
		amount: Number(ONE_ADM)
	})
	await fixture.waitForBlock()

	expect(device.getMessages()).toEqual([])
	expect(device.standIns.logger.warnings).toContainEqual({
		eventName: 'message_dropped',
		details: { reason: 'invalid_signature' }
	})
})

it('drops a message from the own address that another key signed', async () => {
	const { alice, bob, device } = fixture
	// Two keys of one address take about 2^64 hashes to find, so the test replaces the session's key.
	device.getSession().context.keys.publicKey = bob.publicKey

	alice.sendText(bob, 'hello')
	await fixture.waitForBlock()

	expect(device.getMessages()).toEqual([])
})

it('drops an undecryptable message', async () => {
	fixture.confirmTransactions(signUndecryptableMessage(0n))
	await fixture.waitForBlock()

	expect(fixture.device.getChat()).toBeUndefined()
	expect(fixture.device.standIns.logger.warnings).toContainEqual({
		eventName: 'message_dropped',
		details: { reason: 'decryption_failed' }
	})
})

it('shows the ADM that an undecryptable message carries', async () => {
	fixture.confirmTransactions(signUndecryptableMessage(ONE_ADM))
	await fixture.waitForBlock()

	expect(fixture.device.getMessages()).toMatchObject([
		{
			content: {
				kind: 'adm_transfer',
				amount: String(ONE_ADM),
				comment: ''
			}
		}
	])
})

it('accepts the intact message after a copy that the relay malformed', async () => {
	const { alice, bob, device, network } = fixture
	device.link.interceptFrames(({ text }, deliver) =>
		deliver(text.replace(/("own_message":"\w+)/, '$1zz'))
	)
	bob.sendText(alice, 'hello')
	await network.advanceTime(0)

	device.link.interceptFrames(null)
	await fixture.waitForBlock()

	expect(device.getTexts()).toEqual(['hello'])
})

it('counts a payment once when the relay replays it under another id', async () => {
	const { alice, bob, device } = fixture
	device.link.interceptFrames(({ text }, deliver) => {
		deliver(text)
		const frame = JSON.parse(text)
		if (frame.type !== 'tx') return
		const replay = { ...frame.payload, signSignature: 'ab'.repeat(64) }
		const id = calculateTransactionId(replay)
		deliver(JSON.stringify({ ...frame, id, payload: { ...replay, id } }))
	})

	bob.sendCoins({ coin: 'ADM', recipient: alice.address, amount: ONE_ADM })
	await fixture.waitForBlock()

	expect(device.getTexts()).toEqual(['adm_transfer'])
})

it('stores no block time that a date cannot represent', async () => {
	const { alice, bob, device } = fixture
	device.link.interceptFrames(({ text }, deliver) =>
		deliver(text.replace(/"blockTimestamp":\d+/, '"blockTimestamp":9e15'))
	)

	bob.sendText(alice, 'hello')
	await fixture.waitForBlock()

	const [{ timeMs }] = device.getMessages()
	expect(new Date(timeMs).getTime()).toBe(timeMs)
})

it('does not confirm a transfer whose reported recipient has a leading zero', async () => {
	const { alice, bob, device } = fixture
	device.rewriteFrames(frame =>
		frame.type === 'tx' && frame.height !== null
			? {
					...frame,
					payload: {
						...frame.payload,
						recipientId: bob.address.replace('U', 'U0')
					}
				}
			: frame
	)

	alice.sendCoins({ coin: 'ADM', recipient: bob.address, amount: ONE_ADM })
	await fixture.waitForBlock()

	expect(device.getMessages()).toMatchObject([{ status: 'pending' }])
})

it('dates a backdated transfer by its block', async () => {
	const { alice, bob, device, network } = fixture
	const nowMs = network.chains.getTimeMs()

	fixture.confirmTransactions(
		signAdmTransfer({
			keys: bob,
			timestamp: 1,
			recipientAddress: alice.address,
			amount: ONE_ADM
		})
	)
	await fixture.waitForBlock()

	expect(nowMs - device.getMessages()[0].timeMs).toBeLessThan(1000)
})

it('does not pin a reported recipient key of another address', async () => {
	const { alice, bob, device } = fixture
	const wrongKey = Buffer.from(alice.publicKey).toString('hex')
	device.rewriteFrames(frame =>
		frame.type === 'tx'
			? {
					...frame,
					payload: { ...frame.payload, recipientPublicKey: wrongKey }
				}
			: frame
	)

	alice.sendText(bob, 'from the laptop')
	await fixture.waitForBlock()

	expect(device.getTexts()).toEqual(['from the laptop'])
})

it("decrypts an own message once its recipient's key is known", async () => {
	const { alice, network } = fixture
	const carol = network.createEmptyAccount('carol')
	alice.sendText(carol, 'welcome')
	await fixture.waitForBlock()
	const device = await createChatDevice(network, alice, carol)
	expect(device.getTexts()).toEqual([])

	await device.runThunk(
		startChat({
			address: carol.address,
			publicKey: Buffer.from(carol.publicKey).toString('hex')
		})
	)

	expect(device.getTexts()).toEqual(['welcome'])
	expect(
		(await device.getMessaging().searchMessages({ text: 'welcome' }))
			.messages
	).toHaveLength(1)
})

describe('the messages of the official client', () => {
	const EXPECTED_KINDS = {
		ascii: 'text',
		cyrillic: 'text',
		emoji: 'text',
		whitespace_and_quotes: 'text',
		json_text_in_basic_message: 'text',
		ascii_1000_characters: 'text',
		cyrillic_1000_characters: 'text',
		reverse_direction: 'text',
		to_self: 'text',
		adm_transfer_with_comment: 'adm_transfer',
		adm_transfer_empty_comment: 'adm_transfer',
		rich_transfer_eth: 'transfer_claim',
		rich_transfer_btc: 'transfer_claim',
		rich_transfer_usdt: 'transfer_claim',
		reply: 'text',
		reply_with_coin_transfer: 'transfer_claim',
		reply_with_adm_transfer: 'adm_transfer',
		reaction: undefined,
		reaction_removed: undefined,
		attachment: 'attachment',
		signal: undefined
	}

	it('appear as their kinds', async () => {
		const [sender, recipient] = ['sender', 'recipient'].map(name =>
			vectors.accounts.find(account => account.name === name)
		)
		fixture.confirmTransactions(
			...vectors.messages.map(vector => vector.transaction)
		)

		const device = await createChatDevice(
			fixture.network,
			sender,
			recipient
		)
		await device.getMessaging().openChat(sender.address)

		const messages = Object.values(
			device.getState().messages.openChats
		).flatMap(chat => chat.messages)
		const kinds = vectors.messages.map(({ id, name }) => [
			name,
			messages.find(message => message.id === id)?.content.kind
		])
		expect(Object.fromEntries(kinds)).toStrictEqual(EXPECTED_KINDS)
	})
})
