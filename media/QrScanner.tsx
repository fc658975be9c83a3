import { useEffect, useEffectEvent, useRef, type ReactElement } from "react"
import type { QrScannerProps } from "./viewTypes"

const SCAN_INTERVAL_MS = 200

export function QrScanner({ onScan, onError }: QrScannerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null)
  const handleScan = useEffectEvent(onScan)
  const handleError = useEffectEvent(onError)

  useEffect(() => {
    let isStopped = false

    async function scanUntilStopped(video: HTMLVideoElement): Promise<void> {
      const { decodeQrCode } = await import("./qrDecoder")
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: "environment" },
      })
      try {
        video.srcObject = stream
        if (!isStopped) await video.play()
        while (!isStopped) {
          const text = await decodeQrCode(video)
          if (text !== null && !isStopped) handleScan(text)
          await new Promise((resolve) => setTimeout(resolve, SCAN_INTERVAL_MS))
        }
      } finally {
        for (const track of stream.getTracks()) track.stop()
      }
    }

    if (videoRef.current) {
      scanUntilStopped(videoRef.current).catch(() => {
        if (!isStopped) handleError()
      })
    }
    return () => {
      isStopped = true
    }
  }, [])

  return (
    <video
      ref={videoRef}
      muted
      playsInline
      aria-hidden
      style={{
        position: "absolute",
        width: "100%",
        height: "100%",
        objectFit: "cover",
      }}
    />
  )
}
