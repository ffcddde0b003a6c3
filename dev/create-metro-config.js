const { getDefaultConfig } = require('expo/metro-config')
const path = require('node:path')

/** Metro watches only the workspaces by default; without `app/`, it ignores edits there. */
module.exports = function createMetroConfig(projectDirectory) {
	const config = getDefaultConfig(projectDirectory)
	config.watchFolders.push(path.resolve(__dirname, '../app'))
	return config
}
