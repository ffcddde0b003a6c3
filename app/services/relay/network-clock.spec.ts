import {
	NETWORK_TIME_MS,
	createConnectedClient
} from './test-support/create-scripted-client'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('extrapolates the time of the last pong', async () => {
	const { client } = createConnectedClient()

	jest.advanceTimersByTime(7000)

	await expect(client.getNetworkTimeMs()).resolves.toBe(
		NETWORK_TIME_MS + 7000
	)
})

it('asks the relay again after the device slept', async () => {
	const { client, socket, clock } = createConnectedClient()
	clock.simulateSleep(3_600_000)

	const networkTime = client.getNetworkTimeMs()
	socket.receiveFrame({
		type: 'pong',
		networkTimeMs: NETWORK_TIME_MS + 3_600_000
	})

	await expect(networkTime).resolves.toBe(NETWORK_TIME_MS + 3_600_000)
})

it('rejects instead of using the device clock when the relay has no time', async () => {
	const { client, socket, clock } = createConnectedClient()
	clock.simulateSleep(3_600_000)

	const networkTime = client.getNetworkTimeMs()
	socket.receiveFrame({ type: 'pong', networkTimeMs: null })

	await expect(networkTime).rejects.toMatchObject({ code: 'no_node' })
})
