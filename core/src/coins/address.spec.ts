import userInputs from '../../fixtures/user-inputs.json'
import { parseAddress } from '../parsers/parse-address'

import { isSameAddress, isSimilarAddress } from './address'

const BECH32 = 'bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu'
const BASE58 = '1C4hBnuHkNzkdmE56AFTTuXSRTGJdkAz91'
const EIP55 = '0x55a1354836b9D44F668ED5B3c66aA7Fd6a002b99'

describe('isSameAddress', () => {
	it.each([
		['BTC', BECH32, BECH32.toUpperCase()],
		['ETH', EIP55, EIP55.toLowerCase()]
	])('ignores the case of %s address %s', (network, first, second) => {
		expect(isSameAddress(network, first, second)).toBe(true)
	})

	it('compares Base58 with its case', () => {
		expect(isSameAddress('BTC', BASE58, BASE58.toLowerCase())).toBe(false)
	})

	it('treats an ADM address with a leading zero as another account', () => {
		expect(isSameAddress('ADM', 'U123456', 'U0123456')).toBe(false)
	})
})

describe('isSimilarAddress', () => {
	it.each(userInputs.address.filter(entry => entry.known_recipients))(
		'$reason',
		({ input, coin, known_recipients: knownAddresses, expected }) => {
			const address = parseAddress({ text: input, coin })

			expect(
				isSimilarAddress({ network: 'ETH', address, knownAddresses })
			).toBe(expected.warnings.includes('similar_address'))
		}
	)

	it.each([
		['BTC', BECH32, BECH32.replace('609g', 'qqqq')],
		['BTC', BASE58, BASE58.replace('Nzkd', 'aaaa')],
		['ADM', 'U11498332041253956233', 'U11498332014253956233']
	])(
		'flags a copy of %s address %s with another middle',
		(network, known, address) => {
			expect(
				isSimilarAddress({ network, address, knownAddresses: [known] })
			).toBe(true)
		}
	)

	it('does not count the bech32 prefix as matching characters', () => {
		const address = BECH32.replace('cr8t', 'cr8q')

		expect(
			isSimilarAddress({
				network: 'BTC',
				address,
				knownAddresses: [BECH32]
			})
		).toBe(false)
	})
})
