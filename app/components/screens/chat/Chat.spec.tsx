import {
	act,
	fireEvent,
	screen,
	waitFor,
	within
} from '@testing-library/react-native'

import * as chatRowLayout from '@/components/screens/chats/ChatRowLayout'
import {
	ADM_ONLY,
	findMessage,
	getComposer,
	openMessageActions,
	renderChat,
	sendMessage,
	typeMessage
} from '@/components/screens/chats/test-support/chat-screens'

import { lockAccount } from '@/store/account/account.thunk'
import { selectUnreadTotal } from '@/store/chats/chats.selector'
import { setAutoLockMinutes } from '@/store/settings/settings.slice'

import {
	enterPin,
	pressButton,
	renderApp,
	setUpNetwork
} from '@/test-support/render-app'

import vectors from '../../../../core/fixtures/adamant.json'
import { createAdmEntry } from '../../../../dev/chains/adm/adm-entry'

import * as messageFrame from './message/MessageFrame'

const ETH_FUNDING = { balances: { ADM: '10', ETH: '1' } }
const TENTH_OF_ETH = 10n ** 17n

let network
setUpNetwork(startedNetwork => (network = startedNetwork))
afterEach(() => jest.restoreAllMocks())

const readPayloads = account =>
	account.readMessages().map(({ payload }) => payload)

async function renderAssistantChat(
	account = network.createFundedAccount('alice', ADM_ONLY)
) {
	const device = await renderApp(network, { account })
	await pressButton(/^AI assistant/)
	await screen.findByText(/its operator can read this chat/)
	return device
}

describe('sending', () => {
	it('shows a message as pending, then as confirmed', async () => {
		await renderChat(network)

		await sendMessage('hello')

		expect(await findMessage(/^You: hello, .*Pending$/)).toBeOnTheScreen()
		expect(await findMessage(/^You: hello, .*Confirmed$/)).toBeOnTheScreen()
		expect(getComposer()).toHaveDisplayValue('')
	})

	it('sends once on a double tap', async () => {
		const { bob } = await renderChat(network)
		await typeMessage('hello')
		const sendButton = screen.getByRole('button', { name: 'Send message' })

		fireEvent.press(sendButton)
		fireEvent.press(sendButton)

		await findMessage(/hello.*Confirmed/)
		expect(screen.getAllByRole('article', { name: /hello/ })).toHaveLength(
			1
		)
		expect(readPayloads(bob)).toHaveLength(1)
	})

	it('queues a message offline and disables transfers', async () => {
		const { device } = await renderChat(network)
		await act(async () => device.setOnline(false))

		await sendMessage('hello')

		expect(await findMessage(/hello.*Queued/)).toBeOnTheScreen()
		expect(
			screen.getByRole('button', { name: 'Send transfer' })
		).toBeDisabled()
	})

	it('deletes a queued message', async () => {
		const { device } = await renderChat(network)
		await act(async () => device.setOnline(false))
		await sendMessage('oops')
		await openMessageActions(/oops/)

		await pressButton('Delete')

		await findMessage(/Hi Alice/)
		await waitFor(() => expect(screen.queryByText('oops')).toBeNull())
	})

	it('sends a rejected message again on Retry', async () => {
		await renderChat(network)
		network.chains.ADM.setBroadcastBehavior('reject')
		await sendMessage('hello')
		await findMessage(/hello.*Not sent/)
		network.chains.ADM.setBroadcastBehavior('accept')

		await pressButton('Retry')

		expect(await findMessage(/hello.*Confirmed/)).toBeOnTheScreen()
	})
})

describe('composer', () => {
	it('blocks sending at a zero balance and keeps the draft', async () => {
		await renderAssistantChat(network.createEmptyAccount('newcomer'))

		await sendMessage('hello')
		await network.advanceTime(1000)

		expect(
			screen.getByText(
				'You need a small balance of the network coin to send messages'
			)
		).toBeOnTheScreen()
		expect(getComposer()).toHaveDisplayValue('hello')
		expect(screen.queryByRole('article')).toBeNull()
	})

	it('counts code points from 900', async () => {
		await renderChat(network)

		await typeMessage('🙂'.repeat(899))
		expect(screen.queryByText(/\/ 1,000/)).toBeNull()
		await typeMessage('🙂'.repeat(900))

		expect(screen.getByText('900 / 1,000')).toBeOnTheScreen()
	})

	it('refuses 1,001 code points without truncating them', async () => {
		await renderChat(network)

		await typeMessage('a'.repeat(1001))

		expect(screen.getByText(/at most 1,000 characters/)).toBeOnTheScreen()
		expect(
			screen.getByRole('button', { name: 'Send message' })
		).toBeDisabled()
		expect(getComposer()).toHaveDisplayValue('a'.repeat(1001))
	})

	it('shows the higher fee of a long message', async () => {
		await renderChat(network)

		await typeMessage('a'.repeat(800))

		expect(screen.getByText('Fee 0.002 ADM')).toBeOnTheScreen()
	})

	it("refuses the account's passphrase", async () => {
		const { alice } = await renderChat(network)

		await sendMessage(`my words: ${alice.passphrase}`)

		expect(
			await screen.findByText('This message contains your passphrase')
		).toBeOnTheScreen()
		expect(network.chains.ADM.receivedBroadcasts).toEqual([])
	})

	it('keeps the draft and its reply across a lock', async () => {
		const { device } = await renderChat(network)
		await openMessageActions(/Hi Alice/)
		await pressButton('Reply')
		await screen.findByText('Reply to Bob')
		await typeMessage('half a thou')

		await act(async () => device.dispatch(lockAccount()))
		await enterPin()

		expect(await screen.findByDisplayValue('half a thou')).toBeOnTheScreen()
		expect(screen.getByText('Reply to Bob')).toBeOnTheScreen()
	})

	it('postpones the auto-lock while the user types', async () => {
		const { device } = await renderChat(network)
		await act(async () => device.dispatch(setAutoLockMinutes(1)))

		for (const text of ['a', 'ab']) {
			await typeMessage(text)
			await network.advanceTime(40_000)
		}

		expect(getComposer()).toHaveDisplayValue('ab')
	})
})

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
		expect(readPayloads(bob)[0].replyToId).toBe(messageIds[0])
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

describe('bots', () => {
	it('fill in the older of two commands after "/" and up twice', async () => {
		network.startBots()
		await renderAssistantChat()
		for (const command of ['/help', '/height']) {
			await sendMessage(command)
			await findMessage(new RegExp(`^You: ${command}`))
		}

		await typeMessage('/')
		await pressButton('Older command')
		await pressButton('Older command')

		expect(getComposer()).toHaveDisplayValue('/help')
	})

	it('are the only partners with a command bar', async () => {
		await renderChat(network)

		await typeMessage('/')

		expect(
			screen.queryByRole('button', { name: 'Older command' })
		).toBeNull()
	})

	it('get a hint after a minute without an answer', async () => {
		network.createFundedAccount('assistant', ADM_ONLY)
		await renderAssistantChat()
		await sendMessage('hello')
		await findMessage(/hello.*Confirmed/)
		expect(screen.queryByText(/No answer yet/)).toBeNull()

		await network.advanceTime(60_000)

		expect(screen.getByText(/No answer yet/)).toBeOnTheScreen()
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

describe('messages of the official apps', () => {
	const BUBBLE = 'message'
	const CARD = 'transfer-card'
	/** By vector name: the row's kind and its text. Any other vector is a bubble with its plaintext. */
	const EXPECTED_ROWS = {
		whitespace_and_quotes: [BUBBLE, /line 1\s+"line 2"/],
		adm_transfer_with_comment: [CARD, /0\.5 ADM.*for lunch/],
		adm_transfer_empty_comment: [CARD, /0\.5 ADM/],
		rich_transfer_eth: [CARD, /0\.002 ETH.*thanks/],
		rich_transfer_btc: [CARD, /0\.00015 BTC/],
		rich_transfer_usdt: [CARD, /25\.5 USDT.*долг/],
		reply: [BUBBLE, /hello.*hi there/],
		reply_with_coin_transfer: [CARD, /hello.*10 DOGE/],
		reply_with_adm_transfer: [CARD, /hello.*0\.1 ADM.*here you are/],
		attachment: [BUBBLE, /photo\.png20 KB.*doesn’t download attachments/]
	}
	const VECTORS_WITHOUT_ROW = ['reaction', 'reaction_removed', 'signal']
	const getVector = name =>
		vectors.messages.find(vector => vector.name === name)

	/** Confirms the vectors, one per block, and opens the newest chat of the account `sender`. */
	async function renderVectors(names) {
		for (const name of names) {
			const entry = createAdmEntry(getVector(name).transaction)
			network.chains.ADM.ledger.creditBalance(
				entry.senderId,
				BigInt(entry.fee + entry.amount)
			)
			network.chains.ADM.confirmEntries([entry])
		}
		for (const { address, publicKey } of vectors.accounts.slice(0, 2))
			network.chains.ADM.sharePublicKey({
				address,
				publicKey: Buffer.from(publicKey, 'hex')
			})
		await renderApp(network, { account: vectors.accounts[0] })
		await pressButton(/^U\d+…/)
		await screen.findByTestId('message-list')
	}

	it.each(
		vectors.messages.filter(
			({ name }) => !VECTORS_WITHOUT_ROW.includes(name)
		)
	)('renders $name as its kind', async ({ name, plaintext }) => {
		const [testId, text] = EXPECTED_ROWS[name] ?? [BUBBLE, plaintext]

		await renderVectors(name.startsWith('reply') ? ['ascii', name] : [name])

		const [newestRow] = await screen.findAllByTestId(testId)
		expect(newestRow).toHaveTextContent(text, { exact: false })
	})

	it('renders a reaction below its message', async () => {
		await renderVectors(['ascii', 'reaction'])

		expect(
			within(screen.getByTestId('message-list')).getByText('👍')
		).toBeOnTheScreen()
		expect(screen.getAllByRole('article')).toHaveLength(1)
	})

	it.each([
		['a removed reaction', ['reaction', 'reaction_removed']],
		['a signal', ['signal']]
	])('renders nothing for %s', async (_, names) => {
		await renderVectors(['ascii', ...names])

		expect(screen.queryByText('👍')).toBeNull()
		expect(screen.getAllByRole('article')).toHaveLength(1)
	})
})
