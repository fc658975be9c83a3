import { AppState } from "react-native"
import { NativeRecording } from "./NativeRecording"
import { deleteTemporaryFiles } from "./segmentFiles"
import type { StartSegmentRecorder } from "./segmentTypes"

// No recorder runs at start-up, so every file is left over from a process that was terminated.
deleteTemporaryFiles(() => true)

export const startSegmentRecorder: StartSegmentRecorder = (
  capture,
  options,
) => {
  let currentRecording: NativeRecording | null = null
  let allRuns: Promise<unknown> = Promise.resolve()

  function stopRecording(): void {
    currentRecording?.stop()
    currentRecording = null
  }

  /**
   * Both systems stop the camera in the background, and iOS fails an open file there.
   * "inactive" precedes that, but can also last, so it only starts a new segment.
   */
  function restartRecording(): void {
    stopRecording()
    if (AppState.currentState === "background") return
    const recording = new NativeRecording(capture, options)
    currentRecording = recording
    const run = recording.run().catch((error: unknown) => {
      if (recording !== currentRecording) {
        return console.warn("A stopped recording failed to complete", error)
      }
      void stopRecorder()
      options.onError(error)
    })
    allRuns = Promise.allSettled([allRuns, run])
  }

  async function stopRecorder(): Promise<void> {
    subscription.remove()
    stopRecording()
    await allRuns
  }

  const subscription = AppState.addEventListener("change", restartRecording)
  restartRecording()
  return { stop: stopRecorder }
}
