import {
	type UnspentOutput,
	type UtxoNetwork,
	type UtxoPlan,
	formatOutpoint,
	verifyUnspentOutput
} from '@sealpost/core'

import { isRejected, listReservedSpendKeys } from '../signed-record'
import { listUnsettledPayments } from '../storage/transfer-queries'

import type { SendContext } from './send-context'

/** Bounds the requests in flight, and yields to the UI between batches. */
const READ_BATCH_SIZE = 25

export interface UtxoFunds {
	/** Confirmed outputs and own change that no transfer of this device reserves. */
	unspentOutputs: UnspentOutput[]
	/** One input of each rejected transfer: spending it keeps that transfer from also confirming. */
	requiredInputs: UnspentOutput[]
	/** The outputs that the node lists, by outpoint. */
	reportedOutputs: ReadonlyMap<string, UnspentOutput>
	reservedOutpoints: ReadonlySet<string>
	tipHeight: number
}

export async function readUtxoFunds(
	context: SendContext,
	network: UtxoNetwork,
	address: string
): Promise<UtxoFunds> {
	const { outputs, height: tipHeight } = await context.sendCachedQuery(
		network,
		'unspent_outputs',
		{ address }
	)
	const payments = await context.database.runRead(sql =>
		listUnsettledPayments(sql, network, address)
	)
	const records = payments.filter(record => record.origin === 'signed')
	const reservedOutpoints = new Set(records.flatMap(listReservedSpendKeys))
	const ownHashes = new Set(payments.map(({ hash }) => hash))
	const reportedOutputs = new Map(
		outputs.map(output => [
			formatOutpoint(output),
			{ ...output, amount: BigInt(output.amount) }
		])
	)

	// Another sender can still replace its transaction in the pool.
	const unspentOutputs = [...reportedOutputs.values()].filter(
		output =>
			!reservedOutpoints.has(formatOutpoint(output)) &&
			(output.height !== null || ownHashes.has(output.transactionId))
	)
	const requiredInputs = records.filter(isRejected).flatMap(record => {
		// Every replacement spends all inputs of the original.
		const outpoints = record.attempts[0]?.spendKeys ?? []
		if (outpoints.some(outpoint => reservedOutpoints.has(outpoint)))
			return []
		return outpoints
			.flatMap(outpoint => reportedOutputs.get(outpoint) ?? [])
			.slice(0, 1)
	})
	return {
		unspentOutputs,
		requiredInputs,
		reportedOutputs,
		reservedOutpoints,
		tipHeight
	}
}

/** BTC's estimate; DOGE and DASH have fixed rates. */
export async function readFeeRate(
	context: SendContext,
	network: UtxoNetwork
): Promise<bigint | undefined> {
	if (network !== 'BTC') return undefined
	return BigInt(
		(await context.sendCachedQuery(network, 'fee_rate', {}))
			.satoshisPerKilobyte
	)
}

export async function mapInputs<Result>(
	plan: UtxoPlan,
	readInput: (input: UnspentOutput) => Promise<Result>
): Promise<Result[]> {
	const results: Result[] = []
	for (let index = 0; index < plan.inputs.length; index += READ_BATCH_SIZE) {
		results.push(
			...(await Promise.all(
				plan.inputs.slice(index, index + READ_BATCH_SIZE).map(readInput)
			))
		)
	}
	return results
}

function verifyInput(
	context: SendContext,
	{ network, ownAddress }: UtxoPlan,
	output: UnspentOutput
): Promise<UnspentOutput> {
	return context.getCached(
		`input:${network}:${ownAddress}:${formatOutpoint(output)}:${output.amount}`,
		async () => {
			const transaction =
				await context.rawTransactions.getUtxoTransaction(
					network,
					output.transactionId
				)
			return verifyUnspentOutput({
				network,
				ownAddress,
				output,
				transaction
			})
		}
	)
}

/**
 * Plans until every input is verified against its previous transaction. Only
 * that shows a coinbase output, which the next plan omits while it is immature.
 */
export async function planWithVerifiedInputs(
	context: SendContext,
	unspentOutputs: readonly UnspentOutput[],
	createPlan: (outputs: readonly UnspentOutput[]) => UtxoPlan
): Promise<UtxoPlan> {
	const plan = createPlan(unspentOutputs)
	const verifiedInputs = await mapInputs(plan, input =>
		verifyInput(context, plan, input)
	)
	const coinbaseOutpoints = new Set(
		verifiedInputs.filter(input => input.isCoinbase).map(formatOutpoint)
	)
	const isUnmarkedCoinbase = (output: UnspentOutput): boolean =>
		!output.isCoinbase && coinbaseOutpoints.has(formatOutpoint(output))
	if (!unspentOutputs.some(isUnmarkedCoinbase)) return plan
	const markedOutputs = unspentOutputs.map(output =>
		isUnmarkedCoinbase(output) ? { ...output, isCoinbase: true } : output
	)
	return planWithVerifiedInputs(context, markedOutputs, createPlan)
}
