import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from "expo-audio"
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from "react"
import {
  CaptureError,
  MAX_CLIP_DURATION_SEC,
  type EncodedClip,
} from "./captureTypes"
import { encodeClip } from "./clipEncoder"
import { stopRecorder } from "./stopRecorder"

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
}
const METER_INTERVAL_MS = 100
/** A recorder that is stopped sooner has no audio to write. */
const MIN_DURATION_MS = 500

interface ClipRecorderOptions {
  /** False ends the clip: Live may have opened above the screen, and needs the audio session. */
  isFocused: boolean
  onLevel(decibels: number): void
  onRecorded(clip: EncodedClip): void
  onError(error: unknown): void
}

export interface ClipRecorder {
  status: "idle" | "busy" | "recording"
  elapsedMs: number
  startRecording(): Promise<void>
  stopRecording(): Promise<void>
}

/** While iOS allows recording, it refuses the category that expo-video sets. Never rejects. */
async function restorePlaybackMode(): Promise<void> {
  await setAudioModeAsync({
    allowsRecording: false,
    playsInSilentMode: true,
  }).catch(() => undefined)
}

/** Records one clip at a time, and stops by itself at MAX_CLIP_DURATION_SEC. Not for use during a Session. */
export function useClipRecorder({
  isFocused,
  onLevel,
  onRecorded,
  onError,
}: ClipRecorderOptions): ClipRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS)
  const [status, setStatus] = useState<ClipRecorder["status"]>("idle")
  const [elapsedMs, setElapsedMs] = useState(0)
  const isMountedRef = useRef(true)

  async function startRecording(): Promise<void> {
    setStatus("busy")
    setElapsedMs(0)
    try {
      const { granted } = await requestRecordingPermissionsAsync()
      if (!granted) throw new CaptureError("denied")
      if (!isMountedRef.current) return
      await setAudioModeAsync({
        allowsRecording: true,
        playsInSilentMode: true,
      })
      await recorder.prepareToRecordAsync()
      recorder.record()
      if (isMountedRef.current) setStatus("recording")
      else await recorder.stop()
    } catch (error) {
      void restorePlaybackMode()
      setStatus("idle")
      onError(error)
    }
  }

  async function finishRecording(): Promise<void> {
    setStatus("busy")
    try {
      await stopRecorder(recorder)
      // Read before any other await, during which an unmount would release the recorder.
      const uri = recorder.uri ?? ""
      // Otherwise this could replace the category that WebRTC has set for Live.
      if (isFocused) await restorePlaybackMode()
      if (elapsedMs < MIN_DURATION_MS)
        onError(new Error(`Interrupted at elapsedMs=${elapsedMs}`))
      else onRecorded(await encodeClip(uri, elapsedMs / 1000))
    } catch (error) {
      onError(error)
    }
    setStatus("idle")
  }

  async function stopRecording(): Promise<void> {
    if (status === "recording" && elapsedMs >= MIN_DURATION_MS)
      await finishRecording()
  }

  const readMeter = useEffectEvent(() => {
    if (status !== "recording") return
    const { isRecording, durationMillis, metering } = recorder.getStatus()
    // An interruption, such as a phone call, ends the clip and may reset the duration.
    if (!isRecording || !isFocused) return void finishRecording()
    setElapsedMs(durationMillis)
    onLevel(metering ?? -Infinity)
    if (durationMillis >= MAX_CLIP_DURATION_SEC * 1000) void finishRecording()
  })

  useEffect(() => {
    if (status !== "recording") return
    const timer = setInterval(() => readMeter(), METER_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [status])

  // A layout effect, so that it runs before expo-audio releases the recorder.
  useLayoutEffect(() => {
    isMountedRef.current = true
    return () => {
      isMountedRef.current = false
      if (!recorder.isRecording) return
      recorder.stop().catch(() => undefined)
      void restorePlaybackMode()
    }
  }, [recorder])

  return { status, elapsedMs, startRecording, stopRecording }
}
