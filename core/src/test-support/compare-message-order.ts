interface MessageOrderKey {
	/** Decimal string without leading zeros. */
	id: string
	/** `null` while the message is pending. */
	height: number | null
	timestamp: number
}

function compareHeights(first: number | null, second: number | null): number {
	if (first === second) return 0
	return (first ?? Infinity) < (second ?? Infinity) ? -1 : 1
}

/** Ids exceed 2^53, so they are compared by length and then by digits. */
function compareIds(first: string, second: string): number {
	if (first === second) return 0
	return first.length - second.length || (first < second ? -1 : 1)
}

/**
 * Oldest first: by height with pending last, then timestamp, then numeric id.
 * The app sorts by a stored key; this is the reference that the key is tested against.
 */
export function compareMessageOrder(
	first: MessageOrderKey,
	second: MessageOrderKey
): number {
	return (
		compareHeights(first.height, second.height) ||
		first.timestamp - second.timestamp ||
		compareIds(first.id, second.id)
	)
}
