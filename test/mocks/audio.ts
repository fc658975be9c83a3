import { useEffect, useState } from "react"
import { device } from "../fakes/device"

const RECORDING_URI = "file:///cache/recording.m4a"
export const RECORDED_BYTES = Uint8Array.of(7, 8, 9)

let statusListener

export const audioPlayer = {
  seekTo: jest.fn(async () => undefined),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
  addListener: jest.fn((_, listener) => (statusListener = listener)),
}

export const createAudioPlayer = jest.fn(() => audioPlayer)

export function emitPlaybackStatus(status) {
  statusListener({
    playing: false,
    isBuffering: false,
    didJustFinish: false,
    error: null,
    ...status,
  })
}

export const RecordingPresets = { HIGH_QUALITY: { extension: ".m4a" } }
export const setAudioModeAsync = jest.fn(async () => undefined)
export const requestRecordingPermissionsAsync = jest.fn(async () => ({
  granted: device.hasMicrophonePermission,
}))

class FakeRecorder {
  isRecording = false
  isReleased = false
  isPrepared = false

  get uri() {
    this.assertNotReleased()
    return RECORDING_URI
  }

  async prepareToRecordAsync() {
    this.assertNotReleased()
    if (this.isPrepared) throw new Error("The recorder is already prepared")
    this.isPrepared = true
  }

  record() {
    this.assertNotReleased()
    this.isRecording = true
    this.startedAtMs = Date.now()
  }

  /** Ends the recording as the system does, which resets the duration. */
  interrupt() {
    this.isRecording = false
    device.files.set(RECORDING_URI, RECORDED_BYTES)
  }

  async stop() {
    this.assertNotReleased()
    this.isPrepared = false
    this.interrupt()
  }

  getStatus() {
    const { isRecording, startedAtMs } = this
    const durationMillis = isRecording ? Date.now() - startedAtMs : 0
    return { isRecording, durationMillis, metering: -20 }
  }

  private assertNotReleased() {
    if (this.isReleased) throw new Error("The recorder has been released")
  }
}

/** The recorder of the most recently mounted useAudioRecorder. */
export let audioRecorder: FakeRecorder

/** Like the library, releases the recorder on unmount. */
export function useAudioRecorder() {
  const [recorder] = useState(() => new FakeRecorder())
  useEffect(() => {
    audioRecorder = recorder
    return () => releaseRecorder(recorder)
  }, [recorder])
  return recorder
}

function releaseRecorder(recorder) {
  recorder.isReleased = true
}
