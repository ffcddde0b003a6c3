import { setUpAccount } from '@/services/account/test-support/set-up-account'

import { setNotificationsEnabled } from '@/store/account/account.thunk'

export const CONFIRMATION_TIME_MS = 4000
export const NOTIFICATION = {
	title: 'Sealpost',
	body: 'You have a new message or payment'
}

/** A logged-in account whose notifications are off, and a partner who acts directly on the chain. */
export async function createNotificationFixture() {
	const accountFixture = await setUpAccount()
	const { device, network, standIns } = accountFixture
	const partner = network.createFundedAccount('partner', {
		balances: { ADM: '10' },
		hasAddressRecords: false
	})
	await network.advanceTime(1000)

	const waitForConfirmation = () => network.advanceTime(CONFIRMATION_TIME_MS)

	async function moveToBackground() {
		standIns.appState.setValue('background')
		await network.advanceTime(100)
	}

	return {
		...accountFixture,
		partner,
		waitForConfirmation,
		moveToBackground,
		enableNotifications: () =>
			device.runThunk(setNotificationsEnabled(true)),
		/** The task then runs in a new process, which has neither restored its state nor opened the database. */
		async closeApp() {
			await moveToBackground()
			device.kill()
		},
		/** Resolves to the notifications that this run showed. A failed run is silent too, so it must be expected. */
		async runTask({ isFailureExpected = false } = {}) {
			await waitForConfirmation()
			await network.awaitResult(standIns.backgroundTask.runTask())
			const warnings = standIns.logger.warnings.splice(0)
			expect(
				warnings.some(
					({ eventName }) => eventName === 'notification_check_failed'
				)
			).toBe(isFailureExpected)
			return standIns.notifications.shownNotifications.splice(0)
		}
	}
}
