import { act, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

import { useToast } from '@/hooks/useToast'

import { pressButton, renderComponent } from '@/test-support/render-component'

import Banner from './Banner'
import BannerSlot from './BannerSlot'
import BottomSheet from './BottomSheet'
import Button from './Button'

jest.mock('react-native-reanimated', () => ({
	...jest.requireActual('react-native-reanimated'),
	__esModule: true,
	useReducedMotion: jest.fn()
}))

beforeEach(() => {
	jest.useFakeTimers()
	jest.mocked(useReducedMotion).mockReturnValue(false)
})
afterEach(() => jest.useRealTimers())

const advanceTime = durationMs =>
	act(() => jest.advanceTimersByTimeAsync(durationMs))

/** A view is hidden from screen readers during its exit transition. */
const queryDrawnText = text =>
	screen.queryByText(text, { includeHiddenElements: true })

describe('toast', () => {
	function ToastExample() {
		const { showToast, clearToast } = useToast()
		return (
			<>
				<Button
					label='Show'
					onPress={() => showToast({ message: 'Saved' })}
				/>
				<Button label='Clear' onPress={clearToast} />
			</>
		)
	}

	beforeEach(async () => {
		renderComponent(<ToastExample />)
		await pressButton('Show')
	})

	it('is removed 180 ms after it expires', async () => {
		await advanceTime(3000)

		await advanceTime(179)
		expect(queryDrawnText('Saved')).not.toBeNull()
		await advanceTime(1)
		expect(queryDrawnText('Saved')).toBeNull()
	})

	it('is removed at once when cleared', async () => {
		await pressButton('Clear')

		expect(queryDrawnText('Saved')).toBeNull()
	})
})

describe('banner', () => {
	function BannerExample() {
		const [isShown, setIsShown] = useState(true)
		return (
			<>
				<BannerSlot>
					{isShown && <Banner tone='warning' title='Offline' />}
				</BannerSlot>
				<Button label='Toggle' onPress={() => setIsShown(!isShown)} />
			</>
		)
	}

	beforeEach(async () => {
		renderComponent(<BannerExample />)
		await pressButton('Toggle')
	})

	it('is removed 180 ms after its cause ends', async () => {
		await advanceTime(179)
		expect(queryDrawnText('Offline')).not.toBeNull()
		await advanceTime(1)
		expect(queryDrawnText('Offline')).toBeNull()
	})

	it('stays when its cause returns during the exit', async () => {
		await advanceTime(100)

		await pressButton('Toggle')
		await advanceTime(1000)

		expect(screen.getByText('Offline')).toBeOnTheScreen()
	})
})

describe('sheet with Reduce Motion', () => {
	function SheetExample() {
		const [isOpen, setIsOpen] = useState(true)
		return (
			<BottomSheet
				title='Review'
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
			/>
		)
	}

	beforeEach(() => {
		jest.mocked(useReducedMotion).mockReturnValue(true)
		renderComponent(<SheetExample />)
	})

	it('fades in', async () => {
		expect(screen.getByTestId('sheet-fade')).toHaveAnimatedStyle({
			opacity: 0
		})
		await advanceTime(160)
		expect(screen.getByTestId('sheet-fade')).toHaveAnimatedStyle({
			opacity: 1
		})
	})

	it('is removed 120 ms after it is closed', async () => {
		await pressButton('Close')

		await advanceTime(119)
		expect(queryDrawnText('Review')).not.toBeNull()
		await advanceTime(1)
		expect(queryDrawnText('Review')).toBeNull()
	})
})
