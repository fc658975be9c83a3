import { stationStorage } from "@/stores/storage"
import { FakeSignalling } from "@/test/fakes/FakeSignalling"
import {
  ACK_TIMEOUT_MS,
  MAX_REPORT_COUNT,
  MAX_REPORTS_PER_SECOND,
  ReportQueue,
} from "../ReportQueue"

let queue
let signalling

function createEventReport(overrides = {}) {
  const fields = { eventType: "bark", confidence: 0.9, durationSec: 1 }
  return {
    type: "event",
    id: "event-1",
    startedAtMs: Date.now(),
    ...fields,
    ...overrides,
  }
}

const createIntervalReport = () => ({
  type: "monitoring_interval",
  id: "interval-1",
  startedAtMs: Date.now(),
  durationSec: 30,
  ongoing: true,
})

function restartQueue() {
  queue?.stop()
  signalling = new FakeSignalling()
  signalling.isOpen = false
  queue = new ReportQueue(signalling, stationStorage)
  queue.start()
}

function acknowledgeReport({ id, durationSec, ongoing = false }) {
  signalling.receiveMessage({ type: "report_ack", id, durationSec, ongoing })
}

beforeEach(() => {
  jest.useFakeTimers()
  stationStorage.clear()
  restartQueue()
})

test("sends a report from an outage with its real age", () => {
  queue.putReport(createEventReport())
  jest.advanceTimersByTime(120_000)
  signalling.open()
  expect(signalling.sentMessages).toMatchObject([
    { id: "event-1", ageSec: 120 },
  ])
})

test("keeps a report across a restart", () => {
  queue.putReport(createEventReport())
  restartQueue()
  signalling.open()
  expect(signalling.sentMessages).toMatchObject([{ id: "event-1" }])
})

test("ends an interval that an earlier run left open", () => {
  queue.putReport(createIntervalReport())
  restartQueue()
  signalling.open()
  expect(signalling.sentMessages).toMatchObject([{ ongoing: false }])
})

test("forgets an acknowledged report", () => {
  queue.putReport(createEventReport())
  acknowledgeReport(createEventReport())
  restartQueue()
  signalling.open()
  expect(signalling.sentMessages).toEqual([])
})

test("keeps a report whose earlier version was acknowledged", () => {
  queue.putReport(createEventReport({ durationSec: 2 }))
  acknowledgeReport(createEventReport())
  signalling.open()
  expect(signalling.sentMessages).toMatchObject([{ durationSec: 2 }])
})

test.each([
  [true, [{ ongoing: false }]],
  [false, []],
])(
  "after an acknowledgement with ongoing: %s, an ended interval sends %j",
  (ongoing, expected) => {
    queue.putReport(createIntervalReport())
    queue.putReport({ ...createIntervalReport(), ongoing: false })
    acknowledgeReport({ ...createIntervalReport(), ongoing })
    signalling.open()
    expect(signalling.sentMessages).toMatchObject(expected)
  },
)

test("repeats a report that is not acknowledged in time", () => {
  signalling.open()
  queue.putReport(createEventReport())
  jest.advanceTimersByTime(ACK_TIMEOUT_MS)
  expect(signalling.sentMessages).toHaveLength(2)
})

test("sends an age of 0 after the clock was set back", () => {
  queue.putReport(createEventReport())
  jest.setSystemTime(Date.now() - 3_600_000)
  signalling.open()
  expect(signalling.sentMessages).toMatchObject([{ ageSec: 0 }])
})

test("sends an interval after the Events that occurred in it", () => {
  queue.putReport(createIntervalReport())
  queue.putReport(createEventReport())
  queue.putReport({ ...createIntervalReport(), durationSec: 60 })
  signalling.open()
  expect(signalling.sentMessages).toMatchObject([
    { id: "event-1" },
    { id: "interval-1" },
  ])
})

test("paces a backlog below the socket's rate limit", () => {
  for (let index = 0; index < 100; index++) {
    queue.putReport(createEventReport({ id: `event-${index}` }))
  }
  signalling.open()
  jest.advanceTimersByTime(1000)
  expect(signalling.sentMessages).toHaveLength(2 * MAX_REPORTS_PER_SECOND)
})

test("drops the oldest Event, and no interval, when it is full", () => {
  const events = Array.from({ length: MAX_REPORT_COUNT - 1 }, (_, index) =>
    createEventReport({ id: `event-${index}` }),
  )
  stationStorage.setItem(
    "reportQueue",
    JSON.stringify([createIntervalReport(), ...events]),
  )
  restartQueue()
  queue.putReport(createEventReport({ id: "newest" }))
  signalling.open()
  expect(signalling.sentMessages.slice(0, 2)).toMatchObject([
    { id: "interval-1" },
    { id: "event-1" },
  ])
})
