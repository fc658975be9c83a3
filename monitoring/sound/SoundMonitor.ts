import type { SoundModel, StartPcmCapture } from "@/media/monitoringTypes"
import { createStore } from "zustand/vanilla"
import type { Detection } from "../events/EventDebouncer"
import { SoundDetector } from "./SoundDetector"
import { WindowBuffer } from "./WindowBuffer"

export const WINDOW_TIMEOUT_MS = 5000
export const RETRY_DELAY_MS = 5000

export type SoundStatus = "stopped" | "starting" | "listening" | "unavailable"

export interface SoundMonitorOptions {
  startPcmCapture: StartPcmCapture
  loadSoundModel(): Promise<SoundModel>
  isPlaybackActive(): boolean
  /** Called for each window that was analysed, with the sounds in it. */
  onWindow(detections: Detection[]): void
}

/** Feeds the microphone to a SoundDetector, and restarts the capture when it fails. */
export class SoundMonitor {
  readonly statusStore = createStore<SoundStatus>(() => "stopped")
  private track: MediaStreamTrack | null = null
  private modelPromise: Promise<SoundModel> | null = null
  private attempt = new AbortController()
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly options: SoundMonitorOptions) {}

  /** Lets a schedule start the listening during an outage. A failure is retried by `setTrack`. */
  preloadModel(): void {
    this.loadModel().catch(() => undefined)
  }

  /** Null stops listening. */
  setTrack(track: MediaStreamTrack | null): void {
    if (track === this.track) return
    this.track = track
    this.abortAttempt()
    this.statusStore.setState(track ? "starting" : "stopped", true)
    if (track) this.startAttempt(track)
  }

  private abortAttempt(): void {
    this.attempt.abort()
    clearTimeout(this.timer)
  }

  private startAttempt(track: MediaStreamTrack): void {
    this.attempt = new AbortController()
    const { signal } = this.attempt
    const handleFailure = (error: unknown): void => {
      if (signal.aborted) return
      console.warn("Sound monitoring failed and will restart", error)
      this.abortAttempt()
      this.statusStore.setState("unavailable", true)
      this.timer = setTimeout(() => this.startAttempt(track), RETRY_DELAY_MS)
    }
    this.analyzeTrack(track, signal, handleFailure).catch(handleFailure)
  }

  private async analyzeTrack(
    track: MediaStreamTrack,
    signal: AbortSignal,
    onFailure: (error: unknown) => void,
  ): Promise<void> {
    const detector = new SoundDetector(await this.loadModel())
    if (signal.aborted) return

    const restartTimeout = (): void => {
      clearTimeout(this.timer)
      this.timer = setTimeout(
        () => onFailure(new Error(`No window within ${WINDOW_TIMEOUT_MS} ms`)),
        WINDOW_TIMEOUT_MS,
      )
    }
    const analyzeWindow = async (
      window: Float32Array,
      isPlaybackActive: boolean,
    ): Promise<void> => {
      if (signal.aborted) return
      const detections = await detector.detectSounds(window, isPlaybackActive)
      if (signal.aborted) return
      restartTimeout()
      this.statusStore.setState("listening", true)
      this.options.onWindow(detections)
    }

    restartTimeout()
    const buffer = new WindowBuffer()
    let analysis = Promise.resolve()
    const stopCapture = await this.options.startPcmCapture(track, (samples) => {
      for (const window of buffer.addSamples(samples)) {
        // Read at capture time, because a slow device's analysis can lag.
        const isPlaybackActive = this.options.isPlaybackActive()
        analysis = analysis
          .then(() => analyzeWindow(window, isPlaybackActive))
          .catch(onFailure)
      }
    })
    if (signal.aborted) stopCapture()
    else signal.addEventListener("abort", () => stopCapture())
  }

  private loadModel(): Promise<SoundModel> {
    this.modelPromise ??= this.options.loadSoundModel().catch((error) => {
      this.modelPromise = null
      throw error
    })
    return this.modelPromise
  }
}
