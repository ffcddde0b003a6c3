import { stringify } from 'lossless-json'

import { startHttpStub } from '../../../test-support/start-http-stub'
import { createNodeAdapterFactory } from '../../create-node-adapter'

const createAdapter = createNodeAdapterFactory({
	admNethash: '',
	allowedPrivateRanges: []
})

export class StatusReply {
	constructor(
		readonly status: number,
		readonly body: unknown
	) {}
}

export class RpcFailure {
	constructor(
		readonly code: number,
		readonly message: string
	) {}
}

/** The production adapter of `network` at `url`, with its signals supplied. */
export function connectAdapter(network, url: string) {
	const adapter = createAdapter({ network, url, isCustom: false })
	const createSignal = () => new AbortController().signal
	return {
		getStatus: () => adapter.getStatus(createSignal()),
		getBlock: height => adapter.getBlock(height, createSignal()),
		broadcast: rawTx => adapter.broadcastTransaction(rawTx, createSignal()),
		sendQuery: (method, params = {}, coin = network) =>
			adapter.queryHandlers[method]({ coin, params }, createSignal())
	}
}

/**
 * Starts a loopback node for each test. `node.routes` maps a path to a body or a `StatusReply`,
 * and an RPC method to a result or an `RpcFailure`. A function in their place receives the query
 * parameters or the RPC parameters. A `bigint` or a `LosslessNumber` is sent as a JSON number.
 */
export function useStubNode(network, createRoutes) {
	const node = {}

	const resolveRoute = (key, params) =>
		typeof node.routes[key] === 'function'
			? node.routes[key](...params)
			: node.routes[key]

	function answerCall({ id, method, params }) {
		const result =
			method in node.routes
				? resolveRoute(method, params)
				: new RpcFailure(-32601, 'Method not found')
		return result instanceof RpcFailure
			? { id, error: { ...result } }
			: { id, result }
	}

	function answerRequest({ url, body }) {
		const { pathname, searchParams } = new URL(url, node.stub.url)
		if (pathname !== '/') {
			const reply =
				resolveRoute(pathname, [Object.fromEntries(searchParams)]) ??
				new StatusReply(404, '<h1>404</h1>')
			return reply instanceof StatusReply
				? reply
				: new StatusReply(200, reply)
		}
		const request = JSON.parse(body)
		// The order of the replies in a batch is unspecified.
		if (Array.isArray(request))
			return new StatusReply(200, request.map(answerCall).reverse())
		const reply = answerCall(request)
		return new StatusReply(
			reply.error && network === 'DASH' ? 500 : 200,
			reply
		)
	}

	function sendResponse(response) {
		const { status, body } = node.transformReply(
			answerRequest(node.stub.requests.at(-1))
		)
		response
			.writeHead(status)
			.end(
				typeof body === 'string' || Buffer.isBuffer(body)
					? body
					: stringify(body)
			)
	}

	beforeEach(async () => {
		const stub = await startHttpStub(sendResponse)
		Object.assign(node, connectAdapter(network, stub.url), {
			stub,
			routes: createRoutes(),
			transformReply: reply => reply
		})
	})
	afterEach(() => node.stub.stop())
	return node
}

/** The ids of every page from `cursor` on. */
export async function listHistoryIds(node, { address, cursor, coin }) {
	const ids = []
	let nextCursor = cursor
	do {
		const page = await node.sendQuery(
			'history',
			{ address, cursor: nextCursor },
			coin
		)
		ids.push(...page.transactions.map(({ id }) => id))
		nextCursor = page.nextCursor
	} while (nextCursor !== null)
	return ids
}

export const createHash = (index: number) =>
	index.toString(16).padStart(64, '0')
