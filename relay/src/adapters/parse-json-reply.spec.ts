import fc from 'fast-check'
import { z } from 'zod'

import { parseJsonReply } from './parse-json-reply'

it('keeps the source text of every number but a safe integer', () => {
	const value = parseJsonReply(
		'[7, 0.10, 1e-8, 9007199254740993]',
		z.unknown(),
		{ isLossless: true }
	)

	expect(value).toEqual([7, '0.10', '1e-8', '9007199254740993'])
})

it('names the field that does not match the schema', () => {
	expect(() =>
		parseJsonReply('{"height":"x"}', z.object({ height: z.int() }))
	).toThrow('"height"')
})

it('throws malformed_reply for any other text', () => {
	const schema = z.object({ height: z.int() })
	const property = fc.property(
		fc.oneof(fc.string(), fc.json()),
		fc.boolean(),
		(text, isLossless) => {
			expect(() => parseJsonReply(text, schema, { isLossless })).toThrow(
				expect.objectContaining({ kind: 'malformed_reply' })
			)
		}
	)

	fc.assert(property, { seed: 20_270_110, numRuns: 300 })
})
