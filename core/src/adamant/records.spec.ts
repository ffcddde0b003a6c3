import vectors from '../../fixtures/adamant.json'

import { ADDRESS_RECORD_KEYS, getRecordValue } from './records'

const [account] = vectors.accounts
const { transaction: btcRecord } = vectors.states[0]
const expected = { ownerAddress: account.address, key: ADDRESS_RECORD_KEYS.BTC }

describe('getRecordValue', () => {
	it.each(Object.entries(ADDRESS_RECORD_KEYS))(
		'reads the %s address',
		(network, key) => {
			const ticker = network.toLowerCase()
			const { transaction } = vectors.states.find(
				({ name }) => name === `${ticker}_address`
			)!

			expect(getRecordValue(transaction, { ...expected, key })).toBe(
				account.coinAddresses[ticker]
			)
		}
	)

	it("ignores another account's record", () => {
		expect(
			getRecordValue(btcRecord, { ...expected, ownerAddress: 'U123456' })
		).toBeNull()
	})

	it('ignores a record with another key', () => {
		expect(
			getRecordValue(btcRecord, {
				...expected,
				key: ADDRESS_RECORD_KEYS.ETH
			})
		).toBeNull()
	})

	it('ignores an unsigned state asset on a transfer', () => {
		const transfer = {
			...vectors.transfers[0].transaction,
			asset: btcRecord.asset
		}

		expect(getRecordValue(transfer, expected)).toBeNull()
	})
})
