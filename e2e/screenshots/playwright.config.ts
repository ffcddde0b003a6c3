import { defineConfig } from '@playwright/test'

import baseConfig from '../../playwright.config'

import type { ScreenshotOptions } from './fixtures'

export default defineConfig<ScreenshotOptions>(baseConfig, {
	testDir: '.',
	testMatch: '*.screenshots.ts',
	globalSetup: '../support/set-up-preview.ts',
	use: { deviceScaleFactor: 2 },
	projects: [
		{ name: 'dark', use: { colorScheme: 'dark' } },
		{ name: 'light', use: { colorScheme: 'light' } },
		{
			name: 'russian-small',
			use: {
				colorScheme: 'dark',
				locale: 'ru-RU',
				viewport: { width: 320, height: 568 }
			}
		},
		{ name: 'large-font', use: { colorScheme: 'dark', fontScale: 2 } }
	]
})
