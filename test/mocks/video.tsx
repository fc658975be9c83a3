import mitt from "mitt"
import { useEffect, useState } from "react"
import { View } from "react-native"

const LOAD_DURATION_MS = 10

/** The mounted players, and whether their sources load. */
export const videoState = { players: [], isLoadFailing: false }

/** Follows expo-video's VideoPlayer. Its position advances with the clock while it plays. */
class VideoPlayer {
  source = null
  muted = false
  playing = false
  private events = mitt()
  private positionSec = 0
  private positionSetAtMs = 0

  get currentTime() {
    const elapsedMs = this.playing ? Date.now() - this.positionSetAtMs : 0
    return this.positionSec + elapsedMs / 1000
  }

  set currentTime(positionSec) {
    this.positionSec = positionSec
    this.positionSetAtMs = Date.now()
  }

  addListener(name, listener) {
    this.events.on(name, listener)
    return { remove: () => this.events.off(name, listener) }
  }

  emit(name, payload) {
    this.events.emit(name, payload)
  }

  async replaceAsync(source) {
    this.source = source
    this.currentTime = 0
    setTimeout(() => {
      if (videoState.isLoadFailing) this.fail()
      else this.emit("sourceLoad", { videoSource: source })
    }, LOAD_DURATION_MS)
  }

  fail() {
    this.emit("statusChange", { status: "error", error: { message: "Failed" } })
  }

  play() {
    this.setPlaying(true)
  }

  pause() {
    this.setPlaying(false)
  }

  private setPlaying(playing) {
    const { currentTime } = this
    this.playing = playing
    this.currentTime = currentTime
  }
}

export function useVideoPlayer() {
  const [player] = useState(() => new VideoPlayer())
  useEffect(() => {
    videoState.players.push(player)
    return () => {
      videoState.players = videoState.players.filter((each) => each !== player)
    }
  }, [player])
  return player
}

export const VideoView = () => <View />
