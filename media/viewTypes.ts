export interface VideoSize {
  width: number
  height: number
}

/** The view fills its parent. */
export interface VideoViewProps {
  stream: MediaStream
  fit: "contain" | "cover"
  onSizeChange?(size: VideoSize): void
}

export interface AudioOutputProps {
  stream: MediaStream
  isMuted: boolean
  /** Called when a browser refuses to play sound without a tap. */
  onPlaybackBlocked(): void
}

export interface QrScannerProps {
  onScan(text: string): void
  onError(): void
}
