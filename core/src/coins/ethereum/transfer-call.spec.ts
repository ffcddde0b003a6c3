import vectors from '../../../fixtures/coins.json'
import { catchErrorCode } from '../test-support/catch-error-code'

import { createTransferCall, decodeTransferData } from './transfer-call'

const { ethereum } = vectors.transactions
const { recipient, amountBaseUnits, expected: tokenCall } = ethereum[1]

describe('createTransferCall', () => {
	it.each(ethereum)('encodes a $coin transfer', entry => {
		const { to, value, data } = entry.expected

		expect(
			createTransferCall({
				...entry,
				amount: BigInt(entry.amountBaseUnits)
			})
		).toEqual({ to, value: BigInt(value), data })
	})

	it.each([-1n, 2n ** 256n])('refuses the amount %s', amount => {
		expect(
			catchErrorCode(() =>
				createTransferCall({ coin: 'DAI', recipient, amount })
			)
		).toBe('invalid_amount')
	})

	it('refuses a truncated recipient', () => {
		const request = {
			coin: 'DAI',
			recipient: recipient.slice(0, -1),
			amount: 1n
		}

		expect(catchErrorCode(() => createTransferCall(request))).toBe(
			'invalid_address'
		)
	})

	it('refuses a coin of another network', () => {
		expect(() =>
			createTransferCall({ coin: 'BTC', recipient, amount: 1n })
		).toThrow('BTC is not on Ethereum')
	})
})

describe('decodeTransferData', () => {
	it('ignores bytes after the arguments', () => {
		expect(decodeTransferData(`${tokenCall.data}beef`)).toEqual({
			to: recipient,
			amount: BigInt(amountBaseUnits)
		})
	})

	it.each([
		['empty data', '0x'],
		['a truncated amount', tokenCall.data.slice(0, -2)],
		['an approve call', tokenCall.data.replace('a9059cbb', '095ea7b3')],
		[
			'an address word above 160 bits',
			tokenCall.data.replace('cbb00', 'cbb01')
		]
	])('finds no transfer in %s', (_, data) => {
		expect(decodeTransferData(data)).toBeNull()
	})
})
