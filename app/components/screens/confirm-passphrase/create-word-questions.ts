import { type CryptoProvider, PASSPHRASE_WORDS } from '@sealpost/core'

export interface WordQuestion {
	wordIndex: number
	expectedWord: string
	/** In alphabetical order, which does not depend on the answer. */
	choices: string[]
}

type RandomSource = Pick<CryptoProvider, 'getRandomBytes'>

const QUESTION_COUNT = 3
const DECOY_COUNT = 3

/** `count` items from distinct random indexes of `items`. */
function sampleItems<Item>(
	items: readonly Item[],
	count: number,
	random: RandomSource
): Item[] {
	const remainingItems = [...items]
	return Array.from({ length: count }).flatMap(() => {
		const [highByte = 0, lowByte = 0] = random.getRandomBytes(2)
		return remainingItems.splice(
			(highByte * 256 + lowByte) % remainingItems.length,
			1
		)
	})
}

/** Questions about three random positions of `words`, in ascending order. */
export function createWordQuestions(
	words: readonly string[],
	random: RandomSource
): WordQuestion[] {
	const decoyWords = PASSPHRASE_WORDS.filter(word => !words.includes(word))
	return sampleItems([...words.entries()], QUESTION_COUNT, random)
		.sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
		.map(([wordIndex, expectedWord]) => ({
			wordIndex,
			expectedWord,
			choices: [
				expectedWord,
				...sampleItems(decoyWords, DECOY_COUNT, random)
			].sort()
		}))
}
