import { z } from 'zod'

import type { KeyValueStorage } from '@/types/storage.type'

import { parseStoredJson } from '@/utils/parse-stored-json'

const SUMMARY_KEY = 'sealpost.account'

const summarySchema = z.object({
	version: z.literal(1),
	/** The account that the database and the persisted state belong to. */
	address: z.string(),
	unsentMessageCount: z.int().nonnegative()
})
type AccountSummary = Omit<z.infer<typeof summarySchema>, 'version'>

/** Non-secret facts that are needed while locked. Unlike the iOS keychain, an uninstall removes them. */
export interface AccountSummaryStore {
	readSummary(): Promise<AccountSummary | null>
	writeSummary(summary: AccountSummary): Promise<void>
	removeSummary(): Promise<void>
}

export function createAccountSummaryStore(
	storage: KeyValueStorage
): AccountSummaryStore {
	return {
		readSummary: async () =>
			parseStoredJson(await storage.getItem(SUMMARY_KEY), summarySchema),
		writeSummary: summary =>
			storage.setItem(
				SUMMARY_KEY,
				JSON.stringify({ version: 1, ...summary })
			),
		removeSummary: () => storage.removeItem(SUMMARY_KEY)
	}
}
