import { useEffect, useEffectEvent, useRef, type ReactElement } from "react"
import type { AudioOutputProps } from "./viewTypes"

export function AudioOutput({
  stream,
  isMuted,
  onPlaybackBlocked,
}: AudioOutputProps): ReactElement {
  const audioRef = useRef<HTMLAudioElement>(null)
  const handlePlayError = useEffectEvent((error: DOMException) => {
    if (error.name === "NotAllowedError") onPlaybackBlocked?.()
  })

  useEffect(() => {
    const audio = audioRef.current
    if (!audio) return
    audio.srcObject = stream
    return () => {
      audio.srcObject = null
    }
  }, [stream])

  useEffect(() => {
    if (isMuted) return
    audioRef.current?.play().catch((error) => handlePlayError(error))
  }, [stream, isMuted])

  return <audio ref={audioRef} muted={isMuted} />
}
