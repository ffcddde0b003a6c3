import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { createApp } from '@/create-app'

import { TEST_PIN } from '../../dev/development.config'
import { createTestDevice } from '../../dev/testing/create-test-device'
import { createTestNetwork } from '../../dev/testing/create-test-network'

const START_TIME_MS = Date.UTC(2027, 0, 15, 12)

/** Starts a network on Jest's fake timers before each test of the file, and passes it to `onStart`. */
export function setUpNetwork(onStart) {
	let network
	beforeEach(async () => {
		jest.useFakeTimers({ now: START_TIME_MS })
		network = await createTestNetwork({
			advanceTime: durationMs =>
				act(() => jest.advanceTimersByTimeAsync(durationMs))
		})
		onStart(network)
	})
	afterEach(async () => {
		await network.advanceTime(0)
		network.stop()
		jest.useRealTimers()
	})
}

/** Renders the whole app on a new device. `options` are those of `createTestDevice`. */
export async function renderApp(network, options) {
	const device = await createTestDevice(network, options)
	const App = createApp(device.dependencies, device.runtime)
	render(<App />)
	await network.advanceTime(0)
	return device
}

const runDueWork = () => act(() => jest.advanceTimersByTimeAsync(0))

export const findButton = name => screen.findByRole('button', { name })

export const findHeading = name => screen.findByRole('heading', { name })

/** Presses the element and lets the work that needs no time finish. */
export async function pressControl(role, name, state = {}) {
	fireEvent.press(await screen.findByRole(role, { name, ...state }))
	await runDueWork()
}

export const pressButton = name => pressControl('button', name)

export const pressEnabledButton = name =>
	pressControl('button', name, { disabled: false })

export async function fillField(label, text) {
	fireEvent.changeText(screen.getByLabelText(label), text)
	await runDueWork()
}

/** Types `pin` on the visible pad and lets its check finish. */
export async function enterPin(pin = TEST_PIN) {
	for (const digit of pin)
		fireEvent.press(await screen.findByLabelText(digit))
	await runDueWork()
}

/** Waits for the scanner to open and presents a QR code with the content `text`. */
export async function scanCode(network, { standIns: { camera } }, text) {
	await network.waitUntil(camera.isPreviewMounted)
	await act(async () => camera.scanCode(text))
}
