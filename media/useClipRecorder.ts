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

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
}
const METER_INTERVAL_MS = 100
/** A recorder that is stopped sooner has no audio to write. */
const MIN_DURATION_MS = 500

interface ClipRecorderCallbacks {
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

/** Records one clip at a time, and stops by itself at MAX_CLIP_DURATION_SEC. Not for use during a Session. */
export function useClipRecorder({
  onLevel,
  onRecorded,
  onError,
}: ClipRecorderCallbacks): ClipRecorder {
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
      await setAudioModeAsync({
        allowsRecording: true,
        playsInSilentMode: true,
      })
      await recorder.prepareToRecordAsync()
      recorder.record()
      if (isMountedRef.current) setStatus("recording")
      else await recorder.stop()
    } catch (error) {
      setStatus("idle")
      onError(error)
    }
  }

  async function stopRecording(): Promise<void> {
    if (status !== "recording" || elapsedMs < MIN_DURATION_MS) return
    setStatus("busy")
    try {
      await recorder.stop()
      await setAudioModeAsync({
        allowsRecording: false,
        playsInSilentMode: true,
      })
      onRecorded(await encodeClip(recorder.uri ?? "", elapsedMs / 1000))
    } catch (error) {
      onError(error)
    }
    setStatus("idle")
  }

  const readMeter = useEffectEvent(() => {
    const { durationMillis, metering } = recorder.getStatus()
    // An interruption, such as a phone call, resets the duration.
    setElapsedMs(Math.max(elapsedMs, durationMillis))
    onLevel(metering ?? -Infinity)
    if (durationMillis >= MAX_CLIP_DURATION_SEC * 1000) void stopRecording()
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
      if (recorder.isRecording) recorder.stop().catch(() => undefined)
    }
  }, [recorder])

  return { status, elapsedMs, startRecording, stopRecording }
}
