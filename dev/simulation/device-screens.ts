import type { Message } from '@/types/message.type'
import type { Transfer } from '@/types/transfer.type'

import { selectOpenChat } from '@/store/messages/messages.selector'
import { loadMoreMessages, openChat } from '@/store/messages/messages.thunk'
import {
	selectHistoryStatus,
	selectMessageTransfer
} from '@/store/transfers/transfers.selector'
import {
	loadHistory,
	loadMessageTransfers
} from '@/store/transfers/transfers.thunk'

import type { SimulatedDevice } from './simulated-device'
import { SIMULATED_COINS } from './simulation.constant'

// The simulation reads a device through the thunks and selectors that the screens use.

export function listPartnerAddresses({ user }: SimulatedDevice): string[] {
	return [...user.sharedKeys.keys()]
}

/** The loaded messages of one chat, or of all chats, oldest first. */
export function listMessages(
	device: SimulatedDevice,
	partnerAddresses = listPartnerAddresses(device)
): Message[] {
	const state = device.app.getState()
	return partnerAddresses.flatMap(address =>
		[...(selectOpenChat(state, address)?.messages ?? [])].reverse()
	)
}

/** The loaded cards and wallet rows. */
export function listTransfers({ app }: SimulatedDevice): Transfer[] {
	return Object.values(app.getState().transfers.transfersById)
}

export function findCard(
	{ app }: SimulatedDevice,
	message: Message
): Transfer | undefined {
	return selectMessageTransfer(app.getState(), message.id)
}

function isPaymentMessage({ content }: Message): boolean {
	return content.kind === 'adm_transfer' || content.kind === 'transfer_claim'
}

/** Loads every message and card that the store lacks. */
export async function showChats(device: SimulatedDevice): Promise<void> {
	const { dispatch, getState } = device.app
	for (const address of listPartnerAddresses(device)) {
		const getChat = () => selectOpenChat(getState(), address)
		if (!getChat()) await dispatch(openChat(address))
		while (getChat()?.olderCursor)
			await dispatch(loadMoreMessages(address, 'older'))
		while (getChat()?.newerCursor)
			await dispatch(loadMoreMessages(address, 'newer'))
	}
	await dispatch(
		loadMessageTransfers(
			listMessages(device)
				.filter(isPaymentMessage)
				.map(({ id }) => id)
		)
	)
}

/** Loads each wallet's history once per session; later changes must arrive without a reload. */
export async function showWallets({ app }: SimulatedDevice): Promise<void> {
	const coins = SIMULATED_COINS.filter(
		coin => selectHistoryStatus(app.getState(), coin) !== 'ready'
	)
	await Promise.all(coins.map(coin => app.dispatch(loadHistory(coin))))
}
