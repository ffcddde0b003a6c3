import { createSelector } from '@reduxjs/toolkit'
import type { Coin } from '@sealpost/core'

import type { Transfer } from '@/types/transfer.type'

import type { RootState } from '@/store/root.reducer'
import { selectWalletAddress } from '@/store/wallets/wallets.selector'

import { compareHistoryPositions } from './compare-history-positions'
import {
	type HistoryStatus,
	type HistoryWindow,
	isInHistoryWindow
} from './transfers.slice'

export function selectTransfer(
	state: RootState,
	transferId: string
): Transfer | undefined {
	return state.transfers.transfersById[transferId]
}

/** `undefined` until `loadMessageTransfers` has loaded `messageId`. */
export function selectMessageTransfer(
	state: RootState,
	messageId: string
): Transfer | undefined {
	const transferId = state.transfers.transferIdsByMessageId[messageId]
	return transferId === undefined
		? undefined
		: selectTransfer(state, transferId)
}

/** A window loaded for the other scheme's address counts as absent. */
export function selectHistoryWindow(
	state: RootState,
	coin: Coin
): HistoryWindow | undefined {
	const historyWindow = state.transfers.historyWindows[coin]
	return historyWindow?.address === selectWalletAddress(state, coin)
		? historyWindow
		: undefined
}

/** `selectHistory(state, coin)`: the loaded rows of the active address, newest first. */
export const selectHistory = createSelector(
	[
		(state: RootState) => state.transfers.transfersById,
		selectHistoryWindow,
		(_state: RootState, coin: Coin) => coin
	],
	(transfersById, historyWindow, coin): Transfer[] =>
		Object.values(transfersById)
			.filter(
				transfer =>
					transfer.coin === coin &&
					isInHistoryWindow(transfer, historyWindow)
			)
			.sort(compareHistoryPositions)
)

export function selectHistoryStatus(
	state: RootState,
	coin: Coin
): HistoryStatus {
	return state.transfers.historyStatuses[coin] ?? 'loading'
}

export function selectHasOlderHistory(state: RootState, coin: Coin): boolean {
	return Boolean(selectHistoryWindow(state, coin)?.endPosition)
}
