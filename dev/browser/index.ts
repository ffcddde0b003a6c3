import '../../app/polyfills'

import { registerRootComponent } from 'expo'

import { type AppRuntime, createRuntime } from '@/store/create-runtime'
import { setAppearance } from '@/store/settings/settings.slice'

import { createApp } from '@/create-app'

import { createTestPassphrase } from '../accounts/account-identity'
import { TEST_PIN } from '../development.config'

import { installLayoutEvents } from './browser-layout-events'
import { createBrowserDependencies } from './create-browser-dependencies'
import { createPreview } from './create-preview'
import { injectFaults } from './inject-faults'
import { hasFault } from './preview-faults'
import { type PreviewOptions, takePreviewOptions } from './preview-options'

/** A profile that already holds an account keeps it and shows Unlock. */
async function logInTestAccount(
	runtime: AppRuntime,
	loginName: string
): Promise<void> {
	if (runtime.store.getState().account.status !== 'absent') return
	runtime.services.account.beginLogIn(createTestPassphrase(loginName))
	await runtime.services.account.completeOnboarding(TEST_PIN)
}

function applyAppearance(
	{ store }: AppRuntime,
	{ appearance }: PreviewOptions
): void {
	if (appearance) store.dispatch(setAppearance(appearance))
}

async function prepareRuntime(
	runtime: AppRuntime,
	options: PreviewOptions
): Promise<void> {
	if (options.loginName === null && !options.appearance) return
	await runtime.start()
	applyAppearance(runtime, options)
	if (options.loginName !== null)
		await logInTestAccount(runtime, options.loginName)
}

async function startPreview(): Promise<void> {
	installLayoutEvents()
	const options = takePreviewOptions()
	const dependencies = injectFaults(await createBrowserDependencies(options))
	const runtime = createRuntime(dependencies)
	// With a keystore fault, the app must run its own start in order to show the result.
	if (hasFault('stall', 'keystore') || hasFault('fail', 'keystore'))
		applyAppearance(runtime, options)
	else await prepareRuntime(runtime, options)
	registerRootComponent(
		createPreview(createApp(dependencies, runtime), options.fontScale)
	)
}

void startPreview()
