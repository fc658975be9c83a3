import encodeWav from "audiobuffer-to-wav"
import { MAX_CLIP_DURATION_SEC, type EncodedClip } from "./captureTypes"

const SAMPLE_RATE_HZ = 22_050

/** Converts a recording to mono WAV: iOS cannot play the WebM that most browsers record. */
export async function encodeClip(
  recordingUri: string,
  _measuredSec: number,
): Promise<EncodedClip> {
  const recording = await (await fetch(recordingUri)).arrayBuffer()
  URL.revokeObjectURL(recordingUri)
  const decoded = await new OfflineAudioContext(
    1,
    1,
    SAMPLE_RATE_HZ,
  ).decodeAudioData(recording)

  const frameCount = Math.min(
    decoded.length,
    MAX_CLIP_DURATION_SEC * SAMPLE_RATE_HZ,
  )
  const context = new OfflineAudioContext(1, frameCount, SAMPLE_RATE_HZ)
  const source = new AudioBufferSourceNode(context, { buffer: decoded })
  source.connect(context.destination)
  source.start()
  const mono = await context.startRendering()
  return {
    bytes: new Uint8Array(encodeWav(mono)),
    format: "wav",
    durationSec: mono.duration,
  }
}
