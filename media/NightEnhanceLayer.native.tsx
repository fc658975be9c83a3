import { EnhancedVideoView } from "@/modules/media-capture/EnhancedVideoView"
import type { ReactElement } from "react"
import { Platform, StyleSheet, View } from "react-native"
import { getTrackReference } from "./trackReference"
import type { NightEnhanceLayerProps } from "./viewTypes"

/**
 * Covers the video with the browser's soft-light curve. Android draws video on a
 * SurfaceView, which nothing can blend with, so a shader draws the track again there.
 */
export function NightEnhanceLayer({
  stream,
  onFailure,
}: NightEnhanceLayerProps): ReactElement | null {
  if (Platform.OS !== "android") return <View style={styles.softLight} />
  const [track] = stream.getVideoTracks()
  if (!track) return null
  return (
    <EnhancedVideoView
      track={getTrackReference(track)}
      style={StyleSheet.absoluteFill}
      onFailure={onFailure}
    />
  )
}

const styles = StyleSheet.create({
  softLight: {
    ...StyleSheet.absoluteFill,
    backgroundColor: "white",
    mixBlendMode: "soft-light",
    pointerEvents: "none",
  },
})
