import { getAccountKeys } from '../test-support/adamant-vectors'

import { calculateSafetyCode } from './calculate-safety-code'

const [firstKey, secondKey, thirdKey] = ['sender', 'recipient', 'random_1'].map(
	name => getAccountKeys(name).publicKey
)

describe('calculateSafetyCode', () => {
	// The expected value was calculated with Python's hashlib.
	it('is the sorted 40-digit fingerprints in groups of 5', () => {
		expect(calculateSafetyCode(firstKey, secondKey).join(' ')).toBe(
			'05714 38145 46715 93823 29181 11979 13135 17083 88835 58023 82839 85221 35360 09245 97108 37791'
		)
	})

	it('is equal for both parties', () => {
		expect(calculateSafetyCode(firstKey, secondKey)).toEqual(
			calculateSafetyCode(secondKey, firstKey)
		)
	})

	it('changes when one key is substituted', () => {
		expect(calculateSafetyCode(firstKey, secondKey)).not.toEqual(
			calculateSafetyCode(firstKey, thirdKey)
		)
	})
})
