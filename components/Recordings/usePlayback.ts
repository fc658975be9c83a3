import { useFilePlayer } from "@/media/useFilePlayer"
import type { GetSegmentUrl } from "@/streaming/playback/PlayerSlot"
import { SegmentPlayback } from "@/streaming/playback/SegmentPlayback"
import { useIsForeground } from "@/utils/useIsForeground"
import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState, type ReactElement } from "react"
import { useStore } from "zustand"

export interface MountedPlayback {
  playback: SegmentPlayback
  /** In the order of `visiblePlayerIndex`. */
  views: ReactElement[]
}

/** Keeps the first `getSegmentUrl`, so key the component by what it plays. Pauses when out of sight. */
export function usePlayback(getSegmentUrl: GetSegmentUrl): MountedPlayback {
  const first = useFilePlayer()
  const second = useFilePlayer()
  const [playback] = useState(
    () => new SegmentPlayback([first.player, second.player], getSegmentUrl),
  )
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  // Playback can also start out of sight, when a timeline or a segment arrives.
  const isPlaying = useStore(playback.store, (state) => state.isPlaying)

  useEffect(() => {
    playback.start()
    return () => playback.stop()
  }, [playback])

  useEffect(() => {
    if (isPlaying && !(isFocused && isForeground)) playback.pause()
  }, [playback, isPlaying, isFocused, isForeground])

  return { playback, views: [first.view, second.view] }
}

/** Returns the playhead rounded down to a second, so that its user renders once a second. */
export function usePlayheadSecondMs(playback: SegmentPlayback): number {
  return useStore(playback.store, ({ timeMs }) => timeMs - (timeMs % 1000))
}
