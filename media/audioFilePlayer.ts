import { fileStore } from "@/services/fileStore"
import type { PlaybackOptions } from "./viewTypes"

/** Plays a stored file to its end, or until `signal` aborts. Rejects if it cannot be played. */
export async function playAudioFile(
  path: string,
  { signal, onStart }: PlaybackOptions,
): Promise<void> {
  const { uri, release } = await fileStore.openUri(path)
  const audio = new Audio(uri)
  try {
    await new Promise<void>((resolve, reject) => {
      if (signal.aborted) return resolve()
      signal.addEventListener("abort", () => resolve())
      audio.onended = () => resolve()
      audio.onerror = () => reject(audio.error)
      audio.play().then(() => !signal.aborted && onStart?.(), reject)
    })
  } finally {
    audio.pause()
    release?.()
  }
}
