import fc from 'fast-check'

import userInputs from '../../fixtures/user-inputs.json'
import {
	PROPERTY_OPTIONS,
	createTextInputs
} from '../coins/test-support/arbitraries'
import { catchErrorCode } from '../coins/test-support/catch-error-code'

import { parseAmount } from './parse-amount'

const cases = userInputs.amount.filter(entry => entry.operation === 'parse')
const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'ru-RU', 'es-ES']

const parseAdm = (text, locale = 'en-US') =>
	parseAmount({ text, coin: 'ADM', locale })

it.each(cases.filter(entry => entry.expected))(
	'accepts $input: $reason',
	({ input, coin, locale, expected }) => {
		expect(parseAmount({ text: input, coin, locale })).toBe(
			BigInt(expected.base_units)
		)
	}
)

it.each(cases.filter(entry => entry.error))(
	'refuses $input: $reason',
	({ input, coin, locale, error }) => {
		expect(
			catchErrorCode(() => parseAmount({ text: input, coin, locale }))
		).toBe(error)
	}
)

it.each([
	[' \u200E1.5\n', '1.5'],
	['5.', '5'],
	['007', '7'],
	['1.500000000000', '1.5'],
	['1 200', '1200'],
	['1,200,300', '1200300'],
	['1.200.300,5', '1200300.5'],
	['1234,567', '1234.567'],
	['\uFF11\uFF0E\uFF15', '1.5'],
	['\u0661\u0669', '19']
])('reads %j as %s', (text, plainText) => {
	expect(parseAdm(text)).toBe(parseAdm(plainText))
})

it.each([
	'',
	'1,20,300',
	'1,200,5',
	'1 200.300,5',
	'0,200.5',
	'1 5',
	'1.5 ADM',
	'+1',
	'9'.repeat(78),
	'1'.repeat(100_000)
])('refuses invalid format %#', text => {
	expect(catchErrorCode(() => parseAdm(text))).toBe('invalid_format')
})

it.each(['de-DE', 'es-ES'])('finds 12.001 ambiguous in %s', locale => {
	expect(catchErrorCode(() => parseAdm('12.001', locale))).toBe(
		'ambiguous_separator'
	)
})

it('names the minimum in whole coins', () => {
	expect(() =>
		parseAmount({ text: '0.5', coin: 'DOGE', locale: 'en-US' })
	).toThrow(expect.objectContaining({ details: { minimum: '1' } }))
})

it('reads back what each locale formats', () => {
	fc.assert(
		fc.property(
			fc.integer({ min: 1, max: 2 ** 31 - 1 }),
			fc.constantFrom(...LOCALES),
			(hundredths, locale) => {
				const text = (hundredths / 100).toLocaleString(locale, {
					minimumFractionDigits: 2
				})

				expect(parseAdm(text, locale)).toBe(
					BigInt(hundredths) * 1_000_000n
				)
			}
		),
		PROPERTY_OPTIONS
	)
})

it('returns a positive amount or a typed error for any text', () => {
	const inputs = createTextInputs(cases.map(entry => entry.input))

	fc.assert(
		fc.property(inputs, fc.constantFrom(...LOCALES), (text, locale) => {
			catchErrorCode(() =>
				expect(parseAdm(text, locale)).toBeGreaterThan(0n)
			)
		}),
		PROPERTY_OPTIONS
	)
})
