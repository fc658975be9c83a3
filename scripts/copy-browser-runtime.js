const { cpSync } = require("node:fs")
const path = require("node:path")

const LITERT_DIRECTORY = "node_modules/@litertjs/core/wasm"
const RUNTIME_FILES = [
  "media/pcmProcessor.worklet.js",
  `${LITERT_DIRECTORY}/litert_wasm_internal.js`,
  `${LITERT_DIRECTORY}/litert_wasm_internal.wasm`,
  // For browsers without relaxed SIMD.
  `${LITERT_DIRECTORY}/litert_wasm_compat_internal.js`,
  `${LITERT_DIRECTORY}/litert_wasm_compat_internal.wasm`,
]

/** Copies the scripts that a browser loads by URL, which Metro cannot emit, to `public/runtime`. */
function copyBrowserRuntime(projectRoot) {
  for (const file of RUNTIME_FILES) {
    cpSync(
      path.join(__dirname, "..", file),
      path.join(projectRoot, "public/runtime", path.basename(file)),
    )
  }
}

module.exports = { copyBrowserRuntime }
