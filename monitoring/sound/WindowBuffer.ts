import { SAMPLE_RATE_HZ } from "@/media/monitoringTypes"

export const WINDOW_LENGTH = SAMPLE_RATE_HZ
export const HOP_SEC = 0.5
export const HOP_LENGTH = SAMPLE_RATE_HZ * HOP_SEC

/** Cuts a stream of samples into 1 s windows that overlap by half. */
export class WindowBuffer {
  private readonly samples = new Float32Array(WINDOW_LENGTH)
  private length = 0

  /** Returns the windows that `chunk` completes. */
  addSamples(chunk: Float32Array): Float32Array[] {
    const windows: Float32Array[] = []
    let offset = 0
    while (offset < chunk.length) {
      const part = chunk.subarray(offset, offset + WINDOW_LENGTH - this.length)
      this.samples.set(part, this.length)
      this.length += part.length
      offset += part.length
      if (this.length === WINDOW_LENGTH) {
        windows.push(this.samples.slice())
        this.samples.copyWithin(0, HOP_LENGTH)
        this.length -= HOP_LENGTH
      }
    }
    return windows
  }
}
