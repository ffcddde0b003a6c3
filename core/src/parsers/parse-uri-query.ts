import { InputError } from '../errors/input-error'

/** Decoded values by lower-case key. */
export type UriParameters = ReadonlyMap<string, string>

function decodeComponent(component: string): string {
	try {
		return decodeURIComponent(component)
	} catch {
		const message = `component of length ${component.length} has malformed percent-encoding`
		throw new InputError('invalid_format', message)
	}
}

/** `URLSearchParams` is not used: it reads `+` as a space and accepts malformed escapes. */
export function parseUriQuery(query: string): UriParameters {
	const parameters = new Map<string, string>()
	for (const pair of query.split('&').filter(Boolean)) {
		const [encodedKey = '', ...valueParts] = pair.split('=')
		const key = decodeComponent(encodedKey).toLowerCase()
		if (key.startsWith('req-')) {
			const message = 'query has an unknown key with the prefix req-'
			throw new InputError('unsupported_required_parameter', message)
		}
		// Wallets disagree on which value of a repeated key applies.
		if (parameters.has(key)) {
			throw new InputError('duplicate_parameter', 'query repeats a key')
		}
		parameters.set(key, decodeComponent(valueParts.join('=')))
	}
	return parameters
}
