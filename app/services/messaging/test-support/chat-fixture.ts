import type {
	AdmTransaction,
	ClientFrame,
	OutgoingMessagePayload,
	RelayFrame
} from '@sealpost/core'

import type { DatabaseTransaction } from '@/services/database/database.service'

import { selectOpenChat } from '@/store/messages/messages.selector'
import {
	loadMoreMessages,
	openChat,
	sendText
} from '@/store/messages/messages.thunk'
import { setAutoLockMinutes } from '@/store/settings/settings.slice'

import type { ScriptedAccount } from '../../../../dev/accounts/scripted-account'
import { createAdmEntry } from '../../../../dev/chains/adm/adm-entry'
import {
	type TestDeviceOptions,
	createTestDevice
} from '../../../../dev/testing/create-test-device'
import {
	type TestNetwork,
	type TestNetworkOptions,
	createTestNetwork
} from '../../../../dev/testing/create-test-network'
import type { OwnRecord, PaymentMessage } from '../adm-ledger.type'

export const ONE_ADM = 100_000_000n
export const MESSAGE_FEE = 100_000n
/** Long enough for a broadcast, a block and the reads that follow. */
const CONFIRMATION_TIME_MS = 5000
export const TIMEOUT_MS = 5 * 60_000

export function createAdmAccount(
	network: TestNetwork,
	name: string,
	balance = '10'
) {
	return network.createFundedAccount(name, {
		balances: { ADM: balance },
		hasAddressRecords: false
	})
}

/** A logged-in device that has the chat with `partner` open. */
export async function createChatDevice(
	network: TestNetwork,
	account: Pick<ScriptedAccount, 'passphrase'>,
	partner: { address: string },
	overrides?: TestDeviceOptions['overrides']
) {
	const device = await createTestDevice(network, { account, overrides })
	device.dispatch(setAutoLockMinutes(60))
	await device.runThunk(openChat(partner.address))

	const getMessaging = () => device.getSession().messaging
	const getOpenChat = () =>
		selectOpenChat(device.getState(), partner.address)!
	/** Oldest first. */
	const getMessages = () => [...getOpenChat().messages].reverse()
	const getSentFrames = (): ClientFrame[] =>
		device.link.frames
			.filter(frame => frame.sender === 'app')
			.map(frame => JSON.parse(frame.text))

	return Object.assign(device, {
		getMessaging,
		getOpenChat,
		getMessages,
		getSentFrames,
		getTexts: () =>
			getMessages().map(({ content }) =>
				content.kind === 'text' ? content.text : content.kind
			),
		getChat: () => device.getState().chats.chatsByAddress[partner.address],
		getQueries: (method: string) =>
			getSentFrames().filter(
				frame =>
					frame.type === 'query' &&
					frame.coin === 'ADM' &&
					frame.method === method
			),
		sendText: (text: string) =>
			device.runThunk(sendText(partner.address, text)),
		runTransaction: <Result>(
			operation: (transaction: DatabaseTransaction) => Promise<Result>
		) =>
			network.awaitResult(
				device.getSession().context.database.runTransaction(operation)
			),
		async loadAllMessages() {
			while (getOpenChat().olderCursor)
				await device.runThunk(
					loadMoreMessages(partner.address, 'older')
				)
		},
		async reopen() {
			await device.restart()
			await device.runThunk(openChat(partner.address))
		},
		/** `rewriteFrame` returns the frame to deliver, or `null` to lose it. */
		rewriteFrames(
			rewriteFrame: (frame: ClientFrame | RelayFrame) => object | null
		) {
			device.link.interceptFrames(({ text }, deliver) => {
				const frame = rewriteFrame(JSON.parse(text))
				if (frame) deliver(JSON.stringify(frame))
			})
		},
		observeLedger() {
			const observed = {
				payments: [] as PaymentMessage[],
				records: [] as OwnRecord[]
			}
			getMessaging().addLedgerObserver(
				async (_transaction, { payments, records }) => {
					observed.payments.push(...payments)
					observed.records.push(...records)
				}
			)
			return observed
		}
	})
}

export type ChatDevice = Awaited<ReturnType<typeof createChatDevice>>

/** Alice uses the app; Bob acts directly on the chain. Call `network.stop` after the test. */
export async function createChatFixture(
	options: TestNetworkOptions & { balance?: string } = {}
) {
	const network = await createTestNetwork(options)
	const alice = createAdmAccount(network, 'alice', options.balance)
	const bob = createAdmAccount(network, 'bob')
	const device = await createChatDevice(network, alice, bob)
	const chain = network.chains.ADM
	const waitForBlock = () => network.advanceTime(CONFIRMATION_TIME_MS)

	/** Resolves to the transaction id once the message is confirmed. */
	async function receivePayload(
		payload: OutgoingMessagePayload,
		sender = bob
	) {
		const id = sender.sendPayload(alice, payload)
		await waitForBlock()
		return id
	}

	return {
		network,
		chain,
		alice,
		bob,
		device,
		waitForBlock,
		receivePayload,
		receiveText: (text = 'hello', sender = bob) =>
			receivePayload({ kind: 'text', text }, sender),
		/** Mines Bob's `texts` without passing them through the pool. */
		async receiveTexts(texts: string[]): Promise<string[]> {
			const ids = network.seedMessages(
				texts.map(text => ({ sender: bob, recipient: alice, text }))
			)
			await waitForBlock()
			return ids
		},
		/** Mines `transactions` without the node's checks. */
		confirmTransactions: (...transactions: AdmTransaction[]) =>
			chain.confirmEntries(transactions.map(createAdmEntry)),
		countSignedTransactions: () => new Set(chain.receivedBroadcasts).size,
		getDeliveredTexts: () =>
			bob
				.readMessages()
				.map(({ payload }) =>
					payload.kind === 'text' ? payload.text : payload.kind
				)
	}
}

export type ChatFixture = Awaited<ReturnType<typeof createChatFixture>>
