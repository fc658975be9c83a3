const { getDefaultConfig } = require("expo/metro-config")
const path = require("node:path")
const productionConfig = require("../metro.config.js")
const { copyBrowserRuntime } = require("../scripts/copy-browser-runtime.js")

copyBrowserRuntime(__dirname)

const config = getDefaultConfig(__dirname)
config.watchFolders = [path.dirname(__dirname)]
config.resolver.assetExts = productionConfig.resolver.assetExts

// With the root's config, an export reuses the production export's transform cache.
const isExport = process.env.NODE_ENV === "production"

module.exports = isExport ? productionConfig : config
