import { catchErrorCode } from '../test-support/catch-error-code'
import {
	createOutputs,
	deriveTestKey,
	getRecipient
} from '../test-support/test-wallet'

import { planUtxoReplacement } from './plan-utxo-replacement'
import { planUtxoTransfer } from './plan-utxo-transfer'

const ownAddress = deriveTestKey('BTC', 'standard').address
const [input, spareOutput] = createOutputs([1_000_000n, 50_000n])
const SIZE_WITH_CHANGE = 144n
const CANCELLATION_SIZE = 110n

const planOriginal = request =>
	planUtxoTransfer({
		network: 'BTC',
		ownAddress,
		recipient: getRecipient('BTC'),
		amount: 100_000n,
		unspentOutputs: [input],
		tipHeight: 1,
		satoshisPerKilobyte: 1000n,
		...request
	})

const planReplacement = request =>
	planUtxoReplacement({
		kind: 'speed_up',
		original: planOriginal({}),
		unspentOutputs: [],
		tipHeight: 1,
		satoshisPerKilobyte: 1000n,
		...request
	})

describe('speed up', () => {
	it('keeps the inputs, recipient and amount', () => {
		const { inputs, recipient, amount } = planOriginal({})

		expect(
			planReplacement({ unspentOutputs: [spareOutput] })
		).toMatchObject({ inputs, recipient, amount })
	})

	it('adds the incremental relay fee when the estimate is unchanged', () => {
		expect(planReplacement({}).fee).toBe(2n * SIZE_WITH_CHANGE)
	})

	it('follows a higher estimate', () => {
		expect(planReplacement({ satoshisPerKilobyte: 20_000n }).fee).toBe(
			20n * SIZE_WITH_CHANGE
		)
	})

	it('raises the fee rate by 10% when the estimate has fallen', () => {
		const original = planOriginal({ satoshisPerKilobyte: 100_000n })

		expect(planReplacement({ original }).fee).toBe(110n * SIZE_WITH_CHANGE)
	})

	it('refuses to raise the fee rate above its bound', () => {
		const original = planOriginal({ satoshisPerKilobyte: 950_000n })

		expect(catchErrorCode(() => planReplacement({ original }))).toBe(
			'fee_too_high'
		)
	})

	it('adds a confirmed input when the original has no change', () => {
		const original = planOriginal({ amount: 'maximum' })

		const plan = planReplacement({
			original,
			unspentOutputs: [input, spareOutput]
		})

		expect(plan.inputs).toEqual([input, spareOutput])
	})

	it('adds no unconfirmed input', () => {
		const original = planOriginal({ amount: 'maximum' })
		const unspentOutputs = [{ ...spareOutput, height: null }]

		expect(
			catchErrorCode(() => planReplacement({ original, unspentOutputs }))
		).toBe('insufficient_balance')
	})
})

describe('cancel', () => {
	it('returns the inputs to the own address for the original and the incremental fee', () => {
		const fee = SIZE_WITH_CHANGE + CANCELLATION_SIZE

		expect(
			planReplacement({ kind: 'cancel', unspentOutputs: [spareOutput] })
		).toMatchObject({
			inputs: [input],
			recipient: ownAddress,
			amount: input.amount - fee,
			change: 0n,
			fee
		})
	})

	it('refuses when the fee leaves only dust', () => {
		const request = {
			amount: 'maximum',
			unspentOutputs: createOutputs([1000n])
		}
		const replacement = {
			kind: 'cancel',
			original: planOriginal(request),
			satoshisPerKilobyte: 7000n
		}

		expect(catchErrorCode(() => planReplacement(replacement))).toBe(
			'insufficient_balance'
		)
	})
})

it('refuses a network without BIP-125', () => {
	const original = { ...planOriginal({}), network: 'DASH' }

	expect(() => planReplacement({ original })).toThrow(
		'DASH does not support replacement'
	)
})
