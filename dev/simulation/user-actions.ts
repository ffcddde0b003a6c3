import { COINS, type Coin, formatAmount } from '@sealpost/core'

import type {
	ReplacementAction,
	Transfer,
	TransferRecipient
} from '@/types/transfer.type'

import {
	retryMessage,
	sendReaction,
	sendText
} from '@/store/messages/messages.thunk'
import {
	loadHistory,
	quoteReplacement,
	quoteTransfer,
	sendTransferAgain,
	submitTransfer
} from '@/store/transfers/transfers.thunk'

import { TEST_PIN } from '../development.config'

import type { User } from './create-initial-state'
import { listMessages, listTransfers } from './device-screens'
import {
	formatContentLabel,
	formatPaymentLabel,
	formatReactionLabel
} from './format-label'
import type { SimulatedDevice } from './simulated-device'
import { BASE_AMOUNTS, type SimulatedCoin } from './simulation.constant'
import type { Simulation } from './simulation.type'

const FIRST_EMOJI_CODE_POINT = 0x1f600

/** One way to perform an action. It rejects when the app refuses. */
export type ActionOption = () => Promise<unknown>

/** Lists what the screens of `device` offer now. */
export type UserAction = (
	simulation: Simulation,
	device: SimulatedDevice
) => ActionOption[]

interface WeightedAction {
	name: string
	/** Relative among the actions that are available at a step. */
	weight: number
	listOptions: UserAction
}

function listPartners({ users }: Simulation, device: SimulatedDevice): User[] {
	return users.filter(user => user !== device.user)
}

const listTexts: UserAction = (simulation, device) =>
	listPartners(simulation, device).map(({ address }) => () => {
		const label = `message ${simulation.orders.allocateSequenceNumber()}`
		return simulation.orders.submitOrder(
			{ kind: 'message', label, device },
			() => device.app.dispatch(sendText(address, label))
		)
	})

const listReactions: UserAction = (simulation, device) =>
	listMessages(
		device,
		listPartners(simulation, device).map(({ address }) => address)
	)
		.filter(({ canReply, content }) => canReply && content.kind === 'text')
		.map(({ id: messageId }) => () => {
			const emoji = String.fromCodePoint(
				FIRST_EMOJI_CODE_POINT +
					simulation.orders.allocateSequenceNumber()
			)
			return simulation.orders.submitOrder(
				{ kind: 'reaction', label: formatReactionLabel(emoji), device },
				() => device.app.dispatch(sendReaction({ messageId, emoji }))
			)
		})

const listRetries: UserAction = ({ orders }, device) => {
	const messages = listMessages(device)
	const failedTexts = messages
		.filter(({ canRetry, content }) => canRetry && content.kind === 'text')
		.map(({ id, content }) => ({ id, label: formatContentLabel(content) }))
	const failedReactions = messages
		.flatMap(({ reactions }) => reactions)
		.filter(({ status }) => status === 'failed')
		.map(({ messageId, emoji }) => ({
			id: messageId,
			label: formatReactionLabel(emoji)
		}))
	return [...failedTexts, ...failedReactions].map(
		({ id, label }) =>
			() =>
				orders.submitOrder({ kind: 'retry', label, device }, () =>
					device.app.dispatch(retryMessage(id))
				)
	)
}

async function sendPayment(
	{ orders }: Simulation,
	device: SimulatedDevice,
	{
		coin,
		amount,
		recipient
	}: { coin: Coin; amount: bigint; recipient: TransferRecipient }
): Promise<void> {
	const { dispatch } = device.app
	void dispatch(loadHistory(coin)).catch(() => undefined)
	const { id: quoteId, blocker } = await dispatch(
		quoteTransfer({
			coin,
			recipient,
			amountText: formatAmount({ amount, coin }),
			locale: 'en-US',
			comment: ''
		})
	)
	if (quoteId === null)
		throw new Error(`the quote has no id; its blocker is ${blocker}`)
	const cardPartnerAddress =
		recipient.kind === 'partner' && coin !== 'ADM'
			? recipient.address
			: undefined
	await orders.submitOrder(
		{
			kind: 'payment',
			label: formatPaymentLabel(coin, amount),
			device,
			cardPartnerAddress
		},
		() => dispatch(submitTransfer(quoteId, TEST_PIN))
	)
}

function sendNewPayment(
	simulation: Simulation,
	device: SimulatedDevice,
	{
		coin,
		partner,
		recipientKind
	}: {
		coin: SimulatedCoin
		partner: User
		recipientKind: TransferRecipient['kind']
	}
): Promise<void> {
	return sendPayment(simulation, device, {
		coin,
		amount:
			BASE_AMOUNTS[coin] +
			BigInt(simulation.orders.allocateSequenceNumber()),
		recipient:
			recipientKind === 'partner'
				? { kind: 'partner', address: partner.address }
				: { kind: 'address', text: partner.getCoinAddress(coin) }
	})
}

function createPaymentAction(
	coin: SimulatedCoin,
	recipientKind: TransferRecipient['kind'],
	weight: number
): WeightedAction {
	return {
		name: `${coin} ${recipientKind === 'partner' ? 'in chat' : 'to address'}`,
		weight,
		listOptions: (simulation, device) =>
			listPartners(simulation, device).map(
				partner => () =>
					sendNewPayment(simulation, device, {
						coin,
						partner,
						recipientKind
					})
			)
	}
}

/** A transfer goes on hold only behind an unmined one, which separate steps rarely produce. */
const listConsecutivePayments: UserAction = (simulation, device) =>
	listPartners(simulation, device).map(partner => async () => {
		const recipientKind = simulation.random.drawItem([
			'partner',
			'address'
		] as const)
		for (const coin of ['ETH', 'USDT'] as const)
			await sendNewPayment(simulation, device, {
				coin,
				partner,
				recipientKind
			})
	})

const listAdmResends: UserAction = ({ orders }, device) =>
	listTransfers(device)
		.filter(({ canSendAgain }) => canSendAgain)
		.map(
			({ id, coin, amount }) =>
				() =>
					orders.submitOrder(
						{
							kind: 'retry',
							label: formatPaymentLabel(coin, amount),
							device
						},
						() =>
							device.app.dispatch(sendTransferAgain(id, TEST_PIN))
					)
		)

/** The user fills in the form again with the values of a transfer that a node refused. */
const listCoinResends: UserAction = (simulation, device) =>
	listTransfers(device)
		.filter(
			({ coin, failure }) =>
				COINS[coin].network !== 'ADM' && failure?.code === 'rejected'
		)
		.map(
			({ amount, coin, partnerAddress, toAddress }) =>
				() =>
					sendPayment(simulation, device, {
						coin,
						amount: BigInt(amount),
						recipient: partnerAddress
							? { kind: 'partner', address: partnerAddress }
							: { kind: 'address', text: toAddress ?? '' }
					})
		)

/** A replacement is no order: it must never add a second payment. */
function createReplacementAction(
	kind: ReplacementAction,
	isOffered: (transfer: Transfer) => boolean
): UserAction {
	return (_simulation, device) =>
		listTransfers(device)
			.filter(isOffered)
			.map(({ id }) => async () => {
				const { dispatch } = device.app
				const quote = await dispatch(quoteReplacement(id, kind))
				await dispatch(submitTransfer(quote.id, TEST_PIN))
			})
}

const listSpeedUps = createReplacementAction(
	'speed_up',
	({ isBlocked, isReplaceable }) => isReplaceable && !isBlocked
)
const listCancellations = createReplacementAction(
	'cancel',
	({ isReplaceable }) => isReplaceable
)
export const listResumptions = createReplacementAction(
	'unblock',
	({ isBlocked }) => isBlocked === true
)

export const USER_ACTIONS: readonly WeightedAction[] = [
	{ name: 'message', weight: 10, listOptions: listTexts },
	{ name: 'reaction', weight: 3, listOptions: listReactions },
	{ name: 'message retry', weight: 10, listOptions: listRetries },
	createPaymentAction('ADM', 'partner', 2),
	createPaymentAction('ADM', 'address', 1),
	createPaymentAction('BTC', 'partner', 2),
	createPaymentAction('BTC', 'address', 1),
	createPaymentAction('ETH', 'partner', 1),
	createPaymentAction('ETH', 'address', 1),
	createPaymentAction('USDT', 'partner', 1),
	createPaymentAction('USDT', 'address', 1),
	createPaymentAction('DOGE', 'partner', 1),
	createPaymentAction('DOGE', 'address', 1),
	createPaymentAction('DASH', 'partner', 1),
	createPaymentAction('DASH', 'address', 1),
	{ name: 'ETH, then USDT', weight: 3, listOptions: listConsecutivePayments },
	{ name: 'ADM sent again', weight: 10, listOptions: listAdmResends },
	{ name: 'coin sent again', weight: 3, listOptions: listCoinResends },
	{ name: 'speed-up', weight: 3, listOptions: listSpeedUps },
	{ name: 'cancellation', weight: 2, listOptions: listCancellations },
	{ name: 'resumption', weight: 20, listOptions: listResumptions }
]
