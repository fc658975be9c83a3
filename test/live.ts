import { updatePreferences } from "@/stores/preferences"
import {
  advanceTime,
  launchSignedIn,
  pressButton,
  runAndSettle,
  server,
} from "./app"
import { FakePeerConnection } from "./fakes/FakePeerConnection"
import { createStation } from "./fixtures"

function answerOffers() {
  server.replies.offer = ({ peerId, connectionId }) => ({
    type: "answer",
    peerId,
    connectionId,
    sdp: "answer-sdp",
  })
}

/** Launches Home with a connected standby connection to `station`, and returns the connection. */
export async function launchWithStandby(station = createStation()) {
  answerOffers()
  await launchSignedIn([station])
  const connection = FakePeerConnection.getLatest()
  await runAndSettle(() => connection.connect())
  return connection
}

/** Opens Live for `station` before its first frame, and returns the connection. */
export async function openLive(station = createStation()) {
  updatePreferences({ hasSeenMicrophoneNotice: true })
  const connection = await launchWithStandby(station)
  await pressButton(`Watch ${station.name}`)
  return connection
}

export async function startVideo(connection) {
  connection.isVideoFlowing = true
  await advanceTime(500)
}
