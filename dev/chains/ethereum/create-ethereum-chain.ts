import {
	type Coin,
	createTransferCall,
	signEthereumTransaction
} from '@sealpost/core'
import { addr } from 'micro-eth-signer'

import { createRefusal, getPoolEntries } from '../chain-state'
import type { Chain, ChainOptions, ChainState } from '../chain.type'
import { createChain } from '../create-chain'
import { FAUCET_SECRET } from '../faucet.constant'
import { createLedger } from '../ledger'

import {
	createEthereumNodeApi,
	getPendingNonce
} from './create-ethereum-node-api'
import {
	type EthereumEntry,
	ethereumIndexer,
	getAccountKey,
	getMaximumCost,
	getNonceKey,
	getRequiredGas,
	parseEthereumTransaction
} from './ethereum-entry'

const DEFAULT_BASE_FEE_PER_GAS = 2_000_000_000n
const REPLACEMENT_FEE_PERCENTAGE = 110n

export interface EthereumChain extends Chain<EthereumEntry> {
	getBaseFee(): bigint
	/** A transaction whose `maxFeePerGas` is below the base fee waits in the pool. */
	setBaseFee(baseFeePerGas: bigint): void
	/** The next `count` mined transactions pay their fee and transfer nothing. */
	revertTransactions(count?: number): void
	/** Mines a transfer from the faucet and returns its id. */
	fundAddress(address: string, amount: bigint, coin: Coin): string
}

const getMinimum = (first: bigint, second: bigint): bigint =>
	first < second ? first : second

function isAffordable(
	{ ledger }: ChainState<EthereumEntry>,
	entry: EthereumEntry
): boolean {
	return (
		ledger.getBalance(getAccountKey('ETH', entry.from)) >=
		getMaximumCost(entry)
	)
}

// The texts are those of go-ethereum.
function admitEntry(
	state: ChainState<EthereumEntry>,
	entry: EthereumEntry
): EthereumEntry {
	if (entry.nonce < state.ledger.getBalance(getNonceKey(entry.from)))
		throw createRefusal('nonce too low')
	if (!isAffordable(state, entry))
		throw createRefusal('insufficient funds for gas * price + value')
	const original = getPoolEntries(state).find(
		({ from, nonce }) => from === entry.from && nonce === entry.nonce
	)
	if (!original) return entry
	const isRaised = (
		field: 'maxFeePerGas' | 'maxPriorityFeePerGas'
	): boolean =>
		BigInt(entry[field]) >=
		(BigInt(original[field]) * REPLACEMENT_FEE_PERCENTAGE) / 100n
	if (!isRaised('maxFeePerGas') || !isRaised('maxPriorityFeePerGas'))
		throw createRefusal('replacement transaction underpriced')
	state.pool.delete(original.id)
	return entry
}

function addReceipt(
	entry: EthereumEntry,
	baseFeePerGas: bigint,
	canTransfer: boolean
): EthereumEntry {
	const requiredGas = getRequiredGas(entry.transfer.coin)
	const usedGas = getMinimum(requiredGas, BigInt(entry.gasLimit))
	const gasPrice = getMinimum(
		BigInt(entry.maxFeePerGas),
		baseFeePerGas + BigInt(entry.maxPriorityFeePerGas)
	)
	return {
		...entry,
		receipt: {
			isSuccessful: canTransfer && usedGas === requiredGas,
			fee: String(usedGas * gasPrice)
		}
	}
}

export function createEthereumChain(options: ChainOptions): EthereumChain {
	const ledger = createLedger('ETH', ethereumIndexer)
	const state: ChainState<EthereumEntry> = { ledger, pool: new Map() }
	let baseFeePerGas = DEFAULT_BASE_FEE_PER_GAS
	let remainingRevertCount = 0
	const getBaseFee = (): bigint => baseFeePerGas

	function executeEntry(
		entry: EthereumEntry
	): EthereumEntry | 'waiting' | 'invalid' {
		const { from, nonce, transfer } = entry
		const nextNonce = ledger.getBalance(getNonceKey(from))
		if (nonce > nextNonce || BigInt(entry.maxFeePerGas) < baseFeePerGas)
			return 'waiting'
		if (nonce < nextNonce || !isAffordable(state, entry)) return 'invalid'
		const isRevertForced = remainingRevertCount > 0
		if (isRevertForced) remainingRevertCount -= 1
		const isCovered =
			ledger.getBalance(getAccountKey(transfer.coin, from)) >=
			BigInt(transfer.amount)
		return addReceipt(entry, baseFeePerGas, isCovered && !isRevertForced)
	}

	const chain = createChain<EthereumEntry>({
		network: 'ETH',
		options,
		state,
		rules: {
			parseTransaction: parseEthereumTransaction,
			admitEntry: entry => admitEntry(state, entry),
			executeEntry,
			createNodeApi: getHeight =>
				createEthereumNodeApi({ state, getHeight, getBaseFee })
		}
	})

	return {
		...chain,
		getBaseFee,
		setBaseFee(newBaseFeePerGas) {
			baseFeePerGas = newBaseFeePerGas
		},
		revertTransactions(count = 1) {
			remainingRevertCount = count
		},
		fundAddress(recipient, amount, coin) {
			const faucetAddress = addr.fromPrivateKey(FAUCET_SECRET)
			const fee = {
				gasLimit: getRequiredGas(coin),
				maxFeePerGas: baseFeePerGas,
				maxPriorityFeePerGas: 1n
			}
			const { rawTx } = signEthereumTransaction({
				call: createTransferCall({ coin, recipient, amount }),
				fee,
				nonce: getPendingNonce(state, faucetAddress),
				privateKey: FAUCET_SECRET
			})
			const entry = addReceipt(
				parseEthereumTransaction(rawTx),
				baseFeePerGas,
				true
			)
			ledger.creditBalance(getAccountKey(coin, faucetAddress), amount)
			ledger.creditBalance(
				getAccountKey('ETH', faucetAddress),
				fee.gasLimit * fee.maxFeePerGas
			)
			chain.confirmEntries([entry])
			return entry.id
		}
	}
}
