jest.mock('expo', () => ({ requireNativeModule: jest.fn() }))

beforeEach(() => jest.resetModules())

function loadAdapter(requireNativeModule) {
	jest.requireMock('expo').requireNativeModule = requireNativeModule
	return jest.requireActual('./monotonic-time.adapter')
}

it('reads the time from the native clock', () => {
	const modules = { MonotonicClock: { getTimeMs: () => 1234.5 } }

	const { getMonotonicTimeMs } = loadAdapter(name => modules[name])

	expect(getMonotonicTimeMs()).toBe(1234.5)
})

it('fails in a build without the module, instead of using a clock that pauses', () => {
	const rejectModule = name => {
		throw new Error(`Cannot find native module '${name}'`)
	}

	expect(() => loadAdapter(rejectModule)).toThrow('MonotonicClock')
})
