import type { Language } from './resources'

export type LanguagePreference = Language | 'system'

interface ResolvedLocale {
	language: Language
	/** BCP 47 tag for numbers and dates: `language` with the device's region. */
	locale: string
}

const REGION_SUBTAG = /^([A-Z]{2}|\d{3})$/

export function resolveLocale(
	preference: LanguagePreference,
	deviceLocale: string
): ResolvedLocale {
	const [deviceLanguage, ...subtags] = deviceLocale.split('-')
	const systemLanguage = deviceLanguage === 'ru' ? 'ru' : 'en'
	const language = preference === 'system' ? systemLanguage : preference
	const region = subtags.find(subtag => REGION_SUBTAG.test(subtag))
	return { language, locale: region ? `${language}-${region}` : language }
}
