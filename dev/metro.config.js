const { getDefaultConfig } = require("expo/metro-config")
const path = require("node:path")
const productionConfig = require("../metro.config.js")

const config = getDefaultConfig(__dirname)
config.watchFolders = [path.dirname(__dirname)]
config.resolver.assetExts = productionConfig.resolver.assetExts

module.exports = config
