import { playWarningHaptic } from "@/utils/haptics"
import { createAudioPlayer, type AudioPlayer } from "expo-audio"

let player: AudioPlayer | undefined

/** Loads the sound ahead of time: a browser cannot fetch it once the network is gone. */
export function prepareConnectionCue(): void {
  player ??= createAudioPlayer(require("@/assets/sounds/connection-lost.wav"), {
    downloadFirst: true,
    // Deactivating the session after the cue would silence WebRTC's audio.
    keepAudioSessionActive: true,
  })
}

/** Tells an owner who is not looking at the screen that the picture is no longer live. */
export async function playConnectionCue(): Promise<void> {
  playWarningHaptic()
  await player?.seekTo(0)
  player?.play()
}
