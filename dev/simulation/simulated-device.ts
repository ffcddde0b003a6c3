import type { Session } from '@/services/session/session-manager'

import type { AppRuntime } from '@/store/create-runtime'

import { TEST_PIN } from '../development.config'
import {
	type MemoryStorage,
	createMemoryStorage
} from '../device/memory-storage'
import { createSqlJsDatabaseStorage } from '../device/sql-js-database'
import {
	type TestDevice,
	createTestDevice
} from '../testing/create-test-device'
import type { TestNetwork } from '../testing/create-test-network'
import type { FrameInterceptor } from '../testing/device-link'

import type { InitialState, User } from './create-initial-state'
import {
	type OperationCountdown,
	countStatements,
	createOperationCountdown
} from './operation-countdown'

export interface SimulatedDevice {
	name: string
	user: User
	app: TestDevice
	countdown: OperationCountdown
	/** A frame passes through all of them, in order of insertion. */
	interceptors: Set<FrameInterceptor>
	/** Set when a frame is lost on a socket that stays open. */
	hasLostFrames: boolean
	/** `undefined` while the app is locked or not running. */
	findSession(): Session | undefined
	/** Starts and unlocks the app as needed. A fault can make it reject, or never settle. */
	unlockApp(): Promise<void>
	/** Follows the store across restarts. */
	subscribeToState(listener: () => void): void
}

function restoreStorage(
	storageName: string,
	items: ReadonlyMap<string, string>
): MemoryStorage {
	const storage = createMemoryStorage(storageName)
	for (const [key, value] of items) storage.items.set(key, value)
	return storage
}

function chainInterceptors([
	interceptor,
	...laterInterceptors
]: FrameInterceptor[]): FrameInterceptor {
	return (frame, deliver) =>
		interceptor
			? interceptor(frame, text =>
					chainInterceptors(laterInterceptors)(
						{ ...frame, text },
						deliver
					)
				)
			: deliver(frame.text)
}

export async function createSimulatedDevice(
	network: TestNetwork,
	{ sqlJs }: InitialState,
	{ name, user }: { name: string; user: User }
): Promise<SimulatedDevice> {
	const { databaseFile, keyValueItems, secureItems } = user.deviceImage
	const countdown = createOperationCountdown()
	const interceptors = new Set<FrameInterceptor>()
	const stateListeners: (() => void)[] = []
	const app = await createTestDevice(network, {
		overrides: {
			secureStorage: restoreStorage('secureStorage', secureItems),
			keyValueStorage: restoreStorage('keyValueStorage', keyValueItems),
			databaseStorage: countStatements(
				createSqlJsDatabaseStorage({
					sqlJs,
					// sql.js can write into the array that it opens.
					initialFile: databaseFile && {
						...databaseFile,
						bytes: databaseFile.bytes.slice()
					}
				}),
				countdown
			)
		}
	})
	let startedRuntime: AppRuntime | undefined

	app.link.interceptFrames((frame, deliver) => {
		countdown.countOperation()
		chainInterceptors([...interceptors])(frame, deliver)
	})

	return {
		name,
		user,
		app,
		countdown,
		interceptors,
		hasLostFrames: false,
		findSession: () =>
			app.runtime.services.sessions.hasSession()
				? app.getSession()
				: undefined,
		async unlockApp() {
			const { runtime } = app
			if (runtime !== startedRuntime) {
				await runtime.start()
				startedRuntime = runtime
				stateListeners.forEach(runtime.store.subscribe)
			}
			await runtime.services.account.unlockWithPin(TEST_PIN)
		},
		subscribeToState: listener => void stateListeners.push(listener)
	}
}
