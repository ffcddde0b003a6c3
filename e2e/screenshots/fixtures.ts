import path from 'node:path'

import { createI18n } from '../../app/locales/create-i18n'
import { test as appTest } from '../support/fixtures'

export { expect } from '../support/fixtures'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots')
/** Reanimated runs outside CSS, so Playwright cannot finish its animations. */
const ANIMATION_DURATION_MS = 600

/** Each scenario runs once per project: dark, light, and Russian on a small phone. */
export const test = appTest.extend({
	openDevice: async ({ openDevice, colorScheme }, provideFixture) => {
		await provideFixture(options =>
			openDevice({ appearance: colorScheme, ...options })
		)
	},

	/** Translates a `namespace:key` into the project's language, for locators. */
	t: async ({ locale }, provideFixture) => {
		await provideFixture(
			createI18n(locale.startsWith('ru') ? 'ru' : 'en').t
		)
	}
})

export async function captureScreen(page, screenName) {
	await page.waitForTimeout(ANIMATION_DURATION_MS)
	await page.screenshot({
		path: path.join(
			OUTPUT_DIRECTORY,
			test.info().project.name,
			`${screenName}.png`
		)
	})
}
