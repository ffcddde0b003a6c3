function copyDeeply(value) {
	if (value instanceof Uint8Array) return value.slice()
	if (typeof value !== 'object' || value === null) return value
	return Object.fromEntries(
		Object.entries(value).map(([name, field]) => [name, copyDeeply(field)])
	)
}

/** Each call returns a copy, because a caller zeroes a key after use. */
function memoizeFunction(calculateResult) {
	const results = new Map()
	return request => {
		const cacheKey = JSON.stringify(request)
		if (!results.has(cacheKey))
			results.set(cacheKey, calculateResult(request))
		return copyDeeply(results.get(cacheKey))
	}
}

// Each test of a file derives the same keys and signs the same address records.
// These functions are pure, and the specs of `core` import the originals by path.
jest.mock('@sealpost/core', () => {
	const core = jest.requireActual('@sealpost/core')
	return {
		...core,
		deriveCoinKey: memoizeFunction(core.deriveCoinKey),
		deriveMessagingKeys: memoizeFunction(core.deriveMessagingKeys),
		signAdmRecord: memoizeFunction(core.signAdmRecord)
	}
})
