import { bytesToHex } from '@noble/hashes/utils.js'
import { act } from '@testing-library/react-native'

import { startChat } from '@/store/chats/chats.thunk'

import {
	findHeading,
	pressButton,
	pressControl,
	renderApp
} from '@/test-support/render-app'

import { createMemoryBiometrics } from '../../../../../dev/device/memory-biometrics'

export const OTHER_PIN = '999999'

export async function openSettings(
	network,
	{ balance = '1', hasBiometrics = false } = {}
) {
	const alice = network.createFundedAccount('alice', {
		balances: { ADM: balance }
	})
	const biometrics = Object.assign(createMemoryBiometrics(), {
		isEnrolled: hasBiometrics
	})
	const device = await renderApp(network, {
		account: alice,
		overrides: { biometrics }
	})
	await pressControl('tab', 'Settings')
	return { alice, device }
}

export async function addContact(network, device, nickname) {
	const { address, publicKey } = network.createEmptyAccount('bob')
	await device.runThunk(
		startChat({ address, publicKey: bytesToHex(publicKey), nickname })
	)
	return address
}

export async function lockApp() {
	await pressButton('Lock now')
	await findHeading('Enter your PIN')
}

export const setAppState = (device, state) =>
	act(async () => device.standIns.appState.setValue(state))
