import fc from 'fast-check'

import { sumAmounts } from '../bigint-math'
import { PROPERTY_OPTIONS } from '../test-support/arbitraries'
import { catchErrorCode } from '../test-support/catch-error-code'
import {
	createOutputs,
	deriveTestKey,
	getRecipient
} from '../test-support/test-wallet'

import { planUtxoTransfer } from './plan-utxo-transfer'

const COIN = 100_000_000n
// Virtual bytes of a BTC transfer from P2WPKH to P2PKH; the default rate is 1 sat/vB.
const SIZE_WITHOUT_CHANGE = 113n
const SIZE_WITH_CHANGE = 144n
const INPUT_SIZE = 68n

const createPlanner = (network, scheme = 'standard') => {
	const ownAddress = deriveTestKey(network, scheme).address
	return request =>
		planUtxoTransfer({
			network,
			ownAddress,
			recipient: getRecipient(network),
			amount: COIN,
			unspentOutputs: createOutputs([2n * COIN]),
			tipHeight: 1000,
			satoshisPerKilobyte: 1000n,
			...request
		})
}
const planners = {
	BTC: createPlanner('BTC'),
	DOGE: createPlanner('DOGE'),
	DASH: createPlanner('DASH')
}
const planBtc = planners.BTC
const repeatOutput = (amount, count) => createOutputs(Array(count).fill(amount))

describe('fee', () => {
	it.each([
		[0n, SIZE_WITH_CHANGE],
		[1001n, SIZE_WITH_CHANGE + 1n],
		[1_000_000n, SIZE_WITH_CHANGE * 1000n]
	])('at an estimate of %s sat/kB is %s', (satoshisPerKilobyte, fee) => {
		expect(planBtc({ satoshisPerKilobyte }).fee).toBe(fee)
	})

	it('refuses an estimate above 1,000 sat/vB', () => {
		expect(
			catchErrorCode(() => planBtc({ satoshisPerKilobyte: 1_000_001n }))
		).toBe('fee_too_high')
	})

	it('requires an estimate on BTC', () => {
		expect(() => planBtc({ satoshisPerKilobyte: undefined })).toThrow(
			'satoshisPerKilobyte is required'
		)
	})

	it('counts 148 bytes for a P2PKH input', () => {
		expect(createPlanner('BTC', 'adamant')({}).fee).toBe(226n)
	})

	it.each([
		['DOGE', 6, 1_000_000n],
		['DOGE', 7, 2_000_000n],
		['DASH', 6, 10_000n],
		['DASH', 7, 20_000n]
	])(
		'on %s with %i inputs is %s at any estimate',
		(network, inputCount, fee) => {
			const plan = planners[network]({
				amount: 'maximum',
				unspentOutputs: repeatOutput(COIN, inputCount),
				satoshisPerKilobyte: 10n ** 12n
			})

			expect(plan.fee).toBe(fee)
		}
	)
})

describe.each([
	['BTC', SIZE_WITH_CHANGE, 294n],
	['DOGE', 1_000_000n, 1_000_000n],
	['DASH', 10_000n, 546n]
])('change on %s', (network, fee, dustLimit) => {
	const planWithRemainder = remainder =>
		planners[network]({
			unspentOutputs: createOutputs([COIN + fee + remainder])
		})

	it('is kept at the dust limit', () => {
		expect(planWithRemainder(dustLimit)).toMatchObject({
			change: dustLimit,
			fee
		})
	})

	it('joins the fee below the dust limit', () => {
		expect(planWithRemainder(dustLimit - 1n)).toMatchObject({
			change: 0n,
			fee: fee + dustLimit - 1n
		})
	})
})

describe('selection', () => {
	it('spends a balance that exactly covers the amount and the fee', () => {
		const unspentOutputs = createOutputs([COIN + SIZE_WITHOUT_CHANGE])

		expect(planBtc({ unspentOutputs }).fee).toBe(SIZE_WITHOUT_CHANGE)
	})

	it('refuses a balance that is one base unit short', () => {
		const unspentOutputs = createOutputs([COIN + SIZE_WITHOUT_CHANGE - 1n])

		expect(catchErrorCode(() => planBtc({ unspentOutputs }))).toBe(
			'insufficient_balance'
		)
	})

	it('refuses an amount below the minimum', () => {
		expect(catchErrorCode(() => planBtc({ amount: 545n }))).toBe(
			'below_minimum'
		)
	})

	it('takes the largest outputs first', () => {
		const unspentOutputs = createOutputs([1000n, COIN, 5000n])

		expect(
			planBtc({ unspentOutputs }).inputs.map(input => input.amount)
		).toEqual([COIN, 5000n])
	})

	it('counts an output that a node lists twice once', () => {
		const [output] = createOutputs([COIN])

		expect(
			catchErrorCode(() =>
				planBtc({ unspentOutputs: [output, { ...output }] })
			)
		).toBe('insufficient_balance')
	})

	it('prefers confirmed outputs to a larger pool output', () => {
		const [confirmed, larger] = createOutputs([2n * COIN, 3n * COIN])
		const unspentOutputs = [confirmed, { ...larger, height: null }]

		expect(planBtc({ unspentOutputs }).inputs).toEqual([confirmed])
	})

	it('spends a pool output when confirmed outputs do not suffice', () => {
		const [output] = createOutputs([2n * COIN])

		expect(
			planBtc({ unspentOutputs: [{ ...output, height: null }] }).inputs
		).toHaveLength(1)
	})

	it('spends a required input once, even when another output suffices', () => {
		const [small, large] = createOutputs([1000n, 2n * COIN])

		const plan = planBtc({
			unspentOutputs: [small, large],
			requiredInputs: [small]
		})

		expect(plan.inputs).toEqual([small, large])
	})

	it('refuses an amount whose inputs exceed the standardness limit', () => {
		const request = {
			unspentOutputs: repeatOutput(COIN, 700),
			amount: 680n * COIN
		}

		expect(catchErrorCode(() => planners.DASH(request))).toBe(
			'transaction_too_large'
		)
	})
})

describe.each([
	['BTC', 100],
	['DOGE', 240],
	['DASH', 100]
])('coinbase output on %s', (network, maturity) => {
	const [output] = createOutputs([2n * COIN])
	const unspentOutputs = [{ ...output, height: 1, isCoinbase: true }]

	it(`is spent with ${maturity} confirmations`, () => {
		expect(
			planners[network]({ unspentOutputs, tipHeight: maturity }).inputs
		).toEqual(unspentOutputs)
	})

	it('is skipped one block earlier', () => {
		expect(
			catchErrorCode(() =>
				planners[network]({ unspentOutputs, tipHeight: maturity - 1 })
			)
		).toBe('insufficient_balance')
	})
})

describe('maximum amount', () => {
	it('spends 500 outputs with no change', () => {
		const wideCountSize = 2n
		const fee = SIZE_WITHOUT_CHANGE + 499n * INPUT_SIZE + wideCountSize

		const plan = planBtc({
			amount: 'maximum',
			unspentOutputs: repeatOutput(COIN, 500)
		})

		expect(plan).toMatchObject({
			amount: 500n * COIN - fee,
			change: 0n,
			fee
		})
	})

	it('leaves out an output that costs more to spend than it holds', () => {
		const unspentOutputs = createOutputs([COIN, INPUT_SIZE - 1n])

		expect(
			planBtc({ amount: 'maximum', unspentOutputs }).inputs
		).toHaveLength(1)
	})

	it('stops at the standardness limit', () => {
		const plan = planners.DASH({
			amount: 'maximum',
			unspentOutputs: repeatOutput(COIN, 700)
		})

		expect(plan.inputs).toHaveLength(675)
	})

	it('refuses a balance that leaves less than the minimum', () => {
		const unspentOutputs = createOutputs([545n + SIZE_WITHOUT_CHANGE])

		expect(
			catchErrorCode(() => planBtc({ amount: 'maximum', unspentOutputs }))
		).toBe('insufficient_balance')
	})
})

describe.each(['BTC', 'DOGE', 'DASH'])('any wallet on %s', network => {
	const planTransfer = planners[network]
	const outputAmounts = fc.oneof(
		fc.bigInt(1n, 2_000_000n),
		fc.bigInt(1n, 10n * COIN)
	)
	// The first output funds the smallest transfer at the highest fee rate.
	const wallets = fc.record({
		unspentOutputs: fc
			.array(outputAmounts, { maxLength: 30 })
			.map(amounts => createOutputs([2n * COIN, ...amounts])),
		satoshisPerKilobyte: fc.bigInt(0n, 1_000_000n)
	})

	it('conserves value for every amount up to the maximum', () => {
		fc.assert(
			fc.property(wallets, fc.bigInt(0n, 100n), (wallet, percentage) => {
				const maximum = planTransfer({
					...wallet,
					amount: 'maximum'
				}).amount
				const amount = COIN + ((maximum - COIN) * percentage) / 100n

				const { inputs, change, fee } = planTransfer({
					...wallet,
					amount
				})

				expect(fee).toBeGreaterThan(0n)
				expect(sumAmounts(inputs)).toBe(amount + change + fee)
			}),
			PROPERTY_OPTIONS
		)
	})

	it('cannot send one base unit more than the maximum', () => {
		fc.assert(
			fc.property(wallets, wallet => {
				const amount =
					planTransfer({ ...wallet, amount: 'maximum' }).amount + 1n

				expect(
					catchErrorCode(() => planTransfer({ ...wallet, amount }))
				).toBe('insufficient_balance')
			}),
			PROPERTY_OPTIONS
		)
	})
})
