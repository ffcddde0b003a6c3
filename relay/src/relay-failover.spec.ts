import { selectOpenChat } from '@/store/messages/messages.selector'
import { openChat, sendText } from '@/store/messages/messages.thunk'

import { createTestDevice } from '../../dev/testing/create-test-device'
import { createTestNetwork } from '../../dev/testing/create-test-network'

let network
beforeEach(async () => {
	network = await createTestNetwork({ relayCount: 2 })
})
afterEach(() => network.stop())

async function startConversation() {
	const accounts = ['alice', 'bob'].map(name =>
		network.createFundedAccount(name, { balances: { ADM: '1' } })
	)
	const participants = []
	for (const account of accounts) {
		const partnerAddress = accounts.find(other => other !== account).address
		const device = await createTestDevice(network, { account })
		await device.runThunk(openChat(partnerAddress))
		participants.push({
			send: text => device.runThunk(sendText(partnerAddress, text)),
			listMessages: () =>
				selectOpenChat(device.getState(), partnerAddress).messages.map(
					({ content, status }) => `${content.text} ${status}`
				)
		})
	}
	return participants
}

it.each([0, 20, 500, 2000, 5000])(
	'loses and duplicates no message when the relay in use stops %i ms after a send',
	async delayMs => {
		const [alice, bob] = await startConversation()

		await alice.send('a1')
		await alice.send('a2')
		await bob.send('b1')
		await network.advanceTime(delayMs)
		network.relays[0].stop()
		await alice.send('a3')
		await bob.send('b2')
		await network.advanceTime(30_000)

		expect(alice.listMessages().sort()).toEqual(
			['a1', 'a2', 'a3', 'b1', 'b2'].map(text => `${text} confirmed`)
		)
		expect(bob.listMessages()).toEqual(alice.listMessages())
	}
)
