import type { StartPcmCapture } from "./monitoringTypes"
import { loadPcmGraph } from "./pcmGraph"

let openCaptureCount = 0

export const startPcmCapture: StartPcmCapture = async (track, onSamples) => {
  const { context, input, port } = await loadPcmGraph()
  const source = context.createMediaStreamSource(new MediaStream([track]))
  const handleChunk = ({ data }: MessageEvent<Float32Array>): void => {
    // A muted or ended track yields zeros, which are not a quiet room.
    if (track.readyState === "live" && !track.muted) onSamples(data)
  }
  source.connect(input)
  port.addEventListener("message", handleChunk)
  openCaptureCount += 1
  void context.resume()

  return () => {
    source.disconnect()
    port.removeEventListener("message", handleChunk)
    openCaptureCount -= 1
    if (openCaptureCount === 0) void context.suspend()
  }
}
