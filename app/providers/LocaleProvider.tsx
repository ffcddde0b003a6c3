import { type FC, type PropsWithChildren, useMemo } from 'react'
import { I18nextProvider } from 'react-i18next'

import { useDependencies } from '@/hooks/useDependencies'

import { createDateFormatters } from '@/utils/format-date'
import { createNumberFormatters } from '@/utils/format-number'

import { createI18n } from '@/locales/create-i18n'
import {
	type LanguagePreference,
	resolveLocale
} from '@/locales/resolve-locale'

import { FormattersContext } from './formatters.context'

interface LocaleProviderProps extends PropsWithChildren {
	language: LanguagePreference
}

const LocaleProvider: FC<LocaleProviderProps> = ({
	language: preference,
	children
}) => {
	const dependencies = useDependencies()
	const { clock } = dependencies
	const { language, locale } = resolveLocale(
		preference,
		dependencies.getDeviceLocale()
	)
	const i18n = useMemo(() => createI18n(language), [language])
	const formatters = useMemo(
		() => ({
			locale,
			...createNumberFormatters(locale),
			...createDateFormatters({
				locale,
				labels: {
					today: i18n.t('dates.today'),
					yesterday: i18n.t('dates.yesterday')
				},
				getWallTimeMs: () => clock.getWallTimeMs()
			})
		}),
		[clock, i18n, locale]
	)

	return (
		<I18nextProvider i18n={i18n}>
			<FormattersContext value={formatters}>{children}</FormattersContext>
		</I18nextProvider>
	)
}

export default LocaleProvider
