import { COINS } from '@sealpost/core'

import type { Message } from '@/types/message.type'
import type { Transfer } from '@/types/transfer.type'

import { listMessages, listTransfers } from '../device-screens'
import { formatContentLabel, formatPaymentLabel } from '../format-label'
import type { SimulatedDevice } from '../simulated-device'
import type { Simulation } from '../simulation.type'

// A device learns of a reorganization with a delay, so both checks accept what a block held at any time.

function isMinedMessage(
	{ observer }: Simulation,
	{ user }: SimulatedDevice,
	{ content, direction, partnerAddress, signature }: Message
): boolean {
	const transaction = observer.findEverMined(signature ?? '')?.transaction
	const [from, to] =
		direction === 'in'
			? [partnerAddress, user.address]
			: [user.address, partnerAddress]
	return (
		transaction?.from === from &&
		transaction.to === to &&
		transaction.label === formatContentLabel(content)
	)
}

function isMinedPayment(
	{ forger, observer, users }: Simulation,
	{ user }: SimulatedDevice,
	{ amount, coin, direction, hash, partnerAddress }: Transfer
): boolean {
	const mined = observer.findEverMined(hash ?? '')
	if (
		!mined ||
		mined.maxConfirmationCount < COINS[coin].confirmationThreshold
	)
		return false
	const { from, label, to } = mined.transaction
	const [ownAddress, otherAddress] =
		direction === 'in' ? [to, from] : [from, to]
	const partner = [...users, forger].find(
		({ address }) => address === partnerAddress
	)
	return (
		label === formatPaymentLabel(coin, amount) &&
		ownAddress === user.getCoinAddress(coin) &&
		(!partner || otherAddress === partner.getCoinAddress(coin))
	)
}

/** Runs after every change of the device's store. An ADM transfer is checked as a message. */
export function findUnverifiedItem(
	simulation: Simulation,
	device: SimulatedDevice
): string | undefined {
	const message = listMessages(device).find(
		candidate =>
			candidate.status === 'confirmed' &&
			!isMinedMessage(simulation, device, candidate)
	)
	if (message)
		return `${device.name} shows "${formatContentLabel(message.content)}" (${message.transactionId}) as confirmed, and no block has held it`
	const transfer = listTransfers(device).find(
		candidate =>
			candidate.status === 'confirmed' &&
			candidate.coin !== 'ADM' &&
			!isMinedPayment(simulation, device, candidate)
	)
	return (
		transfer &&
		`${device.name} shows "${formatPaymentLabel(transfer.coin, transfer.amount)}" (${transfer.hash}) as confirmed, and no such payment has reached the threshold`
	)
}
