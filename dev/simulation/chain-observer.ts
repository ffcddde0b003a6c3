import { hexToBytes } from '@noble/hashes/utils.js'
import {
	type Coin,
	type MessagePayload,
	type UtxoNetwork,
	decryptMessage,
	parseMessagePayload
} from '@sealpost/core'

import type { AdmEntry } from '../chains/adm/adm-entry'
import type { Chain } from '../chains/chain.type'
import type { StandInChains } from '../chains/create-stand-in-chains'
import type { EthereumEntry } from '../chains/ethereum/ethereum-entry'
import type { ConfirmedEntry, Entry } from '../chains/ledger'
import type { UtxoEntry } from '../chains/utxo/utxo-entry'

import type { User } from './create-initial-state'
import { formatContentLabel, formatPaymentLabel } from './format-label'

/** A message or a successful payment in a block. Addresses are those of `coin`. */
export interface MinedTransaction {
	id: string
	coin: Coin
	from: string
	to: string
	label: string
	amount: bigint
	height: number
	timeMs: number
	/** ADM only. */
	signature?: string
	timestamp?: number
	payload?: MessagePayload
}

/** The ground truth, read from the stand-in ledgers without the app's services. */
export interface ChainObserver {
	/** In the blocks that the chains have now, oldest first. */
	listMinedTransactions(): MinedTransaction[]
	/** Also finds what a reorganization has removed. `key` is an ADM signature or another network's id. */
	findEverMined(
		key: string
	):
		| { transaction: MinedTransaction; maxConfirmationCount: number }
		| undefined
}

type TransactionDescription = Omit<MinedTransaction, 'id' | 'height' | 'timeMs'>

function decryptPayload(
	{ asset, recipientId, senderId }: AdmEntry,
	users: readonly User[]
): MessagePayload | undefined {
	const sharedKey = users
		.find(({ address }) => address === recipientId)
		?.sharedKeys.get(senderId)
	if (!asset.chat || !sharedKey) return undefined
	const plaintext = decryptMessage({
		ciphertext: hexToBytes(asset.chat.message),
		nonce: hexToBytes(asset.chat.own_message),
		sharedKey
	})
	return parseMessagePayload({ chatType: asset.chat.type, plaintext })
}

function describeAdmEntry(
	entry: AdmEntry,
	users: readonly User[]
): TransactionDescription | null {
	const { recipientId, senderId, signature, timestamp } = entry
	if (!recipientId) return null
	const amount = BigInt(entry.amount)
	const payload = decryptPayload(entry, users)
	const label =
		payload && amount === 0n
			? formatContentLabel(payload)
			: formatPaymentLabel('ADM', amount)
	return {
		coin: 'ADM',
		from: senderId,
		to: recipientId,
		label,
		amount,
		signature,
		timestamp,
		payload
	}
}

function describePayment(
	coin: Coin,
	from: string,
	to: string,
	amount: string
): TransactionDescription {
	return {
		coin,
		from,
		to,
		label: formatPaymentLabel(coin, amount),
		amount: BigInt(amount)
	}
}

/** The first output is the recipient's; the second is change. */
function describeUtxoEntry(
	coin: UtxoNetwork,
	{ inputs: [input], outputs: [output] }: UtxoEntry
): TransactionDescription | null {
	return input?.address && output?.address
		? describePayment(coin, input.address, output.address, output.amount)
		: null
}

function describeEthereumEntry({
	from,
	receipt,
	transfer
}: EthereumEntry): TransactionDescription | null {
	return receipt?.isSuccessful
		? describePayment(transfer.coin, from, transfer.to, transfer.amount)
		: null
}

export function createChainObserver(
	chains: StandInChains,
	users: readonly User[]
): ChainObserver {
	const everMined = new Map<
		string,
		{ transaction: MinedTransaction; maxConfirmationCount: number }
	>()

	function observeChain<Item extends Entry>(
		chain: Chain<Item>,
		describeEntry: (entry: Item) => TransactionDescription | null
	): () => MinedTransaction[] {
		const cache = new Map<ConfirmedEntry<Item>, MinedTransaction[]>()

		function convertEntry(
			confirmedEntry: ConfirmedEntry<Item>
		): MinedTransaction[] {
			const cachedTransactions = cache.get(confirmedEntry)
			if (cachedTransactions) return cachedTransactions
			const { entry, height, timeMs } = confirmedEntry
			const description = describeEntry(entry)
			const transactions = description
				? [{ ...description, id: entry.id, height, timeMs }]
				: []
			cache.set(confirmedEntry, transactions)
			return transactions
		}

		const listTransactions = (): MinedTransaction[] =>
			chain.ledger.createSnapshot().entries.flatMap(convertEntry)

		function recordConfirmations(tipHeight: number): void {
			for (const transaction of listTransactions()) {
				const key = transaction.signature ?? transaction.id
				const maxConfirmationCount = Math.max(
					tipHeight - transaction.height + 1,
					everMined.get(key)?.maxConfirmationCount ?? 0
				)
				everMined.set(key, { transaction, maxConfirmationCount })
			}
		}

		recordConfirmations(chain.ledger.getHeight())
		chain.subscribe({ onHeight: recordConfirmations })
		return listTransactions
	}

	const readers = [
		observeChain(chains.ADM, entry => describeAdmEntry(entry, users)),
		...[chains.BTC, chains.DOGE, chains.DASH].map(chain =>
			observeChain(chain, entry =>
				describeUtxoEntry(chain.network, entry)
			)
		),
		observeChain(chains.ETH, describeEthereumEntry)
	]
	return {
		listMinedTransactions: () =>
			readers.flatMap(listTransactions => listTransactions()),
		findEverMined: key => everMined.get(key)
	}
}
