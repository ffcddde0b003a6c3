const ES_MODULE_PACKAGES = [
	'@noble',
	'@paralleldrive',
	'@scure',
	'marked',
	'micro-'
]
/** The `react-native` export condition selects further ES modules. */
const PHONE_ES_MODULE_PACKAGES = [
	...ES_MODULE_PACKAGES,
	'@reduxjs',
	'immer',
	'lucide-react-native',
	'react-redux'
]
const REACT_NATIVE_PACKAGES = [
	'@expo',
	'@gorhom',
	'@react-native',
	'@react-navigation',
	'expo',
	'react-native',
	'standard-navigation'
]

/** In the phone projects, Babel transforms the rest: Flow, worklets and the app's React code. */
const SWC_PATH_PATTERNS = [
	// This repository's `.ts` files, except hooks, which may contain worklets.
	'^(?!.*/node_modules/).*/(?!use[A-Z])[^/]+\\.ts$',
	`/node_modules/(${PHONE_ES_MODULE_PACKAGES.join('|')}).+\\.m?js$`,
	// Compiled React Native libraries.
	'/node_modules/.+/lib/(commonjs|module)/.+\\.js$'
]

const swcTransformer = [
	'@swc/jest',
	{
		jsc: {
			target: 'es2022',
			parser: { syntax: 'typescript', tsx: true },
			transform: { react: { runtime: 'automatic' } }
		},
		// Loads a module at its first use. Every test file loads its modules anew and uses few of them.
		module: { lazy: { patterns: ['.'] } }
	}
]

const commonOptions = {
	// A global lookup through Jest's sandbox makes tweetnacl about 10 times slower.
	sandboxInjectedGlobals: [
		'Array',
		'ArrayBuffer',
		'BigInt',
		'Error',
		'Float64Array',
		'JSON',
		'Map',
		'Math',
		'Number',
		'Object',
		'Promise',
		'Reflect',
		'Set',
		'String',
		'Uint32Array',
		'Uint8Array'
	],
	setupFiles: ['<rootDir>/app/test-support/memoize-cryptography.ts'],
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
	transform: { '\\.m?[jt]s$': swcTransformer },
	transformIgnorePatterns: [createIgnorePattern(ES_MODULE_PACKAGES)]
}

function createPhoneProject(platform) {
	return {
		...commonOptions,
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ['**/*.spec.tsx'],
		setupFilesAfterEnv: [
			'<rootDir>/app/test-support/set-up-native-mocks.ts',
			'<rootDir>/app/test-support/fail-on-console.ts'
		],
		transform: { [SWC_PATH_PATTERNS.join('|')]: swcTransformer },
		transformIgnorePatterns: [
			createIgnorePattern([
				...PHONE_ES_MODULE_PACKAGES,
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
