/** Returns `previous` when both serialize alike, so that memoized rows do not re-render. */
export function keepIfEqual<Value>(
	previous: Value | undefined,
	next: Value
): Value {
	return previous !== undefined &&
		JSON.stringify(previous) === JSON.stringify(next)
		? previous
		: next
}
