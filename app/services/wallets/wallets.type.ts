import type { Coin, DerivationScheme, Rate } from '@sealpost/core'

import type { Unsubscribe } from '@/types/subscription.type'
import type {
	ReplacementAction,
	ReplacementQuote,
	SubmittedTransfer,
	Transfer,
	TransferDraft,
	TransferQuote
} from '@/types/transfer.type'
import type {
	Balance,
	CoinNetwork,
	ExportedKey,
	OwnAddressRecord,
	WalletAddresses
} from '@/types/wallet.type'

/** A position in a wallet's history, which is sorted by these fields, descending. */
export type HistoryPosition = Pick<Transfer, 'timeMs' | 'hash' | 'id'>

export interface HistoryPage {
	coin: Coin
	address: string
	transfers: Transfer[]
	/** Where the next page starts; `null` at the end of the history. */
	endPosition: HistoryPosition | null
}

export type WalletEvent =
	| { type: 'wallets/addressesLoaded'; payload: WalletAddresses }
	| {
			type: 'wallets/balanceRead'
			payload: { coin: Coin; scheme: DerivationScheme; balance: Balance }
	  }
	| {
			type: 'wallets/balanceReadFailed'
			payload: { coin: Coin; scheme: DerivationScheme }
	  }
	| {
			type: 'wallets/addressRecordRead'
			payload: { network: CoinNetwork; record: OwnAddressRecord }
	  }
	| { type: 'rates/fetched'; payload: { rates: Rate[]; nowMs: number } }
	| { type: 'rates/ageChecked'; payload: { nowMs: number } }
	| {
			type: 'transfers/changed'
			payload: { transfers: Transfer[]; removedIds: string[] }
	  }
	| { type: 'transfers/loaded'; payload: { transfers: Transfer[] } }
	| { type: 'transfers/pageLoaded'; payload: HistoryPage }

export interface WalletPreferences {
	scheme: DerivationScheme
}

/** Reads emit their result as a `WalletEvent`. Sending rejects with `TransferError`. */
export interface WalletService {
	start(): void
	/** Reads the rates and the balances of both schemes. Failures are reported as events. */
	refreshWallets(): Promise<void>
	/** Polls the pool for `coin` until the returned function is called. */
	watchWallet(coin: Coin): Unsubscribe
	/** Every network's key in both schemes; ADM has the same in both. The caller checks the PIN first. */
	exportKeys(): Promise<ExportedKey[]>

	refreshAddressRecords(): Promise<void>
	/** Costs `ADM_MINIMUM_FEE` for each of `networks` whose record is missing or differs. */
	publishAddresses(networks: readonly CoinNetwork[]): Promise<void>

	/** Emits the stored first page, reads the newest transactions, and emits the page again. */
	loadHistory(coin: Coin): Promise<void>
	loadOlderHistory(coin: Coin, before: HistoryPosition): Promise<void>
	loadMessageTransfers(messageIds: readonly string[]): Promise<void>
	/** Looks the transfer up on its chain again, unless its outcome is final. */
	recheckTransfer(transferId: string): Promise<void>

	/** Reports invalid input and an unreachable network in the quote instead of rejecting. */
	quoteTransfer(draft: TransferDraft): Promise<TransferQuote>
	quoteReplacement(
		transferId: string,
		kind: ReplacementAction
	): Promise<ReplacementQuote>
	/** The caller checks the PIN first. Repeated calls with one `quoteId` send once. */
	submitTransfer(quoteId: string): Promise<SubmittedTransfer>
	/** Repeats a failed ADM transfer. The caller checks the PIN first. */
	sendTransferAgain(transferId: string): Promise<SubmittedTransfer>
}
