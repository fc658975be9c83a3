import { pairingActions } from "@/stores/pairing"
import { stationStorage } from "@/stores/storage"
import { getToken } from "@/stores/tokens"
import {
  advanceTime,
  getButton,
  getHeading,
  launchApp,
  microphone,
  pressButton,
  pressControl,
  relaunchApp,
  runAndSettle,
  server,
  testOnAndroid,
} from "@/test/app"
import { device } from "@/test/fakes/device"
import { FakePeerConnection } from "@/test/fakes/FakePeerConnection"
import { STATION_TOKEN } from "@/test/fakes/routes"
import {
  createAllowance,
  createAuthorizedViewer,
  createOffer,
  createStation,
} from "@/test/fixtures"
import { emitPlaybackStatus } from "@/test/mocks/audio"
import { screen, userEvent } from "@testing-library/react-native"
import { useKeepAwake } from "expo-keep-awake"
import { BackHandler, DeviceEventEmitter, Linking } from "react-native"
import { mediaDevices } from "react-native-webrtc"

jest.mock("@/media/frameCapture", () => ({
  captureJpeg: async () => Uint8Array.of(1, 2, 3),
}))

const REPLACED_CLOSE_CODE = 4409
const station = createStation()

const getCameraStream = () =>
  mediaDevices.getUserMedia.mock.results.at(-1).value

async function launchStationMode() {
  server.stations = [station]
  pairingActions.storePairing(STATION_TOKEN, station)
  pairingActions.setStationModeActive(true)
  await launchApp()
}

async function holdExitButton(duration) {
  await userEvent.longPress(getButton("Hold to exit"), { duration })
  await runAndSettle()
}

async function connectViewer() {
  await runAndSettle(() => {
    server.sendMessage({ type: "access", viewers: [createAuthorizedViewer()] })
    server.sendMessage(createOffer())
  })
  const connection = FakePeerConnection.getLatest()
  await runAndSettle(() => connection.connect())
  return connection
}

describe("while running", () => {
  beforeEach(launchStationMode)

  test("shows the name, badge, battery and watchers", () => {
    expect(getHeading("Kitchen")).toBeOnTheScreen()
    expect(screen.getByText("Connected")).toBeOnTheScreen()
    expect(
      screen.getByRole("img", { name: "Battery 64%, charging" }),
    ).toBeOnTheScreen()
    expect(screen.getByText("Nobody is watching")).toBeOnTheScreen()
  })

  test("keeps the screen awake", () => {
    expect(useKeepAwake).toHaveBeenCalled()
  })

  test("reports its health to the server", () => {
    expect(server.socket.getSentMessages("heartbeat")).toMatchObject([
      { batteryPct: 64, charging: true, cameraAvailable: true },
    ])
  })

  test("names who is watching", async () => {
    await connectViewer()
    expect(screen.getByText("1 person watching")).toBeOnTheScreen()
    expect(screen.getByText("iPhone 17")).toBeOnTheScreen()
  })

  test("reports a bark to the server", async () => {
    microphone.startBarking()
    await advanceTime(1000)
    expect(server.socket.getSentMessages("event")).toMatchObject([
      { eventType: "bark" },
    ])
  })

  test("reports no bark from the time in which another tab had taken over", async () => {
    await runAndSettle(() => server.socket.closeFromServer(REPLACED_CLOSE_CODE))
    microphone.startBarking()
    await advanceTime(2000)
    await pressButton("Use here")
    expect(server.socket.getSentMessages("event")).toEqual([])
  })

  test("says when it cannot listen", async () => {
    jest.spyOn(console, "warn").mockImplementation()
    microphone.isDelivering = false
    await advanceTime(5000)
    expect(screen.getByText(/can’t listen for sounds/)).toBeOnTheScreen()
  })

  test("asks to be plugged in", async () => {
    device.batteryState = "UNPLUGGED"
    await advanceTime(5000)
    expect(screen.getByText(/^Plug this device in/)).toBeOnTheScreen()
  })

  test("stores the Monitoring switch", async () => {
    await pressControl("switch", "Monitoring on")
    expect(
      screen.getByRole("switch", { name: "Monitoring off" }),
    ).not.toBeChecked()
    expect(server.socket.getSentMessages("monitoring_change")).toMatchObject([
      { monitoring: false },
    ])
  })

  test("switches camera when the owner changes it", async () => {
    await runAndSettle(() =>
      server.publishStation({ ...station, cameraFacing: "front" }),
    )
    const [constraints] = mediaDevices.getUserMedia.mock.lastCall
    expect(constraints.video.facingMode).toBe("user")
  })

  test("reads Reconnecting while the server is unreachable", async () => {
    server.isReachable = false
    await runAndSettle(() => server.socket.closeFromServer())
    await advanceTime(2000)
    expect(screen.getByText("Reconnecting")).toBeOnTheScreen()
  })

  test("ignores a short press on the exit button", async () => {
    await holdExitButton(1000)
    expect(getButton("Hold to exit")).toBeOnTheScreen()
  })

  test("stops the Station and its camera on a long press", async () => {
    await holdExitButton(1600)
    expect(getButton("Send me a code")).toBeOnTheScreen()
    expect(server.socket.getSentMessages("station_stop")).toHaveLength(1)
    expect((await getCameraStream()).release).toHaveBeenCalled()
  })

  testOnAndroid("ignores the back button", async () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp")
    await runAndSettle(() => DeviceEventEmitter.emit("hardwareBackPress"))
    expect(exitApp).not.toHaveBeenCalled()
    expect(getButton("Hold to exit")).toBeOnTheScreen()
  })

  // Android unmounts the React tree whenever it destroys the activity.
  test("returns to Station mode after a restart", async () => {
    await relaunchApp()
    expect(getButton("Hold to exit")).toBeOnTheScreen()
  })

  test("does not return to Station mode after an exit and a restart", async () => {
    await holdExitButton(1600)
    await relaunchApp()
    expect(getButton("Send me a code")).toBeOnTheScreen()
  })

  test("stops streaming and erases the pairing when it is revoked", async () => {
    const connection = await connectViewer()
    await runAndSettle(() => server.socket.closeFromServer(4401))
    expect(connection.isClosed).toBe(true)
    expect(getToken("station")).toBeNull()
    expect(getButton("Send me a code")).toBeOnTheScreen()
  })

  test("keeps no queued report after it is revoked", async () => {
    microphone.startBarking()
    await advanceTime(2000)
    await runAndSettle(() => server.socket.closeFromServer(4401))
    expect(stationStorage.getItem("reportQueue")).toBeNull()
  })
})

describe("with a Viewer", () => {
  const FACE_CAM = { name: "Face Cam" }
  let connection

  const receiveMessage = (message) =>
    runAndSettle(() => connection.channel.receiveMessage(message))

  beforeEach(async () => {
    await launchStationMode()
    server.sendMessage({
      type: "talkback_allowance",
      allowance: createAllowance(),
      receipt: null,
    })
    connection = await connectViewer()
  })

  test("plays and announces the voice until the release", async () => {
    const [track] = connection.remoteStreams.audio.tracks
    await receiveMessage({
      type: "uplink",
      pressId: "press-1",
      isFaceCamActive: false,
    })
    expect(screen.getByText("Playing your voice")).toBeOnTheScreen()
    expect(track.enabled).toBe(true)
    await receiveMessage({
      type: "uplink",
      pressId: null,
      isFaceCamActive: false,
    })
    expect(screen.queryByText("Playing your voice")).toBeNull()
    expect(track.enabled).toBe(false)
  })

  test("shows Face Cam until its keepalive stops", async () => {
    await receiveMessage({
      type: "uplink",
      pressId: null,
      isFaceCamActive: true,
    })
    expect(screen.getByRole("img", FACE_CAM)).toBeOnTheScreen()
    await advanceTime(1500)
    expect(screen.queryByRole("img", FACE_CAM)).toBeNull()
  })

  describe("that sent a comfort clip", () => {
    beforeEach(async () => {
      const requestId = "request-1"
      await receiveMessage({
        type: "clip_play",
        requestId,
        clipId: "clip-1",
        format: "wav",
        byteLength: 3,
      })
      await receiveMessage({ type: "clip_chunk", requestId, base64: "AQID" })
      await runAndSettle(() => emitPlaybackStatus({ playing: true }))
    })

    test("announces the playback", () => {
      expect(screen.getByText("Playing a comfort clip")).toBeOnTheScreen()
    })

    test("erases the cached clip with the pairing", async () => {
      expect(device.files.size).toBe(1)
      await runAndSettle(() => server.socket.closeFromServer(4401))
      expect(device.files.size).toBe(0)
    })
  })
})

test("starts the camera without the server", async () => {
  server.isReachable = false
  await launchStationMode()
  expect(getHeading("Kitchen")).toBeOnTheScreen()
  expect(mediaDevices.getUserMedia).toHaveBeenCalledTimes(1)
})

test("reads Camera unavailable when the camera fails", async () => {
  mediaDevices.getUserMedia.mockRejectedValueOnce(new Error("In use"))
  await launchStationMode()
  expect(screen.getByText("Camera unavailable")).toBeOnTheScreen()
})

test("warns when the microphone is denied", async () => {
  device.hasMicrophonePermission = false
  await launchStationMode()
  expect(screen.getByText(/^This Station has no sound/)).toBeOnTheScreen()
})

describe("with the camera denied", () => {
  beforeEach(async () => {
    device.hasCameraPermission = false
    await launchStationMode()
  })

  test("links to the system settings", async () => {
    expect(getHeading("Sunpatch needs the camera")).toBeOnTheScreen()
    await pressButton("Open Settings")
    expect(Linking.openSettings).toHaveBeenCalled()
  })

  test("starts without a tap once it is allowed", async () => {
    device.hasCameraPermission = true
    await advanceTime(2000)
    expect(screen.getByText("Connected")).toBeOnTheScreen()
  })

  test("exits without a long press", async () => {
    await pressButton("Exit Station mode")
    expect(getButton("Send me a code")).toBeOnTheScreen()
  })
})
