import { AppState } from 'react-native'

import { createAppState } from './app-state.adapter'

jest.mock('react-native', () => ({
	AppState: { currentState: null, addEventListener: jest.fn() }
}))

it.each([
	['active', 'active'],
	['background', 'background'],
	['inactive', 'inactive'],
	['unknown', 'inactive'],
	[null, 'inactive']
])('reports the native status %s as %s', (status, expectedState) => {
	AppState.currentState = status

	expect(createAppState().getValue()).toBe(expectedState)
})

it('forwards changes until the listener unsubscribes', () => {
	const nativeListeners = new Set()
	AppState.addEventListener.mockImplementation((_type, listener) => {
		nativeListeners.add(listener)
		return { remove: () => nativeListeners.delete(listener) }
	})
	const listener = jest.fn()
	const unsubscribe = createAppState().subscribe(listener)

	nativeListeners.forEach(notify => notify('background'))
	unsubscribe()
	nativeListeners.forEach(notify => notify('active'))

	expect(listener.mock.calls).toEqual([['background']])
})
