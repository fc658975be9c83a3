import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { RTCView, type MediaStream as NativeStream } from "react-native-webrtc"
import type { VideoViewProps } from "./viewTypes"

export function VideoView({
  stream,
  fit,
  onSizeChange,
}: VideoViewProps): ReactElement {
  return (
    <RTCView
      streamURL={(stream as unknown as NativeStream).toURL()}
      objectFit={fit}
      onDimensionsChange={({ nativeEvent: { width, height } }) =>
        onSizeChange?.({ width, height })
      }
      style={StyleSheet.absoluteFill}
    />
  )
}
