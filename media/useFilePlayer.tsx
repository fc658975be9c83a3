import mitt from "mitt"
import { useState } from "react"
import type {
  FilePlayer,
  FilePlayerEvents,
  MountedFilePlayer,
} from "./filePlayerTypes"

/** expo-video's web player starts every source that it loads, and reports no finished seek. */
class ElementPlayer implements FilePlayer {
  readonly events = mitt<FilePlayerEvents>()
  private readonly video = document.createElement("video")

  constructor() {
    const { video } = this
    video.playsInline = true
    video.disablePictureInPicture = true
    video.preload = "auto"
    video.style.cssText = "width: 100%; height: 100%; object-fit: contain"
    video.onended = () => this.events.emit("end")
    video.onerror = () => this.events.emit("error")
  }

  /** A ref callback. */
  readonly mount = (container: HTMLElement | null): (() => void) => {
    container?.append(this.video)
    return () => {
      this.video.remove()
      this.video.removeAttribute("src")
      this.video.load()
    }
  }

  load(uri: string): Promise<void> {
    this.video.src = uri
    // Safari on iOS loads no frame before a seek, whatever `preload` says.
    return this.waitForEvent("loadedmetadata")
  }

  seek(positionMs: number): Promise<void> {
    if (this.video.error) return Promise.reject(this.video.error)
    this.video.currentTime = positionMs / 1000
    return this.waitForEvent("seeked")
  }

  play(): Promise<void> {
    return this.video.play().catch((error: DOMException) => {
      // A pause() that came before playback began.
      if (error.name !== "AbortError") throw error
    })
  }

  pause(): void {
    this.video.pause()
  }

  setMuted(isMuted: boolean): void {
    this.video.muted = isMuted
  }

  getPositionMs(): number {
    return this.video.currentTime * 1000
  }

  private waitForEvent(type: keyof HTMLMediaElementEventMap): Promise<void> {
    const listeners = new AbortController()
    const options = { signal: listeners.signal }
    return new Promise<void>((resolve, reject) => {
      this.video.addEventListener(type, () => resolve(), options)
      this.video.addEventListener("error", reject, options)
    }).finally(() => listeners.abort())
  }
}

export function useFilePlayer(): MountedFilePlayer {
  const [player] = useState(() => new ElementPlayer())
  const { mount } = player
  const view = (
    <div aria-hidden ref={mount} style={{ position: "absolute", inset: 0 }} />
  )
  return { player, view }
}
