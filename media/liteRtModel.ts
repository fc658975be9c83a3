import type { SoundModel } from "./monitoringTypes"

/** Put there by scripts/copy-browser-runtime.js. */
const RUNTIME_URL = "/runtime/"

/** Compiles a TFLite model with one input and one output for the browser's WebAssembly runtime. */
export async function compileLiteRtModel(
  source: string | Uint8Array,
): Promise<SoundModel> {
  // Imported here, so that only a Station downloads the runtime.
  const { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } =
    await import("@litertjs/core")
  await (getGlobalLiteRtPromise() ?? loadLiteRt(RUNTIME_URL))
  const model = await loadAndCompile(source, { accelerator: "wasm" })
  const { shape } = model.getInputDetails()[0]!
  return {
    async score(window) {
      const input = new Tensor(window, shape)
      const outputs = await model.run(input).finally(() => input.delete())
      const scores = Float32Array.from(outputs[0]!.toTypedArray())
      for (const output of outputs) output.delete()
      return scores
    },
  }
}
