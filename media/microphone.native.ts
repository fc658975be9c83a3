import {
  addCaptureListener,
  startAudioCapture,
  stopAudioCapture,
} from "@/modules/media-capture"
import { Platform } from "react-native"
import { openAudioLoopback } from "./audioLoopback"

/** Also the time that a new capture has for its first samples. */
const SAMPLE_TIMEOUT_MS = 3000
/** Lets a change of audio route finish, and limits the rate of a recurring error. */
const RESTART_DELAY_MS = 500

type SampleListener = (samples: Int16Array) => void

const subscribers = new Set<{ onSamples: SampleListener }>()
/** Undo the steps of the current capture, which may have started only in part. */
const cleanups: (() => unknown)[] = []
let operationQueue = Promise.resolve()
let restartTimer: ReturnType<typeof setTimeout> | undefined

/**
 * Passes the microphone's 16 kHz mono samples to `onSamples` until the returned function
 * is called. Subscribers share one native capture, which restarts after an error or a timeout.
 */
export function subscribeToMicrophone(onSamples: SampleListener): () => void {
  const subscriber = { onSamples }
  subscribers.add(subscriber)
  if (subscribers.size === 1) enqueueRestart()
  return () => {
    if (subscribers.delete(subscriber) && subscribers.size === 0)
      enqueueRestart()
  }
}

/** Closes the current capture, and opens another if there is a subscriber. */
function enqueueRestart(): void {
  operationQueue = operationQueue.then(async () => {
    await closeCapture()
    if (subscribers.size === 0) return
    try {
      await openCapture()
    } catch (error) {
      console.warn("Audio capture failed to start", error)
    }
    scheduleRestart(SAMPLE_TIMEOUT_MS)
  })
}

function scheduleRestart(delayMs: number): void {
  clearTimeout(restartTimer)
  restartTimer = setTimeout(enqueueRestart, delayMs)
}

async function openCapture(): Promise<void> {
  cleanups.push(
    addCaptureListener("onAudioSamples", ({ data }) => deliverSamples(data)),
    addCaptureListener("onCaptureError", ({ message }) => {
      console.warn(`Audio capture was interrupted: ${message}`)
      scheduleRestart(RESTART_DELAY_MS)
    }),
    stopAudioCapture,
  )
  await startAudioCapture()
  if (Platform.OS === "android") cleanups.push(await openAudioLoopback())
}

async function closeCapture(): Promise<void> {
  clearTimeout(restartTimer)
  await Promise.allSettled(cleanups.splice(0).map(async (cleanup) => cleanup()))
}

function deliverSamples(data: Uint8Array): void {
  const samples = new Int16Array(
    data.buffer,
    data.byteOffset,
    data.byteLength / Int16Array.BYTES_PER_ELEMENT,
  )
  // An iOS tap that has lost the microphone can deliver zeros, with no error, until it restarts.
  if (Platform.OS !== "ios" || samples.some((sample) => sample !== 0))
    scheduleRestart(SAMPLE_TIMEOUT_MS)
  for (const { onSamples } of subscribers) onSamples(samples)
}
