// Each log-in derives 11 keys, and the tests of a file log in to the same few
// accounts. Both functions are pure. The specs of `core` import them by path,
// so they test the originals.
jest.mock('@sealpost/core', () => {
	const core = jest.requireActual('@sealpost/core')

	/** Returns a copy of each key, because a caller zeroes it after use. */
	function memoizeDerivation(deriveKeys) {
		const results = new Map()
		return request => {
			const cacheKey = JSON.stringify(request)
			if (!results.has(cacheKey))
				results.set(cacheKey, deriveKeys(request))
			return Object.fromEntries(
				Object.entries(results.get(cacheKey)).map(([name, value]) => [
					name,
					value.slice()
				])
			)
		}
	}

	return {
		...core,
		deriveCoinKey: memoizeDerivation(core.deriveCoinKey),
		deriveMessagingKeys: memoizeDerivation(core.deriveMessagingKeys)
	}
})
