import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import nacl from 'tweetnacl'

import vectors from '../../fixtures/adamant.json'
import { getAccountKeys, getSharedKey } from '../test-support/adamant-vectors'

import {
	deriveAdmAddress,
	deriveMessagingKeys,
	deriveSharedKey,
	isPublicKeyOfAddress
} from './keys'

const IDENTITY_POINT = '01' + '00'.repeat(31)

describe('deriveMessagingKeys', () => {
	it.each(vectors.accounts)('derives the account $name', account => {
		expect(deriveMessagingKeys(hexToBytes(account.bip39SeedHex))).toEqual({
			address: account.address,
			publicKey: hexToBytes(account.publicKey),
			secretKey: hexToBytes(account.ed25519SeedHex + account.publicKey)
		})
	})
})

describe('deriveSharedKey', () => {
	it.each([
		['sender', 'recipient'],
		['recipient', 'sender']
	])('derives the secretbox key from %s to %s', (ownName, partnerName) => {
		expect(bytesToHex(getSharedKey(ownName, partnerName))).toBe(
			vectors.sharedKey.secretboxKeyHex
		)
	})

	it.each(vectors.accounts)(
		'matches nacl.box.before on the Curve25519 keys of $name',
		account => {
			const expectedKey = nacl.box.before(
				hexToBytes(account.curve25519PublicKeyHex),
				hexToBytes(account.curve25519SecretKeyHex)
			)

			expect(getSharedKey(account.name, account.name)).toEqual(
				expectedKey
			)
		}
	)

	it.each([
		['the identity point', IDENTITY_POINT],
		['a point of order 4', '00'.repeat(32)],
		[
			'a point of order 8',
			'26e8958fc2b227b045c3f489f2ef98f0d5dfac05d3c63339b13802886d53fc05'
		],
		['a y coordinate above the field order', 'f0' + 'ff'.repeat(30) + '7f'],
		['a y coordinate without a point', '02' + '00'.repeat(31)],
		['a key of 31 bytes', vectors.accounts[0].publicKey.slice(2)]
	])('rejects %s', (_, publicKeyHex) => {
		const keys = {
			ownSecretKey: getAccountKeys('sender').secretKey,
			partnerPublicKey: hexToBytes(publicKeyHex)
		}

		expect(() => deriveSharedKey(keys)).toThrow(
			expect.objectContaining({ code: 'invalid_public_key' })
		)
	})
})

describe('isPublicKeyOfAddress', () => {
	const [{ address, publicKey }, otherAccount] = vectors.accounts

	it('accepts the key that derives the address', () => {
		expect(isPublicKeyOfAddress({ publicKeyHex: publicKey, address })).toBe(
			true
		)
	})

	it.each([otherAccount.publicKey, publicKey.toUpperCase(), 'not hex', ''])(
		'rejects the key "%s"',
		publicKeyHex => {
			expect(isPublicKeyOfAddress({ publicKeyHex, address })).toBe(false)
		}
	)

	it('rejects a small-order key of its own address', () => {
		const account = {
			publicKeyHex: IDENTITY_POINT,
			address: deriveAdmAddress(hexToBytes(IDENTITY_POINT))
		}

		expect(isPublicKeyOfAddress(account)).toBe(false)
	})
})
