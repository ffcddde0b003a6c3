import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import { Mutex } from 'async-mutex'

import type { AppDependencies } from '@/types/dependencies.type'

import { COPIED_SECRET_LIFETIME_MS } from './account.constant'
import { type ExpiryTimer, startExpiryTimer } from './expiry-timer'
import { waitForAppState } from './wait-for-app-state'

// Tells the next process that this one ended before it cleared the clipboard.
const COPIED_FLAG_KEY = 'sealpost.is-secret-copied'

export interface SecretClipboard {
	copySecret(text: string): Promise<void>
	/** Also clears a secret that an earlier process copied. Logs a failure and never rejects. */
	clearSecret(): Promise<void>
}

const hashText = (text: string): string => bytesToHex(sha256(utf8ToBytes(text)))

export function createSecretClipboard(
	dependencies: Pick<
		AppDependencies,
		'appState' | 'clipboard' | 'clock' | 'keyValueStorage' | 'logger'
	>
): SecretClipboard {
	const { appState, clipboard, keyValueStorage, logger } = dependencies
	const mutex = new Mutex()
	let copiedSecret: { hash: string; timer: ExpiryTimer } | null = null

	/** A read that the system refuses yields an empty string, which proves nothing. */
	async function isSecretReplaced(): Promise<boolean> {
		if (!copiedSecret) return false
		const text = await clipboard.readText().catch(() => '')
		return text !== '' && hashText(text) !== copiedSecret.hash
	}

	async function overwriteSecret(): Promise<void> {
		if (
			!copiedSecret &&
			(await keyValueStorage.getItem(COPIED_FLAG_KEY)) === null
		)
			return
		copiedSecret?.timer.cancelTimer()
		if (!(await isSecretReplaced())) await clipboard.writeText('')
		if (appState.getValue() === 'background') {
			// The system may ignore a write from the background.
			void waitForAppState(appState, state => state === 'active').then(
				clearSecret
			)
			return
		}
		copiedSecret = null
		await keyValueStorage.removeItem(COPIED_FLAG_KEY)
	}

	function clearSecret(): Promise<void> {
		return mutex
			.runExclusive(overwriteSecret)
			.catch(() => logger.logWarning('clipboard_clear_failed'))
	}

	async function writeSecret(text: string): Promise<void> {
		await keyValueStorage.setItem(COPIED_FLAG_KEY, 'true')
		await clipboard.writeText(text)
		copiedSecret?.timer.cancelTimer()
		const timer = startExpiryTimer(dependencies, {
			getDurationMs: () => COPIED_SECRET_LIFETIME_MS,
			onExpire: () => void clearSecret()
		})
		copiedSecret = { hash: hashText(text), timer }
	}

	return {
		copySecret: text => mutex.runExclusive(() => writeSecret(text)),
		clearSecret
	}
}
