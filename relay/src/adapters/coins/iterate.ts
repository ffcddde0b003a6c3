import { setImmediate } from 'node:timers/promises'

const MAX_SLICE_MS = 10

/** Like `Array.map`, but yields to the event loop, since decoding a full block takes seconds. */
export async function mapInSlices<Item, Result>(
	items: Iterable<Item>,
	convertItem: (item: Item) => Result | Promise<Result>
): Promise<Result[]> {
	const results: Result[] = []
	let sliceStartMs = performance.now()
	for (const item of items) {
		results.push(await convertItem(item))
		if (performance.now() - sliceStartMs < MAX_SLICE_MS) continue
		await setImmediate()
		sliceStartMs = performance.now()
	}
	return results
}

/** Reads consecutive groups of at most `groupSize` items, one group at a time. */
export async function readInGroups<Item, Result>(
	items: readonly Item[],
	groupSize: number,
	readGroup: (group: Item[]) => Promise<Result[]>
): Promise<Result[]> {
	const results: Result[] = []
	for (let index = 0; index < items.length; index += groupSize)
		results.push(
			...(await readGroup(items.slice(index, index + groupSize)))
		)
	return results
}

const MAX_CONCURRENT_READS = 4

/** Bounds the requests that one adapter call has open at a node. */
export function readConcurrently<Item, Result>(
	items: readonly Item[],
	readItem: (item: Item) => Promise<Result>
): Promise<Result[]> {
	return readInGroups(items, MAX_CONCURRENT_READS, group =>
		Promise.all(group.map(readItem))
	)
}

/** The integers from `first` to `last`, inclusive. */
export function listIntegers(first: number, last: number): number[] {
	return Array.from({ length: last - first + 1 }, (_, index) => first + index)
}
