import { bytesToHex } from '@noble/hashes/utils.js'

import irregular from '../../fixtures/adamant-irregular-transactions.json'
import { TRANSACTION_VECTORS } from '../test-support/adamant-vectors'

import {
	calculateTransactionId,
	serializeTransaction
} from './serialize-transaction'

describe('serializeTransaction', () => {
	it.each(TRANSACTION_VECTORS)('serializes $name', vector => {
		expect(bytesToHex(serializeTransaction(vector.transaction))).toBe(
			vector.unsignedBytesHex
		)
	})
})

describe('calculateTransactionId', () => {
	it.each(TRANSACTION_VECTORS)('calculates the id of $name', vector => {
		expect(calculateTransactionId(vector.transaction)).toBe(vector.id)
	})

	it.each([
		'send_undecryptable_message',
		'send_recipient_leading_zero',
		'send_recipient_lowercase'
	])('agrees with the node on %s', name => {
		const { transaction, id } = irregular.transactions[name]

		expect(calculateTransactionId(transaction)).toBe(id)
	})

	it('throws for a recipient that does not fit 64 bits', () => {
		const { transaction } =
			irregular.transactions.send_recipient_above_uint64

		expect(() => calculateTransactionId(transaction)).toThrow(
			expect.objectContaining({ code: 'malformed_transaction' })
		)
	})
})
