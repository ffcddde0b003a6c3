import { createLogger } from './logger.adapter'

it('writes one line of JSON, whatever the details contain', () => {
	const warn = jest.fn()

	createLogger({ warn }).logWarning('frame_dropped', { reason: 'a\nb' })

	expect(warn.mock.calls).toEqual([
		['{"reason":"a\\nb","event":"frame_dropped"}']
	])
})
