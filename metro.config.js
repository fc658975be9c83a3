const { getDefaultConfig } = require("expo/metro-config")

const config = getDefaultConfig(__dirname)
// The browser's QR decoder is served as an asset.
config.resolver.assetExts.push("wasm")

module.exports = config
