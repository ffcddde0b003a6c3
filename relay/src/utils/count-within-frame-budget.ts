import type { ReportedAdmTransaction } from '@sealpost/core'

/** Characters of JSON. A phone parses a frame on the thread that also handles input. */
const MAX_RESULT_LENGTH = 256 * 1024

/** The count of leading `transactions` that fit one result frame. */
export function countWithinFrameBudget(
	transactions: readonly ReportedAdmTransaction[]
): number {
	let resultLength = 0
	for (const [index, transaction] of transactions.entries()) {
		resultLength += JSON.stringify(transaction).length
		if (resultLength > MAX_RESULT_LENGTH) return index
	}
	return transactions.length
}
