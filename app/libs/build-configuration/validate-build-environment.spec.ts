import { validateBuildEnvironment } from './validate-build-environment'

afterEach(() => jest.restoreAllMocks())

it('refuses a release build without a relay', () => {
	jest.replaceProperty(process, 'env', { NODE_ENV: 'production' })

	expect(validateBuildEnvironment).toThrow('EXPO_PUBLIC_RELAY_URLS is empty')
})

it.each([
	[
		'a release build with a relay',
		{ NODE_ENV: 'production', EXPO_PUBLIC_RELAY_URLS: 'wss://relay.test' }
	],
	[
		'a bundle check without a relay',
		{ NODE_ENV: 'production', SEALPOST_BUNDLE_CHECK: '1' }
	],
	['a development build without a relay', { NODE_ENV: 'development' }]
])('accepts %s', (_description, variables) => {
	jest.replaceProperty(process, 'env', variables)

	expect(validateBuildEnvironment).not.toThrow()
})
