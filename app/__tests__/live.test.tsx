import {
  advanceTime,
  getButton,
  getHeading,
  pressButton,
  runAndSettle,
  server,
  setWindowSize,
  testOnAndroid,
  testOnIos,
} from "@/test/app"
import { changeAppState } from "@/test/fakes/appState"
import { createErrorMessage, createStation } from "@/test/fixtures"
import { launchWithStandby, openLive, startVideo } from "@/test/live"
import { audioPlayer } from "@/test/mocks/audio"
import { screen } from "@testing-library/react-native"
import { notificationAsync } from "expo-haptics"
import { lockAsync, OrientationLock } from "expo-screen-orientation"
import { RTCView } from "react-native-webrtc"

const LIVE_BADGE = "Connected · Live"

const getSessionIds = () => [
  ...new Set(
    server.socket
      .getSentMessages("session_start")
      .map(({ sessionId }) => sessionId),
  ),
]

describe("the microphone notice", () => {
  beforeEach(async () => {
    await launchWithStandby()
    await pressButton("Watch Kitchen")
  })

  testOnIos("precedes the first Session", () => {
    expect(getHeading("Before you listen in")).toBeOnTheScreen()
    expect(getSessionIds()).toEqual([])
  })

  testOnIos("is shown only once", async () => {
    await pressButton("Continue")
    await pressButton("Close")
    await pressButton("Watch Kitchen")
    expect(screen.getByText("Connecting to Kitchen…")).toBeOnTheScreen()
  })

  testOnAndroid("is not shown", () => {
    expect(screen.getByText("Connecting to Kitchen…")).toBeOnTheScreen()
  })
})

describe("before the first frame", () => {
  test("reads Connecting although the peer connection is open", async () => {
    await openLive()
    await advanceTime(1000)
    expect(screen.getByText("Connecting")).toBeOnTheScreen()
    expect(screen.queryByText(LIVE_BADGE)).toBeNull()
  })

  test("explains the limit of three Viewers", async () => {
    server.replies.session_start = ({ sessionId }) =>
      createErrorMessage("viewer_limit_reached", { sessionId })
    await openLive()
    expect(screen.getByText("Three devices are watching")).toBeOnTheScreen()
    expect(getButton("Try again")).toBeOnTheScreen()
  })

  test("explains a camera that has stopped", async () => {
    await openLive(createStation({ status: "camera_unavailable" }))
    expect(screen.getByText(/its camera has stopped/)).toBeOnTheScreen()
  })
})

describe("while frames are decoded", () => {
  let connection

  const getVideo = () => screen.UNSAFE_getByType(RTCView)

  beforeEach(async () => {
    connection = await openLive()
    await startVideo(connection)
  })

  async function stallVideo(durationMs) {
    connection.isVideoFlowing = false
    await advanceTime(durationMs)
  }

  async function expireSession() {
    const [sessionId] = getSessionIds()
    await runAndSettle(() =>
      server.sendMessage({
        type: "session_ended",
        sessionId,
        reason: "expired",
      }),
    )
  }

  test("shows the video with the Live badge and the battery", () => {
    expect(getVideo().props.streamURL).toBe(
      connection.remoteStreams.video.toURL(),
    )
    expect(screen.getByText(LIVE_BADGE)).toBeOnTheScreen()
    expect(screen.getByRole("img", { name: "Battery 82%" })).toBeOnTheScreen()
  })

  test("counts the Session's duration", async () => {
    await advanceTime(65_000)
    expect(screen.getByText(/^Encrypted · 0?1:0[56]$/)).toBeOnTheScreen()
  })

  test("marks the last frame as not live within 2 s of a stall", async () => {
    await stallVideo(2000)
    expect(screen.getByText("Reconnecting")).toBeOnTheScreen()
    expect(
      screen.getByText(/^Not live – last frame \d+:\d\d/),
    ).toBeOnTheScreen()
    expect(screen.queryByText(LIVE_BADGE)).toBeNull()
  })

  test("gives a haptic and a sound on a stall", async () => {
    await stallVideo(2000)
    expect(notificationAsync).toHaveBeenCalledWith("warning")
    expect(audioPlayer.play).toHaveBeenCalledTimes(1)
  })

  test("reads Offline after 30 s without a frame", async () => {
    await stallVideo(31_000)
    expect(screen.getByText("Offline")).toBeOnTheScreen()
  })

  test("returns to Live without a tap", async () => {
    await stallVideo(5000)
    await startVideo(connection)
    expect(screen.getByText(LIVE_BADGE)).toBeOnTheScreen()
    expect(screen.queryByText(/^Not live/)).toBeNull()
  })

  test("stays Live while the server is unreachable", async () => {
    server.isReachable = false
    await advanceTime(20_000)
    expect(screen.getByText(LIVE_BADGE)).toBeOnTheScreen()
  })

  test("is not Live on a return from the background until a frame is decoded", async () => {
    await runAndSettle(() => changeAppState("background"))
    await stallVideo(500)
    await runAndSettle(() => changeAppState("active"))
    expect(screen.queryByText(LIVE_BADGE)).toBeNull()
    await startVideo(connection)
    expect(screen.getByText(LIVE_BADGE)).toBeOnTheScreen()
  })

  test("reads Ended when the Session expires", async () => {
    await expireSession()
    expect(screen.getByText("Ended")).toBeOnTheScreen()
    expect(screen.getByText(/^Viewing pauses after 4 hours/)).toBeOnTheScreen()
  })

  test("starts a new Session on Continue watching", async () => {
    await expireSession()
    await pressButton("Continue watching")
    await advanceTime(500)
    expect(getSessionIds()).toHaveLength(2)
    expect(screen.getByText(LIVE_BADGE)).toBeOnTheScreen()
  })

  test("mutes and unmutes the Station's audio", async () => {
    const [track] = connection.remoteStreams.audio.getAudioTracks()
    await pressButton("Mute")
    expect(track.enabled).toBe(false)
    await pressButton("Turn on sound")
    expect(track.enabled).toBe(true)
  })

  test("fills the screen in landscape without remounting the video", async () => {
    const video = getVideo()
    await runAndSettle(() => setWindowSize(844, 390))
    expect(screen.queryByRole("heading", { name: "Kitchen" })).toBeNull()
    expect(getVideo() === video).toBe(true)
  })

  test("locks landscape for full screen until Live closes", async () => {
    await pressButton("Full screen")
    await pressButton("Close")
    expect(lockAsync.mock.calls).toEqual([
      [OrientationLock.LANDSCAPE],
      [OrientationLock.DEFAULT],
    ])
  })

  test("ends the Session on close", async () => {
    await pressButton("Close")
    expect(server.socket.getSentMessages("session_state").at(-1).state).toBe(
      "ended",
    )
    expect(connection.isClosed).toBe(true)
  })

  test("closes the connection and explains when the Station is removed", async () => {
    await runAndSettle(() => server.removeStation("station-1"))
    expect(getHeading("Station removed")).toBeOnTheScreen()
    expect(connection.isClosed).toBe(true)
  })

  test("closes the connection when the owner's token is revoked", async () => {
    await runAndSettle(() => server.socket.closeFromServer(4401))
    expect(getButton("Send me a code")).toBeOnTheScreen()
    expect(connection.isClosed).toBe(true)
  })
})
