import { createTestDevice } from './create-test-device'
import { type TestNetwork, createTestNetwork } from './create-test-network'

let network: TestNetwork

beforeEach(async () => {
	network = await createTestNetwork({ relayCount: 2 })
})
afterEach(() => network.stop())

it('reads a funded balance through the relay', async () => {
	const account = network.createFundedAccount('alice')
	const device = await createTestDevice(network, { account })

	const balance = await network.awaitResult(
		device.getSession().relay.sendQuery('USDT', 'balance', {
			address: account.getCoinAddress('USDT')
		})
	)

	expect(balance.confirmed).toBe('500000000')
})

it('keeps the account across a restart', async () => {
	const account = network.createEmptyAccount('alice')
	const device = await createTestDevice(network, { account })

	await device.restart()

	expect(device.getSession().context.keys.address).toBe(account.address)
})

it('silences a killed process', async () => {
	const device = await createTestDevice(network, {
		account: network.createEmptyAccount('alice')
	})

	device.kill()
	const frameCount = device.link.frames.length
	await network.advanceTime(60_000)

	expect(device.link.frames).toHaveLength(frameCount)
})

it('reaches the second relay when the first stops', async () => {
	const device = await createTestDevice(network, {
		account: network.createEmptyAccount('alice')
	})

	network.relays[0].stop()
	await network.advanceTime(5000)

	expect(device.getState().connection.relayUrl).toBe(network.relays[1].url)
})
