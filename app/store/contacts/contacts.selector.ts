import { createSelector } from '@reduxjs/toolkit'

import type { Contact, ContactBackupStatus } from '@/types/chat.type'

import type { RootState } from '../root.reducer'

/** `undefined` for an address without a key, a nickname or a mark. */
export function selectContact(
	state: RootState,
	address: string
): Contact | undefined {
	return state.contacts.contactsByAddress[address]
}

/** The number of nicknames that differ from the contact list on the chain. */
export const selectChangedNicknameCount = createSelector(
	[(state: RootState) => state.contacts.contactsByAddress],
	contactsByAddress =>
		Object.values(contactsByAddress).filter(contact => !contact.isBackedUp)
			.length
)

export function selectContactBackupStatus(
	state: RootState
): ContactBackupStatus {
	return state.contacts.backupStatus
}
