import { bytesToHex } from '@noble/hashes/utils.js'
import { calculateSafetyCode } from '@sealpost/core'

import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import { startChat } from '@/store/chats/chats.thunk'
import { selectContact } from '@/store/contacts/contacts.selector'
import {
	checkNeedsInvitation,
	getSafetyCode,
	setBotKind,
	setContactVerified,
	setNickname
} from '@/store/contacts/contacts.thunk'

import {
	createChatDevice,
	createChatFixture
} from '../test-support/chat-fixture'

const fixture = createFixturePerTest(createChatFixture)

const getContact = (address = fixture.bob.address) =>
	selectContact(fixture.device.getState(), address)
const runStartChat = chat => fixture.device.runThunk(startChat(chat))

describe('starting a chat', () => {
	it("pins the partner's key and sets the nickname", async () => {
		const { bob } = fixture

		await runStartChat({ address: bob.address, nickname: ' Bob ' })

		expect(getContact()).toMatchObject({
			publicKey: bytesToHex(bob.publicKey),
			nickname: 'Bob'
		})
		expect(fixture.device.getChat()).toMatchObject({ lastMessage: null })
	})

	it('refuses the own address', async () => {
		await expect(
			runStartChat({ address: fixture.alice.address })
		).rejects.toMatchObject({ code: 'own_address' })
	})

	it('refuses a malformed address', async () => {
		await expect(
			runStartChat({ address: 'U0123456' })
		).rejects.toMatchObject({ code: 'invalid_address' })
	})

	it('succeeds after an account without a key has registered one', async () => {
		const { alice, network } = fixture
		const carol = network.createEmptyAccount('carol')
		await expect(
			runStartChat({ address: carol.address })
		).rejects.toMatchObject({ code: 'no_public_key' })

		await createChatDevice(network, carol, alice)

		await expect(
			runStartChat({ address: carol.address })
		).resolves.toBeUndefined()
	})

	it('takes the key from a QR code while offline', async () => {
		const carol = fixture.network.createEmptyAccount('carol')
		fixture.device.setOnline(false)

		await runStartChat({
			address: carol.address,
			publicKey: bytesToHex(carol.publicKey)
		})

		expect(getContact(carol.address).publicKey).toBe(
			bytesToHex(carol.publicKey)
		)
	})

	it("refuses a QR code with another account's key", async () => {
		const { alice, bob } = fixture

		await expect(
			runStartChat({
				address: bob.address,
				publicKey: bytesToHex(alice.publicKey)
			})
		).rejects.toMatchObject({ code: 'public_key_mismatch' })
	})

	it("refuses another account's key from the relay", async () => {
		const { alice, bob, device } = fixture
		device.link.interceptFrames(({ text }, deliver) =>
			deliver(
				text.replace(
					bytesToHex(bob.publicKey),
					bytesToHex(alice.publicKey)
				)
			)
		)

		await expect(
			runStartChat({ address: bob.address })
		).rejects.toMatchObject({ code: 'no_public_key' })
	})

	it('needs no network for a partner who has written', async () => {
		const { alice, bob, device } = fixture
		bob.sendText(alice, 'hello')
		await fixture.waitForBlock()
		device.setOnline(false)

		await expect(
			runStartChat({ address: bob.address })
		).resolves.toBeUndefined()
	})
})

it('stops registering the key once the account has a confirmed transaction', async () => {
	const { device } = fixture
	await device.sendText('hello')
	await fixture.waitForBlock()

	await device.reopen()
	await fixture.waitForBlock()

	expect(
		device
			.getSentFrames()
			.filter(frame => frame.type === 'register_public_key')
	).toHaveLength(1)
})

it('limits a nickname to 40 code points', async () => {
	const { bob, device } = fixture

	await expect(
		device.runThunk(setNickname(bob.address, '👍'.repeat(40)))
	).resolves.toBeUndefined()
	await expect(
		device.runThunk(setNickname(bob.address, 'a'.repeat(41)))
	).rejects.toMatchObject({ code: 'nickname_too_long' })
})

it('removes a nickname when it is blank', async () => {
	const { bob, device } = fixture
	await device.runThunk(setNickname(bob.address, 'Bob'))

	await device.runThunk(setNickname(bob.address, '  '))

	expect(getContact().nickname).toBeNull()
})

it('knows the configured bots', () => {
	const { assistantAddress, exchangerAddress } =
		fixture.device.dependencies.configuration

	expect([
		getContact(assistantAddress),
		getContact(exchangerAddress)
	]).toMatchObject([
		{ botKind: 'ai', isKnownBot: true },
		{ botKind: 'exchanger', isKnownBot: true }
	])
})

it('remembers a contact that the user marked as a bot', async () => {
	const { bob, device } = fixture
	await device.runThunk(setBotKind(bob.address, 'exchanger'))

	await device.reopen()

	await expect(device.getMessaging().getBotKind(bob.address)).resolves.toBe(
		'exchanger'
	)
})

it('marks a contact as verified by its scanned key', async () => {
	const { bob, device } = fixture

	await device.runThunk(
		setContactVerified(bob.address, true, bytesToHex(bob.publicKey))
	)

	expect(getContact().isVerified).toBe(true)
})

it('does not verify a contact by a key other than the pinned one', async () => {
	const { alice, bob, device } = fixture
	await runStartChat({ address: bob.address })

	await expect(
		device.runThunk(
			setContactVerified(bob.address, true, bytesToHex(alice.publicKey))
		)
	).rejects.toMatchObject({ code: 'public_key_mismatch' })
})

it('gives the safety code of both keys', async () => {
	const { alice, bob, device } = fixture

	await expect(device.runThunk(getSafetyCode(bob.address))).resolves.toEqual(
		calculateSafetyCode(bob.publicKey, alice.publicKey)
	)
})

it('suggests an invitation only for an account that cannot pay for a message', async () => {
	const { bob, device, network } = fixture

	await expect(
		device.runThunk(
			checkNeedsInvitation(network.createEmptyAccount('carol').address)
		)
	).resolves.toBe(true)
	await expect(
		device.runThunk(checkNeedsInvitation(bob.address))
	).resolves.toBe(false)
})
