module.exports = {
	presets: ['babel-preset-expo'],
	env: {
		// Loads a module at its first use, so a screen test loads only what it renders.
		test: { presets: [['babel-preset-expo', { lazyImports: () => true }]] }
	}
}
