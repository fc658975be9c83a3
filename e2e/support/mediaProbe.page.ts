// Runs in the page, and records the inputs that it opens and the audio samples that it plays.

export interface InputUse {
  kind: string
  /** How long the track was open, or null while it still is. */
  durationMs: number | null
}

declare global {
  interface Window {
    inputUses: InputUse[]
    audibleDurationSec: number
  }
  interface HTMLMediaElement {
    captureStream(): MediaStream
  }
}

declare class MediaStreamTrackProcessor {
  constructor(options: { track: MediaStreamTrack; maxBufferSize: number })
  readable: ReadableStream<AudioData>
}

/** -46 dBFS, above the codec's comfort noise. */
const AUDIBLE_AMPLITUDE = 0.005
/** Enough 10 ms blocks that a busy main thread drops none. */
const BUFFERED_BLOCK_COUNT = 500

const measuredTracks = new WeakSet<MediaStreamTrack>()

window.inputUses = []
window.audibleDurationSec = 0

const { getUserMedia } = MediaDevices.prototype
MediaDevices.prototype.getUserMedia = async function (constraints) {
  const stream = await getUserMedia.call(this, constraints)
  stream.getTracks().forEach(recordInputUse)
  return stream
}

const { play } = HTMLAudioElement.prototype
HTMLAudioElement.prototype.play = async function () {
  await play.call(this)
  const stream = (this.srcObject as MediaStream | null) ?? this.captureStream()
  for (const track of stream.getAudioTracks()) void measureTrack(this, track)
}

function recordInputUse(track: MediaStreamTrack): void {
  const use: InputUse = { kind: track.kind, durationMs: null }
  const openedAtMs = performance.now()
  window.inputUses.push(use)
  track.stop = () => {
    MediaStreamTrack.prototype.stop.call(track)
    use.durationMs ??= performance.now() - openedAtMs
  }
}

/** Counts the track's audible samples until `element` stops playing it. */
async function measureTrack(
  element: HTMLAudioElement,
  track: MediaStreamTrack,
): Promise<void> {
  if (measuredTracks.has(track)) return
  measuredTracks.add(track)
  element.addEventListener("emptied", () => measuredTracks.delete(track))
  const reader = new MediaStreamTrackProcessor({
    track,
    maxBufferSize: BUFFERED_BLOCK_COUNT,
  }).readable.getReader()
  while (!element.paused) {
    const { value: block } = await reader.read()
    if (!block) break
    if (!element.paused && !element.muted && isAudible(block, element.volume)) {
      window.audibleDurationSec += block.numberOfFrames / block.sampleRate
    }
    block.close()
  }
  await reader.cancel()
}

function isAudible(block: AudioData, volume: number): boolean {
  const samples = new Float32Array(block.numberOfFrames)
  block.copyTo(samples, { planeIndex: 0, format: "f32-planar" })
  return samples.some((sample) => Math.abs(sample) * volume > AUDIBLE_AMPLITUDE)
}
