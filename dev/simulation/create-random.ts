import { createSeededRandomSource } from '../testing/seeded-random'

export interface Random {
	/** Both bounds are inclusive. */
	drawInteger(minimum: number, maximum: number): number
	drawBoolean(probability: number): boolean
	drawItem<Item>(items: readonly Item[]): Item
}

export function createRandom(seed: string): Random {
	const getRandomBytes = createSeededRandomSource(seed)
	const drawFraction = (): number =>
		new DataView(getRandomBytes(4).buffer).getUint32(0) / 2 ** 32
	const drawInteger = (minimum: number, maximum: number): number =>
		minimum + Math.floor(drawFraction() * (maximum - minimum + 1))
	return {
		drawInteger,
		drawBoolean: probability => drawFraction() < probability,
		drawItem(items) {
			const item = items[drawInteger(0, items.length - 1)]
			if (item === undefined) throw new RangeError('items is empty')
			return item
		}
	}
}
