import { defineConfig } from '@playwright/test'

import baseConfig from '../../playwright.config'

export default defineConfig(baseConfig, {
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
		}
	]
})
