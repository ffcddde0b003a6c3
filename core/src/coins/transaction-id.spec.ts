import fc from 'fast-check'

import admVectors from '../../fixtures/adamant.json'
import vectors from '../../fixtures/coins.json'

import { SUPPORTED_COINS } from './coin.constant'
import { PROPERTY_OPTIONS, createTextInputs } from './test-support/arbitraries'
import { catchErrorCode } from './test-support/catch-error-code'
import {
	calculateRawTransactionId,
	normalizeTransactionId
} from './transaction-id'

const { utxo, ethereum } = vectors.transactions
const [admTransfer] = admVectors.transfers

describe('calculateRawTransactionId', () => {
	it.each([...utxo, ...ethereum])(
		'calculates the id of a $coin transaction',
		({ coin, expected }) => {
			expect(
				calculateRawTransactionId({ coin, rawTx: expected.raw })
			).toBe(expected.txid ?? expected.hash)
		}
	)

	it('calculates the id of an ADM transaction and ignores the stated id', () => {
		const rawTx = JSON.stringify({ ...admTransfer.transaction, id: '1' })

		expect(calculateRawTransactionId({ coin: 'ADM', rawTx })).toBe(
			admTransfer.id
		)
	})

	describe.each(['', '0x', '00', '{}', 'null'])('rawTx "%s"', rawTx => {
		it.each(SUPPORTED_COINS)('is malformed for %s', coin => {
			expect(
				catchErrorCode(() => calculateRawTransactionId({ coin, rawTx }))
			).toBe('malformed_transaction')
		})
	})

	it('returns an id or a typed error for any ADM text', () => {
		const inputs = createTextInputs([
			JSON.stringify(admTransfer.transaction)
		])

		fc.assert(
			fc.property(inputs, rawTx => {
				const code = catchErrorCode(() =>
					calculateRawTransactionId({ coin: 'ADM', rawTx })
				)
				expect([null, 'malformed_transaction']).toContain(code)
			}),
			PROPERTY_OPTIONS
		)
	})
})

describe('normalizeTransactionId', () => {
	const digits = 'ab'.repeat(32)

	describe.each([digits, `0x${digits}`, `0X${digits.toUpperCase()}`])(
		'%s',
		id => {
			it('has the prefix 0x on Ethereum', () => {
				expect(normalizeTransactionId('ETH', id)).toBe(`0x${digits}`)
			})

			it('has no prefix on a UTXO network', () => {
				expect(normalizeTransactionId('DOGE', id)).toBe(digits)
			})
		}
	)

	it('keeps a decimal ADM id', () => {
		expect(normalizeTransactionId('ADM', '1234567890')).toBe('1234567890')
	})

	it.each([
		['BTC', digits.slice(1)],
		['ETH', `${digits}\n`],
		['ADM', '0123'],
		['ADM', digits]
	])('refuses on %s the id %j', (network, id) => {
		expect(normalizeTransactionId(network, id)).toBeNull()
	})
})
