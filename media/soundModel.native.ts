import { Asset } from "expo-asset"
import { loadTensorflowModel, type TfliteModel } from "react-native-fast-tflite"
import type { SoundModel } from "./monitoringTypes"

const WINDOW_SAMPLE_COUNT = 16_000

export async function loadSoundModel(): Promise<SoundModel> {
  // The library's Android loader cannot open a bundled resource in a release build.
  const { localUri } = await Asset.fromModule(
    require("@/assets/models/sound-classifier.tflite"),
  ).downloadAsync()
  if (!localUri) throw new Error("The sound model asset has no localUri")
  // No delegate: the model runs on the CPU.
  const model = await loadTensorflowModel({ url: localUri }, [])

  // The interpreter has one input and one output buffer, so runs must not overlap.
  let previousRun: Promise<unknown> = Promise.resolve()
  return {
    async score(window) {
      // The library ignores an input of another size and would score the previous window.
      if (window.length !== WINDOW_SAMPLE_COUNT) {
        throw new RangeError(
          `window must have ${WINDOW_SAMPLE_COUNT} samples, got ${window.length}`,
        )
      }
      // Copied, because `window` may be a view of a larger buffer that the caller reuses.
      const input = window.slice().buffer
      const run = previousRun.then(() => runModel(model, input))
      previousRun = run.catch(() => undefined)
      return run
    },
  }
}

async function runModel(
  model: TfliteModel,
  input: ArrayBuffer,
): Promise<Float32Array> {
  const [output] = await model.run([input])
  if (!output) throw new Error("The sound model returned no output tensor")
  // Copied, because the next run overwrites `output`.
  return new Float32Array(output).slice()
}
