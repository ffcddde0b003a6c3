import { formatPaymentUri } from '@sealpost/core'
import {
	fireEvent,
	fireEventAsync,
	screen
} from '@testing-library/react-native'

import { pressButton, renderApp } from '@/test-support/render-app'

export const ADM_ONLY = { balances: { ADM: '10' }, hasAddressRecords: false }

/** Renders Alice's chat list. She has named Bob, and he has sent `texts`. */
export async function renderChatList(
	network,
	texts = ['Hi Alice'],
	funding = ADM_ONLY
) {
	const alice = network.createFundedAccount('alice', funding)
	const bob = network.createFundedAccount('bob', funding)
	alice.writeContactList({ [bob.address]: 'Bob' })
	network.chains.ADM.mineBlocks()
	const messageIds = network.seedMessages(
		texts.map(text => ({ sender: bob, recipient: alice, text }))
	)
	const device = await renderApp(network, { account: alice })
	await screen.findByRole('button', { name: /^Bob/ })
	return { device, alice, bob, messageIds }
}

export async function renderChat(...parameters) {
	const chat = await renderChatList(...parameters)
	await pressButton(/^Bob/)
	await screen.findByTestId('message-list')
	return chat
}

/** A bubble or a transfer card. Its accessible name includes its status. */
export const findMessage = name => screen.findByRole('article', { name })

export const getComposer = () => screen.getByLabelText('Message')

export const typeMessage = text =>
	fireEventAsync.changeText(getComposer(), text)

export async function sendMessage(text) {
	await typeMessage(text)
	await pressButton('Send message')
}

export async function openMessageActions(name) {
	fireEvent(await findMessage(name), 'longPress')
}

export const createContactUri = ({ address, publicKey }, fields = {}) =>
	formatPaymentUri({
		coin: 'ADM',
		address,
		publicKey: Buffer.from(publicKey).toString('hex'),
		...fields
	})
