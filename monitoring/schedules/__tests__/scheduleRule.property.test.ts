import { MINUTE_MS } from "@/utils/durations"
import * as fc from "fast-check"
import { evaluateSchedules } from "../scheduleRule"

const RUN_OPTIONS = { seed: 20260329, numRuns: 200 }
const DAY_MINUTES = 1440
/** Generated times and all offsets below are multiples of it. */
const STEP_MINUTES = 15
const STEP_MS = STEP_MINUTES * MINUTE_MS

/** Offset changes from the tz database, so that the oracle needs no Intl: zone, instant, hours before and after. */
const TRANSITIONS = [
  ["Europe/Berlin", "2026-03-29T01:00Z", 1, 2],
  ["Europe/Berlin", "2026-10-25T01:00Z", 2, 1],
  ["America/New_York", "2026-03-08T07:00Z", -5, -4],
  ["America/New_York", "2026-11-01T06:00Z", -4, -5],
  // At midnight between Saturday and Sunday, where the week wraps.
  ["America/Santiago", "2025-04-06T03:00Z", -3, -4],
  ["America/Santiago", "2025-09-07T04:00Z", -4, -3],
  ["Australia/Lord_Howe", "2026-04-04T15:00Z", 11, 10.5],
  ["Australia/Lord_Howe", "2026-10-03T15:30Z", 10.5, 11],
  // No change.
  ["Asia/Kathmandu", "2026-01-01T00:00Z", 5.75, 5.75],
  ["Pacific/Kiritimati", "2026-01-01T00:00Z", 14, 14],
].map(([timeZone, time, hoursBefore, hoursAfter]) => ({
  timeZone,
  atMs: Date.parse(time),
  hoursBefore,
  hoursAfter,
}))

const formatMinute = (minute) =>
  new Date(minute * MINUTE_MS).toISOString().slice(11, 16)

// Half of the times fall between 23:00 and 03:00, where midnight and the transitions are.
const minuteArbitrary = fc
  .oneof(fc.integer({ min: 0, max: 95 }), fc.integer({ min: 92, max: 108 }))
  .map((step) => (step * STEP_MINUTES) % DAY_MINUTES)

const windowArbitrary = fc
  .record({
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    start: minuteArbitrary.map(formatMinute),
    end: minuteArbitrary.map(formatMinute),
    enabled: fc.constant(true),
  })
  .filter(({ start, end }) => start !== end)

const caseArbitrary = fc
  .record({
    transition: fc.constantFrom(...TRANSITIONS),
    schedules: fc.array(windowArbitrary, { minLength: 1, maxLength: 4 }),
    distanceMinutes: fc.oneof(
      fc.integer({ min: -120, max: 120 }),
      fc.integer({ min: -9 * DAY_MINUTES, max: 9 * DAY_MINUTES }),
    ),
  })
  .map(({ transition, schedules, distanceMinutes }) => ({
    transition,
    station: { premium: true, timeZone: transition.timeZone, schedules },
    nowMs: transition.atMs + distanceMinutes * MINUTE_MS,
  }))

/** The oracle: tests each window against the latest time that the clock has shown. */
function isInsideWindow({ schedules }, transition, epochMs) {
  const { atMs, hoursBefore, hoursAfter } = transition
  const addHours = (baseMs, hours) => baseMs + hours * 60 * MINUTE_MS
  const clock = new Date(
    epochMs < atMs ?
      addHours(epochMs, hoursBefore)
    : Math.max(addHours(epochMs, hoursAfter), addHours(atMs - 1, hoursBefore)),
  )
  const time = clock.toISOString().slice(11, 16)
  const today = clock.getUTCDay()
  const yesterday = (today + 6) % 7
  return schedules.some(({ days, start, end }) =>
    start < end ?
      days.includes(today) && start <= time && time < end
    : (days.includes(today) && start <= time) ||
      (days.includes(yesterday) && time < end),
  )
}

test("monitoring is on exactly inside a window, across midnight and offset changes", () => {
  fc.assert(
    fc.property(caseArbitrary, ({ station, transition, nowMs }) => {
      expect(evaluateSchedules(station, nowMs).monitoring).toBe(
        isInsideWindow(station, transition, nowMs),
      )
    }),
    { ...RUN_OPTIONS, numRuns: 1000 },
  )
})

test("the upcoming boundaries are exactly the instants at which the state changes", () => {
  fc.assert(
    fc.property(caseArbitrary, ({ station, transition, nowMs }) => {
      const endMs = nowMs + 8 * DAY_MINUTES * MINUTE_MS
      const expected = []
      const firstMs = (Math.floor(nowMs / STEP_MS) + 1) * STEP_MS
      for (let atMs = firstMs; atMs < endMs; atMs += STEP_MS) {
        const monitoring = isInsideWindow(station, transition, atMs)
        if (monitoring !== isInsideWindow(station, transition, atMs - 1)) {
          expected.push({ atMs, monitoring })
        }
      }
      const { upcomingBoundaries } = evaluateSchedules(station, nowMs)
      expect(upcomingBoundaries.filter(({ atMs }) => atMs < endMs)).toEqual(
        expected,
      )
    }),
    RUN_OPTIONS,
  )
})

test("an upcoming boundary becomes the latest one at its instant", () => {
  fc.assert(
    fc.property(caseArbitrary, ({ station, nowMs }) => {
      const [boundary] = evaluateSchedules(station, nowMs).upcomingBoundaries
      fc.pre(boundary !== undefined)
      expect(evaluateSchedules(station, boundary.atMs).latestBoundary).toEqual(
        boundary,
      )
    }),
    RUN_OPTIONS,
  )
})

test.each([
  ["adjacent", 0],
  ["overlapping", 1],
])("two %s windows equal their union", (_, overlapIndex) => {
  const minutesArbitrary = fc
    .uniqueArray(minuteArbitrary, { minLength: 4, maxLength: 4 })
    .map((minutes) => minutes.sort((first, second) => first - second))
  fc.assert(
    fc.property(
      caseArbitrary,
      minutesArbitrary,
      fc.nat(3),
      ({ station, nowMs }, minutes, startIndex) => {
        // Rotating the times lets the union, and either window, cross midnight.
        const getTime = (index) =>
          formatMinute(minutes[(startIndex + index) % 4])
        const { days } = station.schedules[0]
        const createWindow = (first, last) => ({
          days: days.map((day) => (startIndex + first > 3 ? day + 1 : day) % 7),
          start: getTime(first),
          end: getTime(last),
          enabled: true,
        })
        const evaluateWindows = (...schedules) =>
          evaluateSchedules({ ...station, schedules }, nowMs)
        expect(
          evaluateWindows(
            createWindow(1, 3),
            createWindow(0, 1 + overlapIndex),
          ),
        ).toEqual(evaluateWindows(createWindow(0, 3)))
      },
    ),
    RUN_OPTIONS,
  )
})
