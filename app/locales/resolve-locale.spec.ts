import { resolveLocale } from './resolve-locale'

it.each([
	['system', 'ru-KZ', 'ru', 'ru-KZ'],
	['system', 'de-DE', 'en', 'en-DE'],
	['system', 'zh-Hans-CN', 'en', 'en-CN'],
	['system', 'en', 'en', 'en'],
	['ru', 'en-US', 'ru', 'ru-US']
])(
	'resolves %s on a device in %s to language %s and locale %s',
	(preference, deviceLocale, language, locale) => {
		expect(resolveLocale(preference, deviceLocale)).toEqual({
			language,
			locale
		})
	}
)
