import { divideRoundingUp, getMaximum } from '../bigint-math'
import { CoinError } from '../coin-error'
import type { UtxoNetwork } from '../coin.constant'

import {
	OUTPUT_TYPES,
	type OutputType,
	UTXO_NETWORKS
} from './utxo-network.constant'

const KILOBYTE = 1000n
/** In satoshis per kilobyte: 1 and 1,000 sat/vB. */
const MIN_FEE_RATE = 1000n
const MAX_FEE_RATE = 1_000_000n

const LEGACY_SIZES = { overhead: 10, input: 148 }
const SEGWIT_SIZES = { overhead: 11, input: 68 }
/** From this count on, the input count takes 3 bytes instead of 1. */
const WIDE_INPUT_COUNT = 253

/** Maps a size in virtual bytes to a fee in base units. */
export type FeeCalculator = (size: number) => bigint

/** The upper bound of the signed size, in virtual bytes. */
export function estimateSize(shape: {
	inputType: OutputType
	inputCount: number
	outputTypes: readonly OutputType[]
}): number {
	const { inputType, inputCount, outputTypes } = shape
	const sizes = OUTPUT_TYPES[inputType].isSegwit ? SEGWIT_SIZES : LEGACY_SIZES
	const overhead = sizes.overhead + (inputCount >= WIDE_INPUT_COUNT ? 2 : 0)
	return outputTypes.reduce(
		(size, outputType) => size + OUTPUT_TYPES[outputType].size,
		overhead + sizes.input * inputCount
	)
}

export function getDustLimit(network: UtxoNetwork, type: OutputType): bigint {
	return UTXO_NETWORKS[network].fixedDustLimit ?? OUTPUT_TYPES[type].dustLimit
}

/** Satoshis per kilobyte, rounded up. */
export function calculateFeeRate(fee: bigint, size: number): bigint {
	return divideRoundingUp(fee * KILOBYTE, BigInt(size))
}

/** BTC requires `satoshisPerKilobyte`; DOGE and DASH ignore it. Throws `fee_too_high`. */
export function createFeeCalculator(
	network: UtxoNetwork,
	satoshisPerKilobyte: bigint | undefined
): FeeCalculator {
	const { fixedFeePerKilobyte } = UTXO_NETWORKS[network]
	if (fixedFeePerKilobyte !== undefined) {
		return size =>
			fixedFeePerKilobyte * divideRoundingUp(BigInt(size), KILOBYTE)
	}
	if (satoshisPerKilobyte === undefined) {
		throw new TypeError(`satoshisPerKilobyte is required on ${network}`)
	}
	if (satoshisPerKilobyte > MAX_FEE_RATE) {
		const message = `satoshisPerKilobyte ${satoshisPerKilobyte} exceeds ${MAX_FEE_RATE}`
		throw new CoinError('fee_too_high', message)
	}
	const feeRate = getMaximum(satoshisPerKilobyte, MIN_FEE_RATE)
	return size => divideRoundingUp(feeRate * BigInt(size), KILOBYTE)
}
