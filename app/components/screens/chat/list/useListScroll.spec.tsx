import { act, renderHook } from '@testing-library/react-native'

import { useListScroll } from './useListScroll'

const ITEMS = ['newest', 'target', 'oldest'].map(id => ({ message: { id } }))
const REQUEST = { kind: 'message', messageId: 'target' }

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function startScroll() {
	const { result } = renderHook(() => useListScroll(ITEMS, REQUEST))
	const list = { scrollToIndex: jest.fn() }
	result.current.listProps.ref.current = list
	return { result, list }
}

const advanceTime = durationMs =>
	act(() => jest.advanceTimersByTime(durationMs))

const reportViewableRow = (result, key) =>
	result.current.listProps.onViewableItemsChanged({
		viewableItems: [{ key }]
	})

test('a scroll continues while the list shows another row', () => {
	const { result } = startScroll()

	reportViewableRow(result, 'newest')
	advanceTime(1000)

	expect(result.current.isSettled).toBe(false)
})

test('a scroll settles once the list shows the requested row', () => {
	const { result } = startScroll()

	reportViewableRow(result, 'target')
	advanceTime(100)

	expect(result.current.isSettled).toBe(true)
})

test('a row that fills the viewport is shown from its beginning', () => {
	const { result, list } = startScroll()

	reportViewableRow(result, 'target')
	advanceTime(100)

	expect(list.scrollToIndex).toHaveBeenLastCalledWith(
		expect.objectContaining({ index: 1, viewPosition: 1 })
	)
})

test('a scroll to a row that never becomes viewable times out', () => {
	const { result } = startScroll()

	advanceTime(5000)

	expect(result.current.isSettled).toBe(true)
})

test('a drag cancels the scroll', () => {
	const { result, list } = startScroll()

	act(() => result.current.listProps.onScrollBeginDrag())
	advanceTime(1000)

	expect(list.scrollToIndex).not.toHaveBeenCalled()
})
