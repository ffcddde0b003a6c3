const PREFIX_LENGTH = 7
const SUFFIX_LENGTH = 4

/** Replaces the middle of an address or a transaction id with an ellipsis. */
export function shortenAddress(address: string): string {
	if (address.length <= PREFIX_LENGTH + SUFFIX_LENGTH + 1) return address
	return `${address.slice(0, PREFIX_LENGTH)}…${address.slice(-SUFFIX_LENGTH)}`
}

/** Splits `address` into groups of four. A `0x` prefix precedes the first group. */
export function groupAddress(address: string): string[] {
	const prefix = address.startsWith('0x') ? '0x' : ''
	const groups = address.slice(prefix.length).match(/.{1,4}/g) ?? []
	return groups.map((group, index) =>
		index === 0 && prefix ? `${prefix} ${group}` : group
	)
}
