import { ed25519 } from '@noble/curves/ed25519.js'
import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js'
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import fc from 'fast-check'
import nacl from 'tweetnacl'

import irregular from '../../fixtures/adamant-irregular-transactions.json'
import vectors from '../../fixtures/adamant.json'
import {
	TRANSACTION_VECTORS,
	getMessageVector
} from '../test-support/adamant-vectors'
import { nodeCryptoProvider } from '../test-support/node-crypto-provider'
import { PROPERTY_OPTIONS } from '../test-support/property-options'

import { createTransactionVerifier } from './create-transaction-verifier'
import { deriveAdmAddress } from './keys'
import { calculateTransactionId } from './serialize-transaction'

const verifyTransaction = createTransactionVerifier(nodeCryptoProvider)
const { transaction: message, id: messageId } = getMessageVector('ascii')
const { chat } = message.asset
const otherAccount = vectors.accounts[2]

const replaceChat = fields => ({ asset: { chat: { ...chat, ...fields } } })

describe('a valid transaction', () => {
	it.each(TRANSACTION_VECTORS)('passes: $name', ({ transaction, id }) => {
		expect(verifyTransaction({ ...transaction, id })).toMatchObject({
			isValid: true,
			id,
			deduplicationId: id
		})
	})

	it('yields the decoded ciphertext and nonce', () => {
		expect(verifyTransaction(message)).toMatchObject({
			encryptedMessage: {
				ciphertext: hexToBytes(chat.message),
				nonce: hexToBytes(chat.own_message)
			}
		})
	})

	it('passes without a message when it pays with an asset that is not hexadecimal', () => {
		const { transaction, id } =
			irregular.transactions.send_undecryptable_message

		expect(verifyTransaction(transaction)).toMatchObject({
			isValid: true,
			id,
			encryptedMessage: null
		})
	})

	it.each([
		[
			'a moved field boundary',
			{
				message: chat.message + chat.own_message.slice(0, 2),
				own_message: chat.own_message.slice(2)
			}
		],
		['an unsigned ciphertext suffix', { message: `${chat.message}z` }],
		['an unsigned nonce suffix', { own_message: `${chat.own_message}0` }]
	])('yields no message with %s', (_, fields) => {
		expect(
			verifyTransaction({ ...message, ...replaceChat(fields) })
		).toMatchObject({ encryptedMessage: null })
	})

	it('yields no message from the unsigned asset of a transfer', () => {
		const transfer = {
			...vectors.transfers[0].transaction,
			asset: { chat }
		}

		expect(verifyTransaction(transfer)).toMatchObject({
			encryptedMessage: null
		})
	})

	it('keeps its deduplicationId when a second signature changes its id', () => {
		const copy = { ...message, signSignature: 'ab'.repeat(64) }

		expect(verifyTransaction(copy)).toMatchObject({
			id: expect.not.stringMatching(messageId),
			deduplicationId: messageId
		})
	})

	it('has the id that calculateTransactionId returns with a second signature', () => {
		const copy = { ...message, signSignature: 'ab'.repeat(64) }

		expect(
			verifyTransaction({ ...copy, id: calculateTransactionId(copy) })
				.isValid
		).toBe(true)
	})
})

describe('a forged transaction', () => {
	it.each([
		['amount', { amount: 1 }],
		['timestamp', { timestamp: message.timestamp + 1 }],
		['type', { type: 0 }],
		['recipient', { recipientId: otherAccount.address }],
		[
			'sender',
			{
				senderId: otherAccount.address,
				senderPublicKey: otherAccount.publicKey
			}
		],
		['ciphertext', replaceChat({ message: `${chat.message}00` })],
		['nonce', replaceChat({ own_message: '00'.repeat(24) })],
		['chat type', replaceChat({ type: 2 })]
	])('fails the signature with another %s', (_, fields) => {
		expect(verifyTransaction({ ...message, ...fields })).toEqual({
			isValid: false,
			reason: 'invalid_signature'
		})
	})

	it.each([
		['sender_mismatch', { senderId: otherAccount.address }],
		['id_mismatch', { id: '1' }],
		['unsupported_type', { type: 3 }],
		['unsupported_type', { type: 256 + 8 }],
		['non_canonical_recipient', { recipientId: null }],
		[
			'invalid_public_key',
			{ senderPublicKey: message.senderPublicKey.toUpperCase() }
		],
		['malformed_transaction', { senderPublicKey: 'not hex' }],
		['malformed_transaction', { signature: 'abcd' }],
		['malformed_transaction', { signSignature: 'abcd' }],
		['malformed_transaction', { asset: {} }],
		['malformed_transaction', { amount: 2 ** 64 }],
		['malformed_transaction', { timestamp: message.timestamp + 2 ** 32 }],
		['malformed_transaction', replaceChat({ type: chat.type + 2 ** 32 })]
	])('fails with %s (case %#)', (reason, fields) => {
		expect(verifyTransaction({ ...message, ...fields })).toEqual({
			isValid: false,
			reason
		})
	})

	it.each([
		'send_recipient_leading_zero',
		'send_recipient_lowercase',
		'send_recipient_above_uint64'
	])('fails although a node accepted %s', name => {
		expect(
			verifyTransaction(irregular.transactions[name].transaction)
		).toEqual({
			isValid: false,
			reason: 'non_canonical_recipient'
		})
	})

	it('fails as a record with a recipient', () => {
		const record = { ...vectors.states[0].transaction, recipientId: 'U0' }

		expect(verifyTransaction(record)).toMatchObject({
			reason: 'non_canonical_recipient'
		})
	})

	it('fails with a small-order sender key', () => {
		const publicKey = new Uint8Array(32)
		const sender = {
			senderPublicKey: bytesToHex(publicKey),
			senderId: deriveAdmAddress(publicKey)
		}

		expect(verifyTransaction({ ...message, ...sender })).toMatchObject({
			reason: 'invalid_public_key'
		})
	})

	it('fails with a non-canonical S that the provider would accept', () => {
		const verifyWithNacl = createTransactionVerifier({
			createSignatureVerifier: publicKey => (hash, signature) =>
				nacl.sign.detached.verify(hash, signature, publicKey)
		})
		const scalar =
			bytesToNumberLE(hexToBytes(message.signature.slice(64))) +
			ed25519.Point.Fn.ORDER
		const signature =
			message.signature.slice(0, 64) +
			bytesToHex(numberToBytesLE(scalar, 32))

		expect(verifyWithNacl({ ...message, signature })).toMatchObject({
			reason: 'invalid_signature'
		})
	})

	it('gets a failure verdict for any changed fields', () => {
		const texts = fc.oneof(
			fc.string({ unit: 'binary' }),
			fc.stringMatching(/^U\d{1,25}$/),
			fc.stringMatching(/^[0-9a-f]{64}$/),
			fc.stringMatching(/^[0-9a-f]{128}$/)
		)
		const numbers = fc.oneof(fc.double(), fc.maxSafeInteger())
		const changes = fc.record(
			{
				type: numbers,
				timestamp: numbers,
				senderPublicKey: texts,
				senderId: texts,
				recipientId: texts,
				signature: texts
			},
			{ requiredKeys: [] }
		)
		const property = fc.property(changes, numbers, (fields, amount) => {
			fc.pre(amount !== message.amount)
			expect(
				verifyTransaction({ ...message, ...fields, amount }).isValid
			).toBe(false)
		})

		fc.assert(property, PROPERTY_OPTIONS)
	})
})

describe('the sender cache', () => {
	it('imports a public key once', () => {
		const createSignatureVerifier = jest.fn(
			nodeCryptoProvider.createSignatureVerifier
		)
		const verify = createTransactionVerifier({ createSignatureVerifier })

		vectors.transfers.forEach(({ transaction }) => verify(transaction))

		expect(createSignatureVerifier).toHaveBeenCalledTimes(1)
	})

	it('evicts a key after 1,000 other senders', () => {
		const createSignatureVerifier = jest.fn(() => () => true)
		const verify = createTransactionVerifier({ createSignatureVerifier })
		verify(message)
		let point = ed25519.Point.BASE
		for (let index = 0; index < 1000; index++) {
			point = point.double()
			verify({ ...message, senderPublicKey: point.toHex() })
		}
		createSignatureVerifier.mockClear()

		verify(message)

		expect(createSignatureVerifier).toHaveBeenCalledTimes(1)
	})
})
