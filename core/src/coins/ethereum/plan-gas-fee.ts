import type { QueryResult } from '../../relay-protocol/query.schema'
import { addPercentage, getMaximum } from '../bigint-math'
import { CoinError } from '../coin-error'

const GWEI = 1_000_000_000n
const MIN_PRIORITY_FEE_PER_GAS = GWEI / 100n
const HIGH_FEE_PER_GAS = 25n * GWEI
const MAX_FEE_PER_GAS = 5000n * GWEI

const MIN_GAS_LIMIT = 21_000n
const MAX_GAS_LIMIT = 1_000_000n
const GAS_MARGIN_PERCENTAGE = 20n
/** Leaves 1.5 times the base fee, which outlasts three consecutive full blocks. */
const MIN_REDUCED_FEE_PERCENTAGE = 75n
/** go-ethereum's price bump. */
const REPLACEMENT_INCREASE_PERCENTAGE = 10n

/** The fee fields of an EIP-1559 transaction. */
export interface GasParameters {
	gasLimit: bigint
	maxFeePerGas: bigint
	maxPriorityFeePerGas: bigint
}

export interface GasFeePlan extends GasParameters {
	/** In wei. The balance has to cover it; the paid fee is usually lower. */
	maximumFee: bigint
	/** `maxFeePerGas` is high enough to warn the user. */
	isHigh: boolean
}

function createGasFeePlan(parameters: GasParameters): GasFeePlan {
	const { gasLimit, maxFeePerGas } = parameters
	if (maxFeePerGas > MAX_FEE_PER_GAS) {
		const message = `maxFeePerGas ${maxFeePerGas} exceeds ${MAX_FEE_PER_GAS}`
		throw new CoinError('fee_too_high', message)
	}
	if (gasLimit > MAX_GAS_LIMIT) {
		const message = `gasLimit ${gasLimit} exceeds ${MAX_GAS_LIMIT}`
		throw new CoinError('fee_too_high', message)
	}
	return {
		...parameters,
		maximumFee: gasLimit * maxFeePerGas,
		isHigh: maxFeePerGas > HIGH_FEE_PER_GAS
	}
}

/** Bounds what a node reported. Throws `fee_too_high`. */
export function planGasFee(estimate: QueryResult<'gas_fee'>): GasFeePlan {
	const maxPriorityFeePerGas = getMaximum(
		BigInt(estimate.priorityFeePerGas),
		MIN_PRIORITY_FEE_PER_GAS
	)
	return createGasFeePlan({
		gasLimit: getMaximum(
			addPercentage(BigInt(estimate.gasEstimate), GAS_MARGIN_PERCENTAGE),
			MIN_GAS_LIMIT
		),
		// Twice the base fee outlasts five consecutive full blocks.
		maxFeePerGas:
			2n * BigInt(estimate.baseFeePerGas) + maxPriorityFeePerGas,
		maxPriorityFeePerGas
	})
}

/** Lowers `maxFeePerGas` so that `maximumFee` is at most `feeLimit`; `null` when the transaction could then stall. */
export function reduceGasFee(
	plan: GasFeePlan,
	feeLimit: bigint
): GasFeePlan | null {
	if (plan.maximumFee <= feeLimit) return plan
	const { gasLimit, maxPriorityFeePerGas } = plan
	const maxFeePerGas = feeLimit / gasLimit
	const minimumFeePerGas =
		maxPriorityFeePerGas +
		((plan.maxFeePerGas - maxPriorityFeePerGas) *
			MIN_REDUCED_FEE_PERCENTAGE) /
			100n
	return maxFeePerGas < minimumFeePerGas
		? null
		: createGasFeePlan({ gasLimit, maxFeePerGas, maxPriorityFeePerGas })
}

/**
 * The fee of a transaction that reuses the nonce of `original`. `estimate` is
 * for the replacement's own call. Throws `fee_too_high`.
 */
export function planReplacementGasFee(request: {
	original: Omit<GasParameters, 'gasLimit'>
	estimate: QueryResult<'gas_fee'>
}): GasFeePlan {
	const { original } = request
	const currentPlan = planGasFee(request.estimate)
	const increaseFeeField = (field: keyof typeof original) =>
		getMaximum(
			currentPlan[field],
			addPercentage(original[field], REPLACEMENT_INCREASE_PERCENTAGE)
		)
	return createGasFeePlan({
		gasLimit: currentPlan.gasLimit,
		maxFeePerGas: increaseFeeField('maxFeePerGas'),
		maxPriorityFeePerGas: increaseFeeField('maxPriorityFeePerGas')
	})
}
