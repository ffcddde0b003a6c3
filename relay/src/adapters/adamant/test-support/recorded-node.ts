import recordings from '../../../../fixtures/adamant-node.json'
import { startHttpStub } from '../../../test-support/start-http-stub'
import { createNodeAdapterFactory } from '../../create-node-adapter'

export const ALICE = 'U18136777446590172273'
export const BOB = 'U14936277313277225748'
export const MESSAGE_ID = '17511140049421235563'

/** A copy, so that a test can change it. */
export const getRecording = name => structuredClone(recordings.http[name])
export const getResponse = name => getRecording(name).response
export const getBody = name => getResponse(name).body
export const getSocketEvents = () => structuredClone(recordings.socketEvents)

export const createSuccess = fields => ({ body: { success: true, ...fields } })
export const createFailure = error => ({ body: { success: false, error } })

const createAdapter = createNodeAdapterFactory({
	admNethash: getBody('node_status').network.nethash,
	allowedPrivateRanges: ['127.0.0.1/32']
})

/**
 * Starts a loopback node for each test of the file. `node.routes` maps a path below
 * `/api` to a response, or to a function of the query parameters that returns one.
 */
export function useRecordedNode({ isCustom = false } = {}) {
	const node = {}

	function sendResponse(response, request) {
		const { pathname, searchParams } = new URL(request.url, node.stub.url)
		const route = node.routes[pathname.replace('/api', '')]
		const reply =
			typeof route === 'function'
				? route(Object.fromEntries(searchParams))
				: route
		const {
			status = 200,
			headers,
			body
		} = reply ?? { status: 404, body: '' }
		response.writeHead(status, headers).end(JSON.stringify(body))
	}

	beforeEach(async () => {
		const stub = await startHttpStub(sendResponse)
		const adapter = createAdapter({
			network: 'ADM',
			url: stub.url,
			isCustom
		})
		const { signal } = new AbortController()
		const transactionNotFound = getResponse('transaction_by_id_unknown')
		Object.assign(node, {
			stub,
			adapter,
			signal,
			routes: {
				'/node/status': getResponse('node_status'),
				'/blocks/getHeight': getResponse('block_height'),
				'/transactions/queued/get': transactionNotFound,
				'/transactions/unconfirmed/get': transactionNotFound,
				'/transactions/get': transactionNotFound
			},
			listUrls: () => stub.requests.map(({ url }) => url),
			sendQuery: (method, params) =>
				adapter.queryHandlers[method]({ coin: 'ADM', params }, signal)
		})
	})
	afterEach(() => node.stub.stop())
	return node
}
