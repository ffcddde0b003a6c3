import { RESOURCES } from './resources'

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/
const PLURAL_FORMS = {
	en: ['one', 'other'],
	ru: ['few', 'many', 'one', 'other']
}

function flattenEntries(tree, prefix = '') {
	return Object.entries(tree).flatMap(([key, value]) =>
		typeof value === 'string'
			? [[prefix + key, value]]
			: flattenEntries(value, `${prefix}${key}.`)
	)
}

/** Maps each key, without its plural suffix, to the sorted distinct results of `extractValues`. */
function collectByKey(tree, extractValues) {
	const valuesByKey = {}
	for (const [key, text] of flattenEntries(tree)) {
		const baseKey = key.replace(PLURAL_SUFFIX, '')
		const values = [
			...(valuesByKey[baseKey] ?? []),
			...extractValues(key, text)
		]
		valuesByKey[baseKey] = [...new Set(values)].sort()
	}
	return valuesByKey
}

const collectPlaceholders = tree =>
	collectByKey(tree, (_, text) => text.match(/{{.+?}}/g) ?? [])

describe.each(Object.keys(RESOURCES.en))('%s namespace', namespace => {
	it('has the same keys and placeholders in English and Russian', () => {
		expect(collectPlaceholders(RESOURCES.ru[namespace])).toEqual(
			collectPlaceholders(RESOURCES.en[namespace])
		)
	})

	it.each(['en', 'ru'])('has every plural form of %s', language => {
		const formsByKey = collectByKey(
			RESOURCES[language][namespace],
			key => key.match(PLURAL_SUFFIX)?.slice(1) ?? []
		)
		const incompleteKeys = Object.entries(formsByKey)
			.filter(
				([, forms]) =>
					forms.length > 0 &&
					!PLURAL_FORMS[language].every(form => forms.includes(form))
			)
			.map(([key]) => key)

		expect(incompleteKeys).toEqual([])
	})
})
