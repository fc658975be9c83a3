import { advanceTime, connectViewer, startHost } from "@/test/station"
import { sendSoundLevels, SOUND_LEVEL_INTERVAL_MS } from "../soundLevels"

let host
let signalling
let tile

const getSentKinds = () => tile.getSentTracks().map(({ kind }) => kind)

async function requestMedia(isVideoOnly) {
  tile.channel.receiveMessage({
    type: "watch",
    sessionId: "session-1",
    isDataSaverActive: isVideoOnly,
    isVideoOnly,
  })
  await advanceTime()
}

beforeEach(async () => {
  jest.useFakeTimers()
  ;({ host, signalling } = startHost())
  sendSoundLevels(host)
  tile = await connectViewer(signalling)
  await requestMedia(true)
})

afterEach(() => host.stop())

test("sends no audio while the request is for video only", async () => {
  expect(getSentKinds()).toEqual(["video"])
  await requestMedia(false)
  expect(getSentKinds()).toEqual(["video", "audio"])
})

test("sends sound levels to another Viewer, and not to the tile", async () => {
  const player = await connectViewer(signalling, "viewer-2")
  player.getTransceiver("audio").sender.audioLevel = 0.5
  await advanceTime(SOUND_LEVEL_INTERVAL_MS)
  expect(player.channel.getSentMessages("sound_level")).toHaveLength(1)
  expect(tile.channel.getSentMessages("sound_level")).toEqual([])
})
