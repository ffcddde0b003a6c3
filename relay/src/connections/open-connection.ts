import { type Subscriber, publishFrame } from '../feed/subscription-index'
import { createNodeSelection } from '../nodes/node-selection'
import type { UpstreamNode } from '../nodes/upstream-node'

import { CLOSE_CODES, type CloseReason } from './close-reason.constant'
import type {
	Client,
	ClientTransport,
	ConnectionContext,
	ConnectionHandler
} from './connection.type'
import { processFrame } from './process-frame'

export function publishNodeHealth(
	subscribers: Iterable<Subscriber>,
	node: UpstreamNode
): void {
	publishFrame(subscribers, { type: 'node', ...node.describeHealth() })
}

export function openConnection(
	transport: ClientTransport,
	clientId: number,
	context: ConnectionContext
): { client: Client; handler: ConnectionHandler } {
	let isOpen = true

	function handleClose(): void {
		if (!isOpen) return
		isOpen = false
		context.clients.delete(client)
		context.subscriptions.removeSubscriber(client)
		client.selection.stop()
		void context.requestLimiter.delete(clientId)
		context.metrics.connections.dec()
	}

	function closeConnection(reason: CloseReason): void {
		if (!isOpen) return
		handleClose()
		context.metrics.closures.inc({ reason })
		transport.close(CLOSE_CODES[reason], reason)
	}

	function sendText(text: string): void {
		if (!isOpen) return
		if (transport.getUnsentByteCount() > context.limits.maxUnsentBytes)
			closeConnection('client_too_slow')
		else transport.send(text)
	}

	const client: Client = {
		id: clientId,
		selection: createNodeSelection(
			node => publishNodeHealth([client], node),
			context
		),
		pendingRequestCount: 0,
		sendText,
		closeConnection
	}
	context.clients.add(client)
	context.metrics.connections.inc()
	return {
		client,
		handler: {
			receiveFrame: text => void processFrame(text, client, context),
			handleClose
		}
	}
}
