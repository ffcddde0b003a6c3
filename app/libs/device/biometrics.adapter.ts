import { SecurityLevel, getEnrolledLevelAsync } from 'expo-local-authentication'
import * as SecureStore from 'expo-secure-store'

import type { Biometrics } from '@/types/device.type'

const KEY_NAME = 'sealpost.biometric-key'

const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
	// An authenticated item cannot share a service with the other items.
	keychainService: 'sealpost.biometrics',
	keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
	requireAuthentication: true
}

export function createBiometrics(): Biometrics {
	const deleteKey = (): Promise<void> =>
		SecureStore.deleteItemAsync(KEY_NAME, STORE_OPTIONS)

	return {
		// The Android keystore accepts only class 3 (strong) biometrics.
		isAvailable: async () =>
			(await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
		async storeKey(key, prompt) {
			// On iOS, updating an item would keep its old set of enrolled biometrics.
			await deleteKey()
			await SecureStore.setItemAsync(KEY_NAME, key, {
				...STORE_OPTIONS,
				authenticationPrompt: prompt
			})
		},
		readKey: prompt =>
			SecureStore.getItemAsync(KEY_NAME, {
				...STORE_OPTIONS,
				authenticationPrompt: prompt
			}),
		deleteKey
	}
}
