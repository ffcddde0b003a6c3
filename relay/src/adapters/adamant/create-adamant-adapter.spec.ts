import {
	QUERY_SCHEMAS,
	heightSchema,
	reportedAdmTransactionSchema
} from '@sealpost/core'
import fc from 'fast-check'
import { z } from 'zod'

import { NodeError } from '../node-error'

import {
	ALICE,
	MESSAGE_ID,
	createSuccess,
	getBody,
	getRecording,
	getResponse,
	useRecordedNode
} from './test-support/recorded-node'

const PROPERTY_OPTIONS = { seed: 20_170_902, numRuns: 60 }

const node = useRecordedNode()

const createQueryCase = (method, params, path, response) => ({
	name: method,
	path,
	response,
	callAdapter: () => node.sendQuery(method, params),
	schema: QUERY_SCHEMAS[method].result
})

const CASES = [
	createQueryCase(
		'balance',
		{ address: ALICE },
		'/accounts/getBalance',
		getResponse('balance_active')
	),
	createQueryCase(
		'public_key',
		{ address: ALICE },
		'/accounts',
		getResponse('account_active')
	),
	createQueryCase(
		'transaction',
		{ id: MESSAGE_ID },
		'/transactions/get',
		getResponse('transaction_by_id_with_asset')
	),
	createQueryCase(
		'history_range',
		{ address: ALICE, fromHeight: 0 },
		'/transactions',
		getResponse('transactions_by_block')
	),
	createQueryCase(
		'pool_transactions',
		{ address: ALICE },
		'/transactions/unconfirmed',
		createSuccess({
			transactions: [getBody('unconfirmed_by_id').transaction]
		})
	),
	createQueryCase(
		'state_records',
		{ address: ALICE, key: 'eth:address' },
		'/states/get',
		getResponse('states_by_key')
	),
	{
		name: 'getStatus',
		path: '/node/status',
		response: getResponse('node_status'),
		callAdapter: () => node.adapter.getStatus(node.signal),
		schema: z.object({ height: heightSchema, timeMs: z.number() })
	},
	{
		name: 'getBlock',
		path: '/blocks',
		response: getResponse('block_by_height'),
		callAdapter: () => node.adapter.getBlock(6, node.signal),
		schema: z.object({
			hash: z.string(),
			transactions: z.array(reportedAdmTransactionSchema)
		})
	},
	{
		name: 'broadcastTransaction',
		path: '/transactions/process',
		response: getResponse('send_basic_message'),
		callAdapter: () =>
			node.adapter.broadcastTransaction(
				JSON.stringify(
					getRecording('send_basic_message').request.body.transaction
				),
				node.signal
			),
		schema: z.undefined()
	}
]

function listFieldPaths(value) {
	if (typeof value !== 'object' || value === null) return []
	return Object.entries(value).flatMap(([name, field]) => [
		[name],
		...listFieldPaths(field).map(path => [name, ...path])
	])
}

function replaceField(body, path, value) {
	const copy = structuredClone(body)
	path.slice(0, -1).reduce((parent, name) => parent[name], copy)[
		path.at(-1)
	] = value
	return copy
}

beforeEach(() => {
	node.routes['/blocks/getHeight'] = createSuccess({ height: 9 })
	node.routes['/transactions'] = getResponse('transactions_by_block')
})

describe.each(CASES)('$name', ({ path, response, callAdapter, schema }) => {
	it("gives a result in the protocol's form for the recorded reply", async () => {
		node.routes[path] = response

		expect(schema.safeParse(await callAdapter()).error).toBeUndefined()
	})

	it('rejects arbitrary JSON with NodeError', async () => {
		const property = fc.asyncProperty(fc.jsonValue(), async body => {
			node.routes[path] = { body }

			await expect(callAdapter()).rejects.toBeInstanceOf(NodeError)
		})

		await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 20 })
	})

	it('gives a valid result or NodeError when one field is corrupt', async () => {
		const fieldPaths = fc.constantFrom(...listFieldPaths(response.body))
		const values = fc.option(fc.jsonValue({ maxDepth: 1 }), {
			nil: undefined
		})
		const outcomeSchema = z.union([z.instanceof(NodeError), schema])
		const property = fc.asyncProperty(
			fieldPaths,
			values,
			async (fieldPath, value) => {
				node.routes[path] = {
					body: replaceField(response.body, fieldPath, value)
				}

				const outcome = await callAdapter().catch(error => error)

				expect(outcomeSchema.safeParse(outcome).error).toBeUndefined()
			}
		)

		await fc.assert(property, PROPERTY_OPTIONS)
	})
})
