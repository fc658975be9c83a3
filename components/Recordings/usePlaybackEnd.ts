import type { SegmentPlayback } from "@/streaming/playback/SegmentPlayback"
import { useEffect, useEffectEvent } from "react"

/** Calls `onEnd` when `playback` has played its last segment. */
export function usePlaybackEnd(
  playback: SegmentPlayback,
  onEnd: () => void,
): void {
  const handleEnd = useEffectEvent(onEnd)
  useEffect(() => {
    const listener = (): void => handleEnd()
    playback.events.on("end", listener)
    return () => playback.events.off("end", listener)
  }, [playback])
}
