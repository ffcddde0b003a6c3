import { NodeSelection } from '../nodes/node-selection'

import { CLOSE_CODES, type CloseReason } from './close-reason.constant'
import type {
	Client,
	ClientTransport,
	ConnectionContext,
	ConnectionHandler
} from './connection.type'
import { processFrame } from './process-frame'

/** A class, because a set of closures for each connection would double its memory. */
export class ClientConnection implements Client, ConnectionHandler {
	readonly selection: NodeSelection
	pendingRequestCount = 0
	private isOpen = true

	constructor(
		readonly id: number,
		readonly key: string,
		private readonly transport: ClientTransport,
		private readonly context: ConnectionContext
	) {
		this.selection = new NodeSelection(this, context)
		context.clients.add(this)
		context.metrics.connections.inc()
	}

	receiveFrame(text: string): void {
		void processFrame(text, this, this.context)
	}

	sendText(text: string): void {
		if (!this.isOpen) return
		if (
			this.transport.getUnsentByteCount() >
			this.context.limits.maxUnsentBytes
		)
			this.closeConnection('client_too_slow')
		else this.transport.send(text)
	}

	closeConnection(reason: CloseReason): void {
		if (!this.isOpen) return
		this.handleClose()
		this.context.metrics.closures.inc({ reason })
		this.transport.close(CLOSE_CODES[reason], reason)
	}

	handleClose(): void {
		if (!this.isOpen) return
		this.isOpen = false
		this.selection.stop()
		const { clients, subscriptions, requestLimiter, metrics } = this.context
		clients.delete(this)
		subscriptions.removeSubscriber(this)
		void requestLimiter.delete(this.id)
		metrics.connections.dec()
	}
}
