import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import {
	createChatDevice,
	createChatFixture
} from '../test-support/chat-fixture'

const fixture = createFixturePerTest(() => createChatFixture({ relayCount: 2 }))

function setNodeLag(blockCount: number): void {
	for (const nodeNumber of [1, 2, 3] as const)
		fixture.network.chains.getNode('ADM', nodeNumber).setLag(blockCount)
}

async function reconnectDevice(): Promise<void> {
	fixture.device.link.dropSockets()
	await fixture.waitForBlock()
}

describe('a reorganization', () => {
	it('returns a removed message to pending', async () => {
		await fixture.receiveText('hello')

		fixture.chain.reorganizeBlocks(5, { isDiscarding: true })
		await fixture.waitForBlock()

		expect(fixture.device.getMessages()).toMatchObject([
			{ status: 'pending', blockHeight: null }
		])
	})

	it('overwrites the height of a message that is mined again', async () => {
		const { chain, device } = fixture
		const id = await fixture.receiveText('hello')

		chain.reorganizeBlocks(5)
		await fixture.waitForBlock()

		expect(device.getMessages()).toMatchObject([
			{
				status: 'confirmed',
				blockHeight: chain.ledger.findEntry(id).height
			}
		])
	})

	it('is found after a long absence', async () => {
		const { chain, device } = fixture
		await fixture.receiveText('hello')
		device.setOnline(false)
		chain.reorganizeBlocks(5, { isDiscarding: true })
		await fixture.network.advanceTime(100_000)

		device.setOnline(true)
		await fixture.waitForBlock()

		expect(device.getMessages()).toMatchObject([{ status: 'pending' }])
	})
})

describe('a lower height', () => {
	it.each([10, 100])(
		'of a node %d blocks behind leaves newer messages confirmed',
		async lagBlockCount => {
			fixture.chain.mineBlocks(200)
			await fixture.receiveText('hello')
			await reconnectDevice()

			setNodeLag(lagBlockCount + 10)
			await reconnectDevice()

			expect(fixture.device.getMessages()).toMatchObject([
				{ status: 'confirmed' }
			])
		}
	)

	it('does not hide the messages of a chain that restarted', async () => {
		const { alice, bob, chain, device, network } = fixture
		chain.mineBlocks(200)
		await reconnectDevice()
		device.setOnline(false)
		chain.ledger.removeBlocks(200)
		network.seedMessages([
			{ sender: bob, recipient: alice, text: 'on the new chain' }
		])
		chain.mineBlocks(50)

		device.setOnline(true)
		await fixture.waitForBlock()

		expect(device.getTexts()).toEqual(['on the new chain'])
	})
})

describe('a new relay', () => {
	function omitTransactions(relayUrl: string): void {
		fixture.device.link.interceptFrames((frame, deliver) => {
			const parsedFrame = JSON.parse(frame.text)
			if (frame.relayUrl !== relayUrl) return deliver(frame.text)
			if (parsedFrame.value?.transactions)
				parsedFrame.value.transactions = []
			if (parsedFrame.type !== 'tx') deliver(JSON.stringify(parsedFrame))
		})
	}

	async function failOver(): Promise<void> {
		fixture.network.relays[0].stop()
		await fixture.network.advanceTime(10_000)
	}

	it('repairs what the previous one omitted', async () => {
		const { device, network } = fixture
		omitTransactions(network.relays[0].url)
		await fixture.receiveText('omitted')
		await network.advanceTime(3 * 60_000)

		await failOver()

		expect(device.getTexts()).toEqual(['omitted'])
	})

	it('cannot unconfirm a message older than 30 blocks', async () => {
		const { device, network } = fixture
		await fixture.receiveText('final')
		await network.advanceTime(60_000)
		omitTransactions(network.relays[1].url)

		await failOver()

		expect(device.getMessages()).toMatchObject([{ status: 'confirmed' }])
	})

	it('causes no second verification of a stored message', async () => {
		const { alice, bob, network } = fixture
		let verificationCount = 0
		const { crypto } = network.chains
		const device = await createChatDevice(network, alice, bob, {
			crypto: {
				...crypto,
				createSignatureVerifier: publicKey => (message, signature) => {
					verificationCount += 1
					return crypto.createSignatureVerifier(publicKey)(
						message,
						signature
					)
				}
			}
		})
		await fixture.receiveText('hello')

		await failOver()

		expect(device.getState().connection.relayUrl).toBe(
			network.relays[1].url
		)
		expect(verificationCount).toBe(1)
	})
})
