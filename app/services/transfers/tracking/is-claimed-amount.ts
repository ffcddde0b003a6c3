/** A double differs from the decimal that it stands for by less than 2^-52 of its value. */
const DOUBLE_FRACTION_BIT_COUNT = 52n
/** The claim's parser discards digits below the base unit, which the payer may have rounded up. */
const ROUNDING_UNIT_COUNT = 1n

/**
 * Whether `paidAmount` is `claimedAmount` as a floating-point client pays it:
 * for a claim of 0.1 ETH, the exchanger sends 0.100000000000000006.
 */
export function isClaimedAmount(
	paidAmount: bigint,
	claimedAmount: bigint
): boolean {
	const floatingPointError = claimedAmount >> DOUBLE_FRACTION_BIT_COUNT
	return (
		paidAmount >= claimedAmount - floatingPointError &&
		paidAmount <= claimedAmount + floatingPointError + ROUNDING_UNIT_COUNT
	)
}
