import { Asset } from "expo-asset"
import { compileLiteRtModel } from "./liteRtModel"
import type { SoundModel } from "./monitoringTypes"
import { loadPcmGraph } from "./pcmGraph"

/** Downloads all that listening needs, so that it can start later without the server. */
export async function loadSoundModel(): Promise<SoundModel> {
  await loadPcmGraph()
  const { uri } = Asset.fromModule(
    require("@/assets/models/sound-classifier.tflite"),
  )
  return compileLiteRtModel(uri)
}
