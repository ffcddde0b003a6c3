import { createI18n } from './create-i18n'

it('translates immediately after creation', () => {
	expect(createI18n('ru').t('actions.back')).toBe('Назад')
})

it.each([
	'<b>Tom & Ann</b>',
	'{{badge}}',
	'{{- badge}}',
	'$t(appName)',
	"$& $' $1"
])('inserts the value %s literally', label => {
	const text = createI18n('en').t('tabs.unread', { label, badge: 2 })

	expect(text).toBe(`${label}, unread: 2`)
})
