import fc from 'fast-check'

import vectors from '../../fixtures/coins.json'
import userInputs from '../../fixtures/user-inputs.json'
import { NETWORKS } from '../coins/coin.constant'
import {
	PROPERTY_OPTIONS,
	createTextInputs
} from '../coins/test-support/arbitraries'
import { catchErrorCode } from '../coins/test-support/catch-error-code'

import { detectAddressNetwork, parseAddress } from './parse-address'

const { address: cases } = userInputs

it.each(cases.filter(entry => entry.expected))(
	'accepts: $reason',
	({ input, coin, expected }) => {
		expect(parseAddress({ text: input, coin })).toBe(expected.address)
	}
)

it.each(cases.filter(entry => entry.error))(
	'refuses: $reason',
	({ input, coin, error }) => {
		expect(catchErrorCode(() => parseAddress({ text: input, coin }))).toBe(
			error
		)
	}
)

describe.each(Object.entries(vectors.addresses))(
	'%s',
	(coin, { valid, invalid }) => {
		it.each(valid)('accepts $type $address', ({ address, normalized }) => {
			expect(parseAddress({ text: address, coin })).toBe(normalized)
		})

		it.each(valid)(
			'detects the network of pasted $address',
			({ address }) => {
				expect(detectAddressNetwork(`\u202A${address}\n`)).toBe(coin)
			}
		)

		it.each(invalid)('refuses: $reason', ({ address }) => {
			expect(
				catchErrorCode(() => parseAddress({ text: address, coin }))
			).toBe('invalid_address')
		})
	}
)

it.each(vectors.addresses.ETH.rejectedRecipients)(
	'refuses the $reason as a recipient',
	({ address, reason }) => {
		const expectedCode =
			reason === 'zero address' ? 'invalid_address' : 'token_contract'

		expect(
			catchErrorCode(() => parseAddress({ text: address, coin: 'ETH' }))
		).toBe(expectedCode)
	}
)

it('refuses a pay-to-anchor address, which anyone can spend', () => {
	expect(
		catchErrorCode(() =>
			parseAddress({ text: 'bc1pfeessrawgf', coin: 'BTC' })
		)
	).toBe('invalid_address')
})

it('names the network of an address that belongs to another one', () => {
	const text = vectors.addresses.DOGE.valid[0].address

	expect(() => parseAddress({ text, coin: 'BTC' })).toThrow(
		expect.objectContaining({ details: { network: 'DOGE' } })
	)
})

it('keeps a pasted private key out of the error message', () => {
	const { wif } = vectors.accounts[0].official.BTC

	expect(() => parseAddress({ text: wif, coin: 'BTC' })).toThrow(
		/^text of length 52 is not an address on BTC$/
	)
})

it.each(NETWORKS)(
	'returns a canonical %s address or a typed error for any text',
	coin => {
		const samples = [
			...cases.map(entry => entry.input),
			...Object.values(vectors.addresses).flatMap(({ valid }) =>
				valid.map(entry => entry.address)
			)
		]

		fc.assert(
			fc.property(createTextInputs(samples), text => {
				if (catchErrorCode(() => parseAddress({ text, coin }))) return
				const address = parseAddress({ text, coin })
				expect(parseAddress({ text: address, coin })).toBe(address)
			}),
			PROPERTY_OPTIONS
		)
	}
)
