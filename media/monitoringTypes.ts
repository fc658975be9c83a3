export const SAMPLE_RATE_HZ = 16_000

/**
 * Delivers the microphone as mono samples from -1 to 1 at SAMPLE_RATE_HZ, in chunks of any
 * size, and resolves to the function that stops it. A lost microphone delivers nothing.
 */
export type StartPcmCapture = (
  track: MediaStreamTrack,
  onSamples: (samples: Float32Array) => void,
) => Promise<() => void>

export interface SoundModel {
  /** Resolves to the bark, meow and crash scores of one second of samples. */
  score(window: Float32Array): Promise<Float32Array>
}

/** A grayscale frame: one byte per pixel, row by row. */
export interface LumaFrame {
  width: number
  height: number
  data: Uint8Array
}

export interface LumaReader {
  /** Resolves to the track's current frame. Rejects if there is none. */
  readFrame(): Promise<LumaFrame>
  close(): void
}

/** Frames are scaled down until their longer side is at most `maxDimension`. */
export type OpenLumaReader = (
  track: MediaStreamTrack,
  maxDimension: number,
) => LumaReader
