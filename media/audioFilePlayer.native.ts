import { fileStore } from "@/services/fileStore"
import { createAudioPlayer } from "expo-audio"
import type { PlaybackOptions } from "./viewTypes"

/**
 * Plays a stored file to its end, or until `signal` aborts or the system pauses it.
 * Rejects if it cannot be played.
 */
export async function playAudioFile(
  path: string,
  { signal, onStart }: PlaybackOptions,
): Promise<void> {
  const { uri } = await fileStore.openUri(path)
  if (signal.aborted) return
  // Deactivating the audio session after the clip would silence WebRTC's audio.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true })
  try {
    await new Promise<void>((resolve, reject) => {
      let hasStarted = false
      signal.addEventListener("abort", () => resolve())
      player.addListener(
        "playbackStatusUpdate",
        ({ playing, isBuffering, didJustFinish, error }) => {
          if (error) return reject(new Error(error))
          // A call, a removed headset or a deactivated audio session pauses the player, possibly forever.
          const isInterrupted = hasStarted && !playing && !isBuffering
          if (didJustFinish || isInterrupted) return resolve()
          if (playing && !hasStarted && !signal.aborted) onStart?.()
          hasStarted ||= playing
        },
      )
      player.play()
    })
  } finally {
    player.pause()
    player.remove()
    player.release()
  }
}
