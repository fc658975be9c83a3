import { stationStorage } from "@/stores/storage"
import { FakeTalkbackServer } from "@/test/fakes/FakeTalkbackServer"
import { resetState } from "@/test/resetState"
import { advanceTime, connectViewer, startHost } from "@/test/station"
import { TalkbackLedger } from "../TalkbackLedger"
import { UPLINK_TIMEOUT_MS, UplinkReceiver } from "../UplinkReceiver"

const STEP_MS = 100

let server
let signalling
let receiver
let viewer

async function startStation(remainingSec) {
  const station = startHost()
  signalling = station.signalling
  const ledger = new TalkbackLedger(signalling, stationStorage)
  ledger.start()
  receiver = new UplinkReceiver(station.host, ledger, station.createId)
  server = new FakeTalkbackServer(remainingSec)
  server.connect(signalling)
  viewer = await connectViewer(signalling)
}

const isAudible = (connection = viewer) =>
  connection.remoteStreams.audio.tracks[0].enabled
const getTalkStatus = (connection = viewer) =>
  connection.channel.getSentMessages("talk_status").at(-1)

function sendUplink(pressId, connection = viewer, isFaceCamActive = false) {
  connection.channel.receiveMessage({
    type: "uplink",
    pressId,
    isFaceCamActive,
  })
}

/** Sends keepalives for `durationMs` whatever the Station replies, and returns the audible time. */
async function holdTalk(pressId, durationMs, connection = viewer) {
  let audibleMs = 0
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    sendUplink(pressId, connection)
    if (isAudible(connection)) audibleMs += STEP_MS
    await advanceTime(STEP_MS)
  }
  return audibleMs
}

beforeEach(resetState)

describe("with the full allowance", () => {
  beforeEach(() => startStation(300))

  test("plays a Viewer only between press and release", () => {
    const states = [isAudible()]
    for (const pressId of ["press-1", null]) {
      sendUplink(pressId)
      states.push(isAudible())
    }
    expect(states).toEqual([false, true, false])
  })

  test("mutes after 300 s, although the Viewer keeps sending", async () => {
    expect(await holdTalk("press-1", 302_000)).toBe(300_000)
    expect(getTalkStatus()).toMatchObject({
      status: "exhausted",
      remainingSec: 0,
    })
  })

  test("rounds each press up to whole seconds", async () => {
    await holdTalk("press-1", 200)
    await holdTalk("press-2", 1200)
    sendUplink(null)
    await advanceTime(5000)
    expect(server.remainingSec).toBe(297)
  })

  test("mutes a killed Viewer and charges at most 2 s more", async () => {
    await holdTalk("press-1", 3000)
    await advanceTime(UPLINK_TIMEOUT_MS)
    expect(isAudible()).toBe(false)
    await advanceTime(10_000)
    expect(server.remainingSec).toBe(295)
  })

  test("charges a reused press id again", async () => {
    for (const pressId of ["press-1", "press-2", "press-1"]) {
      await holdTalk(pressId, 500)
    }
    expect(server.remainingSec).toBe(297)
  })

  test("answers busy to a second talker and keeps the first", async () => {
    const secondViewer = await connectViewer(signalling, "viewer-2")
    sendUplink("press-1")
    expect(await holdTalk("press-2", 1000, secondViewer)).toBe(0)
    expect([isAudible(), getTalkStatus(secondViewer).status]).toEqual([
      true,
      "busy",
    ])
  })

  test("plays a second talker's new press after the first releases", async () => {
    const secondViewer = await connectViewer(signalling, "viewer-2")
    sendUplink("press-1")
    sendUplink(null)
    sendUplink("press-2", secondViewer)
    expect([isAudible(), isAudible(secondViewer)]).toEqual([false, true])
  })

  test("never plays a Viewer without a Session", async () => {
    const standbyViewer = await connectViewer(signalling, "viewer-3")
    expect(await holdTalk("press-1", 1000, standbyViewer)).toBe(0)
  })

  test("mutes a talker whose access is revoked", async () => {
    sendUplink("press-1")
    signalling.receiveMessage({ type: "access", viewers: [] })
    await advanceTime(STEP_MS)
    expect(isAudible()).toBe(false)
  })

  test("mutes on stop", () => {
    sendUplink("press-1")
    receiver.stop()
    expect(isAudible()).toBe(false)
  })

  test("shows Face Cam without sound or charge", async () => {
    sendUplink(null, viewer, true)
    await advanceTime(1000)
    expect(receiver.store.getState().faceCamStream).toBe(
      viewer.remoteStreams.video,
    )
    expect([isAudible(), server.remainingSec]).toEqual([false, 300])
  })

  test("hides Face Cam when its keepalive stops", async () => {
    sendUplink(null, viewer, true)
    await advanceTime(UPLINK_TIMEOUT_MS)
    expect(receiver.store.getState().faceCamStream).toBeNull()
  })
})

test("never plays a new press once the allowance is used", async () => {
  await startStation(0)
  expect(await holdTalk("press-1", 1000)).toBe(0)
})

test("mutes when another Station has taken the last second", async () => {
  await startStation(1)
  server.remainingSec = 0
  expect(await holdTalk("press-1", 1000)).toBe(STEP_MS)
})

test("plays an unlimited plan beyond 300 s", async () => {
  await startStation(null)
  expect(await holdTalk("press-1", 302_000)).toBe(302_000)
})
