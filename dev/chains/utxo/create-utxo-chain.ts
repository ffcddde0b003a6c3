import { bytesToHex } from '@noble/hashes/utils.js'
import { Script } from '@scure/btc-signer'
import { RawOldTx } from '@scure/btc-signer/script.js'
import { pubECDSA } from '@scure/btc-signer/utils.js'
import {
	type DecodedUtxoTransaction,
	type UtxoNetwork,
	decodeUtxoAddress,
	decodeUtxoTransaction
} from '@sealpost/core'

import { createRefusal } from '../chain-state'
import type { Chain, ChainOptions, ChainState } from '../chain.type'
import { createChain } from '../create-chain'
import { FAUCET_SECRET } from '../faucet.constant'
import { createLedger } from '../ledger'

import { admitUtxoEntry, isSpentInBlock } from './admit-utxo-entry'
import { createUtxoNodeApi } from './create-utxo-node-api'
import { type UtxoEntry, utxoIndexer } from './utxo-entry'

const DEFAULT_SATOSHIS_PER_KILOBYTE = 4000n
const FINAL_SEQUENCE = 0xffffffff
const MAX_REPLACEABLE_SEQUENCE = 0xfffffffd
const FUNDING_FEE = 1000n
const SIGNATURE_BYTE_COUNT = 71

export interface UtxoChain extends Chain<UtxoEntry> {
	network: UtxoNetwork
	/** The `fee_rate` estimate, in satoshis per kilobyte. */
	getFeeRate(): bigint
	setFeeRate(satoshisPerKilobyte: bigint): void
	/** Mines a transfer from the faucet and returns its id. */
	fundAddress(address: string, amount: bigint): string
}

function decodeTransaction(
	network: UtxoNetwork,
	rawTx: string
): DecodedUtxoTransaction {
	try {
		return decodeUtxoTransaction({ network, rawTx })
	} catch {
		throw createRefusal('TX decode failed')
	}
}

function parseTransaction(network: UtxoNetwork, rawTx: string): UtxoEntry {
	const { id, inputs, outputs } = decodeTransaction(network, rawTx)
	return {
		id,
		rawTx,
		inputs: inputs.map(({ transactionId, outputIndex, address }) => ({
			transactionId,
			outputIndex,
			address,
			amount: '0'
		})),
		outputs: outputs.map(({ address, amount }) => ({
			address,
			amount: String(amount)
		})),
		isReplaceable:
			network === 'BTC' &&
			inputs.some(({ sequence }) => sequence <= MAX_REPLACEABLE_SEQUENCE),
		isFunding: false
	}
}

/** `outputIndex` selects the imaginary output that the faucet spends, which makes the id unique. */
function createFundingEntry(funding: {
	network: UtxoNetwork
	address: string
	amount: bigint
	outputIndex: number
}): UtxoEntry {
	const { network, address, amount, outputIndex } = funding
	const finalScriptSig = Script.encode([
		new Uint8Array(SIGNATURE_BYTE_COUNT),
		pubECDSA(FAUCET_SECRET)
	])
	const bytes = RawOldTx.encode({
		version: 1,
		lockTime: 0,
		inputs: [
			{
				txid: FAUCET_SECRET,
				index: outputIndex,
				finalScriptSig,
				sequence: FINAL_SEQUENCE
			}
		],
		outputs: [
			{ script: decodeUtxoAddress(network, address).script, amount }
		]
	})
	const entry = parseTransaction(network, bytesToHex(bytes))
	return {
		...entry,
		isFunding: true,
		inputs: entry.inputs.map(input => ({
			...input,
			amount: String(amount + FUNDING_FEE)
		}))
	}
}

function executeEntry(
	state: ChainState<UtxoEntry>,
	entry: UtxoEntry
): UtxoEntry | 'waiting' | 'invalid' {
	if (entry.isFunding) return entry
	if (entry.inputs.some(input => state.pool.has(input.transactionId)))
		return 'waiting'
	const isSpendable = entry.inputs.every(
		input =>
			state.ledger.findEntry(input.transactionId) &&
			!isSpentInBlock(state, input)
	)
	return isSpendable ? entry : 'invalid'
}

export function createUtxoChain(
	network: UtxoNetwork,
	options: ChainOptions
): UtxoChain {
	const state: ChainState<UtxoEntry> = {
		ledger: createLedger(network, utxoIndexer),
		pool: new Map()
	}
	let feeRate = DEFAULT_SATOSHIS_PER_KILOBYTE
	const getFeeRate = (): bigint => feeRate

	const chain = createChain<UtxoEntry>({
		network,
		options,
		state,
		rules: {
			parseTransaction: rawTx => parseTransaction(network, rawTx),
			admitEntry: entry => admitUtxoEntry(network, state, entry),
			executeEntry: entry => executeEntry(state, entry),
			createNodeApi: getHeight =>
				createUtxoNodeApi({ state, getHeight, getFeeRate })
		}
	})

	return {
		...chain,
		network,
		getFeeRate,
		setFeeRate(satoshisPerKilobyte) {
			feeRate = satoshisPerKilobyte
		},
		fundAddress(address, amount) {
			const entry = createFundingEntry({
				network,
				address,
				amount,
				outputIndex: state.ledger.getHeight()
			})
			chain.confirmEntries([entry])
			return entry.id
		}
	}
}
