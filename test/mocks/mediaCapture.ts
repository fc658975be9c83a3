import mitt from "mitt"

const events = mitt()

export const AUDIO_SAMPLE_RATE_HZ = 16_000

/** The state of the native module. */
export const nativeCapture = { isCapturingAudio: false }

export function addCaptureListener(name, listener) {
  events.on(name, listener)
  return () => events.off(name, listener)
}

export const startAudioCapture = jest.fn(async () => {
  nativeCapture.isCapturingAudio = true
})

export const stopAudioCapture = jest.fn(async () => {
  nativeCapture.isCapturingAudio = false
})

export const emitCaptureEvent = events.emit

/** Like the native module, emits nothing while audio capture is stopped. */
export function emitAudioSamples(samples) {
  if (!nativeCapture.isCapturingAudio) return
  const data = new Uint8Array(Int16Array.from(samples).buffer)
  events.emit("onAudioSamples", { data })
}
