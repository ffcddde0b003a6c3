import { createI18n } from './create-i18n'

it('translates immediately after creation', () => {
	expect(createI18n('ru').t('actions.back')).toBe('Назад')
})

it.each([
	'<b>Tom & Ann</b>',
	'{{total}}',
	'{{- total}}',
	'$t(appName)',
	"$& $' $1"
])('inserts the value %s literally', value => {
	const text = createI18n('en').t('progress', { current: value, total: 2 })

	expect(text).toBe(`${value} of 2`)
})
