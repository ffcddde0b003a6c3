import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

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
import { setAutoLockMinutes } from '@/store/settings/settings.slice'

import {
	enterPin,
	pressButton,
	renderApp,
	setUpNetwork
} from '@/test-support/render-app'

let network
setUpNetwork(startedNetwork => (network = startedNetwork))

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
