import { compareMessageOrder } from '../test-support/compare-message-order'
import { getMessageCases } from '../test-support/message-cases'

import { deduplicateMessages } from './deduplicate-messages'

const message = { id: '5', height: 500, timestamp: 9000 }

describe('message order', () => {
	it.each(getMessageCases('order'))('$reason', ({ input, expected }) => {
		const messages = deduplicateMessages(input).sort(compareMessageOrder)

		expect({ ids: messages.map(({ id }) => id) }).toEqual(expected)
	})

	it.each([
		['height before timestamp', { timestamp: 9005 }, { height: 501 }],
		['confirmed before pending', { timestamp: 9005 }, { height: null }],
		[
			'pending by timestamp',
			{ height: null },
			{ height: null, timestamp: 9001, id: '1' }
		],
		['ids as numbers', { id: '9' }, { id: '10' }],
		[
			'ids above 2^53',
			{ id: '18446744073709551614' },
			{ id: '18446744073709551615' }
		]
	])('sorts %s', (_, earlierFields, laterFields) => {
		const earlier = { ...message, ...earlierFields }
		const later = { ...message, ...laterFields }

		expect([later, earlier].sort(compareMessageOrder)).toEqual([
			earlier,
			later
		])
	})

	it('keeps the confirmed copy when a pending one arrives later', () => {
		expect(
			deduplicateMessages([message, { ...message, height: null }])
		).toEqual([message])
	})
})
