import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import * as chatRowLayout from '@/components/screens/chats/ChatRowLayout'
import {
	findMessage,
	openMessageActions,
	renderChat,
	sendMessage,
	typeMessage
} from '@/components/screens/chats/test-support/chat-screens'

import { selectUnreadTotal } from '@/store/chats/chats.selector'

import { pressButton, setUpNetwork } from '@/test-support/render-app'

import * as messageFrame from './message/MessageFrame'

const ETH_FUNDING = { balances: { ADM: '10', ETH: '1' } }
const TENTH_OF_ETH = 10n ** 17n

let network
setUpNetwork(startedNetwork => (network = startedNetwork))
afterEach(() => jest.restoreAllMocks())

describe('message actions', () => {
	it('sends a reply that quotes the message', async () => {
		const { bob, messageIds } = await renderChat(network)
		await openMessageActions(/Hi Alice/)
		await pressButton('Reply')
		await screen.findByText('Reply to Bob')

		await sendMessage('Hi Bob')

		expect(await findMessage(/Hi Bob.*Confirmed/)).toHaveTextContent(
			/Hi Alice/
		)
		expect(bob.readMessages()[0].payload.replyToId).toBe(messageIds[0])
	})

	it('shows the fee before it sends a reaction', async () => {
		await renderChat(network)
		await openMessageActions(/Hi Alice/)
		expect(
			await screen.findByText(/reaction costs 0.001 ADM/)
		).toBeOnTheScreen()

		await pressButton('React with 👍')

		expect(
			await screen.findByRole('button', { name: 'You: 👍, Confirmed' })
		).toBeOnTheScreen()
	})

	it('copies the text as it was written', async () => {
		const { device } = await renderChat(network, ['a **bold** plan'])
		await openMessageActions(/a bold plan/)

		await pressButton('Copy')

		await screen.findByText('Copied')
		expect(device.standIns.clipboard.text).toBe('a **bold** plan')
	})

	it('shows the id and the verified signature in the details', async () => {
		const { messageIds } = await renderChat(network)
		await openMessageActions(/Hi Alice/)

		await pressButton('Details')

		expect(await screen.findByText(messageIds[0])).toBeOnTheScreen()
		expect(screen.getByText('Signature verified')).toBeOnTheScreen()
	})

	it('opens a link only after a confirmation', async () => {
		const { device } = await renderChat(network, [
			'See [this](https://example.org/a)'
		])
		const { openedUrls } = device.standIns.links

		fireEvent.press(await screen.findByRole('link'))
		await screen.findByText('Open this link?')
		expect(openedUrls).toEqual([])
		await pressButton('Open link')

		expect(openedUrls).toEqual(['https://example.org/a'])
	})
})

describe('unread messages', () => {
	it('stay unread in the background until the app returns', async () => {
		const { device, alice, bob } = await renderChat(network)
		await act(async () => device.standIns.appState.setValue('inactive'))

		bob.sendText(alice, 'Are you there?')
		await network.advanceTime(3000)
		expect(selectUnreadTotal(device.getState())).toBe(1)
		await act(async () => device.standIns.appState.setValue('active'))

		await waitFor(() =>
			expect(selectUnreadTotal(device.getState())).toBe(0)
		)
	})

	it('stay unread while another screen covers the chat', async () => {
		const { device, alice, bob } = await renderChat(network)
		await pressButton('Chat options')

		bob.sendText(alice, 'Are you there?')
		await network.advanceTime(3000)

		expect(selectUnreadTotal(device.getState())).toBe(1)
	})
})

describe('transfer cards', () => {
	it('read "Incoming" with progress until the threshold, then "You received"', async () => {
		const { alice, bob } = await renderChat(network, undefined, ETH_FUNDING)
		network.chains.ETH.pauseMining()
		bob.sendChatTransfer(alice, { coin: 'ETH', amount: TENTH_OF_ETH })

		network.chains.ETH.mineBlocks(7)
		expect(
			await findMessage(/^Incoming 0.1 ETH, Pending · 7 of 12/)
		).toBeOnTheScreen()
		network.chains.ETH.mineBlocks(5)

		expect(
			await findMessage(/^You received 0.1 ETH, Confirmed/)
		).toBeOnTheScreen()
	})

	it('name the amount on the chain when a claim differs', async () => {
		const { alice, bob } = await renderChat(network, undefined, ETH_FUNDING)
		const hash = bob.sendCoins({
			coin: 'ETH',
			recipient: alice.getCoinAddress('ETH'),
			amount: TENTH_OF_ETH
		})

		bob.sendPayload(alice, {
			kind: 'transfer_claim',
			coin: 'ETH',
			amount: String(10n * TENTH_OF_ETH),
			hash,
			comment: ''
		})

		expect(
			await findMessage(
				/^Claimed 1 ETH, Does not match, The blockchain shows 0.1 ETH/
			)
		).toBeOnTheScreen()
	})

	it('open the transfer details on a tap', async () => {
		const { alice, bob } = await renderChat(network)
		bob.sendChatTransfer(alice, { coin: 'ADM', amount: 100_000_000n })

		fireEvent.press(await findMessage(/^You received 1 ADM/))

		expect(await screen.findByText('Transaction ID')).toBeOnTheScreen()
	})
})

describe('rendering cost', () => {
	/** Returns the spies of the components that every message row and chat row renders. */
	async function renderObservedChat() {
		const renderMessage = jest.spyOn(messageFrame, 'default')
		const renderChatRow = jest.spyOn(chatRowLayout, 'default')
		const chat = await renderChat(network, ['one', 'two', 'three'])
		await network.advanceTime(3000)
		expect(renderMessage).toHaveBeenCalled()
		expect(renderChatRow).toHaveBeenCalled()
		jest.clearAllMocks()
		return { ...chat, renderMessage, renderChatRow }
	}

	const collectValues = (spy, selectValue) => [
		...new Set(spy.mock.calls.map(([props]) => selectValue(props)))
	]

	it('a keystroke renders no message and no other chat', async () => {
		const { bob, renderMessage, renderChatRow } = await renderObservedChat()

		for (const text of ['h', 'he', 'hey']) {
			await typeMessage(text)
			await network.advanceTime(1000)
		}

		expect(renderMessage).not.toHaveBeenCalled()
		expect(
			renderChatRow.mock.calls.filter(
				([{ address }]) => address !== bob.address
			)
		).toEqual([])
	})

	it('a new message renders only itself and its chat', async () => {
		const { alice, bob, renderMessage, renderChatRow } =
			await renderObservedChat()

		bob.sendText(alice, 'four')
		await network.advanceTime(5000)

		expect(
			collectValues(renderMessage, ({ message }) => message.content.text)
		).toEqual(['four'])
		expect(collectValues(renderChatRow, ({ address }) => address)).toEqual([
			bob.address
		])
	})
})
