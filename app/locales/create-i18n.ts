import { createInstance, type i18n } from 'i18next'

import 'intl-pluralrules'

import { type Language, RESOURCES } from './resources'

/** Returns an initialized instance; `resources` are bundled, so nothing loads later. */
export function createI18n(language: Language): i18n {
	const instance = createInstance()
	void instance.init({
		lng: language,
		fallbackLng: 'en',
		resources: RESOURCES,
		defaultNS: 'common',
		initAsync: false,
		// Native text has no markup to escape. `skipOnVariables` keeps `{{…}}`
		// and `$t(…)` in a value literal.
		interpolation: { escapeValue: false, skipOnVariables: true }
	})
	return instance
}
