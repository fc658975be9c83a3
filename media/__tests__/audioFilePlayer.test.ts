import { resetState } from "@/test/resetState"
import {
  audioPlayer,
  createAudioPlayer,
  emitPlaybackStatus,
} from "@/test/mocks/audio"
import { playAudioFile } from "../audioFilePlayer"

let abortController
let onStart
let playback

beforeEach(async () => {
  resetState()
  abortController = new AbortController()
  onStart = jest.fn()
  playback = playAudioFile("clips/clip.m4a", {
    signal: abortController.signal,
    onStart,
  })
  await jest.advanceTimersByTimeAsync(0)
})

test("plays the file and keeps WebRTC's audio session active", () => {
  expect(createAudioPlayer).toHaveBeenCalledWith(
    { uri: "file:///document/clips/clip.m4a" },
    { keepAudioSessionActive: true },
  )
  expect(audioPlayer.play).toHaveBeenCalled()
})

test("reports the start once", () => {
  for (const playing of [false, true, true]) emitPlaybackStatus({ playing })
  expect(onStart).toHaveBeenCalledTimes(1)
})

test("releases the player at the end", async () => {
  emitPlaybackStatus({ didJustFinish: true })
  await playback
  expect(audioPlayer.release).toHaveBeenCalled()
})

test("ends when the system pauses the player", async () => {
  for (const playing of [true, false]) emitPlaybackStatus({ playing })
  await jest.advanceTimersByTimeAsync(0)
  expect(audioPlayer.release).toHaveBeenCalled()
})

test("continues while the player buffers", async () => {
  emitPlaybackStatus({ playing: true })
  emitPlaybackStatus({ playing: false, isBuffering: true })
  await jest.advanceTimersByTimeAsync(0)
  expect(audioPlayer.release).not.toHaveBeenCalled()
})

test("pauses on abort", async () => {
  abortController.abort()
  await playback
  expect(audioPlayer.pause).toHaveBeenCalled()
})

test("rejects and releases the player on an error", async () => {
  emitPlaybackStatus({ error: "Unsupported format" })
  await expect(playback).rejects.toThrow("Unsupported format")
  expect(audioPlayer.release).toHaveBeenCalled()
})
