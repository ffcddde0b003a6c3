import { calculateSafetyCode } from '@sealpost/core'
import { fireEvent, screen } from '@testing-library/react-native'

import {
	createContactUri,
	renderChat
} from '@/components/screens/chats/test-support/chat-screens'

import {
	findButton,
	pressButton,
	scanCode,
	setUpNetwork
} from '@/test-support/render-app'

let network
setUpNetwork(startedNetwork => (network = startedNetwork))

async function renderOptions() {
	const chat = await renderChat(network)
	await pressButton('Chat options')
	return chat
}

it('renames the partner', async () => {
	await renderOptions()
	await pressButton(/^Nickname/)
	fireEvent.changeText(await screen.findByLabelText('Nickname'), 'Robert')

	await pressButton('Save')

	expect(await findButton(/Robert/)).toBeOnTheScreen()
})

it('gives a partner marked as an exchanger the Swap entry', async () => {
	await renderOptions()
	await pressButton(/^Account type/)

	fireEvent.press(await screen.findByRole('radio', { name: /^Exchanger/ }))
	await pressButton('Back')

	expect(await findButton(/Swap/)).toBeOnTheScreen()
})

it('shows the safety code of both keys', async () => {
	const { alice, bob } = await renderOptions()

	await pressButton(/^Verify key/)

	expect(await screen.findByTestId('safety-code')).toHaveTextContent(
		calculateSafetyCode(alice.publicKey, bob.publicKey).join('')
	)
})

it("marks the partner as verified after a scan of the partner's key", async () => {
	const { device, bob } = await renderOptions()
	await pressButton(/^Verify key/)
	await screen.findByTestId('safety-code')
	await pressButton('Scan their code')

	await scanCode(network, device, createContactUri(bob))

	expect(await screen.findByText('You verified this key')).toBeOnTheScreen()
})

it('warns after a scan of another key', async () => {
	const { device } = await renderOptions()
	await pressButton(/^Verify key/)
	await screen.findByTestId('safety-code')
	await pressButton('Scan their code')

	await scanCode(
		network,
		device,
		createContactUri(network.createEmptyAccount('mallory'))
	)

	expect(await screen.findByText('The keys don’t match')).toBeOnTheScreen()
	expect(screen.queryByText('You verified this key')).toBeNull()
})
