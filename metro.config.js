const { getDefaultConfig } = require("expo/metro-config")
const { copyBrowserRuntime } = require("./scripts/copy-browser-runtime.js")

copyBrowserRuntime(__dirname)

const config = getDefaultConfig(__dirname)
// The browser's QR decoder and the sound model are assets.
config.resolver.assetExts.push("wasm", "tflite")

module.exports = config
