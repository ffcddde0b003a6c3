import { FORM_DRAFT_TABLES } from './001-form-draft-tables'
import { MESSAGING_TABLES } from './001-messaging-tables'
import { WALLET_TABLES } from './001-wallet-tables'

/** Entry N produces database version N + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
	MESSAGING_TABLES + WALLET_TABLES + FORM_DRAFT_TABLES
]
