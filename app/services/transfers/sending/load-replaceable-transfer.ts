import {
	type ReplacementKind,
	type UtxoPlan,
	formatOutpoint
} from '@sealpost/core'

import { findCurrentAttempt, isReplaceable } from '../signed-record'
import { findRecord } from '../storage/transfer-queries'
import type { SignedAttempt, SignedRecord } from '../transfer-record.type'
import { TransferError } from '../transfer.error'

import { isExchanger } from './resolve-recipient'
import type { SendContext } from './send-context'
import { type UtxoFunds, readUtxoFunds } from './utxo-funds'

const CHANGE_OUTPUT_INDEX = 1

interface ReplaceableTransfer {
	record: SignedRecord
	attempt: SignedAttempt
}

/** A replacement would evict the later payment that spends this transaction's own output. */
function hasDescendants(
	{ reportedOutputs, reservedOutpoints }: UtxoFunds,
	hash: string,
	plan: UtxoPlan
): boolean {
	const ownOutputIndexes = [
		...(plan.recipient === plan.ownAddress ? [0] : []),
		...(plan.change > 0n ? [CHANGE_OUTPUT_INDEX] : [])
	]
	const isInPool = plan.inputs.every(
		input => !reportedOutputs.has(formatOutpoint(input))
	)
	return ownOutputIndexes
		.map(outputIndex =>
			formatOutpoint({ transactionId: hash, outputIndex })
		)
		.some(
			outpoint =>
				reservedOutpoints.has(outpoint) ||
				(isInPool && !reportedOutputs.has(outpoint))
		)
}

/** Reads the transfer's state from its chain, and throws unless it can be replaced now. */
export async function loadReplaceableTransfer(
	context: SendContext,
	transferId: string,
	kind: ReplacementKind
): Promise<ReplaceableTransfer> {
	const loadRecord = async (): Promise<ReplaceableTransfer> => {
		const record = await context.database.runRead(sql =>
			findRecord(sql, transferId)
		)
		const attempt =
			record?.origin === 'signed' && isReplaceable(record)
				? findCurrentAttempt(record)
				: undefined
		if (record?.origin !== 'signed' || !attempt)
			throw new TransferError(
				'not_replaceable',
				'the transfer is not a pending one of this device'
			)
		return { record, attempt }
	}
	await context.tracker.runCheck((await loadRecord()).record)
	const { record, attempt } = await loadRecord()
	const isDeposit =
		record.isExchangerDeposit ||
		(record.partnerAddress !== null &&
			(await isExchanger(context, record.partnerAddress)))
	if (isDeposit && !(record.isBlocked && kind === 'cancel')) {
		throw new TransferError(
			'not_replaceable',
			'an exchanger follows only the announced hash'
		)
	}
	context.clearCache()
	const { plan, hash } = attempt
	if (
		plan.family === 'utxo' &&
		hasDescendants(
			await readUtxoFunds(context, plan.network, plan.ownAddress),
			hash,
			plan
		)
	) {
		throw new TransferError(
			'has_descendants',
			'a later transaction spends an output of the transfer'
		)
	}
	return { record, attempt }
}
