import { useEffect, useRef, type ReactElement } from "react"
import type { VideoViewProps } from "./viewTypes"

/** Always muted, so that no autoplay policy can block it. AudioOutput plays the sound. */
export function VideoView({
  stream,
  fit,
  isSelfView,
  onSizeChange,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null)

  useEffect(() => {
    const video = videoRef.current
    if (!video) return
    video.srcObject = stream
    return () => {
      video.srcObject = null
    }
  }, [stream])

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      aria-hidden
      // A paused element would show a still frame while the decoder reports live video.
      onPause={({ currentTarget }) =>
        void currentTarget.play().catch(() => undefined)
      }
      onResize={({ currentTarget: { videoWidth, videoHeight } }) =>
        onSizeChange?.({ width: videoWidth, height: videoHeight })
      }
      style={{
        position: "absolute",
        width: "100%",
        height: "100%",
        objectFit: fit,
        transform: isSelfView ? "scaleX(-1)" : undefined,
        pointerEvents: "none",
      }}
    />
  )
}
