import { bytesToHex } from '@noble/hashes/utils.js'
import fc from 'fast-check'

import vectors from '../../fixtures/coins.json'
import userInputs from '../../fixtures/user-inputs.json'
import { deriveMessagingKeys } from '../adamant'
import { SUPPORTED_COINS } from '../coins/coin.constant'
import { formatAmount } from '../coins/format-amount'
import {
	PROPERTY_OPTIONS,
	createTextInputs
} from '../coins/test-support/arbitraries'
import { catchErrorCode } from '../coins/test-support/catch-error-code'

import { parsePaymentUri } from './parse-payment-uri'

const { uri: cases } = userInputs
const { valid, invalid } = vectors.paymentUris
const BTC_ADDRESS = vectors.addresses.BTC.valid[0].address

it.each(cases.filter(entry => entry.expected))(
	'accepts: $reason',
	({ input, expected }) => {
		const payment = parsePaymentUri(input)

		expect({
			...payment,
			amount: payment.amount && formatAmount(payment)
		}).toEqual(expected)
	}
)

it.each(cases.filter(entry => entry.error))(
	'refuses: $reason',
	({ input, error }) => {
		expect(catchErrorCode(() => parsePaymentUri(input))).toBe(error)
	}
)

it.each(valid)('accepts $uri', ({ uri, expected }) => {
	const {
		coin,
		address,
		amount,
		label = null,
		message = null
	} = parsePaymentUri(uri)

	expect({
		coin,
		address,
		amountBaseUnits: amount?.toString() ?? null,
		label,
		message
	}).toEqual(expected)
})

it.each(invalid)('refuses: $reason', ({ uri }) => {
	expect(catchErrorCode(() => parsePaymentUri(uri))).not.toBeNull()
})

it.each([
	`bitcoin://${BTC_ADDRESS}`,
	`bitcoin://${BTC_ADDRESS}/?`,
	` \u200Bbitcoin:${BTC_ADDRESS}#top\n`
])('reads the address in %j', uri => {
	expect(parsePaymentUri(uri)).toStrictEqual({
		coin: 'BTC',
		address: BTC_ADDRESS
	})
})

it.each([
	['https://example.com/', 'invalid_address'],
	[`bitcoin:${BTC_ADDRESS}?amount=1&%41mount=2`, 'duplicate_parameter'],
	[`bitcoin:${BTC_ADDRESS}?amount=1,5`, 'invalid_amount'],
	[
		`ethereum:0x${'1'.repeat(40)}/transfer?address=0x${'2'.repeat(40)}`,
		'unsupported_token'
	],
	[`ethereum:${vectors.tokens.DAI.contract}?value=1`, 'token_contract']
])('refuses %s with %s', (uri, code) => {
	expect(catchErrorCode(() => parsePaymentUri(uri))).toBe(code)
})

it('refuses text that no QR code can hold', () => {
	const uri = `bitcoin:${BTC_ADDRESS}?label=${'a'.repeat(7089)}`

	expect(catchErrorCode(() => parsePaymentUri(uri))).toBe('invalid_format')
})

describe('ADM', () => {
	const keys = deriveMessagingKeys(new Uint8Array(64))
	const { address } = keys
	const publicKey = bytesToHex(keys.publicKey)
	const otherKey = bytesToHex(
		deriveMessagingKeys(new Uint8Array(64).fill(1)).publicKey
	)

	it('accepts a bare address', () => {
		expect(parsePaymentUri(address.toLowerCase())).toStrictEqual({
			coin: 'ADM',
			address
		})
	})

	it('accepts a share link of any host', () => {
		expect(
			parsePaymentUri(`https://chat.example/app/?address=${address}`)
				.address
		).toBe(address)
	})

	it('returns a public key that derives the address', () => {
		expect(
			parsePaymentUri(`adm:${address}?publicKey=${publicKey}`).publicKey
		).toBe(publicKey)
	})

	it.each([otherKey, publicKey.slice(1), 'zz'])(
		'omits the public key %s',
		key => {
			expect(
				parsePaymentUri(`adm:${address}?publicKey=${key}`)
			).toStrictEqual({ coin: 'ADM', address })
		}
	)
})

it('returns a payment or a typed error for any text', () => {
	const inputs = createTextInputs([
		...cases.map(entry => entry.input),
		...valid.map(entry => entry.uri)
	])

	fc.assert(
		fc.property(inputs, text => {
			catchErrorCode(() =>
				expect(SUPPORTED_COINS).toContain(parsePaymentUri(text).coin)
			)
		}),
		{ ...PROPERTY_OPTIONS, numRuns: 2000 }
	)
})
