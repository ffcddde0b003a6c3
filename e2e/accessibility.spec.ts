import axe from 'axe-core'

import { expect, test } from './support/fixtures'

const SERIOUS_IMPACTS = ['serious', 'critical']

async function expectNoSeriousViolation(page, screenName) {
	await page.evaluate(axe.source)
	// Polling lets a fade-in finish, during which contrast is lower.
	const listViolations = async () => {
		const { violations } = await page.evaluate('axe.run()')
		return violations
			.filter(violation => SERIOUS_IMPACTS.includes(violation.impact))
			.flatMap(violation =>
				violation.nodes.map(node => `${violation.id}: ${node.html}`)
			)
	}
	await expect
		.configure({ soft: true })
		.poll(listViolations, { message: screenName, timeout: 10_000 })
		.toEqual([])
}

const pressButton = (page, name) =>
	page.getByRole('button', { name }).first().click()
const openTab = (page, name) => page.getByRole('tab', { name }).click()

test.use({ hasTestLogins: true })

test('axe finds no serious violation in onboarding', async ({ openDevice }) => {
	const page = await openDevice()
	await expect(
		page.getByRole('button', { name: 'Create account' })
	).toBeVisible()
	await expectNoSeriousViolation(page, 'Welcome')

	await pressButton(page, 'Log in with passphrase')
	await expectNoSeriousViolation(page, 'Log in')

	await pressButton(page, 'Back')
	await pressButton(page, 'Create account')
	await expectNoSeriousViolation(page, 'Passphrase')
})

for (const appearance of ['dark', 'light']) {
	test(`axe finds no serious violation on the main screens in ${appearance}`, async ({
		openDevice
	}) => {
		const page = await openDevice({
			account: { name: 'alice' },
			appearance
		})
		await expect(page.getByRole('button', { name: /^Bob/ })).toBeVisible()
		await expectNoSeriousViolation(page, 'Chats')

		await pressButton(page, /^Bob/)
		await expect(page.getByRole('article').first()).toBeVisible()
		await expectNoSeriousViolation(page, 'Chat')

		await pressButton(page, 'Send transfer')
		await expectNoSeriousViolation(page, 'Send transfer')

		await pressButton(page, /^(Back|Close)$/)
		await pressButton(page, 'Back')
		await openTab(page, 'Wallets')
		await expectNoSeriousViolation(page, 'Wallets')

		await page.getByTestId('wallet-ETH').click()
		await expectNoSeriousViolation(page, 'Wallet detail')

		await pressButton(page, 'Back')
		await openTab(page, 'Settings')
		await expectNoSeriousViolation(page, 'Settings')

		await pressButton(page, /^Nodes/)
		await expectNoSeriousViolation(page, 'Nodes')

		await pressButton(page, 'Back')
		await pressButton(page, 'Lock now')
		await expect(
			page.getByRole('heading', { name: 'Enter your PIN' })
		).toBeVisible()
		await expectNoSeriousViolation(page, 'Unlock')
	})
}
