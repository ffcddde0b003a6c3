import { hexToBytes } from '@noble/hashes/utils.js'

import vectors from '../../fixtures/adamant.json'
import { deriveMessagingKeys, deriveSharedKey } from '../adamant'

export const TRANSACTION_VECTORS = [
	...vectors.transfers,
	...vectors.messages,
	...vectors.states,
	vectors.contactList
]

export function getAccountKeys(accountName: string) {
	const account = vectors.accounts.find(({ name }) => name === accountName)!
	return deriveMessagingKeys(hexToBytes(account.bip39SeedHex))
}

export function getSharedKey(ownName: string, partnerName: string) {
	return deriveSharedKey({
		ownSecretKey: getAccountKeys(ownName).secretKey,
		partnerPublicKey: getAccountKeys(partnerName).publicKey
	})
}

export function getMessageVector(vectorName: string) {
	return vectors.messages.find(({ name }) => name === vectorName)!
}
