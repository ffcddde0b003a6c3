import type { SimulatedDevice } from './simulated-device'

/** One user action that can put a transaction on a chain. */
export interface Order {
	kind: 'message' | 'reaction' | 'payment' | 'retry'
	/** A retry has the label of the order that it repeats. */
	label: string
	device: SimulatedDevice
	/** The partner of a payment of another coin than ADM that was sent in a chat. */
	cardPartnerAddress?: string
	/** `unknown` until the app answers; it stays so when a kill or a lock comes first. */
	outcome: 'unknown' | 'accepted' | 'refused'
}

export interface OrderLog {
	listOrders(): readonly Order[]
	/** Returns a number that no other call of this run returns. */
	allocateSequenceNumber(): number
	/** Calls `sendOrder`, and records what the user sees of its outcome. */
	submitOrder(
		fields: Omit<Order, 'outcome'>,
		sendOrder: () => Promise<unknown>
	): Promise<void>
}

export function createOrderLog(): OrderLog {
	const orders: Order[] = []
	let sequenceNumber = 0
	return {
		listOrders: () => orders,
		allocateSequenceNumber: () => ++sequenceNumber,
		async submitOrder(fields, sendOrder) {
			const order: Order = { ...fields, outcome: 'unknown' }
			const session = fields.device.findSession()
			orders.push(order)
			const [result] = await Promise.allSettled([sendOrder()])
			if (session && session === fields.device.findSession())
				order.outcome =
					result.status === 'fulfilled' ? 'accepted' : 'refused'
			if (result.status === 'rejected') throw result.reason
		}
	}
}
