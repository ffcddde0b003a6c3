import vectors from '../../../../core/fixtures/user-inputs.json'

import { EMPTY_CELLS, enterCellText } from './enter-cell-text'

const validCases = vectors.passphrase.filter(({ expected }) => expected)
const getInput = (code: string) =>
	vectors.passphrase.find(({ error }) => error === code)!.input

/** Types one character at a time into the cell that has the focus. */
function typeText(text: string) {
	let cells = EMPTY_CELLS
	let index = 0
	for (const character of text) {
		const result = enterCellText(cells, index, cells[index] + character)
		if ('refusal' in result) return result.refusal
		cells = result.cells
		index = result.nextIndex!
	}
	return cells.join(' ').trim()
}

it.each(validCases)(
	'fills every cell from a paste into any cell: $reason',
	({ input, expected }) => {
		expect(enterCellText(EMPTY_CELLS, 7, input)).toEqual({
			cells: expected!.passphrase.split(' '),
			nextIndex: null
		})
	}
)

it.each(validCases)(
	'gives the same words when they are typed: $reason',
	({ input, expected }) => {
		expect(typeText(input)).toBe(expected!.passphrase)
	}
)

it('refuses a pasted passphrase of 24 words', () => {
	expect(enterCellText(EMPTY_CELLS, 0, getInput('word_count'))).toEqual({
		refusal: 'tooManyWords'
	})
})

it('refuses a typed 13th word', () => {
	expect(typeText(getInput('word_count'))).toBe('tooManyWords')
})

it('refuses words that overflow the last cell', () => {
	expect(enterCellText(EMPTY_CELLS, 10, 'calm swamp absurd')).toEqual({
		refusal: 'tooManyWords'
	})
})

it('refuses a two-column list that was copied row by row', () => {
	expect(enterCellText(EMPTY_CELLS, 0, getInput('numbering_order'))).toEqual({
		refusal: 'numberingOrder'
	})
})

it('fills the following cells from a partial paste', () => {
	expect(enterCellText(EMPTY_CELLS, 1, 'calm swamp')).toEqual({
		cells: ['', 'calm', 'swamp', ...EMPTY_CELLS.slice(3)],
		nextIndex: 2
	})
})

it('empties only the edited cell', () => {
	const cells = ['calm', 'swamp', ...EMPTY_CELLS.slice(2)]

	expect(enterCellText(cells, 0, '')).toEqual({
		cells: ['', 'swamp', ...EMPTY_CELLS.slice(2)],
		nextIndex: 0
	})
})
