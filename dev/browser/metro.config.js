const config = require('../create-metro-config')(__dirname)

config.resolver.assetExts.push('wasm')

module.exports = config
