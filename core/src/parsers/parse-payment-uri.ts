import { isPublicKeyOfAddress } from '../adamant'
import type { Coin } from '../coins/coin.constant'
import { InputError } from '../errors/input-error'

import { parseAddress } from './parse-address'
import { parseDecimalAmount } from './parse-decimal-amount'
import { parseEthereumUri } from './parse-ethereum-uri'
import { type UriParameters, parseUriQuery } from './parse-uri-query'
import type { PaymentUri } from './payment-uri.type'
import { removeInvisibleCharacters } from './remove-invisible-characters'

/** The capacity of the largest QR code. */
const MAX_URI_LENGTH = 7089
/** Captures the scheme, the path and the query; a fragment is ignored. */
const URI = /^([a-z]+):(?:\/\/)?([^?#]*)(?:\?([^#]*))?/i

/** BIP-21, whose parameters ADM URIs share. */
function createPayment(
	coin: Coin,
	recipient: string,
	parameters: UriParameters
): PaymentUri {
	const amount = parameters.get('amount')
	const label = parameters.get('label')
	const message = parameters.get('message')
	return {
		coin,
		// Browsers append a slash to `scheme://address`.
		address: parseAddress({ text: recipient.replace(/\/$/, ''), coin }),
		...(amount !== undefined && {
			amount: parseDecimalAmount({ text: amount, coin })
		}),
		...(label && { label }),
		...(message && { message })
	}
}

function createAdmPayment(
	recipient: string,
	parameters: UriParameters
): PaymentUri {
	const payment = createPayment('ADM', recipient, parameters)
	const publicKey = parameters.get('publickey')?.toLowerCase()
	// Messages encrypted to any other key would be readable by its owner.
	const isOwnKey =
		publicKey !== undefined &&
		isPublicKeyOfAddress({
			publicKeyHex: publicKey,
			address: payment.address
		})
	return isOwnKey ? { ...payment, publicKey } : payment
}

/** ADAMANT clients write a space as `+`; BIP-21 keeps the plus sign. */
function parseAdmQuery(query: string): UriParameters {
	return parseUriQuery(query.replace(/\+/g, ' '))
}

/**
 * Reads a BIP-21, EIP-681 or `adm:` URI, an ADAMANT share link, or a bare ADM
 * address. A share link has the host of any web client and is never fetched.
 */
export function parsePaymentUri(text: string): PaymentUri {
	if (text.length > MAX_URI_LENGTH) {
		const message = `text length ${text.length} exceeds ${MAX_URI_LENGTH}`
		throw new InputError('invalid_format', message)
	}
	const uri = removeInvisibleCharacters(text).trim()
	const [, scheme, path = '', query = ''] = URI.exec(uri) ?? []
	switch (scheme?.toLowerCase()) {
		case 'bitcoin':
			return createPayment('BTC', path, parseUriQuery(query))
		case 'dogecoin':
		case 'doge':
			return createPayment('DOGE', path, parseUriQuery(query))
		case 'dash':
			return createPayment('DASH', path, parseUriQuery(query))
		case 'ethereum':
			return parseEthereumUri(path, parseUriQuery(query))
		case 'adm':
			return createAdmPayment(path, parseAdmQuery(query))
		case 'https': {
			const parameters = parseAdmQuery(query)
			return createAdmPayment(parameters.get('address') ?? '', parameters)
		}
		default:
			return {
				coin: 'ADM',
				address: parseAddress({ text: uri, coin: 'ADM' })
			}
	}
}
