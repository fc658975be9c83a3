import { useErrorToast } from "@/components/Ui/Toast"
import { playAudioFile } from "@/media/audioFilePlayer"
import { useIsFocused } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState } from "react"

export interface ClipPlayback {
  playingPath: string | null
  /** Plays the file on this device, in place of any other. Null stops. */
  setPlayingPath(path: string | null): void
}

export function useClipPlayback(): ClipPlayback {
  const [playingPath, setPlayingPath] = useState<string | null>(null)
  const showErrorToast = useEffectEvent(useErrorToast())
  const isFocused = useIsFocused()
  if (!isFocused && playingPath !== null) setPlayingPath(null)

  useEffect(() => {
    if (playingPath === null) return
    const abortController = new AbortController()
    const { signal } = abortController
    playAudioFile(playingPath, { signal })
      .catch((error) => showErrorToast(error))
      .finally(() => !signal.aborted && setPlayingPath(null))
    return () => abortController.abort()
  }, [playingPath])

  return { playingPath, setPlayingPath }
}
