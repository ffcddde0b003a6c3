import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'

import type { AppDependencies } from '@/types/dependencies.type'

import { AccountError } from './account.error'
import type { BiometricState } from './account.type'
import type { CredentialStore } from './credential-store'
import {
	ENCRYPTION_KEY_LENGTH,
	decryptPassphrase,
	encryptPassphrase
} from './passphrase-encryption'

export interface BiometricUnlock {
	/** Reports whether the device supports biometrics and the account uses them. */
	publishState(isEnabled?: boolean): Promise<void>
	enableUnlock(passphrase: string, prompt: string): Promise<void>
	disableUnlock(): Promise<void>
	readPassphrase(prompt: string): Promise<string>
}

function throwCheckFailure(): never {
	throw new AccountError(
		'biometrics_failed',
		'the biometric check failed or was cancelled'
	)
}

/** The keystore releases a random key, which decrypts a second copy of the passphrase. */
export function createBiometricUnlock(
	{ biometrics, crypto }: Pick<AppDependencies, 'biometrics' | 'crypto'>,
	credentialStore: CredentialStore,
	onStateChange: (state: BiometricState) => void
): BiometricUnlock {
	let isEnabled = false

	async function publishState(nextIsEnabled = isEnabled): Promise<void> {
		isEnabled = nextIsEnabled
		// The PIN must stay usable when the biometric service fails.
		const isAvailable = await biometrics.isAvailable().catch(() => false)
		onStateChange({ isAvailable, isEnabled })
	}

	async function disableUnlock(): Promise<void> {
		const credentials = await credentialStore.readCredentials()
		await credentialStore.writeCredentials({
			...credentials,
			biometricPassphrase: null
		})
		await publishState(false)
		await biometrics.deleteKey()
	}

	return {
		publishState,
		async enableUnlock(passphrase, prompt) {
			const credentials = await credentialStore.readCredentials()
			const key = crypto.getRandomBytes(ENCRYPTION_KEY_LENGTH)
			await biometrics
				.storeKey(bytesToHex(key), prompt)
				.catch(throwCheckFailure)
			const biometricPassphrase = encryptPassphrase(
				crypto,
				passphrase,
				key
			)
			key.fill(0)
			await credentialStore.writeCredentials({
				...credentials,
				biometricPassphrase
			})
			await publishState(true)
		},
		disableUnlock,
		async readPassphrase(prompt) {
			const { biometricPassphrase } =
				await credentialStore.readCredentials()
			if (biometricPassphrase) {
				const keyHex = await biometrics
					.readKey(prompt)
					.catch(throwCheckFailure)
				const passphrase =
					keyHex &&
					decryptPassphrase(biometricPassphrase, hexToBytes(keyHex))
				if (passphrase) return passphrase
			}
			await disableUnlock()
			throw new AccountError(
				'biometrics_invalidated',
				'the biometric key is absent or does not decrypt the passphrase'
			)
		}
	}
}
