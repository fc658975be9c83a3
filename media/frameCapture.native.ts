import { captureJpegFile } from "@/modules/media-capture"
import { createId } from "@/utils/ids"
import { File, Paths } from "expo-file-system"
import type { JpegOptions } from "./captureTypes"
import { getTrackReference } from "./trackReference"

/** Encodes the next frame of `track`. Rejects if none arrives within 2 s. */
export async function captureJpeg(
  track: MediaStreamTrack,
  { maxDimension, quality }: JpegOptions,
): Promise<Uint8Array> {
  const file = new File(Paths.cache, `${createId()}.jpg`)
  try {
    await captureJpegFile(
      getTrackReference(track),
      file.uri,
      maxDimension,
      quality,
    )
    return await file.bytes()
  } finally {
    if (file.exists) file.delete()
  }
}
