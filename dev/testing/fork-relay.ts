import type { NodeAdapter, NodeError } from '@sealpost/relay'
import { fork } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'

import type { ChildMessage, ParentMessage } from './run-relay-process'

type AdapterMethod = (
	argument: unknown,
	signal: AbortSignal
) => Promise<unknown>

export interface RelayProcess {
	/** Resolves once the relay listens on loopback. */
	url: Promise<string>
	/** Sends SIGKILL and resolves after the exit. It is safe to repeat. */
	kill(): Promise<void>
}

function callAdapter(
	adapter: NodeAdapter,
	{ methodName, argument }: Extract<ChildMessage, { type: 'call' }>
): Promise<unknown> {
	const { signal } = new AbortController()
	if (methodName === 'getStatus') return adapter.getStatus(signal)
	const methods: Record<string, unknown> = {
		...adapter,
		...adapter.queryHandlers
	}
	return (methods[methodName] as AdapterMethod)(argument, signal)
}

/** Starts a relay server in a child process, with `adapter` as its only ADM node. */
export function forkRelay(adapter: NodeAdapter): RelayProcess {
	const child = fork(join(__dirname, 'run-relay-process.ts'), {
		execArgv: ['--import', 'tsx']
	})
	const exit = once(child, 'exit')

	/** The callback receives the error of a send to a killed process. */
	function sendMessage(message: ParentMessage): void {
		child.send(message, () => undefined)
	}

	const closeFeed = adapter.openFeed?.({
		onPoolTransaction: transaction =>
			sendMessage({ type: 'pool_transaction', transaction }),
		onHeight: height => sendMessage({ type: 'height', height }),
		onClose: () => undefined
	})

	const url = new Promise<string>((resolve, reject) => {
		child.on('exit', exitCode =>
			reject(new Error(`relay process exited with code ${exitCode}`))
		)
		child.on('message', (message: ChildMessage) => {
			if (message.type === 'listening')
				return resolve(`ws://127.0.0.1:${message.port}`)
			const { callId } = message
			callAdapter(adapter, message).then(
				value => sendMessage({ type: 'result', callId, value }),
				({ kind, message }: NodeError) =>
					sendMessage({ type: 'failure', callId, kind, message })
			)
		})
	})

	return {
		url,
		async kill() {
			closeFeed?.()
			child.kill('SIGKILL')
			await exit
		}
	}
}
