import fc from 'fast-check'

import { compareMessageOrder } from '../../../../core/src/test-support/compare-message-order'
import { createStoredMessage } from '../test-support/message-database'

import { getSortKey } from './stored-message'

const orderKeyArbitrary = fc.record({
	id: fc.bigInt(0n, 2n ** 64n - 1n).map(String),
	height: fc.option(fc.oneof(fc.nat(2), fc.maxSafeNat())),
	timestamp: fc.oneof(fc.integer({ min: -1, max: 1 }), fc.integer())
})

function getSignedSortKey({ id, height, timestamp }) {
	const signed = { transactionId: id, timestamp, signature: '', nonce: null }
	return getSortKey(
		createStoredMessage({
			signed,
			height,
			status: height === null ? 'pending' : 'confirmed'
		})
	)
}

it('orders sort keys as the protocol orders messages', () => {
	fc.assert(
		fc.property(orderKeyArbitrary, orderKeyArbitrary, (first, second) => {
			expect(getSignedSortKey(first) < getSignedSortKey(second)).toBe(
				compareMessageOrder(first, second) < 0
			)
		}),
		{ seed: 1, numRuns: 500 }
	)
})
