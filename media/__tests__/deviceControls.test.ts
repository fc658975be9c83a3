import { device } from "@/test/fakes/device"
import { audioPlayer } from "@/test/mocks/audio"
import { renderHook } from "@testing-library/react-native"
import { createAudioPlayer } from "expo-audio"
import { notificationAsync } from "expo-haptics"
import { useKeepAwake } from "expo-keep-awake"
import { lockAsync, OrientationLock } from "expo-screen-orientation"
import { readBatteryStatus } from "../battery"
import { playConnectionCue, prepareConnectionCue } from "../connectionCue"
import { setFullScreen } from "../fullScreen"
import { useWakeLock } from "../useWakeLock"

test.each([
  [0.637, "UNPLUGGED", { batteryPct: 64, charging: false }],
  [0, "CHARGING", { batteryPct: 0, charging: true }],
  [1, "FULL", { batteryPct: 100, charging: true }],
  [0.8, "NOT_CHARGING", { batteryPct: 80, charging: true }],
  [-1, "UNKNOWN", { batteryPct: null, charging: false }],
])(
  "reads the battery level %d in the state %s",
  async (batteryLevel, batteryState, expected) => {
    Object.assign(device, { batteryLevel, batteryState })
    expect(await readBatteryStatus()).toEqual(expected)
  },
)

test.each([
  [true, OrientationLock.LANDSCAPE],
  [false, OrientationLock.DEFAULT],
])(
  "setFullScreen(%s) sets the orientation lock",
  async (isFullScreen, lock) => {
    await setFullScreen(isFullScreen)
    expect(lockAsync).toHaveBeenLastCalledWith(lock)
  },
)

test("useWakeLock keeps the screen awake", () => {
  renderHook(() => useWakeLock())
  expect(useKeepAwake).toHaveBeenCalled()
})

describe("the connection cue", () => {
  beforeEach(prepareConnectionCue)

  test("is a haptic and a sound", async () => {
    await playConnectionCue()
    expect(notificationAsync).toHaveBeenCalledWith("warning")
    expect(audioPlayer.play).toHaveBeenCalled()
  })

  test("uses one player, which keeps WebRTC's audio session active", () => {
    prepareConnectionCue()
    expect(createAudioPlayer.mock.calls).toMatchObject([
      [expect.anything(), { keepAudioSessionActive: true }],
    ])
  })
})
