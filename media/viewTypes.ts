export interface VideoSize {
  width: number
  height: number
}

/** The view fills its parent. */
export interface VideoViewProps {
  stream: MediaStream
  fit: "contain" | "cover"
  /** Mirrors the picture and draws it above other video, as a self-view needs. */
  isSelfView?: boolean
  onSizeChange?(size: VideoSize): void
}

export interface AudioOutputProps {
  stream: MediaStream
  isMuted: boolean
  /** Called when a browser refuses to play sound without a tap. */
  onPlaybackBlocked?(): void
}

export interface NightEnhanceLayerProps {
  /** The stream of the VideoView below. */
  stream: MediaStream
  onFailure(): void
}

export interface PlaybackOptions {
  signal: AbortSignal
  onStart?(): void
}

export interface QrScannerProps {
  onScan(text: string): void
  onError(): void
}
