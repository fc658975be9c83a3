const CHUNK_LENGTH = 2000

/** Runs on the audio thread. Resamples its input by linear interpolation, and posts it in chunks. */
class PcmProcessor extends AudioWorkletProcessor {
  chunk = new Float32Array(CHUNK_LENGTH)
  length = 0
  previousSample = 0
  /** The position of the next output sample, in input samples after `previousSample`. */
  position = 0

  constructor({ processorOptions }) {
    super()
    this.step = sampleRate / processorOptions.outputSampleRate
  }

  process([[samples = []]]) {
    for (const sample of samples) {
      for (; this.position < 1; this.position += this.step) {
        const slope = sample - this.previousSample
        this.appendSample(this.previousSample + slope * this.position)
      }
      this.position -= 1
      this.previousSample = sample
    }
    return true
  }

  appendSample(sample) {
    this.chunk[this.length++] = sample
    if (this.length < CHUNK_LENGTH) return
    this.port.postMessage(this.chunk)
    this.length = 0
  }
}

registerProcessor("pcm", PcmProcessor)
