import { Asset } from "expo-asset"
import type { SoundModel } from "./monitoringTypes"

/** Put there by scripts/copy-browser-runtime.js. */
const RUNTIME_URL = "/runtime/"

export async function loadSoundModel(): Promise<SoundModel> {
  // Imported here, so that only a Station downloads the runtime.
  const { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } =
    await import("@litertjs/core")
  await (getGlobalLiteRtPromise() ?? loadLiteRt(RUNTIME_URL))
  const { uri } = Asset.fromModule(
    require("@/assets/models/sound-classifier.tflite"),
  )
  const model = await loadAndCompile(uri, { accelerator: "wasm" })
  return {
    async score(window) {
      const input = new Tensor(window, [1, window.length])
      const outputs = await model.run(input).finally(() => input.delete())
      const scores = Float32Array.from(outputs[0]!.toTypedArray())
      for (const output of outputs) output.delete()
      return scores
    },
  }
}
