import { stationStorage } from "@/stores/storage"
import { createFakeDependencies } from "@/test/fakes/FakeSignalling"
import { createSchedule, createStation } from "@/test/fixtures"
import { RESEND_INTERVAL_MS, ScheduleRunner } from "../ScheduleRunner"

/** As the server has it at noon: monitoring is off until 22:00. */
const SERVER_STATION = createStation({
  premium: true,
  monitoring: false,
  schedules: [createSchedule()],
})

let dependencies
let signalling
let runner
let station
/** Every value of `monitoring` that was stored. */
let storedValues

const getChanges = () => signalling.getSentMessages("monitoring_change")

function startRunner() {
  runner = new ScheduleRunner({
    ...dependencies,
    storage: stationStorage,
    getStation: () => station,
    storeStation(updated) {
      station = updated
      storedValues.push(updated.monitoring)
    },
  })
  runner.start()
}

/** Sets the clock without running the timers in between, as sleep does, then runs one check. */
function setClock(time) {
  jest.setSystemTime(Date.parse(`2026-03-${time}Z`) - 1000)
  jest.advanceTimersByTime(1000)
}

function receiveStatus(overrides = {}) {
  const station = { ...SERVER_STATION, ...overrides }
  signalling.receiveMessage({ type: "station_status", station })
}

function acknowledgeChange(overrides = {}) {
  const { id, monitoring } = { ...getChanges().at(-1), ...overrides }
  signalling.receiveMessage({ type: "monitoring_ack", id, monitoring })
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2026-03-14T12:00Z") })
  stationStorage.clear()
  dependencies = createFakeDependencies()
  signalling = dependencies.signalling
  station = SERVER_STATION
  storedValues = []
  startRunner()
  acknowledgeChange()
  signalling.sentMessages = []
})

afterEach(() => runner.stop())

test("turns monitoring on at 22:00 and off at 06:00 without the server", () => {
  signalling.isOpen = false
  const values = ["14T21:59:59", "14T22:00", "15T05:59:59", "15T06:00"].map(
    (time) => {
      setClock(time)
      return station.monitoring
    },
  )
  expect(values).toEqual([false, true, true, false])
})

test("reports only the latest change, with its age, when the socket opens", () => {
  signalling.isOpen = false
  setClock("14T22:00")
  setClock("15T06:10")
  signalling.open()
  expect(getChanges()).toMatchObject([{ monitoring: false, ageSec: 600 }])
})

test("repeats a report until it is acknowledged", () => {
  setClock("14T22:00")
  jest.advanceTimersByTime(RESEND_INTERVAL_MS)
  acknowledgeChange()
  jest.advanceTimersByTime(RESEND_INTERVAL_MS)
  expect(getChanges()).toHaveLength(2)
})

test("a stale status does not undo a boundary, even briefly", () => {
  setClock("14T22:00")
  receiveStatus({ name: "Hallway" })
  expect(station.name).toBe("Hallway")
  expect(storedValues).not.toContain(false)
})

test("adopts a Viewer's toggle that the server ranks after the boundary", () => {
  setClock("14T23:00")
  acknowledgeChange({ monitoring: false })
  expect(station.monitoring).toBe(false)
})

test("ignores the acknowledgement of a superseded change", () => {
  setClock("14T22:00")
  const [boundaryChange] = getChanges()
  runner.setMonitoring(false)
  acknowledgeChange(boundaryChange)
  expect(station.monitoring).toBe(false)
})

test.each([
  ["a Viewer", () => receiveStatus({ monitoring: true })],
  ["the Station", () => runner.setMonitoring(true)],
])("a toggle on %s holds until the next change", (_, toggleOn) => {
  toggleOn()
  setClock("14T21:59")
  expect(station.monitoring).toBe(true)
  setClock("15T06:00")
  expect(station.monitoring).toBe(false)
})

describe("after a restart", () => {
  function restartAt(time) {
    runner.stop()
    setClock(time)
    startRunner()
  }

  test("applies the latest missed boundary", () => {
    restartAt("20T23:00")
    expect(station.monitoring).toBe(true)
    expect(getChanges()).toMatchObject([{ monitoring: true, ageSec: 3600 }])
  })

  test("keeps and reports a toggle that the server has not heard of", () => {
    signalling.isOpen = false
    runner.setMonitoring(true)
    restartAt("14T13:00")
    signalling.open()
    receiveStatus()
    expect(station.monitoring).toBe(true)
    expect(getChanges()).toMatchObject([{ monitoring: true, ageSec: 3600 }])
  })

  test("runs although its stored state is corrupt", () => {
    runner.stop()
    stationStorage.setItem("scheduleRunner", "{")
    restartAt("14T23:00")
    expect(station.monitoring).toBe(true)
  })
})

describe("when the clock is set back", () => {
  test("over a boundary, follows the schedule at the new time", () => {
    setClock("14T23:00")
    setClock("14T15:00")
    expect(station.monitoring).toBe(false)
    setClock("14T22:00")
    expect(station.monitoring).toBe(true)
  })

  test("within a period, keeps a toggle and reports no negative age", () => {
    runner.setMonitoring(true)
    setClock("14T11:00")
    signalling.open()
    expect(station.monitoring).toBe(true)
    expect(getChanges().at(-1).ageSec).toBe(0)
  })
})

describe("a status", () => {
  const daySchedule = createSchedule({ start: "09:00", end: "17:00" })

  test("with a new window around now turns monitoring on, dated at its start", () => {
    receiveStatus({ schedules: [daySchedule] })
    expect(station.monitoring).toBe(true)
    expect(getChanges()).toMatchObject([{ monitoring: true, ageSec: 10_800 }])
  })

  test("with a new time zone moves the windows", () => {
    receiveStatus({ timeZone: "Pacific/Auckland" })
    expect(station.monitoring).toBe(true)
  })

  test("without Premium restores monitoring and stops the schedules", () => {
    receiveStatus({ premium: false })
    setClock("15T06:00")
    expect(station.monitoring).toBe(true)
  })

  test("that changes no schedule causes no report", () => {
    receiveStatus({ batteryPct: 50 })
    expect(getChanges()).toEqual([])
  })
})

test("stores nothing after the pairing has been erased", () => {
  station = null
  stationStorage.clear()
  receiveStatus()
  setClock("14T22:00")
  expect([station, stationStorage.getItem("scheduleRunner")]).toEqual([
    null,
    null,
  ])
})
