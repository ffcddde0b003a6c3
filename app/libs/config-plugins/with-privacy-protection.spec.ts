import { execFileSync } from 'node:child_process'
import path from 'node:path'

import withPrivacyProtection from './with-privacy-protection'

const TEMPLATE_PATH = path.join(
	path.dirname(require.resolve('expo/package.json')),
	'template.tgz'
)
const MAIN_ACTIVITY_PATH =
	'package/android/app/src/main/java/com/helloworld/MainActivity.kt'
const APP_DELEGATE_PATH = 'package/ios/HelloWorld/AppDelegate.swift'

const readTemplateFile = filePath =>
	execFileSync('tar', ['-xzOf', TEMPLATE_PATH, filePath], {
		encoding: 'utf8'
	})

async function applyMod(platform, modName, contents) {
	const config = withPrivacyProtection({ name: 'Sealpost', slug: 'sealpost' })
	const { modResults } = await config.mods[platform][modName]({
		...config,
		modRequest: {},
		modResults: { contents }
	})
	return modResults.contents
}

it('disables the app switcher screenshot when the activity is created', async () => {
	const source = await applyMod(
		'android',
		'mainActivity',
		readTemplateFile(MAIN_ACTIVITY_PATH)
	)

	expect(source).toMatch(
		/fun onCreate.*setRecentsScreenshotEnabled\(false\).*super\.onCreate/s
	)
})

it('excludes the documents from backups before the app starts', async () => {
	const source = await applyMod(
		'ios',
		'appDelegate',
		readTemplateFile(APP_DELEGATE_PATH)
	)

	expect(source).toMatch(
		/didFinishLaunching.*isExcludedFromBackup = true.*startReactNative/s
	)
})

it('fails when the template lacks the expected line', async () => {
	await expect(
		applyMod('ios', 'appDelegate', 'class AppDelegate {}')
	).rejects.toThrow('Failed to match')
})
