import { useVideoPlayer, VideoView, type VideoPlayer } from "expo-video"
import mitt from "mitt"
import { useState } from "react"
import { StyleSheet } from "react-native"
import type {
  FilePlayer,
  FilePlayerEvents,
  MountedFilePlayer,
} from "./filePlayerTypes"

/** expo-video reports no finished seek. Without a pause, a scrub would cancel every one. */
const SEEK_DURATION_MS = 80

class ExpoPlayer implements FilePlayer {
  readonly events = mitt<FilePlayerEvents>()

  constructor(private readonly player: VideoPlayer) {
    player.addListener("playToEnd", () => this.events.emit("end"))
    player.addListener("statusChange", ({ status }) => {
      if (status === "error") this.events.emit("error")
    })
  }

  async load(uri: string): Promise<void> {
    const { player } = this
    const subscriptions: { remove(): void }[] = []
    const loaded = new Promise<void>((resolve, reject) => {
      subscriptions.push(
        player.addListener("sourceLoad", () => resolve()),
        player.addListener("statusChange", ({ status, error }) => {
          if (status === "error") reject(error)
        }),
      )
    })
    try {
      player.pause()
      await Promise.all([loaded, player.replaceAsync(uri)])
    } finally {
      subscriptions.forEach((subscription) => subscription.remove())
    }
  }

  async seek(positionMs: number): Promise<void> {
    this.player.currentTime = positionMs / 1000
    await new Promise((resolve) => setTimeout(resolve, SEEK_DURATION_MS))
  }

  async play(): Promise<void> {
    this.player.play()
  }

  pause(): void {
    this.player.pause()
  }

  setMuted(isMuted: boolean): void {
    this.player.muted = isMuted
  }

  getPositionMs(): number {
    return this.player.currentTime * 1000
  }
}

export function useFilePlayer(): MountedFilePlayer {
  const videoPlayer = useVideoPlayer(null)
  const [player] = useState(() => new ExpoPlayer(videoPlayer))
  const view = (
    <VideoView
      aria-hidden
      player={videoPlayer}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit="contain"
      // Android can neither stack, fade nor round the default SurfaceView.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  )
  return { player, view }
}
