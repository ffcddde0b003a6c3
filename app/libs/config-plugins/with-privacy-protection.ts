import {
	CodeGenerator,
	type ConfigPlugin,
	withAppDelegate,
	withMainActivity
} from 'expo/config-plugins'

const DISABLE_RECENTS_SCREENSHOT_KOTLIN = `    if (android.os.Build.VERSION.SDK_INT >= 33) {
      setRecentsScreenshotEnabled(false)
    }`

const EXCLUDE_DOCUMENTS_FROM_BACKUP_SWIFT = `    if var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsUrl.setResourceValues(resourceValues)
    }`

/** Throws when no line matches `anchor`, so a changed template fails the prebuild. */
function insertBefore(source: string, anchor: RegExp, code: string): string {
	return CodeGenerator.mergeContents({
		src: source,
		newSrc: code,
		tag: 'sealpost-privacy-protection',
		anchor,
		offset: 0,
		comment: '//'
	}).contents
}

/**
 * Two settings that no Expo module offers: Android 13 and later take no picture
 * of the app for the app switcher, and iOS backups omit the database.
 */
const withPrivacyProtection: ConfigPlugin = config => {
	const androidConfig = withMainActivity(config, mod => {
		mod.modResults.contents = insertBefore(
			mod.modResults.contents,
			/super\.onCreate\(/,
			DISABLE_RECENTS_SCREENSHOT_KOTLIN
		)
		return mod
	})
	return withAppDelegate(androidConfig, mod => {
		mod.modResults.contents = insertBefore(
			mod.modResults.contents,
			/let delegate = ReactNativeDelegate\(\)/,
			EXCLUDE_DOCUMENTS_FROM_BACKUP_SWIFT
		)
		return mod
	})
}

export default withPrivacyProtection
