import { parseRelayFrame } from '@sealpost/core'

import { createRelay } from '../create-relay'

import { ALICE } from './create-transactions'
import { createChain, createScriptedNode } from './scripted-node'

export const START_HEIGHT = 200

export const advanceTime = (durationMs = 0) =>
	jest.advanceTimersByTimeAsync(durationMs)

export function useFakeTimers() {
	beforeEach(() => {
		jest.useFakeTimers()
	})
	afterEach(() => {
		jest.clearAllTimers()
		jest.useRealTimers()
	})
}

/** Every received frame is parsed by the protocol's schema. */
function connectClient(relay, clientKey) {
	let requestCount = 0
	const client = {
		frames: [],
		closure: null,
		unsentByteCount: 0,
		getFrames: type => client.frames.filter(frame => frame.type === type),
		getReply: requestId =>
			client.frames.find(frame => frame.requestId === requestId),
		sendText: text => handler.receiveFrame(text),
		disconnect: () => handler.handleClose(),
		/** Resolves once everything that needs no timer has happened. */
		async sendFrame(frame) {
			client.sendText(JSON.stringify(frame))
			await advanceTime()
		},
		selectNodes: (...nodes) =>
			client.sendFrame({
				type: 'select_nodes',
				network: 'ADM',
				urls: nodes.map(node => node.url)
			}),
		subscribe: (address, coin = 'ADM') =>
			client.sendFrame({ type: 'subscribe', coin, address }),
		/** Returns the request id. */
		startQuery(method, params = { address: ALICE }, coin = 'ADM') {
			requestCount += 1
			client.sendText(
				JSON.stringify({
					type: 'query',
					requestId: requestCount,
					coin,
					method,
					params
				})
			)
			return requestCount
		},
		/** Resolves with the reply that has arrived after `waitMs`, if any. */
		async sendQuery(method, params, waitMs = 0) {
			const requestId = client.startQuery(method, params)
			await advanceTime(waitMs)
			return client.getReply(requestId)
		}
	}
	const handler = relay.acceptConnection(
		{
			send: text => client.frames.push(parseRelayFrame(text)),
			close: (code, reason) => {
				client.closure = { code, reason }
			},
			getUnsentByteCount: () => client.unsentByteCount
		},
		clientKey
	)
	return client
}

/** Two operator nodes and one custom node on one chain; `nodeOverrides` are in that order. */
export function createScriptedNetwork({
	network = 'ADM',
	nodeOverrides = []
} = {}) {
	const chain = createChain(START_HEIGHT)
	const nodes = ['first', 'second', 'custom'].map((name, index) =>
		createScriptedNode(`https://${name}.test`, chain, {
			network,
			...nodeOverrides[index]
		})
	)
	const [first, second, custom] = nodes
	const relayOptions = {
		nodes: [first, second].map(({ url }) => ({ network, url })),
		createAdapter(endpoint) {
			const node = nodes.find(({ url }) => endpoint.url.startsWith(url))
			if (!node) throw new TypeError('url is invalid')
			return node.adapter
		}
	}
	return { chain, first, second, custom, relayOptions }
}

export async function startHarness({
	network,
	nodeOverrides,
	...options
} = {}) {
	const scriptedNetwork = createScriptedNetwork({ network, nodeOverrides })
	const relay = createRelay({ ...scriptedNetwork.relayOptions, ...options })
	const startup = relay.start()
	let isStarted = false
	void startup.then(() => (isStarted = true))
	await advanceTime()
	while (!isStarted) await advanceTime(10)
	return {
		...scriptedNetwork,
		relay,
		client: connectClient(relay),
		connectClient: clientKey => connectClient(relay, clientKey)
	}
}
