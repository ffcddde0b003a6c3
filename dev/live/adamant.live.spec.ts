import {
	ADDRESS_RECORD_KEYS,
	ADM_TRANSFER_FEE,
	signAdmRecord,
	signAdmTransfer
} from '@sealpost/core'

import { startChat } from '@/store/chats/chats.thunk'
import { openChat, sendText } from '@/store/messages/messages.thunk'
import { selectTransfer } from '@/store/transfers/transfers.selector'
import {
	loadMessageTransfers,
	quoteTransfer,
	submitTransfer
} from '@/store/transfers/transfers.thunk'
import {
	selectAddressRecordStatus,
	selectWallet,
	selectWalletAddress
} from '@/store/wallets/wallets.selector'
import {
	publishAddresses,
	refreshAddressRecords
} from '@/store/wallets/wallets.thunk'

import { TEST_PIN } from '../development.config'

import {
	createLiveNetwork,
	waitUntil
} from './test-support/create-live-network'
import {
	readLiveSettings,
	requireLiveVariables
} from './test-support/read-live-settings'
import { startLiveDevice } from './test-support/start-live-device'

const STARTING_BALANCE = 100_000_000n
const HISTORY_MESSAGE_COUNT = 120
const HISTORY_TIMEOUT_MS = 600_000

jest.setTimeout(180_000)
// Outside a hook, so that the message is printed once and not for every test.
requireLiveVariables(process.env)

let network
let relayUrls
const devices = []

beforeAll(async () => {
	network = createLiveNetwork(await readLiveSettings(process.env))
	// The app monitors its broadcasts only when it has a second relay.
	relayUrls = [await network.startRelay(), await network.startRelay()]
})
afterEach(() => Promise.all(devices.splice(0).map(device => device.stop())))
afterAll(() => network?.stop())

async function startDevice(options) {
	const device = await startLiveDevice({ relayUrls, ...options })
	devices.push(device)
	return device
}

async function startFundedDevice() {
	const account = await network.createFundedAccount(STARTING_BALANCE)
	const device = await startDevice({ account })
	// The app registers its key at login; a partner needs it to start a chat.
	await waitUntil(
		async () =>
			(
				await network.queryNode('public_key', {
					address: account.address
				})
			).publicKey
	)
	return device
}

async function openChatWith(device, partner) {
	await device.dispatch(startChat({ address: partner.address }))
	await device.dispatch(openChat(partner.address))
}

async function startConversation() {
	const [alice, bob] = await Promise.all([
		startFundedDevice(),
		startFundedDevice()
	])
	await openChatWith(alice, bob)
	await openChatWith(bob, alice)
	return { alice, bob }
}

const waitForConfirmedMessage = (device, partner, index = 0) =>
	waitUntil(() => {
		const message = device.listMessages(partner.address)[index]
		return message?.status === 'confirmed' && message
	})

const getBalance = device =>
	selectWallet(device.getState(), 'ADM').balance?.amount

it('delivers a message and confirms it in one block on both devices', async () => {
	const { alice, bob } = await startConversation()

	await alice.dispatch(sendText(bob.address, 'Привет, Bob 👋'))

	const sent = await waitForConfirmedMessage(alice, bob)
	expect(await waitForConfirmedMessage(bob, alice)).toMatchObject({
		direction: 'in',
		content: { text: 'Привет, Bob 👋' },
		transactionId: sent.transactionId,
		blockHeight: sent.blockHeight
	})
})

it('transfers ADM with a comment in a chat', async () => {
	const { alice, bob } = await startConversation()
	const quote = await alice.dispatch(
		quoteTransfer({
			coin: 'ADM',
			recipient: { kind: 'partner', address: bob.address },
			amountText: '0.25',
			locale: 'en-US',
			comment: 'lunch'
		})
	)

	const { transferId } = await alice.dispatch(
		submitTransfer(quote.id, TEST_PIN)
	)

	const { content } = await waitForConfirmedMessage(bob, alice)
	expect(content).toEqual({
		kind: 'adm_transfer',
		amount: '25000000',
		comment: 'lunch'
	})
	const sent = await waitForConfirmedMessage(alice, bob)
	await alice.dispatch(loadMessageTransfers([sent.id]))
	await waitUntil(
		() =>
			selectTransfer(alice.getState(), transferId)?.status === 'confirmed'
	)
	await waitUntil(
		() =>
			getBalance(alice) === '25000000' && getBalance(bob) === '125000000'
	)
})

it('publishes an address record', async () => {
	const alice = await startFundedDevice()
	await alice.dispatch(refreshAddressRecords())

	await alice.dispatch(publishAddresses(['ETH']))

	await waitUntil(
		() => selectAddressRecordStatus(alice.getState(), 'ETH') === 'published'
	)
	const { transactions } = await network.queryNode('state_records', {
		address: alice.address,
		key: ADDRESS_RECORD_KEYS.ETH
	})
	expect(transactions.map(({ asset }) => asset.state.value)).toEqual([
		selectWalletAddress(alice.getState(), 'ETH')
	])
})

it('fails a message that the node refuses for an insufficient balance', async () => {
	const { alice, bob } = await startConversation()
	await waitUntil(() => getBalance(alice) === String(STARTING_BALANCE))
	// The device misses the transfer, so its own balance check passes.
	alice.dropFrames(['tx', 'block'])
	await network.confirmTransaction(
		signAdmTransfer({
			keys: alice.account,
			timestamp: await network.fetchTimestamp(),
			recipientAddress: bob.address,
			amount: STARTING_BALANCE - ADM_TRANSFER_FEE
		})
	)

	await alice.dispatch(sendText(bob.address, 'hello'))

	expect(
		await waitUntil(() =>
			alice
				.listMessages(bob.address)
				.find(({ status }) => status === 'failed')
		)
	).toMatchObject({
		failureCode: 'insufficient_balance',
		transactionId: expect.any(String)
	})
})

describe('a rebroadcast', () => {
	let record

	beforeEach(async () => {
		record = signAdmRecord({
			keys: await network.createFundedAccount(STARTING_BALANCE),
			timestamp: await network.fetchTimestamp(),
			key: 'test',
			value: 'value'
		})
	})

	it('is acknowledged when the node refuses it as a duplicate', async () => {
		await network.broadcastTransaction(record)

		await expect(
			network.broadcastTransaction(record)
		).resolves.toBeUndefined()
	})

	it('is acknowledged when the node refuses it as too old', async () => {
		await network.confirmTransaction(record)
		await waitUntil(
			async () => (await network.fetchTimestamp()) > record.timestamp + 10
		)

		await expect(
			network.broadcastTransaction(record)
		).resolves.toBeUndefined()
	})
})

describe(`a chat of ${HISTORY_MESSAGE_COUNT} messages`, () => {
	const texts = Array.from(
		{ length: HISTORY_MESSAGE_COUNT },
		(_, index) => `message ${index + 1}`
	)
	let sender
	let recipient
	let senderSocketUrls

	beforeAll(async () => {
		const { alice, bob } = await startConversation()
		for (const text of texts)
			await alice.dispatch(sendText(bob.address, text))
		await waitUntil(() => {
			const confirmedMessages = bob
				.listMessages(alice.address)
				.filter(({ status }) => status === 'confirmed')
			return confirmedMessages.at(-1)?.content.text === texts.at(-1)
		}, HISTORY_TIMEOUT_MS)
		sender = alice.account
		recipient = bob.account
		senderSocketUrls = alice.socketUrls
	}, HISTORY_TIMEOUT_MS)

	async function restoreTexts(partner, options) {
		const device = await startDevice(options)
		// A restore proceeds from the newest block, so the first message arrives last.
		const messages = await waitUntil(async () => {
			const loadedMessages = await device.loadAllMessages(partner.address)
			return (
				loadedMessages.some(
					({ content }) => content.text === texts[0]
				) && loadedMessages
			)
		})
		return messages.map(({ content }) => content.text)
	}

	// Sending takes 2 minutes, longer than the broadcast monitor waits for a block.
	it('is sent without a change of relay', () => {
		expect(senderSocketUrls).toEqual([relayUrls[0]])
	})

	it("is restored in order on the sender's new device", async () => {
		// This relay holds too few blocks to answer from memory.
		const options = { limits: { recentBlockCount: 1 } }

		expect(
			await restoreTexts(recipient, {
				account: sender,
				relayUrls: [await network.startRelay(options)]
			})
		).toEqual(texts)
	})

	it("is restored in order on the recipient's new device, in the small pages of a custom node", async () => {
		expect(
			await restoreTexts(sender, {
				account: recipient,
				relayUrls: [await network.startRelay({ nodes: [] })],
				customNode: network.node
			})
		).toEqual(texts)
	})
})
