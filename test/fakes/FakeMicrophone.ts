import { createSamples } from "../signals"

const CHUNK_MS = 500

/** The sound dependencies of a RoomMonitor. It delivers samples on fake timers. */
export class FakeMicrophone {
  isDelivering = true
  levelDb = -60
  scores = [0, 0, 0]
  openCaptureCount = 0

  loadSoundModel = jest.fn(async () => ({
    score: async () => Float32Array.from(this.scores),
  }))

  startPcmCapture = jest.fn(async (_track, onSamples) => {
    this.openCaptureCount += 1
    const timer = setInterval(() => {
      if (this.isDelivering)
        onSamples(createSamples(CHUNK_MS / 1000, this.levelDb))
    }, CHUNK_MS)
    return () => {
      this.openCaptureCount -= 1
      clearInterval(timer)
    }
  })

  startBarking() {
    this.levelDb = -20
    this.scores = [0.9, 0, 0]
  }
}
