import type { AppDependencies } from '@/types/dependencies.type'
import type { Observable, Unsubscribe } from '@/types/subscription.type'

import { type AppRuntime, createRuntime } from '@/store/create-runtime'

/** One launch of the app. */
export interface AppProcess {
	dependencies: AppDependencies
	runtime: AppRuntime
	/** From now on the process receives no event, and none of its calls has an effect or returns. */
	kill(): void
}

export function launchAppProcess(device: AppDependencies): AppProcess {
	let isKilled = false

	function guardCallback<Parameters extends unknown[]>(
		callback: (...parameters: Parameters) => void
	) {
		return (...parameters: Parameters): void => {
			if (!isKilled) callback(...parameters)
		}
	}

	/** Every function of `target` that the app calls is asynchronous. */
	function guardMethods<Target extends object>(target: Target): Target {
		return new Proxy(target, {
			get: (_target, name) =>
				isKilled
					? () => new Promise(() => undefined)
					: Reflect.get(target, name)
		})
	}

	function guardObservable<Value>(
		observable: Observable<Value>
	): Observable<Value> {
		return {
			getValue: observable.getValue,
			subscribe: listener => observable.subscribe(guardCallback(listener))
		}
	}

	const dependencies: AppDependencies = {
		...device,
		secureStorage: guardMethods(device.secureStorage),
		keyValueStorage: guardMethods(device.keyValueStorage),
		databaseStorage: guardMethods(device.databaseStorage),
		biometrics: guardMethods(device.biometrics),
		notifications: guardMethods(device.notifications),
		clipboard: guardMethods(device.clipboard),
		connectivity: guardObservable(device.connectivity),
		appState: guardObservable(device.appState),
		logger: { logWarning: guardCallback(device.logger.logWarning) },
		clock: {
			...device.clock,
			scheduleTimeout(callback, delayMs): Unsubscribe {
				// After a test has restored the real timers, this one would keep the worker alive.
				if (isKilled) return () => undefined
				return device.clock.scheduleTimeout(
					guardCallback(callback),
					delayMs
				)
			}
		},
		createSocket(url, { onOpen, onMessage, onClose }) {
			const socket = device.createSocket(url, {
				onOpen: guardCallback(onOpen),
				onMessage: guardCallback(onMessage),
				onClose: guardCallback(onClose)
			})
			if (isKilled) socket.close()
			return socket
		}
	}

	return {
		dependencies,
		runtime: createRuntime(dependencies),
		kill() {
			isKilled = true
		}
	}
}
