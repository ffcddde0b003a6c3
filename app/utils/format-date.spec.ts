import { createDateFormatters } from './format-date'

const parseLocalTime = text => new Date(text).getTime()

const createFormatters = locale =>
	createDateFormatters({
		locale,
		labels: { today: 'Today', yesterday: 'Yesterday' },
		getWallTimeMs: () => parseLocalTime('2027-01-10T10:30')
	})

it.each([
	['2027-01-10T10:15', '10:15'],
	['2027-01-09T23:59', 'Yesterday'],
	['2027-01-04T00:00', 'Mon'],
	['2027-01-03T23:59', '3 Jan'],
	['2026-12-28T12:00', '28 Dec 2026'],
	['2027-01-12T12:00', '12 Jan']
])('formats the chat list time %s as "%s"', (time, expected) => {
	const { formatChatListTime } = createFormatters('en-GB')

	expect(formatChatListTime(parseLocalTime(time))).toBe(expected)
})

it.each([
	['en-US', '2027-01-10T00:00', 'Today'],
	['en-US', '2027-01-07T12:00', 'Thursday, January 7'],
	['ru-RU', '2027-01-07T12:00', 'Четверг, 7 января']
])('labels a day in %s at %s as "%s"', (locale, time, expected) => {
	const { formatDayLabel } = createFormatters(locale)

	expect(formatDayLabel(parseLocalTime(time))).toBe(expected)
})
