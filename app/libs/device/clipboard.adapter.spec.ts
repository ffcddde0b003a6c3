import { getStringAsync, setStringAsync } from 'expo-clipboard'

import { createClipboard } from './clipboard.adapter'

jest.mock('expo-clipboard', () => ({
	getStringAsync: jest.fn(),
	setStringAsync: jest.fn()
}))

it('reads an empty string when the user denies pasting', async () => {
	getStringAsync.mockResolvedValue('')

	expect(await createClipboard().readText()).toBe('')
})

it('rejects when the text cannot be written', async () => {
	setStringAsync.mockRejectedValue(new Error('clipboard is unavailable'))

	await expect(createClipboard().writeText('text')).rejects.toThrow(
		'unavailable'
	)
})
