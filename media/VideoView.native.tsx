import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { RTCView, type MediaStream as NativeStream } from "react-native-webrtc"
import type { VideoViewProps } from "./viewTypes"

export function VideoView({
  stream,
  fit,
  isSelfView = false,
  onSizeChange,
}: VideoViewProps): ReactElement {
  return (
    <RTCView
      streamURL={(stream as unknown as NativeStream).toURL()}
      objectFit={fit}
      mirror={isSelfView}
      zOrder={isSelfView ? 1 : 0}
      onDimensionsChange={({ nativeEvent: { width, height } }) =>
        onSizeChange?.({ width, height })
      }
      style={StyleSheet.absoluteFill}
    />
  )
}
