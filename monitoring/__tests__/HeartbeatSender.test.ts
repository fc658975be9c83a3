import { FakeSignalling } from "@/test/fakes/FakeSignalling"
import { HeartbeatSender } from "../HeartbeatSender"

const HEALTH = { batteryPct: 80, charging: true, cameraAvailable: true }

let sender
let signalling

beforeEach(() => {
  jest.useFakeTimers()
  signalling = new FakeSignalling()
  sender = new HeartbeatSender(signalling)
  sender.start()
})

test("sends nothing before the health is known", () => {
  signalling.open()
  jest.advanceTimersByTime(60_000)
  expect(signalling.sentMessages).toEqual([])
})

test("sends at once on a change, and only on a change", () => {
  sender.setHealth(HEALTH)
  sender.setHealth({ ...HEALTH })
  sender.setHealth({ ...HEALTH, batteryPct: null })
  expect(signalling.sentMessages).toEqual([
    { type: "heartbeat", ...HEALTH },
    { type: "heartbeat", ...HEALTH, batteryPct: null },
  ])
})

test("repeats every 30 s", () => {
  sender.setHealth(HEALTH)
  jest.advanceTimersByTime(90_000)
  expect(signalling.sentMessages).toHaveLength(4)
})

test("repeats on a new socket", () => {
  sender.setHealth(HEALTH)
  signalling.open()
  expect(signalling.sentMessages).toHaveLength(2)
})

test("sends nothing after stop", () => {
  sender.setHealth(HEALTH)
  sender.stop()
  signalling.open()
  jest.advanceTimersByTime(60_000)
  expect(signalling.sentMessages).toHaveLength(1)
})
