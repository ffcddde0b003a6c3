import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'

import { createControllableValue } from '../../../dev/device/controllable-value'

import { createConnectivity } from './connectivity.adapter'

jest.mock('expo-network', () => ({
	NetworkStateType: { NONE: 'NONE' },
	addNetworkStateListener: jest.fn(),
	getNetworkStateAsync: jest.fn()
}))

const OFFLINE = { type: 'NONE', isConnected: false }
const WIFI = { type: 'WIFI', isConnected: true }
const flushPromises = () => new Promise(setImmediate)
const emitState = state => addNetworkStateListener.mock.lastCall[0](state)

function setUpConnectivity(initialRead) {
	getNetworkStateAsync.mockReturnValue(initialRead)
	const appState = createControllableValue('active')
	return {
		appState,
		connectivity: createConnectivity(appState, { logWarning: jest.fn() })
	}
}

it('reads the initial state', async () => {
	const { connectivity } = setUpConnectivity(Promise.resolve(OFFLINE))
	await flushPromises()

	expect(connectivity.getValue()).toBe(false)
})

it('assumes a connection when the read fails', async () => {
	const { connectivity } = setUpConnectivity(
		Promise.reject(new Error('unavailable'))
	)
	await flushPromises()

	expect(connectivity.getValue()).toBe(true)
})

it('treats a network of unknown type as connected', async () => {
	const { connectivity } = setUpConnectivity(
		Promise.resolve({ type: 'UNKNOWN', isConnected: false })
	)
	await flushPromises()

	expect(connectivity.getValue()).toBe(true)
})

it('prefers an event to an older read', async () => {
	const { connectivity } = setUpConnectivity(Promise.resolve(OFFLINE))
	emitState(WIFI)
	await flushPromises()

	expect(connectivity.getValue()).toBe(true)
})

it('notifies listeners of changes only', () => {
	const { connectivity } = setUpConnectivity(Promise.resolve(WIFI))
	const listener = jest.fn()
	connectivity.subscribe(listener)

	for (const state of [WIFI, OFFLINE, OFFLINE, WIFI]) emitState(state)

	expect(listener.mock.calls).toEqual([[false], [true]])
})

it('reads the state again on return to the foreground', async () => {
	const { appState, connectivity } = setUpConnectivity(
		Promise.resolve(OFFLINE)
	)
	await flushPromises()
	appState.setValue('background')
	getNetworkStateAsync.mockResolvedValue(WIFI)

	appState.setValue('active')
	await flushPromises()

	expect(connectivity.getValue()).toBe(true)
})
