import {
	type FeedListener,
	type NodeAdapter,
	NodeError,
	type NodeErrorKind,
	startRelayServer
} from '@sealpost/relay'

// The entry point of a process that `forkRelay` starts: the production relay
// server, with one ADM node that the parent process serves over IPC.

export type ChildMessage =
	| { type: 'listening'; port: number }
	| { type: 'call'; callId: number; methodName: string; argument: unknown }

export type ParentMessage =
	| { type: 'result'; callId: number; value: unknown }
	| { type: 'failure'; callId: number; kind: NodeErrorKind; message: string }
	| {
			type: 'pool_transaction'
			transaction: Parameters<FeedListener['onPoolTransaction']>[0]
	  }
	| { type: 'height'; height: number }

const QUERY_METHOD_NAMES = [
	'balance',
	'history_range',
	'pool_transactions',
	'public_key',
	'state_records',
	'transaction'
]

function sendMessage(message: ChildMessage): void {
	process.send?.(message)
}

function createIpcAdapter(): NodeAdapter {
	const pendingCalls = new Map<
		number,
		{ resolve(value: never): void; reject(error: NodeError): void }
	>()
	let feedListener: FeedListener | undefined
	let callCount = 0

	const createMethod = (methodName: string) => (argument: unknown) =>
		new Promise<never>((resolve, reject) => {
			callCount += 1
			pendingCalls.set(callCount, { resolve, reject })
			sendMessage({
				type: 'call',
				callId: callCount,
				methodName,
				argument
			})
		})

	process.on('message', (message: ParentMessage) => {
		if (message.type === 'height')
			return feedListener?.onHeight(message.height)
		if (message.type === 'pool_transaction')
			return feedListener?.onPoolTransaction(message.transaction)
		const call = pendingCalls.get(message.callId)
		pendingCalls.delete(message.callId)
		if (message.type === 'result') call?.resolve(message.value as never)
		else call?.reject(new NodeError(message.kind, message.message))
	})

	return {
		getStatus: createMethod('getStatus'),
		getBlock: createMethod('getBlock'),
		broadcastTransaction: createMethod('broadcastTransaction'),
		registerPublicKey: createMethod('registerPublicKey'),
		queryHandlers: Object.fromEntries(
			QUERY_METHOD_NAMES.map(name => [name, createMethod(name)])
		),
		openFeed(listener) {
			feedListener = listener
			return () => (feedListener = undefined)
		}
	}
}

process.on('disconnect', () => process.exit())

void startRelayServer({
	nodes: [{ network: 'ADM', url: 'https://adm.stand-in.test' }],
	createAdapter: createIpcAdapter,
	host: '127.0.0.1',
	port: 0,
	getRates: () => []
}).then(({ port }) => sendMessage({ type: 'listening', port }))
