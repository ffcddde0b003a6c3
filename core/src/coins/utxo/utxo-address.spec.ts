import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'

import vectors from '../../../fixtures/coins.json'

import { decodeUtxoAddress, getScriptAddress } from './utxo-address'

describe.each(['BTC', 'DOGE', 'DASH'])('%s', network => {
	const { valid } = vectors.addresses[network]

	it.each(valid)(
		'builds the script of $address',
		({ address, scriptPubKey }) => {
			expect(bytesToHex(decodeUtxoAddress(network, address).script)).toBe(
				scriptPubKey
			)
		}
	)

	it.each(valid)(
		'reads $normalized from its script',
		({ normalized, scriptPubKey }) => {
			expect(getScriptAddress(network, hexToBytes(scriptPubKey))).toBe(
				normalized
			)
		}
	)
})

it.each([
	['an empty script', 'BTC', ''],
	['OP_RETURN', 'BTC', '6a0100'],
	['a truncated push', 'BTC', '76a914ff'],
	['pay-to-anchor', 'BTC', '51024e73'],
	['P2PKH with a non-minimal push', 'BTC', `76a94c14${'11'.repeat(20)}88ac`],
	['P2WPKH on a network without SegWit', 'DOGE', `0014${'11'.repeat(20)}`]
])('finds no address in %s', (_, network, script) => {
	expect(getScriptAddress(network, hexToBytes(script))).toBeNull()
})
