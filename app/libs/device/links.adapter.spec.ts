import { Linking } from 'react-native'

import { createLinks } from './links.adapter'

jest.mock('react-native', () => ({
	Linking: { addEventListener: jest.fn(), openURL: jest.fn() }
}))

it('passes the URL of an event to the listener', () => {
	const listener = jest.fn()
	createLinks().subscribe(listener)

	Linking.addEventListener.mock.lastCall[1]({ url: 'adm:U1' })

	expect(listener).toHaveBeenCalledWith('adm:U1')
})

it('removes the native subscription', () => {
	const remove = jest.fn()
	Linking.addEventListener.mockReturnValue({ remove })

	createLinks().subscribe(jest.fn())()

	expect(remove).toHaveBeenCalled()
})

it('rejects when no app opens the URL', async () => {
	Linking.openURL.mockRejectedValue(new Error('no activity found'))

	await expect(createLinks().openUrl('https://example.test')).rejects.toThrow(
		'no activity found'
	)
})
