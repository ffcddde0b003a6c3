import { listIntegers, mapInSlices, readConcurrently } from './iterate'

afterEach(() => jest.restoreAllMocks())

it('lets other tasks run between slices', async () => {
	let nowMs = 0
	jest.spyOn(performance, 'now').mockImplementation(() => nowMs)
	const events = []
	setImmediate(() => events.push('other task'))

	await mapInSlices(['first', 'second'], item => {
		nowMs += 10
		events.push(item)
	})

	expect(events).toEqual(['first', 'other task', 'second'])
})

it('has at most 4 reads open', async () => {
	let openCount = 0

	const openCounts = await readConcurrently(listIntegers(1, 6), async () => {
		const count = (openCount += 1)
		await Promise.resolve()
		openCount -= 1
		return count
	})

	expect(openCounts).toEqual([1, 2, 3, 4, 1, 2])
})
