import {
	type ClientFrame,
	type Coin,
	QUERY_SCHEMAS,
	type QueryMethod,
	type QueryParams,
	type QueryResult
} from '@sealpost/core'

import type {
	NodeQueryMethod,
	QueryHandler
} from '../adapters/node-adapter.type'
import type { RequestPriority } from '../nodes/request-queue'
import { requestWithFailover } from '../nodes/request-with-failover'
import type { UpstreamNode } from '../nodes/upstream-node'

import { RequestError } from './request-error'
import type { RequestScope } from './request-scope.type'
import { summarizeNodeErrors } from './summarize-node-errors'

type QueryFrame = Extract<ClientFrame, { type: 'query' }>

interface NodeQuery<Method extends NodeQueryMethod> {
	coin: Coin
	method: Method
	params: QueryParams<Method>
	isConclusive?(result: QueryResult<Method>): boolean
}

export function getQueryPriority(method: QueryMethod): RequestPriority {
	return method === 'history' || method === 'history_range'
		? 'history'
		: 'lookup'
}

function parseParams<Method extends QueryMethod>(
	method: Method,
	params: unknown
): QueryParams<Method> {
	const result = QUERY_SCHEMAS[method].params.safeParse(params)
	if (result.success) return result.data as QueryParams<Method>
	const fieldPath = ['params', ...(result.error.issues[0]?.path ?? [])].join(
		'.'
	)
	throw new RequestError(
		'invalid_request',
		`frame field "${fieldPath}" is missing or invalid`
	)
}

/** Moves a saturated node behind the other online ones. */
function orderByCapacity(
	nodes: UpstreamNode[],
	priority: RequestPriority
): UpstreamNode[] {
	const freeNodes = nodes.filter(
		node =>
			node.health.state.status === 'online' && node.hasFreeSlot(priority)
	)
	return [...new Set([...freeNodes, ...nodes])]
}

async function queryNodes<Method extends NodeQueryMethod>(
	{ coin, method, params, isConclusive }: NodeQuery<Method>,
	nodes: UpstreamNode[],
	{ clientId, clientKey, service, intervals }: RequestScope
): Promise<QueryResult<Method>> {
	const capableNodes = nodes.filter(
		node => node.adapter.queryHandlers[method]
	)
	if (nodes.length > 0 && capableNodes.length === 0) {
		throw new RequestError(
			'invalid_request',
			`method "${method}" does not exist for coin ${coin}`
		)
	}
	const priority = getQueryPriority(method)
	const coalescingKey = JSON.stringify([
		service.revision,
		coin,
		method,
		params
	])
	const outcome = await requestWithFailover({
		nodes: orderByCapacity(capableNodes, priority),
		hedgeDelayMs: intervals.hedgeDelayMs,
		isConclusive,
		sendAttempt(node) {
			const handleQuery = node.adapter.queryHandlers[
				method
			] as QueryHandler<Method>
			return node.sendRequest({
				priority,
				clientId,
				clientKey,
				coalescingKey,
				call: signal => handleQuery({ coin, params }, signal)
			})
		}
	})
	if (outcome.isAnswered) return outcome.value
	throw summarizeNodeErrors(outcome.errors)
}

async function readHistoryRange(
	frame: QueryFrame,
	scope: RequestScope
): Promise<QueryResult<'history_range'>> {
	const { feed, pool } = scope.service
	const params = parseParams('history_range', frame.params)
	const nodes = await scope.selection.getUsableNodes(pool)
	const query = { coin: frame.coin, method: 'history_range', params } as const
	// A client that prefers its own node has chosen not to rely on the operator's blocks.
	if (pool.network !== 'ADM' || !nodes[0] || nodes[0].isCustom)
		return queryNodes(query, nodes, scope)

	const expectedHeight = Math.min(
		feed.getHeight() ?? 0,
		params.toHeight ?? Infinity
	)
	return (
		feed.readHistoryRange(params) ??
		queryNodes(
			{
				...query,
				isConclusive: ({ height }) => height >= expectedHeight
			},
			nodes,
			scope
		)
	)
}

async function readNodeHealth({
	service: { pool },
	selection,
	intervals
}: RequestScope): Promise<QueryResult<'node_health'>> {
	const nodes = [...pool.nodes, ...selection.getCustomNodes(pool.network)]
	await Promise.all(
		nodes.map(node => node.health.checkHealth(intervals.healthMaxAgeMs))
	)
	return { nodes: nodes.map(node => node.describeHealth()) }
}

/** Rejects with `RequestError`. */
export async function answerQuery(
	frame: QueryFrame,
	scope: RequestScope
): Promise<unknown> {
	const { coin } = frame

	async function forwardQuery<Method extends NodeQueryMethod>(
		method: Method,
		isConclusive?: NodeQuery<Method>['isConclusive']
	) {
		const params = parseParams(method, frame.params)
		const nodes = await scope.selection.getUsableNodes(scope.service.pool)
		return queryNodes({ coin, method, params, isConclusive }, nodes, scope)
	}

	switch (frame.method) {
		case 'node_health':
			return readNodeHealth(scope)
		case 'history_range':
			return readHistoryRange(frame, scope)
		// A registered key, or a queued ADM transaction, may be known to one node only.
		case 'public_key':
			return forwardQuery(
				'public_key',
				({ publicKey }) => publicKey !== null
			)
		case 'transaction':
			return forwardQuery(
				'transaction',
				({ transaction }) => coin !== 'ADM' || transaction !== null
			)
		default:
			return forwardQuery(frame.method)
	}
}
