const TEST_OPTIONS = {
	// Loads a module at its first use, so a screen test loads only what it renders.
	lazyImports: () => true,
	// Metro selects this profile for Hermes. Jest's default also compiles classes, which is slower.
	unstable_transformProfile: 'hermes-stable'
}

module.exports = {
	presets: ['babel-preset-expo'],
	env: { test: { presets: [['babel-preset-expo', TEST_OPTIONS]] } }
}
