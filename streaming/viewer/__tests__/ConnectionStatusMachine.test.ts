import * as fc from "fast-check"
import { ConnectionStatusMachine } from "../ConnectionStatusMachine"
import { FrameCounter } from "../FrameCounter"

let nowMs
let machine

beforeEach(() => {
  nowMs = 1_000_000
  machine = new ConnectionStatusMachine(() => nowMs)
})

function getStatusAfter(durationMs) {
  nowMs += durationMs
  return machine.getStatus()
}

describe("before the first frame", () => {
  test("is connecting", () => {
    expect(getStatusAfter(29_999)).toBe("connecting")
  })

  test("is offline after 30 s", () => {
    expect(getStatusAfter(30_000)).toBe("offline")
  })

  test("is offline at once if the Station is offline", () => {
    machine.setStationOffline(true)
    expect(machine.getStatus()).toBe("offline")
  })
})

describe("after a frame", () => {
  beforeEach(() => machine.recordFrame())

  test.each([
    [1499, "connected"],
    [1500, "reconnecting"],
    [29_999, "reconnecting"],
    [30_000, "offline"],
  ])("%i ms later is %s", (durationMs, status) => {
    expect(getStatusAfter(durationMs)).toBe(status)
  })

  test("stays connected although the server reports the Station offline", () => {
    machine.setStationOffline(true)
    expect(machine.getStatus()).toBe("connected")
  })

  test("is reconnecting at once after an interruption", () => {
    machine.recordInterruption()
    expect(machine.getStatus()).toBe("reconnecting")
  })

  test("returns from offline with the next frame", () => {
    getStatusAfter(60_000)
    machine.recordFrame()
    expect(machine.getStatus()).toBe("connected")
  })

  test("restarts the offline timeout on resume", () => {
    nowMs += 600_000
    machine.recordResume()
    expect(getStatusAfter(29_000)).toBe("reconnecting")
  })

  test("is reconnecting when the clock is set back", () => {
    expect(getStatusAfter(-5000)).toBe("reconnecting")
  })

  test("stays reconnecting when a clock that was set back reaches the frame's time again", () => {
    getStatusAfter(-5000)
    expect(getStatusAfter(5000)).toBe("reconnecting")
  })

  test("stays ended when another frame arrives", () => {
    machine.endSession()
    machine.recordFrame()
    expect(machine.getStatus()).toBe("ended")
  })
})

describe("with a FrameCounter", () => {
  const MAX_FRAME_AGE_MS = 3000
  const duration = fc.oneof(
    fc.constantFrom(25, 250, 1000, 5000),
    fc.integer({ min: 1, max: 2000 }),
    fc.integer({ min: 1, max: 3_600_000 }),
  )
  const input = fc.record({
    type: fc.constantFrom(
      "decode",
      "elapse",
      "clock_forward",
      "clock_back",
      "interruption",
      "resume",
      "station_offline",
      "station_online",
    ),
    durationMs: duration,
  })

  /** Returns the real age of the last decoded frame at each step whose status is "connected". */
  function getConnectedFrameAges(inputs) {
    let realMs = 0
    let clockOffsetMs = 1_000_000_000
    let frameCount = 0
    let decodedAtMs = -Infinity
    const getNowMs = () => realMs + clockOffsetMs
    const machine = new ConnectionStatusMachine(getNowMs)
    const counter = new FrameCounter()
    const agesMs = []

    for (const { type, durationMs } of inputs) {
      if (type === "decode") {
        frameCount += 1
        decodedAtMs = realMs
      }
      // A long step without a sample is a suspension.
      if (type === "elapse" || type === "decode") realMs += durationMs
      if (type === "clock_forward") clockOffsetMs += durationMs
      if (type === "clock_back") clockOffsetMs -= durationMs
      if (type === "interruption") machine.recordInterruption()
      if (type === "resume") machine.recordResume()
      if (type === "station_offline") machine.setStationOffline(true)
      if (type === "station_online") machine.setStationOffline(false)

      if (counter.recordSample(frameCount, getNowMs(), getNowMs())) {
        machine.recordFrame()
      }
      if (machine.getStatus() === "connected") agesMs.push(realMs - decodedAtMs)
    }
    return agesMs
  }

  test("no sequence of inputs yields connected without a frame in the last 3 s", () => {
    let connectedCount = 0
    fc.assert(
      fc.property(fc.array(input, { maxLength: 40, size: "max" }), (inputs) => {
        const agesMs = getConnectedFrameAges(inputs)
        connectedCount += agesMs.length
        return agesMs.every((ageMs) => ageMs < MAX_FRAME_AGE_MS)
      }),
      { seed: 20260314, numRuns: 5000 },
    )
    expect(connectedCount).toBeGreaterThan(1000)
  })
})
