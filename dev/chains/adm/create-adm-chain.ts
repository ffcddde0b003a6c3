import { bytesToHex } from '@noble/hashes/utils.js'
import {
	ADM_TRANSFER_FEE,
	type CryptoProvider,
	type MessagingKeys,
	convertToAdmTimestamp,
	createTransactionVerifier,
	deriveMessagingKeys,
	formatAmount,
	signAdmTransfer
} from '@sealpost/core'

import { createRefusal } from '../chain-state'
import type { Chain, ChainOptions, ChainState } from '../chain.type'
import { createChain } from '../create-chain'
import { FAUCET_SECRET } from '../faucet.constant'
import { createLedger } from '../ledger'

import {
	type AdmEntry,
	admIndexer,
	createAdmEntry,
	getSenderKey,
	getSpentAmount
} from './adm-entry'
import { createAdmNodeApi } from './create-adm-node-api'
import { parseAdmTransaction } from './parse-adm-transaction'

export interface AdmChain extends Chain<AdmEntry> {
	/** The key that every node knows, from a confirmed transaction or from `sharePublicKey`. */
	findPublicKey(address: string): string | null
	/** Registers a key with every node. */
	sharePublicKey(keys: Pick<MessagingKeys, 'address' | 'publicKey'>): void
	/** Mines a transfer from the faucet and returns its id. */
	fundAddress(address: string, amount: bigint): string
}

export function createAdmChain(
	options: ChainOptions,
	crypto: CryptoProvider
): AdmChain {
	const ledger = createLedger('ADM', admIndexer)
	const state: ChainState<AdmEntry> = { ledger, pool: new Map() }
	const sharedPublicKeys = new Map<string, string>()
	const verifyTransaction = createTransactionVerifier(crypto)
	const isAffordable = (entry: AdmEntry): boolean =>
		ledger.getBalance(entry.senderId) >= getSpentAmount(entry)

	function findPublicKey(address: string): string | null {
		const [firstSentEntry] = ledger.getIndexedEntries(getSenderKey(address))
		return (
			firstSentEntry?.entry.senderPublicKey ??
			sharedPublicKeys.get(address) ??
			null
		)
	}

	const chain = createChain<AdmEntry>({
		network: 'ADM',
		options,
		state,
		rules: {
			parseTransaction: rawTx =>
				parseAdmTransaction(rawTx, {
					timeMs: options.getTimeMs(),
					verifyTransaction
				}),
			// Admission ignores pending spending, so an admitted transaction can still be discarded.
			admitEntry(entry) {
				if (isAffordable(entry)) return entry
				const balance = formatAmount({
					amount: ledger.getBalance(entry.senderId),
					coin: 'ADM'
				})
				throw createRefusal(
					`Account does not have enough ADM: ${entry.senderId} balance: ${balance}`
				)
			},
			executeEntry: entry => (isAffordable(entry) ? entry : 'invalid'),
			createNodeApi: getHeight =>
				createAdmNodeApi({
					state,
					getHeight,
					findSharedPublicKey: findPublicKey
				})
		}
	})

	return {
		...chain,
		findPublicKey,
		sharePublicKey: ({ address, publicKey }) =>
			void sharedPublicKeys.set(address, bytesToHex(publicKey)),
		fundAddress(recipientAddress, amount) {
			const keys = deriveMessagingKeys(FAUCET_SECRET)
			let timestamp = convertToAdmTimestamp(options.getTimeMs())
			let entry: AdmEntry
			// Equal transfers with one timestamp have one id.
			do
				entry = createAdmEntry(
					signAdmTransfer({
						keys,
						timestamp: timestamp--,
						recipientAddress,
						amount
					})
				)
			while (ledger.findEntry(entry.id) || state.pool.has(entry.id))
			ledger.creditBalance(keys.address, amount + ADM_TRANSFER_FEE)
			chain.confirmEntries([entry])
			return entry.id
		}
	}
}
