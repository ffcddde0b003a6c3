import { openChat, sendText } from '@/store/messages/messages.thunk'
import { addRelay } from '@/store/nodes/nodes.slice'

import { createFundedAccount } from '../../dev/accounts/fund-account'
import { createStandInChains } from '../../dev/chains/create-stand-in-chains'
import { waitUntil } from '../../dev/live/test-support/create-live-network'
import { startLiveDevice } from '../../dev/live/test-support/start-live-device'
import { forkRelay } from '../../dev/testing/fork-relay'
import { createSeededRandomSource } from '../../dev/testing/seeded-random'
import { createTestCryptoProvider } from '../../dev/testing/test-crypto'

const devices = []
let chains
let relays

beforeEach(() => {
	chains = createStandInChains({
		crypto: createTestCryptoProvider(createSeededRandomSource('failover')),
		chainOptions: {
			ADM: { confirmationDelayMs: 500, blockIntervalMs: 500 }
		}
	})
	chains.ADM.resumeMining()
	relays = [1, 2].map(nodeNumber =>
		forkRelay(chains.getNode('ADM', nodeNumber).adapter)
	)
})

afterEach(async () => {
	chains.pauseMining()
	await Promise.all(relays.map(relay => relay.kill()))
	await Promise.all(devices.splice(0).map(device => device.stop()))
})

/** A device that knows both relays and is connected to the first. */
async function startParticipant(account, partner) {
	const [firstUrl, secondUrl] = await Promise.all(
		relays.map(({ url }) => url)
	)
	const device = await startLiveDevice({ relayUrls: [secondUrl], account })
	devices.push(device)
	// An added relay is preferred to the configured one.
	device.dispatch(addRelay(firstUrl))
	await waitUntil(() => device.getState().connection.relayUrl === firstUrl)
	await device.dispatch(openChat(partner.address))
	return {
		sendText: text => device.dispatch(sendText(partner.address, text)),
		listConfirmedTexts: () =>
			device
				.listMessages(partner.address)
				.filter(({ status }) => status === 'confirmed')
				.map(({ content }) => content.text),
		hasUnconfirmedMessage: () =>
			device
				.listMessages(partner.address)
				.some(({ status }) => status !== 'confirmed')
	}
}

it('loses and duplicates no message when the relay process in use is killed', async () => {
	const accounts = ['alice', 'bob'].map(name =>
		createFundedAccount(chains, name, {
			balances: { ADM: '1' },
			hasAddressRecords: false
		})
	)
	const alice = await startParticipant(accounts[0], accounts[1])
	const bob = await startParticipant(accounts[1], accounts[0])
	const expectedTexts = ['a1', 'a2', 'a3', 'b1', 'b2']

	await Promise.all([alice.sendText('a1'), bob.sendText('b1')])
	await alice.sendText('a2')
	await waitUntil(() => chains.ADM.receivedBroadcasts.length > 0)
	await relays[0].kill()
	await Promise.all([alice.sendText('a3'), bob.sendText('b2')])
	await waitUntil(() =>
		[alice, bob].every(
			participant =>
				participant.listConfirmedTexts().length >=
					expectedTexts.length && !participant.hasUnconfirmedMessage()
		)
	)

	expect(alice.listConfirmedTexts().sort()).toEqual(expectedTexts)
	expect(bob.listConfirmedTexts()).toEqual(alice.listConfirmedTexts())
	expect(new Set(chains.ADM.receivedBroadcasts).size).toBe(
		expectedTexts.length
	)
})
