import type { Emitter } from "mitt"
import type { ReactElement } from "react"

export type FilePlayerEvents = { end: undefined; error: undefined }

/** Plays one video file at a time. */
export interface FilePlayer {
  events: Emitter<FilePlayerEvents>
  /** Resolves when the file is open and paused at its start. */
  load(uri: string): Promise<void>
  /** Resolves when the frame at `positionMs` is ready. */
  seek(positionMs: number): Promise<void>
  /** Rejects if the platform refuses to start, as under a browser's autoplay policy. */
  play(): Promise<void>
  pause(): void
  setMuted(isMuted: boolean): void
  getPositionMs(): number
}

export interface MountedFilePlayer {
  /** The same object in every render. It is released when the component unmounts. */
  player: FilePlayer
  /** Shows the whole picture and fills its parent. */
  view: ReactElement
}
