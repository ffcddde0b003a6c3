import { COINS, type Network, isSameAddress } from '@sealpost/core'

import { findAddressRecord } from '../../accounts/scripted-account'
import type { StandInChains } from '../../chains/create-stand-in-chains'
import { sumOutputs } from '../../chains/utxo/utxo-entry'

import type { Deposit, Exchanger } from './exchanger.type'

const REQUIRED_CONFIRMATION_COUNT = 2
const SEARCH_TIMEOUT_MS = 600_000
/** The amount may differ by 0.1%. */
const AMOUNT_TOLERANCE_DIVISOR = 1000n

export type DepositVerdict =
	{ status: 'waiting' | 'valid' } | { status: 'invalid'; reason: string }

/** Who sent the deposit's transaction, and how much of the claimed coin it gave to `recipient`. */
function readPayment(
	chains: StandInChains,
	network: Exclude<Network, 'ADM'>,
	{ coin, hash }: Deposit,
	recipient: string
): { senders: (string | null)[]; amount: bigint } {
	if (network === 'ETH') {
		const { from, transfer, receipt } =
			chains.ETH.ledger.findEntry(hash)!.entry
		const isPaid =
			receipt?.isSuccessful &&
			transfer.coin === coin &&
			isSameAddress(network, transfer.to, recipient)
		return {
			senders: [from],
			amount: isPaid ? BigInt(transfer.amount) : 0n
		}
	}
	const { inputs, outputs } = chains[network].ledger.findEntry(hash)!.entry
	return {
		senders: inputs.map(({ address }) => address),
		amount: sumOutputs(
			outputs.filter(({ address }) => address === recipient)
		)
	}
}

export function verifyDeposit(
	{ chains, account }: Exchanger,
	deposit: Deposit
): DepositVerdict {
	const { network } = COINS[deposit.coin]
	// An ADM deposit is the confirmed message itself.
	if (network === 'ADM') return { status: 'valid' }

	const { ledger, pool } = chains.getChain(network)
	const confirmedEntry = ledger.findEntry(deposit.hash)
	if (!confirmedEntry) {
		const isMissing =
			!pool.has(deposit.hash) &&
			chains.getTimeMs() - deposit.receivedAtMs > SEARCH_TIMEOUT_MS
		return isMissing
			? { status: 'invalid', reason: 'I cannot find its transaction' }
			: { status: 'waiting' }
	}
	if (
		ledger.getHeight() - confirmedEntry.height + 1 <
		REQUIRED_CONFIRMATION_COUNT
	)
		return { status: 'waiting' }

	const { senders, amount } = readPayment(
		chains,
		network,
		deposit,
		account.getCoinAddress(deposit.coin)
	)
	const publishedAddress =
		findAddressRecord(chains, deposit.user.address, network) ?? ''
	if (
		!senders.every(
			sender =>
				sender !== null &&
				isSameAddress(network, sender, publishedAddress)
		)
	) {
		return {
			status: 'invalid',
			reason: 'it did not come from your published address'
		}
	}
	const difference =
		amount > deposit.amount
			? amount - deposit.amount
			: deposit.amount - amount
	return difference * AMOUNT_TOLERANCE_DIVISOR > amount
		? { status: 'invalid', reason: 'it did not pay me that amount' }
		: { status: 'valid' }
}
