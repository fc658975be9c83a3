import type { AudioRecorder } from "expo-audio"

/** After an interruption, the file keeps what was recorded until then. */
export function stopRecorder(recorder: AudioRecorder): Promise<void> {
  return recorder.stop()
}
