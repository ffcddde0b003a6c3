import type {
	BotKind,
	Chat,
	Contact,
	ContactBackupStatus,
	RestoreProgress
} from '@/types/chat.type'
import type {
	Draft,
	Message,
	MessagePage,
	MessageSummary
} from '@/types/message.type'
import type { Unsubscribe } from '@/types/subscription.type'

import type { AdmBalance, AdmLedger } from './adm-ledger.type'

export type MessagingEvent =
	| {
			type: 'messaging/loaded'
			payload: { chats: Chat[]; contacts: Contact[] }
	  }
	| { type: 'messaging/loadFailed' }
	| { type: 'messaging/balanceChanged'; payload: AdmBalance }
	| { type: 'messaging/balanceSyncFailed' }
	| { type: 'messaging/chatsChanged'; payload: Chat[] }
	| { type: 'messaging/contactsChanged'; payload: Contact[] }
	| { type: 'messaging/backupStatusChanged'; payload: ContactBackupStatus }
	/** `null` once the history is complete. */
	| { type: 'messaging/restoreProgressed'; payload: RestoreProgress | null }
	| {
			type: 'messaging/chatOpened'
			payload: {
				partnerAddress: string
				page: MessagePage
				firstUnreadMessageId: string | null
				draft: Draft
				commands: string[]
			}
	  }
	| { type: 'messaging/chatClosed'; payload: { partnerAddress: string } }
	| {
			type: 'messaging/pageLoaded'
			/** An `older` or `newer` page continues at `cursor`; any other replaces the loaded messages. */
			payload: {
				partnerAddress: string
				page: MessagePage
				continuation: PageContinuation | null
			}
	  }
	/** Emitted for open chats only. `commands` is present when it may have changed. */
	| {
			type: 'messaging/messagesChanged'
			payload: {
				partnerAddress: string
				messages: Message[]
				removedIds: string[]
				commands?: string[]
			}
	  }
	| {
			type: 'messaging/draftSent'
			payload: { partnerAddress: string; text: string }
	  }

export interface PageContinuation {
	direction: 'older' | 'newer'
	cursor: string
}

export interface TextOrder {
	partnerAddress: string
	text: string
	replyToMessageId?: string
	/** Clears the chat's draft in the same transaction. */
	isDraft?: boolean
}

export interface ReactionOrder {
	messageId: string
	/** An empty string removes the own reaction. */
	emoji: string
}

export interface NewChat {
	/** A canonical ADM address. */
	address: string
	/** From a QR code, in hexadecimal. */
	publicKey?: string
	nickname?: string
}

export interface MessageSearchResult {
	messages: MessageSummary[]
	hasMore: boolean
}

/** What the app has already received, for a task that cannot open the database. */
export interface NotificationBaseline {
	hiddenAddresses: string[]
	lastReadHeight: number | null
	/** Stored incoming transactions that are pending or above `lastReadHeight`. */
	recentIncomingIds: string[]
}

/** Results reach the store as events. Refusals are `MessagingError`, `InputError` or `RelayError`. */
export interface MessagingService extends AdmLedger {
	start(): void
	/** Reads the chats and contacts again after `messaging/loadFailed`. */
	reloadChats(): void
	/** This device's queued, pending and failed messages, which the chain cannot restore. */
	countUnsentMessages(): Promise<number>
	readNotificationBaseline(): Promise<NotificationBaseline>
	/** Calls `listener` after each commit that can change the two results above. */
	subscribeToChanges(listener: () => void): Unsubscribe

	/** Resolves to the message's id once it is committed to the outbox. */
	sendText(order: TextOrder): Promise<string>
	sendReaction(order: ReactionOrder): Promise<void>
	retryMessage(messageId: string): Promise<void>
	deleteMessage(messageId: string): Promise<void>

	/** Loads the page around `messageId`, else at the first unread message, else the latest. */
	openChat(partnerAddress: string, messageId?: string): Promise<void>
	/** Pairs with one `openChat` call. */
	closeChat(partnerAddress: string): Promise<void>
	continuePage(
		partnerAddress: string,
		continuation: PageContinuation
	): Promise<void>
	/** Replaces the loaded messages with those around `messageId`, or with the latest. */
	loadPage(partnerAddress: string, messageId?: string): Promise<void>
	/** Newest first, without hidden chats. */
	searchMessages(query: {
		text: string
		offset?: number
	}): Promise<MessageSearchResult>

	/** Pins the partner's key and creates the chat, or restores a hidden one. */
	startChat(chat: NewChat): Promise<void>
	saveDraft(
		partnerAddress: string,
		draft: { text: string; replyToMessageId: string | null }
	): Promise<void>
	markChatRead(partnerAddress: string): Promise<void>
	setChatPinned(partnerAddress: string, isPinned: boolean): Promise<void>
	setChatHidden(partnerAddress: string, isHidden: boolean): Promise<void>

	/** Whether the balance of `address` is below the fee of one message. */
	checkNeedsInvitation(address: string): Promise<boolean>
	/** A blank `nickname` removes it. */
	setNickname(address: string, nickname: string): Promise<void>
	setBotKind(address: string, botKind: BotKind | null): Promise<void>
	/** With `scannedPublicKey`, it first requires that key to equal the pinned one. */
	setContactVerified(
		address: string,
		isVerified: boolean,
		scannedPublicKey?: string
	): Promise<void>
	/** Reads the list on the chain, merges the changed nicknames into it and queues it for `ADM_MINIMUM_FEE`. */
	backUpContacts(): Promise<void>
}
