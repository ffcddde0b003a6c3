/** `dividend` is non-negative and `divisor` is positive. */
export function divideRoundingUp(dividend: bigint, divisor: bigint): bigint {
	return (dividend + divisor - 1n) / divisor
}

export function addPercentage(value: bigint, percentage: bigint): bigint {
	return divideRoundingUp(value * (100n + percentage), 100n)
}

export function getMaximum(first: bigint, second: bigint): bigint {
	return first > second ? first : second
}

export function sumAmounts(entries: readonly { amount: bigint }[]): bigint {
	return entries.reduce((total, { amount }) => total + amount, 0n)
}
