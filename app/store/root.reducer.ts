import { type UnknownAction, combineSlices } from '@reduxjs/toolkit'

import { accountSlice } from './account/account.slice'
import { chatsSlice } from './chats/chats.slice'
import { connectionSlice } from './connection/connection.slice'
import { contactsSlice } from './contacts/contacts.slice'
import { sentFormsSlice } from './form-drafts/sent-forms.slice'
import { matchEvent } from './match-event'
import { messagesSlice } from './messages/messages.slice'
import { nodesSlice } from './nodes/nodes.slice'
import { ratesSlice } from './rates/rates.slice'
import { settingsSlice } from './settings/settings.slice'
import { transfersSlice } from './transfers/transfers.slice'
import { walletsSlice } from './wallets/wallets.slice'

const combinedReducer = combineSlices(
	accountSlice,
	chatsSlice,
	connectionSlice,
	contactsSlice,
	messagesSlice,
	nodesSlice,
	ratesSlice,
	sentFormsSlice,
	settingsSlice,
	transfersSlice,
	walletsSlice
)

export type RootState = ReturnType<typeof combinedReducer>

/** Written to unencrypted storage, so these slices hold nothing secret. */
export const PERSISTED_SLICE_NAMES = [
	'nodes',
	'rates',
	'settings',
	'wallets'
] satisfies (keyof RootState)[]

/** Locking discards every slice that holds decrypted data; forgetting the account discards all. */
export function rootReducer(
	state: RootState | undefined,
	action: UnknownAction
): RootState {
	if (state && matchEvent('session/closed')(action)) {
		const { account, nodes, rates, sentForms, settings, wallets } = state
		return combinedReducer(
			{ account, nodes, rates, sentForms, settings, wallets },
			action
		)
	}
	return combinedReducer(
		matchEvent('account/forgotten')(action) ? undefined : state,
		action
	)
}
