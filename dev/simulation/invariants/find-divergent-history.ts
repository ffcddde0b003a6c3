import type { Message } from '@/types/message.type'

import { selectHistory } from '@/store/transfers/transfers.selector'

import type { MinedTransaction } from '../chain-observer'
import { findCard, listMessages, listPartnerAddresses } from '../device-screens'
import { formatContentLabel, formatPaymentLabel } from '../format-label'
import type { SimulatedDevice } from '../simulated-device'
import { SIMULATED_COINS, type SimulatedCoin } from '../simulation.constant'
import type { Invariant, Simulation } from '../simulation.type'

// A failed item exists only on the devices that saw it, so the history consists of the confirmed ones.

interface Comparison {
	subject: string
	actualRows: string[]
	expectedRows: string[]
}

function compareChatOrder(
	first: MinedTransaction,
	second: MinedTransaction
): number {
	return (
		first.height - second.height ||
		(first.timestamp ?? 0) - (second.timestamp ?? 0) ||
		Number(BigInt(first.id) - BigInt(second.id))
	)
}

function listChatTransactions(
	{ observer }: Simulation,
	addresses: readonly string[]
): MinedTransaction[] {
	return observer
		.listMinedTransactions()
		.filter(
			({ from, to }) => addresses.includes(from) && addresses.includes(to)
		)
		.sort(compareChatOrder)
}

function formatRow({ blockHeight, content, transactionId }: Message): string {
	return `${formatContentLabel(content)} (${transactionId} at ${blockHeight})`
}

/** Repeated and replacing claims share the row of the first claim of their payment. */
function isOwnRow(
	{ payload }: MinedTransaction,
	earlierTransactions: readonly MinedTransaction[],
	allTransactions: readonly MinedTransaction[]
): boolean {
	if (payload?.kind !== 'transfer_claim') return payload?.kind !== 'reaction'
	const listLinks = (transaction: MinedTransaction): string[] =>
		transaction.payload?.kind === 'transfer_claim' &&
		transaction.payload.coin === payload.coin
			? [
					transaction.payload.hash,
					transaction.payload.replacesHash ?? transaction.payload.hash
				]
			: []
	const hashes = new Set([payload.hash])
	// Iterating a set visits the values that are added meanwhile.
	for (const hash of hashes)
		for (const links of allTransactions.map(listLinks))
			if (links.includes(hash)) links.forEach(link => hashes.add(link))
	return !earlierTransactions
		.flatMap(listLinks)
		.some(hash => hashes.has(hash))
}

function compareMessages(
	messages: readonly Message[],
	transactions: readonly MinedTransaction[]
): Omit<Comparison, 'subject'> {
	return {
		actualRows: messages
			.filter(({ status }) => status === 'confirmed')
			.map(formatRow),
		expectedRows: transactions
			.filter((transaction, index) =>
				isOwnRow(
					transaction,
					transactions.slice(0, index),
					transactions
				)
			)
			.map(({ height, id, label }) => `${label} (${id} at ${height})`)
	}
}

/** An own failed reaction hides the confirmed one that it was meant to replace. */
function compareReactions(
	{ user }: SimulatedDevice,
	messages: readonly Message[],
	transactions: readonly MinedTransaction[]
): Omit<Comparison, 'subject'> {
	const actualRows: string[] = []
	const expectedRows: string[] = []
	for (const { reactions, transactionId } of messages) {
		for (const direction of ['in', 'out']) {
			const reaction = reactions.find(
				candidate => candidate.direction === direction
			)
			if (reaction?.status === 'failed') continue
			const { payload } =
				transactions.findLast(
					({ from, payload }) =>
						payload?.kind === 'reaction' &&
						payload.targetId === transactionId &&
						(from === user.address) === (direction === 'out')
				) ?? {}
			if (reaction)
				actualRows.push(`${reaction.emoji} on ${transactionId}`)
			if (payload?.kind === 'reaction')
				expectedRows.push(`${payload.emoji} on ${transactionId}`)
		}
	}
	return { actualRows, expectedRows }
}

/** Each mined payment that a user sent in the chat has one confirmed card. */
function compareCards(
	simulation: Simulation,
	device: SimulatedDevice,
	messages: readonly Message[],
	addresses: readonly string[]
): Omit<Comparison, 'subject'> {
	const labels = simulation.orders
		.listOrders()
		.filter(
			order =>
				addresses.includes(order.device.user.address) &&
				addresses.includes(order.cardPartnerAddress ?? '')
		)
		.map(({ label }) => label)
	return {
		actualRows: messages
			.flatMap(message => findCard(device, message) ?? [])
			.filter(
				({ coin, status }) => coin !== 'ADM' && status === 'confirmed'
			)
			.map(
				({ amount, coin, hash }) =>
					`${formatPaymentLabel(coin, amount)} (${hash})`
			)
			.sort(),
		expectedRows: simulation.observer
			.listMinedTransactions()
			.filter(({ label }) => labels.includes(label))
			.map(({ id, label }) => `${label} (${id})`)
			.sort()
	}
}

function compareChat(
	simulation: Simulation,
	device: SimulatedDevice,
	partnerAddress: string
): Comparison[] {
	const addresses = [device.user.address, partnerAddress]
	const messages = listMessages(device, [partnerAddress])
	const transactions = listChatTransactions(simulation, addresses)
	return [
		{
			subject: `the chat with ${partnerAddress}`,
			...compareMessages(messages, transactions)
		},
		{
			subject: `the reactions with ${partnerAddress}`,
			...compareReactions(device, messages, transactions)
		},
		{
			subject: `the cards with ${partnerAddress}`,
			...compareCards(simulation, device, messages, addresses)
		}
	]
}

/** A cancellation pays its own sender, and only the device that signed it knows what it replaced. */
function compareWallet(
	{ observer }: Simulation,
	{ app, user }: SimulatedDevice,
	coin: SimulatedCoin
): Comparison {
	const address = user.getCoinAddress(coin)
	return {
		subject: `the ${coin} wallet`,
		actualRows: selectHistory(app.getState(), coin)
			.filter(
				({ fromAddress, status, toAddress }) =>
					status === 'confirmed' && fromAddress !== toAddress
			)
			.map(
				({ amount, hash, height }) =>
					`${formatPaymentLabel(coin, amount)} (${hash} at ${height})`
			),
		expectedRows: observer
			.listMinedTransactions()
			.filter(
				payment =>
					payment.coin === coin &&
					payment.amount > 0n &&
					(payment.from === address) !== (payment.to === address)
			)
			.sort(
				(first, second) =>
					second.timeMs - first.timeMs ||
					(first.id < second.id ? 1 : -1)
			)
			.map(({ height, id, label }) => `${label} (${id} at ${height})`)
	}
}

/** Every device is compared with the chains, which makes all of them equal to each other. */
export const findDivergentHistory: Invariant = simulation => {
	for (const device of simulation.devices) {
		const difference = [
			...listPartnerAddresses(device).flatMap(address =>
				compareChat(simulation, device, address)
			),
			...SIMULATED_COINS.map(coin =>
				compareWallet(simulation, device, coin)
			)
		].find(
			({ actualRows, expectedRows }) =>
				actualRows.join() !== expectedRows.join()
		)
		if (difference)
			return `in ${difference.subject}, ${device.name} shows [${difference.actualRows.join('; ')}]; the chain has [${difference.expectedRows.join('; ')}]`
	}
	return undefined
}
