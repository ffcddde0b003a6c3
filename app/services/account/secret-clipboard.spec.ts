import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import { copySecret } from '@/store/account/account.thunk'

import { setUpAccount } from './test-support/set-up-account'

const fixture = createFixturePerTest(setUpAccount)

beforeEach(async () => {
	await fixture.device.runThunk(copySecret('secret'))
})

const getClipboardText = () => fixture.standIns.clipboard.text

it('clears the secret after 60 s', async () => {
	await fixture.network.advanceTime(59_999)
	const earlierText = getClipboardText()
	await fixture.network.advanceTime(1)

	expect([earlierText, getClipboardText()]).toEqual(['secret', ''])
})

it('gives a second secret its own 60 s', async () => {
	await fixture.network.advanceTime(30_000)
	await fixture.device.runThunk(copySecret('second secret'))

	await fixture.network.advanceTime(59_999)

	expect(getClipboardText()).toBe('second secret')
})

it('clears the secret after a lock', async () => {
	await fixture.device.lock()

	await fixture.network.advanceTime(60_000)

	expect(getClipboardText()).toBe('')
})

it('keeps text that the user copied later', async () => {
	fixture.standIns.clipboard.text = 'shopping list'

	await fixture.network.advanceTime(60_000)

	expect(getClipboardText()).toBe('shopping list')
})

it('clears the clipboard when the system refuses to read it', async () => {
	fixture.standIns.clipboard.readText = async () => ''

	await fixture.network.advanceTime(60_000)

	expect(getClipboardText()).toBe('')
})

it('clears the secret on return from a suspension', async () => {
	fixture.standIns.appState.setValue('background')
	fixture.standIns.clock.simulateSleep(60_000)

	fixture.standIns.appState.setValue('active')
	await fixture.network.advanceTime(0)

	expect(getClipboardText()).toBe('')
})

it('repeats a write that the system ignored in the background', async () => {
	fixture.standIns.appState.setValue('background')
	jest.spyOn(fixture.standIns.clipboard, 'writeText').mockResolvedValueOnce()
	await fixture.network.advanceTime(60_000)

	fixture.standIns.appState.setValue('active')
	await fixture.network.advanceTime(0)

	expect(getClipboardText()).toBe('')
})

it('clears the secret of a killed process at the next start', async () => {
	await fixture.relaunchApp()

	expect(getClipboardText()).toBe('')
})

it('leaves the clipboard alone at a start that follows the clearing', async () => {
	await fixture.network.advanceTime(60_000)
	fixture.standIns.clipboard.text = 'shopping list'

	await fixture.relaunchApp()

	expect(getClipboardText()).toBe('shopping list')
})
