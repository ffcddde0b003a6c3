import { calculateTransactionId } from '@sealpost/core'

export const ALICE = 'U1111111111111111111'
export const BOB = 'U2222222222222222222'
export const CAROL = 'U3333333333333333333'

/** The relay checks no signature, so the key and the signature are filler. */
export function createAdmTransaction(overrides = {}) {
	const transaction = {
		type: 0,
		timestamp: 1,
		amount: 1,
		senderPublicKey: 'ab'.repeat(32),
		senderId: ALICE,
		recipientId: BOB,
		signature: 'cd'.repeat(64),
		asset: {},
		fee: 50_000_000,
		height: null,
		recipientPublicKey: null,
		blockTimestamp: null,
		...overrides
	}
	return { id: calculateTransactionId(transaction), ...transaction }
}

export function createBroadcast() {
	const transaction = createAdmTransaction()
	const frame = {
		type: 'broadcast',
		coin: 'ADM',
		rawTx: JSON.stringify(transaction)
	}
	return { id: transaction.id, frame }
}
