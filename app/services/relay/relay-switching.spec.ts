import type { ClientFrame, RelayFrame } from '@sealpost/core'

import {
	type ChatFixture,
	ONE_ADM,
	createChatFixture
} from '@/services/messaging/test-support/chat-fixture'
import {
	isConfirmed,
	logInUser,
	toAddress
} from '@/services/transfers/test-support/wallet-user'

import { addRelay } from '@/store/nodes/nodes.slice'

import type { TestDevice } from '../../../dev/testing/create-test-device'

const FIRST_RELAY_URL = 'wss://relay-1.test'
const SECOND_RELAY_URL = 'wss://relay-2.test'
const MINUTE_MS = 60_000

let fixture: ChatFixture

afterEach(() => fixture.network.stop())

const getRelayUrl = () => fixture.device.getState().connection.relayUrl

/** The first relay acknowledges each broadcast, but no node keeps it. */
function dropBroadcastsOfFirstRelay(device: TestDevice): void {
	device.link.interceptFrames(({ relayUrl, text }, deliver) => {
		const frame: ClientFrame | RelayFrame = JSON.parse(text)
		if (frame.type === 'broadcast')
			for (const network of ['ADM', 'BTC'] as const)
				fixture.network.chains[network].setBroadcastBehavior(
					relayUrl === FIRST_RELAY_URL ? 'drop' : 'accept'
				)
		deliver(text)
	})
}

/** The relay URL of each connection from now on, or `null` for a disconnection. */
function recordConnections(): (string | null)[] {
	const relayUrls: (string | null)[] = []
	let previousUrl = getRelayUrl()
	fixture.device.runtime.store.subscribe(() => {
		if (getRelayUrl() !== previousUrl) relayUrls.push(getRelayUrl())
		previousUrl = getRelayUrl()
	})
	return relayUrls
}

describe('with two relays', () => {
	beforeEach(async () => {
		fixture = await createChatFixture({ relayCount: 2 })
	})

	it('delivers the same signed message through the next relay when the first drops it', async () => {
		const { countSignedTransactions, device, network } = fixture
		dropBroadcastsOfFirstRelay(device)

		await device.sendText('hello')
		await network.advanceTime(10_000)

		expect(fixture.getDeliveredTexts()).toEqual(['hello'])
		expect(countSignedTransactions()).toBe(1)
	})

	it('delivers the same ADM transfer through the next relay when the first only shows it in a pool', async () => {
		const { bob, chain, countSignedTransactions, device, network } = fixture
		chain.setBroadcastBehavior('stall', 1)
		await device.runTransaction(transaction =>
			device.getMessaging().enqueueAdmTransfer(transaction, {
				recipientAddress: bob.address,
				amount: ONE_ADM,
				comment: null
			})
		)
		await network.advanceTime(30_000)

		chain.discardPool()
		await network.advanceTime(MINUTE_MS)

		expect(device.getMessages()).toMatchObject([{ status: 'confirmed' }])
		expect(countSignedTransactions()).toBe(1)
	})

	it('delivers a BTC transfer through the next relay when the first drops it', async () => {
		const { bob, network } = fixture
		const carol = await logInUser(
			network,
			network.createFundedAccount('carol', { balances: { BTC: '1' } })
		)
		dropBroadcastsOfFirstRelay(carol.device)

		const { getTransfer } = await carol.send({
			coin: 'BTC',
			recipient: toAddress(bob, 'BTC'),
			amountText: '0.5'
		})
		await network.advanceTime(30_000)

		expect(isConfirmed(getTransfer())).toBe(true)
	})

	it('leaves a relay that rejects a message', async () => {
		const { chain, device, network } = fixture
		chain.setBroadcastBehavior('reject', 1)

		await device.sendText('hello')
		await network.advanceTime(5000)

		expect(getRelayUrl()).toBe(SECOND_RELAY_URL)
	})

	it('leaves a relay whose ADM height stops advancing', async () => {
		const { device, network } = fixture
		device.link.interceptFrames(({ relayUrl, text }, deliver) => {
			const frame: RelayFrame = JSON.parse(text)
			const isFrozen =
				relayUrl === FIRST_RELAY_URL && frame.type === 'block'
			if (!isFrozen) deliver(text)
		})

		await network.advanceTime(80_000)

		expect(getRelayUrl()).toBe(SECOND_RELAY_URL)
	})

	it('stays on a relay that delivers a message', async () => {
		const connections = recordConnections()

		await fixture.device.sendText('hello')
		await fixture.network.advanceTime(2 * MINUTE_MS)

		expect(connections).toEqual([])
	})

	it('stays on a relay whose pushes of a confirmed message are lost', async () => {
		const { device, network } = fixture
		const connections = recordConnections()
		device.rewriteFrames(frame => (frame.type === 'tx' ? null : frame))

		await device.sendText('hello')
		await network.advanceTime(2 * MINUTE_MS)

		expect(connections).toEqual([])
	})

	it('stays on a relay whose node misses a message in one lookup', async () => {
		const { device, network } = fixture
		const connections = recordConnections()
		let lookupId: string | number | undefined
		device.rewriteFrames(frame => {
			if (frame.type === 'query' && frame.method === 'transaction')
				lookupId ??= frame.requestId
			if (frame.type === 'result' && frame.requestId === lookupId)
				return { ...frame, value: { transaction: null } }
			return frame.type === 'tx' ? null : frame
		})

		await device.sendText('hello')
		await network.advanceTime(2 * MINUTE_MS)

		expect(connections).toEqual([])
	})

	it('changes the relay once in 10 minutes while the whole network is stalled', async () => {
		const { chain, device, network } = fixture
		const connections = recordConnections()
		chain.pauseMining()

		await device.sendText('hello')
		await network.advanceTime(10 * MINUTE_MS)

		expect(connections).toEqual([null, SECOND_RELAY_URL])
	})

	it('does not return to the faulty relay after an unlock', async () => {
		const { device, network } = fixture
		dropBroadcastsOfFirstRelay(device)
		await device.sendText('hello')
		await network.advanceTime(10_000)

		await device.lock()
		await device.unlock()
		await device.waitUntilConnected()

		expect(getRelayUrl()).toBe(SECOND_RELAY_URL)
	})

	it('returns to the first relay when the user edits the list', async () => {
		const { device, network } = fixture
		dropBroadcastsOfFirstRelay(device)
		await device.sendText('hello')
		await network.advanceTime(10_000)

		device.dispatch(addRelay('wss://unreachable.test'))
		await network.advanceTime(1000)

		expect(getRelayUrl()).toBe(FIRST_RELAY_URL)
	})
})

it('keeps the connection to the only relay while the network is stalled', async () => {
	fixture = await createChatFixture()
	const connections = recordConnections()
	fixture.chain.pauseMining()

	await fixture.device.sendText('hello')
	await fixture.network.advanceTime(3 * MINUTE_MS)

	expect(connections).toEqual([])
})
