import type { MessageSummary } from './message.type'

export type BotKind = 'ai' | 'exchanger' | 'other'

export interface Contact {
	address: string
	/** The pinned key in hexadecimal; `null` until one is known. */
	publicKey: string | null
	nickname: string | null
	/** `nickname` equals the entry in the contact list on the chain. */
	isBackedUp: boolean
	botKind: BotKind | null
	/** The app ships this bot's kind, so the user cannot change it. */
	isKnownBot: boolean
	/** The user compared the safety code or scanned the key in person. */
	isVerified: boolean
}

export interface Chat {
	partnerAddress: string
	/** The AI assistant's chat always exists, comes first and cannot be hidden. */
	isAssistant: boolean
	isPinned: boolean
	isHidden: boolean
	unreadCount: number
	lastMessage: MessageSummary | null
	/** The time of `lastMessage`, or else of the chat's creation. */
	lastActivityMs: number
	/** For the chat list. It does not follow each keystroke. */
	draftText: string
}

export type ContactBackupStatus = 'idle' | 'pending' | 'failed'

/** Counts the transactions of the history that is being read in the background. */
export interface RestoreProgress {
	restoredCount: number
	totalCount: number
}
