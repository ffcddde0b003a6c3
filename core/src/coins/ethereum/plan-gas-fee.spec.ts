import { catchErrorCode } from '../test-support/catch-error-code'

import { planGasFee, planReplacementGasFee, reduceGasFee } from './plan-gas-fee'

const GWEI = 1_000_000_000n

const createEstimate = ({
	baseFee = 3n * GWEI,
	priorityFee = GWEI,
	gas = 50_000n
}) => ({
	baseFeePerGas: String(baseFee),
	priorityFeePerGas: String(priorityFee),
	gasEstimate: String(gas)
})
const planFee = fields => planGasFee(createEstimate(fields))

describe('planGasFee', () => {
	it('doubles the base fee and adds 20% to the gas estimate', () => {
		expect(planFee({})).toEqual({
			gasLimit: 60_000n,
			maxFeePerGas: 7n * GWEI,
			maxPriorityFeePerGas: GWEI,
			maximumFee: 420_000n * GWEI,
			isHigh: false
		})
	})

	it('raises an understated priority fee to 0.01 gwei', () => {
		expect(planFee({ priorityFee: 0n }).maxPriorityFeePerGas).toBe(
			GWEI / 100n
		)
	})

	it('raises an understated gas estimate to 21,000', () => {
		expect(planFee({ gas: 1n }).gasLimit).toBe(21_000n)
	})

	it.each([
		[25n * GWEI, false],
		[25n * GWEI + 1n, true]
	])('at %s wei per gas sets isHigh to %s', (priorityFee, isHigh) => {
		expect(planFee({ baseFee: 0n, priorityFee }).isHigh).toBe(isHigh)
	})

	it('accepts values at the upper bounds', () => {
		expect(
			planFee({ baseFee: 0n, priorityFee: 5000n * GWEI, gas: 833_333n })
				.maximumFee
		).toBe(5_000_000_000n * GWEI)
	})

	it.each([
		['base fee', { baseFee: 2500n * GWEI }],
		['priority fee', { baseFee: 0n, priorityFee: 5000n * GWEI + 1n }],
		['gas estimate', { gas: 833_334n }]
	])('refuses an inflated %s', (_, fields) => {
		expect(catchErrorCode(() => planFee(fields))).toBe('fee_too_high')
	})
})

describe('planReplacementGasFee', () => {
	const estimate = createEstimate({})

	it('raises both fields by 10%, rounded up, when the estimate has fallen', () => {
		const original = {
			maxFeePerGas: 10n * GWEI + 1n,
			maxPriorityFeePerGas: 2n * GWEI
		}

		expect(planReplacementGasFee({ original, estimate })).toMatchObject({
			maxFeePerGas: 11n * GWEI + 2n,
			maxPriorityFeePerGas: 2_200_000_000n
		})
	})

	it('follows an estimate that has risen further', () => {
		const original = {
			maxFeePerGas: GWEI,
			maxPriorityFeePerGas: GWEI / 10n
		}

		expect(planReplacementGasFee({ original, estimate })).toEqual(
			planGasFee(estimate)
		)
	})

	it('refuses to raise the fee above its bound', () => {
		const original = {
			maxFeePerGas: 4600n * GWEI,
			maxPriorityFeePerGas: GWEI
		}

		expect(
			catchErrorCode(() => planReplacementGasFee({ original, estimate }))
		).toBe('fee_too_high')
	})
})

describe('reduceGasFee', () => {
	const plan = planFee({ baseFee: 4n * GWEI })
	const lowestFee = plan.gasLimit * 7n * GWEI

	it('keeps a fee within the limit', () => {
		expect(reduceGasFee(plan, plan.maximumFee + 1n)).toBe(plan)
	})

	it('lowers the fee to 1.5 times the base fee plus the priority fee', () => {
		expect(reduceGasFee(plan, lowestFee)).toMatchObject({
			maxFeePerGas: 7n * GWEI,
			maxPriorityFeePerGas: GWEI,
			maximumFee: lowestFee
		})
	})

	it('refuses a lower limit', () => {
		expect(reduceGasFee(plan, lowestFee - 1n)).toBeNull()
	})
})
