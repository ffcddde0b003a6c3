import {
	type Coin,
	type CoinKey,
	type SignedCoinTransaction,
	createTransferCall,
	planGasFee,
	planUtxoTransfer,
	signEthereumTransaction,
	signUtxoTransaction
} from '@sealpost/core'

import { getCoinNetwork } from '@/services/wallets/get-coin-network'

import { locateEntry } from '../chains/chain-state'
import type { StandInChains } from '../chains/create-stand-in-chains'
import type { EthereumChain } from '../chains/ethereum/create-ethereum-chain'
import {
	estimateGasFee,
	getPendingNonce
} from '../chains/ethereum/create-ethereum-node-api'
import type { UtxoChain } from '../chains/utxo/create-utxo-chain'
import { listUnspentOutputs } from '../chains/utxo/create-utxo-node-api'

export interface CoinTransfer {
	coin: Exclude<Coin, 'ADM'>
	key: CoinKey
	recipient: string
	amount: bigint
}

function signUtxoTransfer(
	chain: UtxoChain,
	{ key, recipient, amount }: CoinTransfer
): SignedCoinTransaction {
	const tipHeight = chain.ledger.getHeight()
	const plan = planUtxoTransfer({
		network: chain.network,
		ownAddress: key.address,
		recipient,
		amount,
		unspentOutputs: listUnspentOutputs(chain, key.address, tipHeight),
		tipHeight,
		satoshisPerKilobyte: chain.getFeeRate()
	})
	const previousTransactions = new Map(
		plan.inputs.map(({ transactionId }) => [
			transactionId,
			locateEntry(chain, transactionId, tipHeight)?.entry.rawTx ?? ''
		])
	)
	return signUtxoTransaction({
		plan,
		previousTransactions,
		privateKey: key.privateKey
	})
}

function signEthereumTransfer(
	chain: EthereumChain,
	{ coin, key, recipient, amount }: CoinTransfer
): SignedCoinTransaction {
	const call = createTransferCall({ coin, recipient, amount })
	const estimate = estimateGasFee(
		chain,
		{ ...call, from: key.address, value: String(call.value) },
		chain.getBaseFee()
	)
	return signEthereumTransaction({
		call,
		fee: planGasFee(estimate),
		nonce: getPendingNonce(chain, key.address),
		privateKey: key.privateKey
	})
}

export function signCoinTransfer(
	chains: StandInChains,
	transfer: CoinTransfer
): SignedCoinTransaction {
	const network = getCoinNetwork(transfer.coin)
	return network === 'ETH'
		? signEthereumTransfer(chains.ETH, transfer)
		: signUtxoTransfer(chains[network], transfer)
}
