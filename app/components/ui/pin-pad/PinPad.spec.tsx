import { act, fireEvent, screen } from '@testing-library/react-native'

import { pressButton, renderComponent } from '@/test-support/render-component'

import PinPad from './PinPad'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function enterDigits(digits) {
	for (const digit of digits) await pressButton(digit)
}

it('submits once, on the sixth digit', async () => {
	const onSubmit = jest.fn(() => true)
	renderComponent(<PinPad onSubmit={onSubmit} />)

	await enterDigits('012345')

	expect(onSubmit.mock.calls).toEqual([['012345']])
})

it('removes the last digit on delete', async () => {
	const onSubmit = jest.fn(() => true)
	renderComponent(<PinPad onSubmit={onSubmit} />)

	await enterDigits('129')
	await pressButton('Delete digit')
	await enterDigits('3456')

	expect(onSubmit).toHaveBeenCalledWith('123456')
})

it('keeps every digit of taps that arrive before a render', async () => {
	const onSubmit = jest.fn(() => true)
	renderComponent(<PinPad onSubmit={onSubmit} />)

	await act(async () => {
		for (const name of '1234567')
			fireEvent.press(screen.getByRole('button', { name }))
	})

	expect(onSubmit.mock.calls).toEqual([['123456']])
})

it('ignores keys while a submission is pending', async () => {
	const onSubmit = jest.fn(() => new Promise(() => {}))
	renderComponent(<PinPad onSubmit={onSubmit} />)

	await enterDigits('123456')
	await pressButton('Delete digit')
	await enterDigits('7')

	expect(onSubmit).toHaveBeenCalledTimes(1)
})

it('clears the dots and plays the error haptic after a refused PIN', async () => {
	const { haptics } = renderComponent(<PinPad onSubmit={() => false} />)

	await enterDigits('123456')

	expect(screen.getByLabelText('Digits entered: 0 of 6')).toBeOnTheScreen()
	expect(haptics.playHaptic).toHaveBeenLastCalledWith('error')
})
