import * as SecureStore from 'expo-secure-store'

import { createSecureStorage } from './secure-storage.adapter'

jest.mock('expo-secure-store', () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
	WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'when unlocked',
	getItemAsync: jest.fn(),
	setItemAsync: jest.fn(),
	deleteItemAsync: jest.fn()
}))

const storage = createSecureStorage()

it('binds an item to this device and to its unlocked state', async () => {
	await storage.setItem('key', 'value')

	expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('key', 'value', {
		keychainAccessible: 'when unlocked'
	})
})

it('makes an item readable in the background on request', async () => {
	await storage.setItem('key', 'value', { isReadableInBackground: true })

	expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('key', 'value', {
		keychainAccessible: 'after first unlock'
	})
})

it('does not report a failed read as an absent item', async () => {
	SecureStore.getItemAsync.mockRejectedValueOnce(
		new Error('interaction is not allowed')
	)

	await expect(storage.getItem('key')).rejects.toThrow(
		'interaction is not allowed'
	)
})

it('rejects when an item cannot be removed', async () => {
	SecureStore.deleteItemAsync.mockRejectedValueOnce(
		new Error('could not delete')
	)

	await expect(storage.removeItem('key')).rejects.toThrow('could not delete')
})
