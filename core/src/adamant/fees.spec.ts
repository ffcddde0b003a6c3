import vectors from '../../fixtures/adamant.json'
import { TRANSACTION_VECTORS } from '../test-support/adamant-vectors'

import { calculateAdmTransactionFee, calculateMessageFee } from './fees'

describe('calculateMessageFee', () => {
	const feeVectors = vectors.messageFees.filter(
		({ chatType, amount }) => chatType !== 0 && amount === 0
	)

	it.each(feeVectors)(
		'charges $fee for $plaintextByteLength bytes',
		vector => {
			expect(
				calculateMessageFee('a'.repeat(vector.plaintextByteLength))
			).toBe(BigInt(vector.fee))
		}
	)

	it('counts UTF-8 bytes, not characters', () => {
		expect(calculateMessageFee('я'.repeat(1000))).toBe(500_000n)
	})
})

describe('calculateAdmTransactionFee', () => {
	it.each(TRANSACTION_VECTORS)('charges $fee for $name', vector => {
		expect(calculateAdmTransactionFee(vector.transaction)).toBe(
			BigInt(vector.fee)
		)
	})

	it.each(vectors.messageFees)(
		'charges $fee for $ciphertextByteLength bytes of chat type $chatType with amount $amount',
		({ ciphertextByteLength, chatType, amount, fee }) => {
			const chat = {
				message: '00'.repeat(ciphertextByteLength),
				own_message: '',
				type: chatType
			}

			expect(
				calculateAdmTransactionFee({ type: 8, amount, asset: { chat } })
			).toBe(BigInt(fee))
		}
	)

	it('throws for a message without its asset', () => {
		expect(() =>
			calculateAdmTransactionFee({ type: 8, amount: 0, asset: {} })
		).toThrow(expect.objectContaining({ code: 'malformed_transaction' }))
	})
})
