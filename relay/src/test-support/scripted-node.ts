import { NodeError } from '../adapters/node-error'

export const PUBLIC_KEY = 'ab'.repeat(32)

export function createChain(height) {
	const blocks = []
	let hashCount = 0

	function addBlock(transactions = []) {
		const blockHeight = blocks.length + 1
		hashCount += 1
		blocks.push({
			height: blockHeight,
			hash: `hash${hashCount}`,
			previousHash: blocks.at(-1)?.hash ?? null,
			transactions: transactions.map(transaction => ({
				...transaction,
				height: blockHeight
			}))
		})
	}

	function addBlocks(blockCount) {
		for (let index = 0; index < blockCount; index += 1) addBlock()
	}

	addBlocks(height)
	return {
		blocks,
		addBlock,
		addBlocks,
		removeBlocks: blockCount => blocks.splice(-blockCount)
	}
}

/**
 * An in-memory node whose fields script its behavior. `failure`, and `failures[method]`,
 * hold an error to throw or `'hang'` for no reply.
 */
export function createScriptedNode(url, chain, overrides = {}) {
	const node = {
		url,
		network: 'ADM',
		failure: null,
		failures: {},
		latenciesMs: {},
		maxHeight: Infinity,
		clockOffsetMs: 0,
		results: {},
		calls: [],
		feedListener: null,
		countCalls: method =>
			node.calls.filter(call => call.method === method).length,
		...overrides
	}
	const getHeight = () => Math.min(chain.blocks.length, node.maxHeight)

	async function answerCall(method, argument, createResult) {
		node.calls.push({ method, argument })
		const failure = node.failures[method] ?? node.failure
		if (failure === 'hang') return new Promise(() => {})
		if (failure) throw failure
		const result = node.results[method] ?? createResult()
		const latencyMs = node.latenciesMs[method]
		if (latencyMs)
			await new Promise(resolve => setTimeout(resolve, latencyMs))
		return result
	}

	function readBlock(height) {
		if (height > getHeight())
			throw new NodeError('unavailable', 'height is above the tip')
		return chain.blocks[height - 1]
	}

	const createHandler =
		(method, createResult) =>
		({ params }) =>
			answerCall(method, params, () => createResult(params))

	node.adapter = {
		getStatus: () =>
			answerCall('getStatus', null, () => ({
				height: getHeight(),
				timeMs: Date.now() + node.clockOffsetMs
			})),
		getBlock: height =>
			answerCall('getBlock', height, () => readBlock(height)),
		broadcastTransaction: rawTx =>
			answerCall('broadcast', rawTx, () => undefined),
		registerPublicKey: publicKey =>
			answerCall('register', publicKey, () => undefined),
		queryHandlers: {
			balance: createHandler('balance', () => ({
				confirmed: '5',
				unconfirmed: '5',
				height: getHeight()
			})),
			public_key: createHandler('public_key', () => ({
				publicKey: null,
				isKnownAccount: false
			})),
			transaction: createHandler('transaction', () => ({
				transaction: null,
				height: getHeight()
			})),
			history_range: createHandler('history_range', ({ fromHeight }) => ({
				transactions: [],
				fromHeight,
				toHeight: getHeight(),
				remainingCount: 0,
				height: getHeight()
			}))
		},
		openFeed(listener) {
			node.feedListener = listener
			return () => {
				node.feedListener = null
			}
		}
	}
	return node
}
