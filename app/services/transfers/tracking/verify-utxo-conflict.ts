import {
	type UtxoNetwork,
	calculateUnsignedId,
	formatOutpoint,
	verifyInputSignature
} from '@sealpost/core'

import { findReferencedRecords } from '../storage/transfer-queries'
import type { TransferContext } from '../transfer-context.type'
import type { SignedRecord } from '../transfer-record.type'

/**
 * Whether the account's key signed the transaction `conflictHash` as another
 * payment than `record`. A relay could otherwise fail the transfer with invented
 * bytes, and have both it and the user's repeat mined.
 */
export async function verifyUtxoConflict(
	{ database, rawTransactions }: TransferContext,
	record: SignedRecord,
	{ network, conflictHash }: { network: UtxoNetwork; conflictHash: string }
): Promise<boolean> {
	const { inputs, rawTx } = await rawTransactions.getUtxoTransaction(
		network,
		conflictHash
	)
	const outpoints = inputs.map(formatOutpoint)
	const output = record.attempts
		.flatMap(({ plan }) => (plan.family === 'utxo' ? plan.inputs : []))
		.find(input => outpoints.includes(formatOutpoint(input)))
	const ownAddress = record.walletAddress
	if (
		!output ||
		!verifyInputSignature({ network, rawTx, ownAddress, output })
	)
		return false

	// A malleated copy of a transaction that this device signed has valid signatures too.
	const unsignedId = calculateUnsignedId({ network, rawTx })
	const records = await database.runRead(sql =>
		findReferencedRecords(sql, 'spend_key', outpoints)
	)
	return !records
		.filter(candidate => candidate.origin === 'signed')
		.flatMap(({ attempts }) => attempts)
		.some(
			attempt =>
				attempt.hash !== conflictHash &&
				calculateUnsignedId({ network, rawTx: attempt.rawTx }) ===
					unsignedId
		)
}
