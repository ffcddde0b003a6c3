import { defineConfig } from '@playwright/test'

import { findChromium } from './e2e/support/find-chromium'

export default defineConfig({
	testDir: 'e2e',
	globalSetup: './e2e/support/set-up-preview.ts',
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	retries: 0,
	workers: 2,
	timeout: 120_000,
	expect: { timeout: 20_000 },
	reporter: 'list',
	use: {
		viewport: { width: 390, height: 844 },
		locale: 'en-US',
		timezoneId: 'UTC',
		permissions: ['clipboard-read', 'clipboard-write'],
		actionTimeout: 20_000,
		screenshot: 'only-on-failure',
		launchOptions: { executablePath: findChromium() }
	}
})
