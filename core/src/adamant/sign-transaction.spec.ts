import { hexToBytes } from '@noble/hashes/utils.js'

import vectors from '../../fixtures/adamant.json'
import { getAccountKeys, getSharedKey } from '../test-support/adamant-vectors'

import {
	signAdmMessage,
	signAdmRecord,
	signAdmTransfer
} from './sign-transaction'

const transferRequest = {
	keys: getAccountKeys('sender'),
	recipientAddress: getAccountKeys('recipient').address,
	amount: 1n,
	timestamp: 1000
}

describe('signAdmTransfer', () => {
	it.each(vectors.transfers)(
		'reproduces $name',
		({ sender, transaction }) => {
			const signedTransaction = signAdmTransfer({
				keys: getAccountKeys(sender),
				recipientAddress: transaction.recipientId,
				amount: BigInt(transaction.amount),
				timestamp: transaction.timestamp
			})

			expect(signedTransaction).toEqual(transaction)
		}
	)

	it.each([
		{ recipientAddress: 'U0123456789' },
		{ recipientAddress: 'u123456789' },
		{ recipientAddress: `U${2n ** 64n}` },
		{ amount: -1n },
		{ amount: 2n ** 53n + 1n },
		{ timestamp: 1000.5 }
	])('refuses to sign %p', fields => {
		expect(() =>
			signAdmTransfer({ ...transferRequest, ...fields })
		).toThrow(expect.objectContaining({ code: 'malformed_transaction' }))
	})
})

describe('signAdmMessage', () => {
	const signText = (byteCount: number) =>
		signAdmMessage({
			...transferRequest,
			chatType: 1,
			plaintext: 'a'.repeat(byteCount),
			sharedKey: getSharedKey('sender', 'recipient'),
			nonce: new Uint8Array(24)
		})

	it.each(vectors.messages)('reproduces $name', vector => {
		const { transaction } = vector

		const signedTransaction = signAdmMessage({
			keys: getAccountKeys(vector.sender),
			recipientAddress: transaction.recipientId,
			amount: BigInt(transaction.amount),
			timestamp: transaction.timestamp,
			chatType: transaction.asset.chat.type,
			plaintext: vector.plaintext,
			sharedKey: getSharedKey(vector.sender, vector.recipient),
			nonce: hexToBytes(vector.nonceHex)
		})

		expect(signedTransaction).toEqual(transaction)
	})

	it("signs a plaintext at the node's limit", () => {
		expect(signText(10_224).asset.chat?.message).toHaveLength(20_480)
	})

	it("refuses a plaintext above the node's limit", () => {
		expect(() =>
			signText(vectors.oversizedMessage.plaintextByteLength)
		).toThrow(expect.objectContaining({ code: 'plaintext_too_long' }))
	})
})

describe('signAdmRecord', () => {
	it.each([...vectors.states, vectors.contactList])(
		'reproduces $name',
		({ sender, transaction }) => {
			const { key, value } = transaction.asset.state

			const signedTransaction = signAdmRecord({
				keys: getAccountKeys(sender),
				key,
				value,
				timestamp: transaction.timestamp
			})

			expect(signedTransaction).toEqual(transaction)
		}
	)
})
