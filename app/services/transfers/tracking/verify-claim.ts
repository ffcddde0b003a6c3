import {
	COINS,
	ETHEREUM_CHAIN_ID,
	type UtxoNetwork,
	type UtxoTransaction
} from '@sealpost/core'

import type { ClaimMismatch } from '@/types/transfer.type'

import type { PublishedAddress } from '@/services/wallets/published-addresses'

import type { TransferContext } from '../transfer-context.type'
import type {
	ClaimRecord,
	ClaimVerdict,
	ClaimedAttempt
} from '../transfer-record.type'

import { isClaimedAmount } from './is-claimed-amount'
import type { LookupResult } from './observation'

/** The addresses that may send and receive a claimed payment. */
interface Parties {
	senders: string[]
	recipients: string[]
}

/** Read from bytes that hash to the claimed id. */
interface VerifiedTransaction {
	/** One of the allowed senders, or `null`. */
	sender: string | null
	/** What the transaction pays in the claimed coin; `null` when it moves another coin. */
	outputs: { address: string | null; amount: bigint }[] | null
	paysOnlySender: boolean
}

function createMismatch(mismatch: ClaimMismatch): ClaimVerdict {
	return { kind: 'mismatch', mismatch }
}

/** A hash does not cover the witness, so only the previous output proves who spent it. */
async function readUtxoTransaction(
	context: TransferContext,
	network: UtxoNetwork,
	reported: UtxoTransaction,
	senders: readonly string[]
): Promise<VerifiedTransaction> {
	const { getUtxoTransaction } = context.rawTransactions
	const { inputs, outputs } = await getUtxoTransaction(network, reported.id)
	const input = inputs.find(({ address }, index) =>
		senders.includes(address ?? reported.inputs[index]?.address ?? '')
	)
	const previous =
		input && (await getUtxoTransaction(network, input.transactionId))
	const spenderAddress =
		input && previous?.outputs[input.outputIndex]?.address
	const sender = senders.find(address => address === spenderAddress) ?? null
	return {
		sender,
		outputs,
		paysOnlySender: outputs.every(({ address }) => address === sender)
	}
}

async function readEthereumTransaction(
	context: TransferContext,
	record: ClaimRecord,
	hash: string,
	senders: readonly string[]
): Promise<VerifiedTransaction> {
	const { chainId, from, to, value, tokenTransfer } =
		await context.rawTransactions.getEthereumTransaction(hash)
	const isToken = COINS[record.coin].contract !== undefined
	const movedCoin = tokenTransfer?.coin ?? 'ETH'
	const isClaimedCoin =
		movedCoin === record.coin &&
		(chainId === null || chainId === ETHEREUM_CHAIN_ID)
	const output =
		isToken && tokenTransfer
			? { address: tokenTransfer.to, amount: tokenTransfer.amount }
			: { address: to, amount: value }
	return {
		sender: senders.includes(from) ? from : null,
		outputs: isClaimedCoin ? [output] : null,
		paysOnlySender: to === from
	}
}

function compareWithClaim(
	record: ClaimRecord,
	attempt: ClaimedAttempt,
	verified: VerifiedTransaction,
	parties: Parties,
	published: readonly PublishedAddress[]
): ClaimVerdict {
	const { sender, outputs } = verified
	if (attempt.isReplacement && sender !== null && verified.paysOnlySender)
		return { kind: 'cancellation' }
	if (outputs === null) return createMismatch('coin')
	const toAddress = parties.recipients.find(recipient =>
		outputs.some(({ address }) => address === recipient)
	)
	if (toAddress === undefined) return createMismatch('recipient')
	if (sender === null) return createMismatch('sender')
	const amount = outputs.reduce(
		(total, output) =>
			output.address === toAddress ? total + output.amount : total,
		0n
	)
	if (!isClaimedAmount(amount, BigInt(record.amount)))
		return {
			kind: 'mismatch',
			mismatch: 'amount',
			actualAmount: String(amount)
		}
	const partnerCoinAddress = record.direction === 'in' ? sender : toAddress
	const publishedAtMs = Math.min(
		...published
			.filter(({ address }) => address === partnerCoinAddress)
			.map(({ timeMs }) => timeMs)
	)
	return {
		kind: 'payment',
		fromAddress: sender,
		toAddress,
		amount: String(amount),
		publishedAtMs
	}
}

async function verifyAgainstRecords(
	context: TransferContext,
	record: ClaimRecord,
	attempt: ClaimedAttempt,
	{ transaction }: LookupResult,
	published: readonly PublishedAddress[]
): Promise<ClaimVerdict> {
	const { network } = record
	const ownAddresses = await context.keyring.listOwnAddresses(network)
	// A partner who publishes this account's address could otherwise claim its change outputs.
	const partnerAddresses = published
		.map(({ address }) => address)
		.filter(address => !ownAddresses.includes(address))
	const parties =
		record.direction === 'in'
			? { senders: partnerAddresses, recipients: ownAddresses }
			: { senders: ownAddresses, recipients: partnerAddresses }
	const verified =
		transaction.family === 'utxo' && network !== 'ETH'
			? await readUtxoTransaction(
					context,
					network,
					transaction,
					parties.senders
				)
			: await readEthereumTransaction(
					context,
					record,
					attempt.hash,
					parties.senders
				)
	return compareWithClaim(record, attempt, verified, parties, published)
}

/** Compares a claim with the signed bytes of its transaction and the partner's signed address records. */
export async function verifyClaim(
	context: TransferContext,
	record: ClaimRecord,
	attempt: ClaimedAttempt,
	lookupResult: LookupResult
): Promise<ClaimVerdict> {
	if (attempt.verdict && attempt.verdict.kind !== 'mismatch')
		return attempt.verdict
	const { getRecords, refreshRecords } = context.publishedAddresses
	const cached = await getRecords(record.partnerAddress, record.network)
	const verdict = await verifyAgainstRecords(
		context,
		record,
		attempt,
		lookupResult,
		cached.records
	)
	const partnerMismatch = record.direction === 'in' ? 'sender' : 'recipient'
	if (verdict.kind !== 'mismatch' || verdict.mismatch !== partnerMismatch)
		return verdict
	// The partner may have published the address after the records were cached.
	const current = await refreshRecords(record.partnerAddress, record.network)
	return verifyAgainstRecords(
		context,
		record,
		attempt,
		lookupResult,
		current.records
	)
}
