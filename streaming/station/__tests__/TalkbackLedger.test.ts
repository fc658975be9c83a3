import { stationStorage } from "@/stores/storage"
import { FakeSignalling } from "@/test/fakes/FakeSignalling"
import { FakeTalkbackServer } from "@/test/fakes/FakeTalkbackServer"
import { createAllowance } from "@/test/fixtures"
import { resetState } from "@/test/resetState"
import { TalkbackLedger } from "../TalkbackLedger"

const ROUND_TRIP_MS = 50
const RESET_DELAY_MS = createAllowance().resetsInSec * 1000

let server
let ledger
let signalling

function startLedger() {
  signalling = new FakeSignalling()
  ledger = new TalkbackLedger(signalling, stationStorage)
  ledger.start()
}

function connectServer(remainingSec) {
  server = new FakeTalkbackServer(remainingSec)
  server.connect(signalling)
}

/** Returns how many of `durationSec` seconds the ledger allowed. */
function chargePress(usageId, durationSec) {
  ledger.beginPress(usageId)
  let chargedSec = 0
  while (chargedSec < durationSec && ledger.chargeSecond()) {
    chargedSec += 1
    jest.advanceTimersByTime(1000)
  }
  return chargedSec
}

function reopenSocket() {
  signalling.open()
  jest.advanceTimersByTime(ROUND_TRIP_MS)
}

beforeEach(() => {
  resetState()
  startLedger()
})

test("allows nothing before the server has sent the allowance", () => {
  expect(chargePress("usage-1", 1)).toBe(0)
})

test("reports the cumulative seconds and the age of a press", () => {
  connectServer(300)
  chargePress("usage-1", 2)
  expect(signalling.sentMessages).toMatchObject([
    { usageId: "usage-1", usedSec: 1, ageSec: 0 },
    { usageId: "usage-1", usedSec: 2, ageSec: 1 },
  ])
})

test("does not count an acknowledged second twice", () => {
  connectServer(300)
  chargePress("usage-1", 5)
  expect(ledger.getRemainingSec()).toBe(295)
})

test("does not repeat an acknowledged report", () => {
  connectServer(300)
  chargePress("usage-1", 2)
  signalling.sentMessages = []
  reopenSocket()
  expect(signalling.sentMessages).toEqual([])
})

test("neither limits nor reports an unlimited plan", () => {
  connectServer(null)
  expect(chargePress("usage-1", 400)).toBe(400)
  expect(signalling.sentMessages).toEqual([])
})

describe("during an outage", () => {
  beforeEach(() => {
    connectServer(10)
    signalling.isOpen = false
  })

  test("counts against the last allowance", () => {
    expect([chargePress("usage-1", 6), chargePress("usage-2", 6)]).toEqual([
      6, 4,
    ])
  })

  test("reports the queue on the next socket", () => {
    chargePress("usage-1", 2)
    chargePress("usage-2", 3)
    reopenSocket()
    expect([server.remainingSec, ledger.getRemainingSec()]).toEqual([5, 5])
  })

  test("reports the queue after a restart", () => {
    chargePress("usage-1", 4)
    startLedger()
    server.connect(signalling)
    expect(ledger.getRemainingSec()).toBe(6)
    reopenSocket()
    expect(server.remainingSec).toBe(6)
  })

  test("refills at the weekly reset", () => {
    chargePress("usage-1", 10)
    jest.advanceTimersByTime(RESET_DELAY_MS)
    chargePress("usage-2", 3)
    expect(ledger.getRemainingSec()).toBe(297)
  })

  test("limits a press held across the reset to the week in which it began", () => {
    jest.advanceTimersByTime(RESET_DELAY_MS - 2000)
    expect(chargePress("usage-1", 400)).toBe(10)
  })
})

test("refuses the later of two Stations that report the last second", () => {
  connectServer(1)
  const firstLedger = ledger
  startLedger()
  server.connect(signalling)
  for (const [index, stationLedger] of [firstLedger, ledger].entries()) {
    stationLedger.beginPress(`usage-${index}`)
    stationLedger.chargeSecond()
  }
  jest.advanceTimersByTime(ROUND_TRIP_MS)
  expect([firstLedger.isPressRefused, ledger.isPressRefused]).toEqual([
    false,
    true,
  ])
})
