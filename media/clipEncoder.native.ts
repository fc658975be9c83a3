import { File } from "expo-file-system"
import { MAX_CLIP_DURATION_SEC, type EncodedClip } from "./captureTypes"

/** Phones record AAC in MP4, which every platform plays, so the bytes are kept as they are. */
export async function encodeClip(
  recordingUri: string,
  measuredSec: number,
): Promise<EncodedClip> {
  const file = new File(recordingUri)
  const bytes = await file.bytes()
  file.delete()
  return {
    bytes,
    format: "m4a",
    durationSec: Math.min(measuredSec, MAX_CLIP_DURATION_SEC),
  }
}
