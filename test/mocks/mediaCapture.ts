import mitt from "mitt"
import { device } from "../fakes/device"

const events = mitt()

export const AUDIO_SAMPLE_RATE_HZ = 16_000
export const SEGMENT_BYTES = Uint8Array.of(1, 2, 3)

/** The state of the native module. */
export const nativeCapture = { isCapturingAudio: false, recorders: [] }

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

/** Like a native recorder, it always has one open file. */
class FakeRecorder {
  segmentCount = 0
  audioSamples = []
  hasEnded = false
  isFreed = false

  constructor(track, directoryUri, options) {
    Object.assign(this, { track, directoryUri, options })
    this.openSegment()
  }

  splitSegment() {
    this.completeSegment()
    this.openSegment()
  }

  /** With an `errorMessage`, the open file stays incomplete. */
  endRecording(errorMessage) {
    if (this.hasEnded) return
    this.hasEnded = true
    if (!errorMessage) this.completeSegment()
    const { recorderId } = this.options
    events.emit("onSegmentRecordingEnd", { recorderId, errorMessage })
  }

  private openSegment() {
    this.fileName = `${this.options.recorderId}-${this.segmentCount++}.mp4`
    this.startedAtMs = Date.now()
    device.files.set(`${this.directoryUri}/${this.fileName}`, SEGMENT_BYTES)
  }

  private completeSegment() {
    const { fileName, startedAtMs, options } = this
    const { recorderId } = options
    events.emit("onSegmentComplete", { recorderId, fileName, startedAtMs })
  }
}

function findRecorder(recorderId) {
  return nativeCapture.recorders.find(
    ({ options }) => options.recorderId === recorderId,
  )
}

export const startSegmentRecording = jest.fn(
  async (track, directoryUri, options) => {
    if (!device.directories.has(directoryUri)) {
      throw new Error(`${directoryUri} does not exist`)
    }
    nativeCapture.recorders.push(new FakeRecorder(track, directoryUri, options))
  },
)

export async function appendSegmentAudio(recorderId, samples) {
  findRecorder(recorderId).audioSamples.push(...samples)
}

export async function stopSegmentRecording(recorderId) {
  const recorder = findRecorder(recorderId)
  recorder.isFreed = true
  // The last events follow the call's result.
  setTimeout(() => recorder.endRecording())
}
