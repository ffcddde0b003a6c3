import { expect, test } from './support/fixtures'

test.use({ hasTestLogins: true })

test('a test login restores its chats with their nicknames', async ({
	openDevice
}) => {
	const page = await openDevice({ account: { name: 'alice' } })

	await expect(
		page.getByRole('button', { name: /^Maya Lindqvist/ })
	).toBeVisible()
})
