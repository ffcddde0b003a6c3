import fc from 'fast-check'
import { Lexer } from 'marked'

import { getMessageCases } from '../test-support/message-cases'
import { PROPERTY_OPTIONS } from '../test-support/property-options'

import { getPlainText, parseMessageText } from './parse-message-text'

const createParagraph = (text: string) => ({
	kind: 'paragraph',
	spans: [{ text }]
})
const getSpans = (text: string) =>
	parseMessageText(text).flatMap(block =>
		block.kind === 'paragraph' ? block.spans : []
	)
const getLinks = (text: string) =>
	getSpans(text).flatMap(span => span.url ?? [])
const getStyledTexts = (text: string, style: string) =>
	getSpans(text)
		.filter(span => span[style])
		.map(span => span.text)

afterEach(() => jest.restoreAllMocks())

describe('inline formatting', () => {
	it.each(getMessageCases('render'))('$reason', ({ input, expected }) => {
		expect({
			plain_text: getPlainText(input),
			bold: getStyledTexts(input, 'isBold'),
			italic: getStyledTexts(input, 'isItalic'),
			links: getLinks(input)
		}).toEqual(expected)
	})

	it('combines nested styles in one span', () => {
		expect(getSpans('~~**_a_**~~')).toEqual([
			{ text: 'a', isBold: true, isItalic: true, isStrikethrough: true }
		])
	})

	it('does not format inside code', () => {
		expect(getSpans('`*a* &amp;`')).toEqual([
			{ text: '*a* &amp;', isCode: true }
		])
	})

	it.each([
		'2*3*4',
		'2**3**4',
		'(a+b)*c*d',
		'snake_case_name',
		'~5~10',
		'¯\\_(ツ)_/¯',
		'C:\\*.txt',
		'# not_a_heading',
		'under_lined\n===',
		'a_b\n\n---\n\nc',
		'<i>&amp; &#65;</i>',
		'<!-- comment -->',
		'| a_b |\n| --- |\n| 1 |',
		'[name]: target\n\n[name]',
		'>5',
		'>_<',
		'```',
		'7. seven\n9) nine',
		'+ 5 degrees',
		'a_b\n\n\nc\nd',
		'[label](https://example.com "title")'
	])('shows %j as typed', text => {
		expect(getPlainText(text)).toBe(text)
	})
})

describe('links', () => {
	it.each(getMessageCases('links'))('$reason', ({ input, expected }) => {
		expect({ links: getLinks(input) }).toEqual(expected)
	})

	it.each([
		['see https://example.com/a_b_c.', 'https://example.com/a_b_c'],
		['(www.example.com)', 'http://www.example.com'],
		['<https://example.com>', 'https://example.com'],
		['ann@example.com', 'mailto:ann@example.com']
	])('finds in %j the link %s', (text, url) => {
		expect(getLinks(text)).toEqual([url])
	})

	it.each([
		'https://example.com/\u202Egpj.exe',
		'<javascript:alert(1)>',
		'[a](data:text/html,b)',
		'[a](file:///etc)',
		'[a](/relative)'
	])('leaves %j as text', text => {
		expect(getSpans(text)).toEqual([{ text }])
	})

	it.each([
		'[my cat](https://example.com/a.png)',
		'![my cat](https://example.com/a.png)'
	])('shows the label of %s as text beside its target', text => {
		const url = 'https://example.com/a.png'

		expect(getSpans(text)).toEqual([
			{ text: 'my cat (' },
			{ text: url, url },
			{ text: ')' }
		])
	})
})

describe('blocks', () => {
	it('parses a quote', () => {
		expect(parseMessageText('> a\n\nb')).toEqual([
			{ kind: 'quote', blocks: [createParagraph('a')] },
			createParagraph('b')
		])
	})

	it('parses a list', () => {
		expect(parseMessageText('- a\n- b')).toEqual([
			{
				kind: 'list',
				items: [
					{ marker: '•', blocks: [createParagraph('a')] },
					{ marker: '•', blocks: [createParagraph('b')] }
				]
			}
		])
	})

	it('keeps the text after an opening fence as the first line of code', () => {
		expect(parseMessageText('```first\n  *second*\n```')).toEqual([
			{ kind: 'code', text: 'first\n  *second*' }
		])
	})

	it('leaves a fifth quote level as typed', () => {
		expect(getPlainText('>>>>> a')).toBe('> a')
	})
})

describe('arbitrary input', () => {
	it.each([
		['text without markup', 'Hello, world!\n\n2 + 2 = 4'],
		['unmatched emphasis', '*a '.repeat(3400)],
		['unmatched brackets', '[a]('.repeat(2500)],
		['nested quotes', `${'>'.repeat(10_000)} a`],
		['nested lists', `${'- '.repeat(5000)}a`]
	])('does not lex %s', (_, text) => {
		const lexSpy = jest.spyOn(Lexer.prototype, 'lex')

		expect(parseMessageText(text)).toEqual([createParagraph(text)])
		expect(lexSpy).not.toHaveBeenCalled()
	})

	it('formats a long message of many short paragraphs', () => {
		const text = '**a** and **b**\n\n'.repeat(200)

		expect(getStyledTexts(text, 'isBold')).toHaveLength(400)
	})

	it('keeps every letter, digit and non-markup symbol in order', () => {
		const markup = [
			'*',
			'**',
			'_',
			'~~',
			'`',
			'```',
			'[',
			']',
			'[ ] ',
			'[x] ',
			'(',
			')',
			'![',
			'<',
			'>',
			'> ',
			'- ',
			'\n',
			'\n\n',
			' ',
			'    ',
			'\t',
			'\\'
		]
		const content = [
			'a',
			'я',
			'1. ',
			'2',
			'#',
			'|',
			'=',
			'&amp;',
			':',
			'@',
			'http://b.c'
		]
		const texts = fc.string({
			unit: fc.constantFrom(...markup, ...content),
			maxLength: 30,
			size: 'max'
		})
		const getContent = (text: string) =>
			text.replace(/[^\p{L}\d#|=&;:@]/gu, '')
		const property = fc.property(texts, text => {
			// A link's label is dropped when it looks like an address.
			fc.pre(!text.includes(']('))
			expect(getContent(getPlainText(text))).toBe(getContent(text))
		})

		fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5000 })
	})

	it('returns serializable blocks for any text', () => {
		const property = fc.property(fc.string({ size: 'medium' }), text => {
			const blocks = parseMessageText(text)
			expect(JSON.parse(JSON.stringify(blocks))).toStrictEqual(blocks)
		})

		fc.assert(property, PROPERTY_OPTIONS)
	})
})
