import { chooseNonce } from './choose-nonce'

const NO_LOCAL_NONCES = { usedNonces: [], minedNonces: [], rejectedNonces: [] }

it('takes the count of the node without local transfers', () => {
	expect(chooseNonce({ latest: 5, pending: 5 }, NO_LOCAL_NONCES)).toBe(5)
})

it('never takes the nonce of a local transfer that the node omits', () => {
	expect(
		chooseNonce(
			{ latest: 4, pending: 4 },
			{ ...NO_LOCAL_NONCES, usedNonces: [5, 4] }
		)
	).toBe(6)
})

it('follows a mined local transfer when the node lags', () => {
	expect(
		chooseNonce(
			{ latest: 3, pending: 3 },
			{ ...NO_LOCAL_NONCES, usedNonces: [5], minedNonces: [5] }
		)
	).toBe(6)
})

it('fills the gap below a pending local transfer', () => {
	expect(
		chooseNonce(
			{ latest: 3, pending: 3 },
			{ ...NO_LOCAL_NONCES, usedNonces: [5] }
		)
	).toBe(3)
})

it('throws when the pool holds more transactions than this device sent', () => {
	expect(() =>
		chooseNonce(
			{ latest: 5, pending: 7 },
			{ ...NO_LOCAL_NONCES, usedNonces: [5] }
		)
	).toThrow(expect.objectContaining({ code: 'foreign_pending_transaction' }))
})

it('reuses the lowest rejected nonce', () => {
	expect(
		chooseNonce(
			{ latest: 5, pending: 5 },
			{ ...NO_LOCAL_NONCES, usedNonces: [6], rejectedNonces: [7, 5] }
		)
	).toBe(5)
})

it('does not reuse a rejected nonce that a later transfer has taken', () => {
	expect(
		chooseNonce(
			{ latest: 5, pending: 6 },
			{ ...NO_LOCAL_NONCES, usedNonces: [5], rejectedNonces: [5] }
		)
	).toBe(6)
})

it('does not reuse a rejected nonce that is mined', () => {
	expect(
		chooseNonce(
			{ latest: 6, pending: 6 },
			{ ...NO_LOCAL_NONCES, rejectedNonces: [5] }
		)
	).toBe(6)
})
