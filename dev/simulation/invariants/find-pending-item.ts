import { COINS } from '@sealpost/core'

import type { Message } from '@/types/message.type'
import type { Transfer } from '@/types/transfer.type'

import { findCard, listMessages, listTransfers } from '../device-screens'
import { formatContentLabel, formatPaymentLabel } from '../format-label'
import type { SimulatedDevice } from '../simulated-device'
import type { Invariant, Simulation } from '../simulation.type'

/** A card shows its transfer's status, and the claim of a failed transfer is withheld. */
function isPendingMessage(device: SimulatedDevice, message: Message): boolean {
	const isWithheld =
		message.isQueued && findCard(device, message)?.status === 'failed'
	return (
		(message.status === 'pending' && !isWithheld) ||
		message.reactions.some(({ status }) => status === 'pending')
	)
}

/** A resumption has no order, and a DOGE or DASH transfer is never replaceable. */
function isSignedByDevice(
	{ orders }: Simulation,
	device: SimulatedDevice,
	{ amount, coin, isReplaceable }: Transfer
): boolean {
	const label = formatPaymentLabel(coin, amount)
	return (
		isReplaceable ||
		orders
			.listOrders()
			.some(order => order.device === device && order.label === label)
	)
}

/** A transaction that the device did not sign and no node has is pending for 3 hours by design. */
export function isAwaitingUnseenTimeout(
	simulation: Simulation,
	device: SimulatedDevice,
	transfer: Transfer
): boolean {
	const { coin, hash, status } = transfer
	const { ledger, pool } = simulation.network.chains.getChain(
		COINS[coin].network
	)
	return (
		status === 'pending' &&
		coin !== 'ADM' &&
		!isSignedByDevice(simulation, device, transfer) &&
		hash !== null &&
		!pool.has(hash) &&
		!ledger.findEntry(hash)
	)
}

export function createPendingInvariant({
	hasUnseenTimeoutElapsed
}: {
	hasUnseenTimeoutElapsed: boolean
}): Invariant {
	return simulation => {
		for (const device of simulation.devices) {
			const message = listMessages(device).find(candidate =>
				isPendingMessage(device, candidate)
			)
			if (message)
				return `${device.name} shows "${formatContentLabel(message.content)}" or its reaction as pending`
			const transfer = listTransfers(device).find(
				candidate =>
					candidate.status === 'pending' &&
					(hasUnseenTimeoutElapsed ||
						!isAwaitingUnseenTimeout(simulation, device, candidate))
			)
			if (transfer)
				return `${device.name} shows "${formatPaymentLabel(transfer.coin, transfer.amount)}" (${transfer.hash}) as pending`
		}
		return undefined
	}
}
