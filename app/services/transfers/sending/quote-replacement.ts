import {
	InputError,
	type ReplacementKind,
	type UtxoPlan,
	createTransferCall,
	planReplacementGasFee,
	planUtxoReplacement
} from '@sealpost/core'

import type { ReplacementQuote } from '@/types/transfer.type'

import { getPlanFee } from '../signed-record'
import type { SignedRecord, SigningPlan } from '../transfer-record.type'
import { TransferError } from '../transfer.error'

import { assertClaimAffordable, calculateClaimFee } from './claim-fee'
import { estimateGas, readEthereumFunds } from './ethereum-funds'
import { isFeeHigh } from './list-warnings'
import { loadReplaceableTransfer } from './load-replaceable-transfer'
import type { ReplacementOrder } from './order.type'
import type { SendContext } from './send-context'
import {
	planWithVerifiedInputs,
	readFeeRate,
	readUtxoFunds
} from './utxo-funds'

async function planUtxoAttempt(
	context: SendContext,
	original: UtxoPlan,
	kind: ReplacementKind
): Promise<SigningPlan> {
	const { network, ownAddress } = original
	const { unspentOutputs, tipHeight } = await readUtxoFunds(
		context,
		network,
		ownAddress
	)
	const satoshisPerKilobyte = (await readFeeRate(context, network)) ?? 0n
	try {
		const plan = await planWithVerifiedInputs(
			context,
			unspentOutputs,
			outputs =>
				planUtxoReplacement({
					kind,
					original,
					unspentOutputs: outputs,
					tipHeight,
					satoshisPerKilobyte
				})
		)
		return { family: 'utxo', ...plan }
	} catch (error) {
		throw error instanceof InputError
			? new TransferError('insufficient_replacement_fee', error.message)
			: error
	}
}

async function planEthereumAttempt(
	context: SendContext,
	record: SignedRecord,
	original: Extract<SigningPlan, { family: 'ethereum' }>,
	kind: ReplacementKind
): Promise<SigningPlan> {
	const { ownAddress } = original
	const call =
		kind === 'cancel'
			? createTransferCall({
					coin: 'ETH',
					recipient: ownAddress,
					amount: 0n
				})
			: original.call
	const gas = planReplacementGasFee({
		original: original.gas,
		estimate: await estimateGas(context, ownAddress, call)
	})
	const { availableEther } = await readEthereumFunds(
		context,
		'ETH',
		ownAddress,
		record.id
	)
	if (call.value + gas.maximumFee > availableEther) {
		throw new TransferError(
			'insufficient_replacement_fee',
			`fee ${gas.maximumFee} and value ${call.value} exceed the available ETH ${availableEther}`
		)
	}
	return { ...original, call, gas }
}

export async function quoteReplacement(
	context: SendContext,
	transferId: string,
	requestedKind: ReplacementKind
): Promise<{ quote: Omit<ReplacementQuote, 'id'>; order: ReplacementOrder }> {
	const { record, attempt } = await loadReplaceableTransfer(
		context,
		transferId,
		requestedKind
	)
	const { coin, network, amount, comment } = record
	// Speeding up a cancellation must not restore the payment.
	const kind = attempt.replacement === 'cancel' ? 'cancel' : requestedKind
	const plan =
		attempt.plan.family === 'utxo'
			? await planUtxoAttempt(context, attempt.plan, kind)
			: await planEthereumAttempt(context, record, attempt.plan, kind)
	const claimFee =
		record.partnerAddress === null
			? null
			: calculateClaimFee(context, {
					coin,
					amount,
					comment,
					replacesHash: attempt.hash
				})
	if (claimFee !== null) await assertClaimAffordable(context, claimFee)
	const fee = getPlanFee(plan)
	return {
		order: {
			kind: 'replacement',
			network,
			transferId,
			replacedHash: attempt.hash,
			replacement: kind,
			plan
		},
		quote: {
			kind,
			feeCoin: network,
			previousFee: String(getPlanFee(attempt.plan)),
			fee: String(fee),
			claimFee: claimFee?.toString() ?? null,
			isFeeHigh:
				(plan.family === 'ethereum' && plan.gas.isHigh) ||
				isFeeHigh(coin, BigInt(amount), fee)
		}
	}
}
