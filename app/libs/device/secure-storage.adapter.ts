import * as SecureStore from 'expo-secure-store'

import type { SecureItemOptions, SecureStorage } from '@/types/storage.type'

function getStoreOptions(
	options?: SecureItemOptions
): SecureStore.SecureStoreOptions {
	return {
		keychainAccessible: options?.isReadableInBackground
			? SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
			: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY
	}
}

export function createSecureStorage(): SecureStorage {
	return {
		getItem: (key, options) =>
			SecureStore.getItemAsync(key, getStoreOptions(options)),
		setItem: (key, value, options) =>
			SecureStore.setItemAsync(key, value, getStoreOptions(options)),
		removeItem: (key, options) =>
			SecureStore.deleteItemAsync(key, getStoreOptions(options))
	}
}
