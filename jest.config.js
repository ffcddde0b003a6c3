const ES_MODULE_PACKAGES = [
	'@noble',
	'@paralleldrive',
	'@scure',
	'marked',
	'micro-'
]
const REACT_NATIVE_PACKAGES = [
	'@expo',
	'@gorhom',
	'@react-native',
	'@react-navigation',
	'@reduxjs',
	'expo',
	'immer',
	'lucide-react-native',
	'react-native',
	'react-redux',
	'standard-navigation'
]

const commonOptions = {
	// A global lookup through Jest's sandbox makes tweetnacl about 10 times slower.
	sandboxInjectedGlobals: [
		'Array',
		'BigInt',
		'Float64Array',
		'JSON',
		'Math',
		'Number',
		'Object',
		'String',
		'Uint32Array',
		'Uint8Array'
	],
	moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/$1' },
	roots: ['app', 'bench', 'core', 'dev', 'relay']
}

const createIgnorePattern = packages =>
	`/node_modules/(?!${packages.join('|')})`

const nodeProject = {
	...commonOptions,
	displayName: 'node',
	testEnvironment: 'node',
	testMatch: ['**/*.spec.ts'],
	// These suites need an external program and have their own npm scripts.
	testPathIgnorePatterns: ['\\.(bundle|live|regtest)\\.spec\\.ts$'],
	transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
	transformIgnorePatterns: [createIgnorePattern(ES_MODULE_PACKAGES)]
}

function createPhoneProject(platform) {
	const preset = require(`jest-expo/${platform}/jest-preset`)
	return {
		...commonOptions,
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ['**/*.spec.tsx'],
		setupFilesAfterEnv: [
			'<rootDir>/app/test-support/set-up-native-mocks.ts'
		],
		transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
		transformIgnorePatterns: [
			createIgnorePattern([
				...ES_MODULE_PACKAGES,
				...REACT_NATIVE_PACKAGES
			]),
			'/node_modules/react-native-reanimated/plugin/',
			'/node_modules/@react-native/babel-preset/'
		]
	}
}

module.exports = {
	testTimeout: 120_000,
	// The default leaves one core idle, which is half of a 2-core machine.
	maxWorkers: '100%',
	// A worker keeps the modules of every file that it ran.
	workerIdleMemoryLimit: '1.5GB',
	projects: [
		nodeProject,
		createPhoneProject('ios'),
		createPhoneProject('android')
	]
}
