import { getMessageCases } from '../test-support/message-cases'

import { getTextDirection } from './get-text-direction'

describe('getTextDirection', () => {
	it.each(getMessageCases('direction'))('$reason', ({ input, expected }) => {
		expect({ direction: getTextDirection(input) }).toEqual(expected)
	})

	it.each([
		['Latin before Hebrew', 'ADM שלום', 'ltr'],
		['Arabic-Indic digits before Cyrillic', '٢٥ привет', 'ltr'],
		['no strong character', '👍 123', 'ltr'],
		['a right-to-left mark', '\u200FADM', 'rtl'],
		['nested isolates', '\u2066\u2068a\u2069b\u2069 שלום', 'rtl']
	])('handles %s', (_, text, expected) => {
		expect(getTextDirection(text)).toBe(expected)
	})
})
