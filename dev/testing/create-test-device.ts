import type { AppDependencies } from '@/types/dependencies.type'

import type { Session } from '@/services/session/session-manager'

import type { AppRuntime } from '@/store/create-runtime'
import type { RootState } from '@/store/root.reducer'
import type { AppDispatch, AppThunk } from '@/store/thunk'

import type { AccountIdentity } from '../accounts/account-identity'
import { TEST_PIN, createDevelopmentConfiguration } from '../development.config'
import { createControllableValue } from '../device/controllable-value'

import { launchAppProcess } from './app-process'
import {
	type DeviceStandIns,
	createDeviceStandIns
} from './create-device-stand-ins'
import type { TestNetwork } from './create-test-network'
import { type DeviceLink, createDeviceLink } from './device-link'

/** redux-persist writes one slice per timer tick. */
const PERSISTENCE_DELAY_MS = 100

export interface TestDeviceOptions {
	/** Logs in with `TEST_PIN` and waits for the connection. Without it, the runtime is created but not started. */
	account?: Pick<AccountIdentity, 'passphrase'>
	overrides?: Partial<DeviceStandIns>
}

/** The app without React on one device. `dependencies` and `runtime` belong to the current process. */
export interface TestDevice {
	standIns: DeviceStandIns
	link: DeviceLink
	readonly dependencies: AppDependencies
	readonly runtime: AppRuntime
	getState(): RootState
	getSession(): Session
	dispatch: AppDispatch
	/** Dispatches `thunk` and advances time until it settles. */
	runThunk<Result>(thunk: AppThunk<Result>): Promise<Awaited<Result>>
	/** Starts the runtime and logs in; it does not wait for the connection. */
	logIn(account: Pick<AccountIdentity, 'passphrase'>): Promise<void>
	lock(): Promise<void>
	unlock(): Promise<void>
	waitUntilConnected(): Promise<void>
	setOnline(isOnline: boolean): void
	/** Ends the process at once and creates a new one, not yet started, over the same storage. */
	kill(): void
	/** Lets the state persist, kills the process, starts a new one and unlocks it. */
	restart(): Promise<void>
}

export async function createTestDevice(
	network: TestNetwork,
	options: TestDeviceOptions = {}
): Promise<TestDevice> {
	const connectivity =
		options.overrides?.connectivity ?? createControllableValue(true)
	const link = createDeviceLink(network.relays, connectivity)
	const standIns = await createDeviceStandIns({
		configuration: createDevelopmentConfiguration(
			network.relays.map(({ url }) => url)
		),
		crypto: network.chains.crypto,
		createSocket: link.createSocket,
		fetch: link.fetch,
		connectivity,
		...options.overrides
	})
	let appProcess = launchAppProcess(standIns)
	const getAccountService = () => appProcess.runtime.services.account

	function endProcess(): void {
		appProcess.kill()
		link.dropSockets()
		standIns.databaseStorage.abortConnection()
	}

	const device: TestDevice = {
		standIns,
		link,
		get dependencies() {
			return appProcess.dependencies
		},
		get runtime() {
			return appProcess.runtime
		},
		getState: () => device.runtime.store.getState(),
		getSession: () => device.runtime.services.sessions.getSession(),
		dispatch: (action: Parameters<AppDispatch>[0]) =>
			device.runtime.store.dispatch(action),
		runThunk: thunk =>
			network.awaitResult(Promise.resolve(device.dispatch(thunk))),
		async logIn({ passphrase }) {
			await network.awaitResult(device.runtime.start())
			getAccountService().beginLogIn(passphrase)
			await network.awaitResult(
				getAccountService().completeOnboarding(TEST_PIN)
			)
		},
		lock: () => network.awaitResult(getAccountService().lockAccount()),
		unlock: () =>
			network.awaitResult(getAccountService().unlockWithPin(TEST_PIN)),
		async waitUntilConnected() {
			await network.waitUntil(
				() => device.getState().connection.activeNodeUrls.ADM
			)
		},
		setOnline: connectivity.setValue,
		kill() {
			endProcess()
			appProcess = launchAppProcess(standIns)
		},
		async restart() {
			await network.advanceTime(PERSISTENCE_DELAY_MS)
			device.kill()
			await network.awaitResult(device.runtime.start())
			await device.unlock()
		}
	}

	network.addCleanup(endProcess)
	if (options.account) {
		await device.logIn(options.account)
		await device.waitUntilConnected()
	}
	return device
}
