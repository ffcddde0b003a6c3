import { createSeededRandomSource } from '../../../../dev/testing/seeded-random'

import { createWordQuestions } from './create-word-questions'

const WORDS =
	'calm swamp absurd fringe ghost number great joke right recall calm slush'.split(
		' '
	)
const random = { getRandomBytes: createSeededRandomSource('questions') }
const questionSets = Array.from({ length: 50 }, () =>
	createWordQuestions(WORDS, random)
)

it('asks about three distinct indexes in ascending order', () => {
	for (const questions of questionSets) {
		const [first, second, third] = questions.map(
			({ wordIndex }) => wordIndex
		)
		expect(first).toBeLessThan(second!)
		expect(second).toBeLessThan(third!)
	}
})

it('can ask about every index', () => {
	const indexes = questionSets.flat().map(({ wordIndex }) => wordIndex)

	expect(new Set(indexes).size).toBe(12)
})

it('offers four distinct choices', () => {
	for (const { choices } of questionSets.flat())
		expect(new Set(choices).size).toBe(4)
})

it('offers the expected word and no other word of the passphrase', () => {
	for (const { wordIndex, choices } of questionSets.flat())
		expect(choices.filter(word => WORDS.includes(word))).toEqual([
			WORDS[wordIndex]
		])
})
