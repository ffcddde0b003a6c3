import { calculateMessageFee, encryptMessage } from '../adamant'
import { formatAmount } from '../coins/format-amount'
import { getMessageCases } from '../test-support/message-cases'

import {
	containsPassphrase,
	countCodePoints,
	validateMessageText
} from './validate-message-text'

const passphrase =
	'calm swamp absurd fringe ghost number great joke right recall diagram slush'
const words = passphrase.split(' ')
const composeCases = getMessageCases('compose').map(testCase => ({
	...testCase,
	text: String(testCase.input).repeat(testCase.repeat_count ?? 1)
}))

describe('validateMessageText', () => {
	it.each(composeCases.filter(({ expected }) => expected))(
		'accepts: $reason',
		({ text, expected }) => {
			validateMessageText({ text, passphrase })
			const ciphertext = encryptMessage({
				plaintext: text,
				nonce: new Uint8Array(24),
				sharedKey: new Uint8Array(32)
			})

			expect({
				code_point_count: countCodePoints(text),
				ciphertext_byte_count: ciphertext.length,
				fee: formatAmount({
					amount: calculateMessageFee(text),
					coin: 'ADM'
				})
			}).toEqual(expected)
		}
	)

	it.each(composeCases.filter(({ error }) => error))(
		'throws $error: $reason',
		({ text, error }) => {
			expect(() => validateMessageText({ text, passphrase })).toThrow(
				expect.objectContaining({ code: error })
			)
		}
	)

	it('counts an emoji as one code point', () => {
		expect(() =>
			validateMessageText({ text: '👍'.repeat(1000), passphrase })
		).not.toThrow()
	})

	it('treats invisible characters as empty', () => {
		expect(() =>
			validateMessageText({ text: '\u200B \u200E', passphrase })
		).toThrow(expect.objectContaining({ code: 'empty_message' }))
	})
})

describe('containsPassphrase', () => {
	it.each([
		[
			'numbered',
			words.map((word, index) => `${index + 1}.${word}`).join('\n')
		],
		['reordered', [...words].reverse().join(' ')],
		['concatenated', words.join('')]
	])('detects the %s words', (_, text) => {
		expect(containsPassphrase({ text, passphrase })).toBe(true)
	})

	it('allows a text with some of the words', () => {
		expect(
			containsPassphrase({ text: 'great joke, right?', passphrase })
		).toBe(false)
	})

	it('requires a repeated word as often as the passphrase has it', () => {
		expect(
			containsPassphrase({
				text: 'about to abandon',
				passphrase: `${'abandon '.repeat(11)}about`
			})
		).toBe(false)
	})
})
