import type { AppDependencies } from '@/types/dependencies.type'
import type { Camera, SocketFactory } from '@/types/device.type'
import type { DatabaseStorage, SqlConnection } from '@/types/storage.type'

import { type FaultTarget, hasFault } from './preview-faults'

const TABLE_TARGETS: [FaultTarget, RegExp][] = [
	['chats', /\bFROM chats\b/],
	['messages', /\bFROM messages\b/]
]

async function waitWhileStalled(target: FaultTarget): Promise<void> {
	while (hasFault('stall', target))
		await new Promise(resolve =>
			addEventListener('hashchange', resolve, { once: true })
		)
}

function throwIfFailing(target: FaultTarget): void {
	if (hasFault('fail', target))
		throw new Error(`injected failure in ${target}`)
}

async function applyFaults(target: FaultTarget): Promise<void> {
	await waitWhileStalled(target)
	throwIfFailing(target)
}

function wrapOperation<Parameters extends unknown[], Result>(
	target: FaultTarget,
	runOperation: (...parameters: Parameters) => Promise<Result>
): (...parameters: Parameters) => Promise<Result> {
	return async (...parameters) => {
		await applyFaults(target)
		return runOperation(...parameters)
	}
}

function wrapConnection(connection: SqlConnection): SqlConnection {
	return {
		...connection,
		async selectRows(sql, parameters) {
			for (const [target, pattern] of TABLE_TARGETS)
				if (pattern.test(sql)) await applyFaults(target)
			return connection.selectRows(sql, parameters)
		}
	}
}

function wrapDatabaseStorage(storage: DatabaseStorage): DatabaseStorage {
	return {
		...storage,
		openDatabase: async key =>
			wrapConnection(await storage.openDatabase(key))
	}
}

function wrapSocketFactory(createSocket: SocketFactory): SocketFactory {
	return (url, handlers) =>
		createSocket(url, {
			...handlers,
			onMessage(text) {
				void waitWhileStalled('relay').then(() =>
					handlers.onMessage(text)
				)
			}
		})
}

function wrapCamera(camera: Camera): Camera {
	return {
		...camera,
		Preview(props) {
			throwIfFailing('camera')
			return <camera.Preview {...props} />
		}
	}
}

/** Makes the stand-ins stall or fail while the URL's fragment names them. */
export function injectFaults(dependencies: AppDependencies): AppDependencies {
	const { clipboard, crypto, secureStorage } = dependencies
	return {
		...dependencies,
		secureStorage: {
			getItem: wrapOperation('keystore', secureStorage.getItem),
			setItem: wrapOperation('keystore', secureStorage.setItem),
			removeItem: wrapOperation('keystore', secureStorage.removeItem)
		},
		databaseStorage: wrapDatabaseStorage(dependencies.databaseStorage),
		crypto: {
			...crypto,
			deriveScryptKey: wrapOperation('crypto', crypto.deriveScryptKey),
			deriveSeed: wrapOperation('crypto', crypto.deriveSeed)
		},
		clipboard: {
			...clipboard,
			writeText: wrapOperation('clipboard', clipboard.writeText)
		},
		createSocket: wrapSocketFactory(dependencies.createSocket),
		camera: wrapCamera(dependencies.camera)
	}
}
