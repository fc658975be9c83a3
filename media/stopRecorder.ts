import type { AudioRecorder } from "expo-audio"

/** Rejects if the microphone was unplugged: expo-audio has then missed the data, and would wait forever. */
export async function stopRecorder(recorder: AudioRecorder): Promise<void> {
  if (!recorder.isRecording) throw new Error("The microphone's track has ended")
  await recorder.stop()
}
