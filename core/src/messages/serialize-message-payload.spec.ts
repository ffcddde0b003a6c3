import fc from 'fast-check'

import vectors from '../../fixtures/adamant.json'
import { COINS, SUPPORTED_COINS } from '../coins/coin.constant'
import { PROPERTY_OPTIONS } from '../test-support/property-options'

import { parseMessagePayload } from './parse-message-payload'
import { serializeMessagePayload } from './serialize-message-payload'

const outgoingVectors = vectors.messages.filter(
	({ name }) => name !== 'attachment' && name !== 'signal'
)

function createClaim(coin, amount: bigint) {
	const prefix = COINS[coin].network === 'ETH' ? '0x' : ''
	return {
		kind: 'transfer_claim' as const,
		coin,
		amount: amount.toString(),
		hash: prefix + 'ab'.repeat(32),
		replacesHash: prefix + 'cd'.repeat(32),
		comment: 'BTC'
	}
}

describe('serializeMessagePayload', () => {
	it.each(outgoingVectors)(
		'reproduces the plaintext of $name',
		({ transaction, plaintext }) => {
			const serializedPayload = {
				chatType: transaction.asset.chat.type,
				plaintext
			}

			expect(
				serializeMessagePayload(parseMessagePayload(serializedPayload))
			).toEqual(serializedPayload)
		}
	)

	it('adds a fallback text to an LSK claim', () => {
		const { plaintext } = serializeMessagePayload(
			createClaim('LSK', 15n * 10n ** 17n)
		)

		expect(JSON.parse(plaintext).text_fallback).toContain('1.5 LSK')
	})

	it('writes any claim so that it parses to the same value', () => {
		const coins = fc.constantFrom(
			...SUPPORTED_COINS.filter(coin => coin !== 'ADM')
		)
		const property = fc.property(
			coins,
			fc.bigInt(1n, 10n ** 40n),
			(coin, amount) => {
				const claim = createClaim(coin, amount)
				expect(
					parseMessagePayload(serializeMessagePayload(claim))
				).toEqual(claim)
			}
		)

		fc.assert(property, PROPERTY_OPTIONS)
	})
})
