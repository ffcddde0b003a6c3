import { NodeError } from './node-error'

/**
 * Resolves when `findTransaction` finds the transaction, since a node also refuses
 * one that it has already confirmed. Otherwise rejects with `refused` and `reason`.
 */
export async function settleRefusal(
	reason: string,
	findTransaction: () => Promise<object | string | null>
): Promise<void> {
	const transaction = await findTransaction().catch(() => {
		// Passing on `unreachable` or `rate_limited` would claim that no node has the transaction.
		throw new NodeError('unavailable', 'lookup after a refusal failed')
	})
	if (transaction === null) throw new NodeError('refused', reason)
}

export function createUnknownOutcomeError(): NodeError {
	return new NodeError(
		'unavailable',
		'node neither accepted nor refused the transaction'
	)
}
