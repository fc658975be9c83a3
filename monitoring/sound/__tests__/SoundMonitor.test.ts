import { createSamples } from "@/test/signals"
import { SoundMonitor } from "../SoundMonitor"

test("ignores audio captured during playback that is analysed afterwards", async () => {
  jest.useFakeTimers()
  let isPlaybackActive = true
  let emitSamples
  const onWindow = jest.fn()
  const monitor = new SoundMonitor({
    startPcmCapture: async (_, onSamples) => {
      emitSamples = onSamples
      return jest.fn()
    },
    loadSoundModel: async () => ({
      score: async () => Float32Array.of(1, 0, 0),
    }),
    isPlaybackActive: () => isPlaybackActive,
    onWindow,
  })
  monitor.setTrack({})
  await jest.advanceTimersByTimeAsync(0)

  emitSamples(createSamples(1, -20))
  isPlaybackActive = false
  await jest.advanceTimersByTimeAsync(0)

  expect(onWindow.mock.calls).toEqual([[[]]])
})
