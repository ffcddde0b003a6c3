import {
	type ReplacementKind,
	type SignedCoinTransaction,
	signEthereumTransaction,
	signUtxoTransactionInSteps
} from '@sealpost/core'

import { runInTimeSlices } from '@/services/session/run-in-time-slices'

import { getPlanSpendKeys } from '../spend-keys'
import type { SignedAttempt, SigningPlan } from '../transfer-record.type'

import type { SendContext } from './send-context'
import { mapInputs } from './utxo-funds'

async function signPlan(
	context: SendContext,
	plan: SigningPlan
): Promise<SignedCoinTransaction> {
	const { keyring, rawTransactions } = context
	if (plan.family === 'ethereum') {
		return keyring.signWithKey('ETH', plan.ownAddress, privateKey =>
			signEthereumTransaction({
				call: plan.call,
				fee: plan.gas,
				nonce: plan.nonce,
				privateKey
			})
		)
	}
	const previous = await mapInputs(plan, input =>
		rawTransactions.getUtxoTransaction(plan.network, input.transactionId)
	)
	const previousTransactions = new Map(
		previous.map(({ id, rawTx }) => [id, rawTx])
	)
	return keyring.signWithKey(plan.network, plan.ownAddress, privateKey =>
		runInTimeSlices(
			context,
			signUtxoTransactionInSteps({
				plan,
				previousTransactions,
				privateKey
			})
		)
	)
}

export async function signAttempt(
	context: SendContext,
	plan: SigningPlan,
	replacement: ReplacementKind | null
): Promise<SignedAttempt> {
	const { id: hash, rawTx } = await signPlan(context, plan)
	return {
		hash,
		rawTx,
		plan,
		replacement,
		spendKeys: getPlanSpendKeys(plan),
		isRejected: false,
		heldClaimId: null
	}
}
