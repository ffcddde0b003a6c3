import { bytesToHex } from '@noble/hashes/utils.js'

import { deriveMessagingKeys } from '../adamant'
import { COINS, SUPPORTED_COINS } from '../coins/coin.constant'
import { deriveTestKey } from '../coins/test-support/test-wallet'

import { formatPaymentUri } from './format-payment-uri'
import { parsePaymentUri } from './parse-payment-uri'

const getAddress = coin => deriveTestKey(coin, 'standard').address

describe.each(SUPPORTED_COINS)('%s', coin => {
	const address = getAddress(coin)

	it.each([{}, { amount: 123_456_789_012_345_678_901n }])(
		'round-trips with %p',
		fields => {
			const payment = { coin, address, ...fields }

			expect(parsePaymentUri(formatPaymentUri(payment))).toStrictEqual(
				payment
			)
		}
	)
})

it.each(['ADM', 'BTC'])('round-trips reserved characters in %s text', coin => {
	const payment = {
		coin,
		address: getAddress(coin),
		label: 'A+B & C',
		message: '#1 = 5%? Привет'
	}

	expect(parsePaymentUri(formatPaymentUri(payment))).toEqual(payment)
})

it('carries the public key in an adm URI', () => {
	const keys = deriveMessagingKeys(new Uint8Array(64))
	const publicKey = bytesToHex(keys.publicKey)

	expect(
		formatPaymentUri({ coin: 'ADM', address: keys.address, publicKey })
	).toBe(`adm:${keys.address}?publicKey=${publicKey}`)
})

it('writes whole coins under the dogecoin scheme', () => {
	const address = getAddress('DOGE')

	expect(
		formatPaymentUri({ coin: 'DOGE', address, amount: 150_000_000n })
	).toBe(`dogecoin:${address}?amount=1.5`)
})

it('writes a token request as a transfer call on chain 1', () => {
	const address = getAddress('USDT')

	expect(formatPaymentUri({ coin: 'USDT', address, amount: 5n })).toBe(
		`ethereum:${COINS.USDT.contract}@1/transfer?address=${address}&uint256=5`
	)
})
