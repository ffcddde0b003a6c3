import type { TFunction } from 'i18next'
import path from 'node:path'

import { createI18n } from '../../app/locales/create-i18n'
import { test as appTest } from '../support/fixtures'

export { expect } from '../support/fixtures'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots')
/** Reanimated runs outside CSS, so Playwright cannot finish its animations. */
const ANIMATION_DURATION_MS = 600

export interface ScreenshotOptions {
	fontScale: number
}

/** Each scenario runs once per project: dark, light, Russian on a small phone, and large font. */
export const test = appTest.extend<ScreenshotOptions & { t: TFunction }>({
	fontScale: [1, { option: true }],

	openDevice: async (
		{ openDevice, colorScheme, fontScale },
		provideFixture
	) => {
		await provideFixture(options =>
			openDevice({ appearance: colorScheme, fontScale, ...options })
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
