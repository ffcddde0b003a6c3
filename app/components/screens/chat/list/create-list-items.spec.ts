import { createListItems } from './create-list-items'

const MINUTE_MS = 60_000
const NOON_MS = new Date(2026, 0, 5, 12).getTime()
const MIDNIGHT_MS = new Date(2026, 0, 6).getTime()

function getNewerItem(olderFields, newerFields, firstUnreadMessageId = null) {
	const message = {
		direction: 'in',
		content: { kind: 'text' },
		status: 'confirmed',
		timeMs: NOON_MS,
		reactions: []
	}
	const messages = [
		{ ...message, id: 'newer', ...newerFields },
		{ ...message, id: 'older', ...olderFields }
	]
	return createListItems(messages, firstUnreadMessageId)[0]
}

it('groups messages of one sender within 5 minutes', () => {
	expect(
		getNewerItem({}, { timeMs: NOON_MS + 5 * MINUTE_MS }).isGrouped
	).toBe(true)
})

it.each([
	['a pause over 5 minutes', {}, { timeMs: NOON_MS + 5 * MINUTE_MS + 1 }],
	['another sender', { direction: 'out' }, {}],
	['a transfer', { content: { kind: 'adm_transfer' } }, {}],
	['a failed message', { status: 'failed' }, {}],
	['a reaction', { reactions: [{ emoji: '👍' }] }, {}]
])('starts a new group after %s', (_, olderFields, newerFields) => {
	expect(getNewerItem(olderFields, newerFields).isGrouped).toBe(false)
})

it('starts a day and a group at local midnight', () => {
	expect(
		getNewerItem({ timeMs: MIDNIGHT_MS - 1 }, { timeMs: MIDNIGHT_MS })
	).toMatchObject({
		startsDay: true,
		isGrouped: false
	})
})

it('starts a group at the first unread message', () => {
	expect(getNewerItem({}, {}, 'newer')).toMatchObject({
		isFirstUnread: true,
		isGrouped: false
	})
})
