import { useEffect } from "react"
import type { AudioOutputProps } from "./viewTypes"

function setStreamEnabled(stream: MediaStream, isEnabled: boolean): void {
  for (const track of stream.getAudioTracks()) track.enabled = isEnabled
}

/** WebRTC plays every enabled remote audio track by itself, so there is nothing to render. */
export function AudioOutput({ stream, isMuted }: AudioOutputProps): null {
  useEffect(() => setStreamEnabled(stream, !isMuted), [stream, isMuted])
  return null
}
