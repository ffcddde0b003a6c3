import { SecurityLevel, getEnrolledLevelAsync } from 'expo-local-authentication'
import * as SecureStore from 'expo-secure-store'

import { createBiometrics } from './biometrics.adapter'

jest.mock('expo-local-authentication', () => ({
	SecurityLevel: {
		NONE: 0,
		SECRET: 1,
		BIOMETRIC_WEAK: 2,
		BIOMETRIC_STRONG: 3
	},
	getEnrolledLevelAsync: jest.fn()
}))
jest.mock('expo-secure-store', () => ({
	WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'when passcode set',
	getItemAsync: jest.fn(),
	setItemAsync: jest.fn(),
	deleteItemAsync: jest.fn()
}))

const biometrics = createBiometrics()
const EXPECTED_OPTIONS = {
	keychainService: 'sealpost.biometrics',
	keychainAccessible: 'when passcode set',
	requireAuthentication: true,
	authenticationPrompt: 'Unlock'
}

beforeEach(() => jest.resetAllMocks())

it.each([
	['NONE', false],
	['SECRET', false],
	['BIOMETRIC_WEAK', false],
	['BIOMETRIC_STRONG', true]
])('reports the availability of level %s as %s', async (level, isAvailable) => {
	getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level])

	expect(await biometrics.isAvailable()).toBe(isAvailable)
})

it('stores the key in its own service, which requires authentication', async () => {
	await biometrics.storeKey('key', 'Unlock')

	expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
		expect.any(String),
		'key',
		EXPECTED_OPTIONS
	)
})

it('stores no key until the previous item is deleted', async () => {
	SecureStore.deleteItemAsync.mockRejectedValue(new Error('could not delete'))

	await expect(biometrics.storeKey('key', 'Unlock')).rejects.toThrow()
	expect(SecureStore.setItemAsync).not.toHaveBeenCalled()
})

it('reads the key from the same service', async () => {
	await biometrics.readKey('Unlock')

	expect(SecureStore.getItemAsync).toHaveBeenCalledWith(
		expect.any(String),
		EXPECTED_OPTIONS
	)
})

it('resolves to null for an invalidated key', async () => {
	SecureStore.getItemAsync.mockResolvedValue(null)

	expect(await biometrics.readKey('Unlock')).toBeNull()
})

it('rejects when the user cancels the check', async () => {
	SecureStore.getItemAsync.mockRejectedValue(
		new Error('User canceled the operation')
	)

	await expect(biometrics.readKey('Unlock')).rejects.toThrow('canceled')
})
