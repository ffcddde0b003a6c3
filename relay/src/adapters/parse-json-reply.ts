import { isInteger, parse } from 'lossless-json'
import type { z } from 'zod'

import { NodeError } from './node-error'

function parseNumberLosslessly(source: string): number | string {
	return isInteger(source) && Number.isSafeInteger(Number(source))
		? Number(source)
		: source
}

/**
 * Throws `malformed_reply` unless `text` is JSON that matches `schema`. With
 * `isLossless`, a number that is not written as a safe integer reaches `schema`
 * as its source text, such as `"0.10"`, `"1e-8"` or `"9007199254740993"`.
 */
export function parseJsonReply<Value>(
	text: string,
	schema: z.ZodType<Value>,
	{ isLossless = false } = {}
): Value {
	let value: unknown
	try {
		value = isLossless
			? parse(text, null, parseNumberLosslessly)
			: JSON.parse(text)
	} catch {
		throw new NodeError(
			'malformed_reply',
			`reply of length ${text.length} is not JSON`
		)
	}
	return parseReplyValue(value, schema)
}

/** Throws `malformed_reply` unless the already decoded `value` matches `schema`. */
export function parseReplyValue<Value>(
	value: unknown,
	schema: z.ZodType<Value>
): Value {
	const result = schema.safeParse(value)
	if (result.success) return result.data
	const fieldPath = result.error.issues[0]?.path.join('.')
	throw new NodeError(
		'malformed_reply',
		`reply field "${fieldPath}" is missing or invalid`
	)
}
