import { holdsSpendKeys, isRejected, listEthereumPlans } from './signed-record'
import type { SignedRecord } from './transfer-record.type'

/**
 * The unmined transfers among `records`, all of one Ethereum address, that wait
 * for the nonce of a rejected one. `pendingNonce` is the first nonce that no
 * block and no pool transaction uses.
 */
export function listBlockedRecords(
	records: readonly SignedRecord[],
	pendingNonce: number
): SignedRecord[] {
	const usedPlans = listEthereumPlans(records.filter(holdsSpendKeys))
	const missingNonces = listEthereumPlans(records.filter(isRejected))
		.map(({ nonce }) => nonce)
		.filter(
			nonce =>
				nonce >= pendingNonce &&
				usedPlans.every(plan => plan.nonce !== nonce)
		)
	return usedPlans
		.filter(
			({ nonce, record }) =>
				record.height === null && nonce > Math.min(...missingNonces)
		)
		.map(({ record }) => record)
}
