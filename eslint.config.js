const js = require('@eslint/js')
const reactHooks = require('eslint-plugin-react-hooks')
const { defineConfig, globalIgnores } = require('eslint/config')
const typescript = require('typescript-eslint')

const TEST_FILES = ['**/*.spec.{ts,tsx}', '**/test-support/**', 'e2e/**']

const IMPORT_PATTERNS = {
	dev: '(^|/)(dev|bench|e2e|test-support)(/|$)',
	relay: '^@sealpost/relay',
	app: '^@/|/app/',
	node: '^node:',
	react: '^(react|react-native|expo)($|[-/])',
	device: '(^|/)libs/device/',
	components: '^(@|\\.\\.)/(.*/)?(components|navigation)/',
	hooks: '^(@|\\.\\.)/(.*/)?(hooks|providers)/',
	store: '^(@|\\.\\.)/(.*/)?store/',
	services: '^(@|\\.\\.)/(.*/)?services/',
	lucideBarrel: '^lucide-react-native$'
}
const APP_RESTRICTIONS = ['dev', 'relay', 'node', 'device', 'lucideBarrel']

/** Imports go one way: screens, hooks, store, services, core; relay, core. */
function restrictImports(files, patternNames) {
	const patterns = patternNames.map(patternName => ({
		regex: IMPORT_PATTERNS[patternName],
		allowTypeImports: ['services', 'lucideBarrel'].includes(patternName),
		message: `Import direction forbids "${patternName}" imports here; see docs/architecture.md.`
	}))
	return {
		files,
		ignores: TEST_FILES,
		rules: {
			'@typescript-eslint/no-restricted-imports': ['error', { patterns }]
		}
	}
}

module.exports = defineConfig(
	globalIgnores([
		'**/dist',
		'**/.expo',
		'android',
		'ios',
		'coverage',
		'playwright-report',
		'test-results'
	]),
	js.configs.recommended,
	typescript.configs.recommended,
	{
		rules: {
			eqeqeq: 'error',
			'@typescript-eslint/consistent-type-imports': 'error'
		}
	},
	{
		files: ['**/*.js'],
		languageOptions: {
			sourceType: 'commonjs',
			globals: { __dirname: 'readonly' }
		},
		rules: { '@typescript-eslint/no-require-imports': 'off' }
	},
	{
		files: ['**/*.{ts,tsx}'],
		ignores: TEST_FILES,
		languageOptions: { parserOptions: { projectService: true } },
		rules: {
			'@typescript-eslint/await-thenable': 'error',
			'@typescript-eslint/no-floating-promises': 'error',
			'@typescript-eslint/switch-exhaustiveness-check': [
				'error',
				{ considerDefaultExhaustiveForUnions: true }
			]
		}
	},
	{
		files: ['{app,dev}/**/*.{ts,tsx}'],
		plugins: { 'react-hooks': reactHooks },
		rules: {
			'react-hooks/rules-of-hooks': 'error',
			'react-hooks/exhaustive-deps': 'error'
		}
	},
	{
		files: ['{app,core,relay}/**'],
		ignores: TEST_FILES,
		rules: {
			'no-console': 'error',
			'no-restricted-globals': ['error', '__DEV__', 'window', 'document']
		}
	},
	{
		files: ['app/**/*.tsx'],
		ignores: [...TEST_FILES, '**/App{Pressable,TextInput}.tsx'],
		rules: {
			'no-restricted-syntax': [
				'error',
				{
					selector:
						'JSXOpeningElement[name.name=/^(Pressable|TextInput)$/]',
					message:
						'Use AppPressable or AppTextInput, which postpone the auto-lock.'
				}
			]
		}
	},
	restrictImports(['index.ts'], ['dev', 'relay']),
	restrictImports(['core/**'], ['dev', 'relay', 'app', 'node', 'react']),
	restrictImports(['relay/**'], ['dev', 'app', 'react']),
	restrictImports(['app/**'], APP_RESTRICTIONS),
	restrictImports(['app/components/**'], [...APP_RESTRICTIONS, 'services']),
	restrictImports(['app/hooks/**'], [...APP_RESTRICTIONS, 'services']),
	restrictImports(
		['app/store/**'],
		[...APP_RESTRICTIONS, 'components', 'hooks']
	),
	restrictImports(
		['app/services/**'],
		[...APP_RESTRICTIONS, 'components', 'hooks', 'store', 'react']
	)
)
