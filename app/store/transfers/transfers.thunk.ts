import type { Coin } from '@sealpost/core'

import type { ReplacementAction, TransferDraft } from '@/types/transfer.type'

import { type SessionThunkApi, createSessionThunk } from '@/store/thunk'

import {
	selectHistoryStatus,
	selectHistoryWindow,
	selectMessageTransfer
} from './transfers.selector'
import { transfersSlice } from './transfers.slice'

export { QUOTE_CACHE_LIFETIME_MS } from '@/services/transfers/sending/send-context'
export { TransferError } from '@/services/transfers/transfer.error'

const { setHistoryStatus } = transfersSlice.actions

async function reportHistoryOutcome(
	{ dispatch }: SessionThunkApi,
	coin: Coin,
	loading: Promise<void>
): Promise<void> {
	const status = await loading.then(
		() => 'ready' as const,
		() => 'error' as const
	)
	dispatch(setHistoryStatus({ coin, status }))
}

/** Shows the stored rows at once, then the newest ones. A failure sets the status to `error`. */
export const loadHistory = createSessionThunk((api, coin: Coin) => {
	api.dispatch(setHistoryStatus({ coin, status: 'loading' }))
	return reportHistoryOutcome(
		api,
		coin,
		api.session.wallets.loadHistory(coin)
	)
})

/** Does nothing while a page is loading or at the end of the history. */
export const loadOlderHistory = createSessionThunk(async (api, coin: Coin) => {
	const status = selectHistoryStatus(api.getState(), coin)
	const endPosition = selectHistoryWindow(api.getState(), coin)?.endPosition
	if (!endPosition || status === 'loading' || status === 'loading_older')
		return
	api.dispatch(setHistoryStatus({ coin, status: 'loading_older' }))
	await reportHistoryOutcome(
		api,
		coin,
		api.session.wallets.loadOlderHistory(coin, endPosition)
	)
})

/** Skips the messages whose transfers are loaded; those follow later changes by themselves. */
export const loadMessageTransfers = createSessionThunk(
	async ({ session, getState }, messageIds: readonly string[]) => {
		const missingIds = messageIds.filter(
			messageId => !selectMessageTransfer(getState(), messageId)
		)
		if (missingIds.length > 0)
			await session.wallets.loadMessageTransfers(missingIds)
	}
)

export const recheckTransfer = createSessionThunk(
	({ session }, transferId: string) =>
		session.wallets.recheckTransfer(transferId)
)

/** Cheap enough for every keystroke. Quotes can resolve out of order. */
export const quoteTransfer = createSessionThunk(
	({ session }, draft: TransferDraft) => session.wallets.quoteTransfer(draft)
)

export const quoteReplacement = createSessionThunk(
	({ session }, transferId: string, kind: ReplacementAction) =>
		session.wallets.quoteReplacement(transferId, kind)
)

/** Sends a quoted transfer or replacement. Rejects with the PIN check's error or `TransferError`. */
export const submitTransfer = createSessionThunk(
	async ({ session, services }, quoteId: string, pin: string) => {
		await services.account.verifyPin(pin)
		return session.wallets.submitTransfer(quoteId)
	}
)

/** For a transfer with `canSendAgain`. It first looks the failed transaction up, and follows it if the network has it. */
export const sendTransferAgain = createSessionThunk(
	async ({ session, services }, transferId: string, pin: string) => {
		await services.account.verifyPin(pin)
		return session.wallets.sendTransferAgain(transferId)
	}
)
