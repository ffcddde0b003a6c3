import {
	QUERY_SCHEMAS,
	coinTransactionSchema,
	heightSchema
} from '@sealpost/core'
import fc from 'fast-check'
import { isLosslessNumber } from 'lossless-json'
import { z } from 'zod'

import { NodeError } from '../../node-error'

import { StatusReply } from './stub-node'

const PROPERTY_OPTIONS = { seed: 20170902, numRuns: 40 }

const RESULT_SCHEMAS = {
	status: z.object({ height: heightSchema }),
	block: z.object({
		height: heightSchema,
		hash: z.string(),
		previousHash: z.string().nullable(),
		transactions: z.array(coinTransactionSchema)
	}),
	broadcast: z.undefined()
}

/** No field of any reply can hold one of these. */
const invalidValue = fc.constantFrom('?', '1,5', 'NaN', '0x?', -1.5, ['?', '?'])
const arbitraryValue = fc.oneof(
	fc.jsonValue({ maxDepth: 2 }),
	fc.constantFrom(undefined, null, '', '0x', [], {}, -1, 1e300, 2n ** 300n)
)

const isContainer = value =>
	typeof value === 'object' &&
	value !== null &&
	!Buffer.isBuffer(value) &&
	!isLosslessNumber(value)

function listPaths(value) {
	const childPaths = isContainer(value)
		? Object.keys(value).flatMap(key =>
				listPaths(value[key]).map(path => [key, ...path])
			)
		: []
	return [[], ...childPaths]
}

function replaceAt(value, [key, ...path], replacement) {
	if (key === undefined) return replacement
	return Object.assign(Array.isArray(value) ? [] : {}, value, {
		[key]: replaceAt(value[key], path, replacement)
	})
}

async function runWithReplyChange(
	node,
	runOperation,
	changedIndex,
	changeReply
) {
	let replyIndex = 0
	node.transformReply = reply =>
		replyIndex++ === changedIndex ? changeReply(reply) : reply
	const outcome = await runOperation().then(
		value => ({ value }),
		error => ({ error })
	)
	return { ...outcome, replyCount: replyIndex }
}

async function checkCorruptions(node, runOperation, replacements, checkValue) {
	const {
		value: expected,
		error,
		replyCount
	} = await runWithReplyChange(node, runOperation, -1)
	expect(error).toBeUndefined()
	await fc.assert(
		fc.asyncProperty(
			fc.nat(replyCount - 1),
			fc.noBias(fc.nat()),
			replacements,
			async (replyIndex, pathIndex, replacement) => {
				const outcome = await runWithReplyChange(
					node,
					runOperation,
					replyIndex,
					({ status, body }) => {
						const paths = listPaths(body)
						return new StatusReply(
							status,
							replaceAt(
								body,
								paths[pathIndex % paths.length],
								replacement
							)
						)
					}
				)
				if (outcome.error)
					expect(outcome.error).toBeInstanceOf(NodeError)
				else checkValue(outcome.value, expected)
			}
		),
		PROPERTY_OPTIONS
	)
}

/** `operations` maps a query method, `status`, `block` or `broadcast` to a call that succeeds on the intact `node`. */
export function describeCorruptReplies(node, operations) {
	describe.each(Object.entries(operations))(
		'%s with a corrupt reply',
		(name, runOperation) => {
			const resultSchema =
				RESULT_SCHEMAS[name] ?? QUERY_SCHEMAS[name].result

			it('rejects with NodeError or ignores an invalid field', () =>
				checkCorruptions(
					node,
					runOperation,
					invalidValue,
					(value, expected) => expect(value).toEqual(expected)
				))

			it('rejects with NodeError or matches the protocol for any value', () =>
				checkCorruptions(node, runOperation, arbitraryValue, value =>
					expect(resultSchema.safeParse(value).error).toBeUndefined()
				))

			it('rejects with NodeError when the server fails', async () => {
				node.transformReply = () =>
					new StatusReply(500, 'Internal Server Error')

				await expect(runOperation()).rejects.toMatchObject({
					kind: expect.stringMatching(
						/^(unavailable|malformed_reply)$/
					)
				})
			})
		}
	)
}
