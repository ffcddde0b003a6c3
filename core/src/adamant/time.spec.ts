import {
	checkTimestampWindow,
	convertToAdmTimestamp,
	convertToUnixTimeMs
} from './time'

const SLOT_START = 295_162_900

describe('time conversion', () => {
	it('starts at 2017-09-02T17:00:00Z', () => {
		expect(convertToUnixTimeMs(0)).toBe(1_504_371_600_000)
	})

	it('rounds down to a whole second', () => {
		expect(convertToAdmTimestamp(1_504_371_601_999)).toBe(1)
	})
})

describe('checkTimestampWindow', () => {
	it.each([
		{ type: 8, offsetSeconds: 4, elapsedMs: 0, expected: 'accepted' },
		{ type: 8, offsetSeconds: 5, elapsedMs: 4499, expected: 'in_future' },
		{ type: 8, offsetSeconds: 5, elapsedMs: 4500, expected: 'accepted' },
		{ type: 8, offsetSeconds: 6, elapsedMs: 4999, expected: 'in_future' },
		{ type: 0, offsetSeconds: 5, elapsedMs: 0, expected: 'in_future' },
		{ type: 8, offsetSeconds: -5, elapsedMs: 4999, expected: 'accepted' },
		{ type: 8, offsetSeconds: -6, elapsedMs: 0, expected: 'expired' },
		{ type: 9, offsetSeconds: -6, elapsedMs: 0, expected: 'expired' },
		{ type: 0, offsetSeconds: -86_400, elapsedMs: 0, expected: 'accepted' }
	])(
		'type $type at slot start + $offsetSeconds s is $expected $elapsedMs ms into the slot',
		({ type, offsetSeconds, elapsedMs, expected }) => {
			const transaction = { type, timestamp: SLOT_START + offsetSeconds }
			const nodeTimeMs = convertToUnixTimeMs(SLOT_START) + elapsedMs

			expect(checkTimestampWindow(transaction, nodeTimeMs)).toBe(expected)
		}
	)
})
