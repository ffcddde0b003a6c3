import '../../app/polyfills'

import { registerRootComponent } from 'expo'

import { type AppRuntime, createRuntime } from '@/store/create-runtime'
import { setAppearance } from '@/store/settings/settings.slice'

import { createApp } from '@/create-app'

import { createTestPassphrase } from '../accounts/account-identity'
import { TEST_PIN } from '../development.config'

import { createBrowserDependencies } from './create-browser-dependencies'
import { takePreviewOptions } from './preview-options'

/** A profile that already holds an account keeps it and shows Unlock. */
async function logInTestAccount(
	runtime: AppRuntime,
	loginName: string
): Promise<void> {
	if (runtime.store.getState().account.status !== 'absent') return
	runtime.services.account.beginLogIn(createTestPassphrase(loginName))
	await runtime.services.account.completeOnboarding(TEST_PIN)
}

async function startPreview(): Promise<void> {
	const options = takePreviewOptions()
	const dependencies = await createBrowserDependencies(options)
	const runtime = createRuntime(dependencies)
	if (options.loginName !== null || options.appearance) await runtime.start()
	if (options.appearance)
		runtime.store.dispatch(setAppearance(options.appearance))
	if (options.loginName !== null)
		await logInTestAccount(runtime, options.loginName)
	registerRootComponent(createApp(dependencies, runtime))
}

void startPreview()
