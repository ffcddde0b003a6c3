import { listMessages, listTransfers } from '../device-screens'
import { formatContentLabel, formatPaymentLabel } from '../format-label'
import type { SimulatedDevice } from '../simulated-device'
import type { Invariant } from '../simulation.type'

function listShownLabels(device: SimulatedDevice): string[] {
	return [
		...listMessages(device).map(({ content }) =>
			formatContentLabel(content)
		),
		...listTransfers(device).map(({ coin, amount }) =>
			formatPaymentLabel(coin, amount)
		)
	]
}

/** A later reaction hides an earlier one, so the history invariant covers reactions. */
export const findLostOrder: Invariant = ({ orders }) => {
	const lostOrder = orders
		.listOrders()
		.find(
			({ device, kind, label, outcome }) =>
				outcome === 'accepted' &&
				(kind === 'message' || kind === 'payment') &&
				!listShownLabels(device).includes(label)
		)
	return (
		lostOrder &&
		`${lostOrder.device.name} accepted "${lostOrder.label}" and does not show it`
	)
}
