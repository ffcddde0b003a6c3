import type { Invariant } from '../simulation.type'

/**
 * An action that the app refused permits no transaction, because the user then
 * repeats it. Claims have no order: the app repeats them by design.
 */
export const findRepeatedOrder: Invariant = ({ observer, orders }) => {
	const transactions = observer.listMinedTransactions()
	for (const { label } of orders.listOrders()) {
		const minedCount = transactions.filter(
			transaction => transaction.label === label
		).length
		const actionCount = orders
			.listOrders()
			.filter(
				order => order.label === label && order.outcome !== 'refused'
			).length
		if (minedCount > actionCount)
			return `"${label}" is in ${minedCount} mined transactions after ${actionCount} user actions that the app did not refuse`
	}
	return undefined
}
