import {
	type BrowserContext,
	type BrowserContextOptions,
	type Page,
	test as baseTest,
	expect
} from '@playwright/test'

import { type StandIn, startStandIn } from './stand-in'

export { expect }

/** Chromium logs these itself when a test stops a relay or goes offline. */
const NETWORK_ERROR_PATTERN =
	/^(WebSocket connection to .* failed|Failed to load resource: net::ERR_)/
const METRO_SOCKET_PATTERN = /\/(hot|message)$/
const START_TIMEOUT_MS = 90_000

export interface DeviceOptions extends Pick<
	BrowserContextOptions,
	| 'colorScheme'
	| 'locale'
	| 'viewport'
	| 'deviceScaleFactor'
	| 'hasTouch'
	| 'reducedMotion'
> {
	/** Arrives logged in, with `TEST_PIN`. Without it, the app is freshly installed. */
	account?: { name: string }
	relayUrls?: string[]
	appearance?: 'dark' | 'light'
	fontScale?: number
	camera?: 'granted' | 'denied'
	hasBiometrics?: boolean
	/** The deep link that launches the app. */
	link?: string
}

interface Fixtures {
	/** Seeds the chains with the test logins of `npm run dev`. Set it with `test.use`. */
	hasTestLogins: boolean
	standIn: StandIn
	/** Opens the app on a new device. A console error or a page error on it fails the test. */
	openDevice(options?: DeviceOptions): Promise<Page>
}

function createPreviewUrl({
	account,
	relayUrls = [],
	appearance,
	fontScale,
	camera = 'granted',
	hasBiometrics,
	link
}: DeviceOptions): string {
	const url = new URL(process.env.E2E_PREVIEW_URL!)
	url.searchParams.set('camera', camera)
	// An empty `relay` parameter stands for an empty list.
	for (const relayUrl of relayUrls.length > 0 ? relayUrls : [''])
		url.searchParams.append('relay', relayUrl)
	if (account) url.searchParams.set('login', account.name)
	if (appearance) url.searchParams.set('appearance', appearance)
	if (fontScale) url.searchParams.set('fontScale', String(fontScale))
	if (hasBiometrics) url.searchParams.set('biometrics', '')
	if (link) url.searchParams.set('link', link)
	return url.href
}

function collectErrors(page: Page, errors: string[]): void {
	page.on('pageerror', error => errors.push(error.stack ?? error.message))
	page.on('console', message => {
		// React reports its warnings through `console.error`.
		if (
			message.type() === 'error' &&
			!NETWORK_ERROR_PATTERN.test(message.text())
		)
			errors.push(message.text())
	})
}

export const test = baseTest.extend<Fixtures>({
	hasTestLogins: [false, { option: true }],

	standIn: async ({ hasTestLogins }, provideFixture) => {
		const standIn = await startStandIn({ hasTestLogins })
		await provideFixture(standIn)
		await standIn.stop()
	},

	openDevice: async ({ browser, standIn }, provideFixture) => {
		const contexts: BrowserContext[] = []
		const errors: string[] = []

		await provideFixture(async (options = {}) => {
			const {
				account,
				relayUrls = [standIn.relay.url],
				appearance,
				fontScale,
				camera,
				hasBiometrics,
				link,
				...contextOptions
			} = options
			const context = await browser.newContext(contextOptions)
			contexts.push(context)
			// A running Metro would reload the page whenever a file changes.
			await context.routeWebSocket(METRO_SOCKET_PATTERN, () => undefined)
			const page = await context.newPage()
			collectErrors(page, errors)
			await page.goto(
				createPreviewUrl({
					account,
					relayUrls,
					appearance,
					fontScale,
					camera,
					hasBiometrics,
					link
				}),
				{ timeout: START_TIMEOUT_MS }
			)
			await expect(page.locator('#root')).not.toBeEmpty()
			return page
		})

		const errorsBeforeClosing = [...errors]
		await Promise.all(contexts.map(context => context.close()))
		expect(errorsBeforeClosing, 'console and page errors').toEqual([])
	}
})
