import { LINKING } from "@/app/navigation/routes"
import { EVENT_TYPES } from "@/components/Events/eventTypes"
import { MINUTE_MS } from "@/utils/durations"
import { THEMES } from "@/utils/theme"
import { getStateFromPath } from "@react-navigation/native"
import { STATUS_TTL_MS } from "../buildSummary"
import {
  createEntry,
  createReading,
  createSummary,
  LAST_EVENT,
  LOCAL_NOW_MS,
  PROMPT_STATES,
} from "./support"

const MIDNIGHT_MS = new Date(LOCAL_NOW_MS).setHours(24, 0, 0, 0)

async function getItems(stationOverrides) {
  return (await createEntry({ reading: createReading(stationOverrides) }))
    .station
}

function getLinkedRoute(url) {
  const path = url.replace(LINKING.prefixes[0], "")
  return getStateFromPath(path, LINKING.config).routes[0].state.routes.at(-1)
}

test("shows the name, status, battery, last Event and update time", async () => {
  expect(await createEntry()).toMatchObject({
    title: "Kitchen",
    caption: "Updated 09:30",
    station: {
      status: { label: "Online" },
      battery: { label: "82%" },
      lastEvent: { label: "Barking · 09:10" },
    },
  })
})

test("gives screen readers the battery's full description", async () => {
  const entry = await createEntry({
    reading: createReading({ charging: true }),
  })
  expect(entry.accessibilityLabel).toBe(
    "Kitchen\nOnline\nBattery 82%, charging\nBarking · 09:10\nUpdated 09:30",
  )
})

test.each([
  [{ status: "online" }, "Online", "success"],
  [{ status: "reconnecting" }, "Reconnecting", "warning"],
  [{ status: "camera_unavailable" }, "Camera unavailable", "warning"],
  [{ status: "offline" }, "Offline", "error"],
  [{ locked: true }, "Locked", "onSurface"],
])("shows the status of %j as Home does", async (overrides, label, role) => {
  expect((await getItems(overrides)).status).toMatchObject({
    label,
    lightColors: { content: THEMES.light[role] },
    darkColors: { content: THEMES.dark[role] },
  })
})

test("warns about a low battery", async () => {
  const { battery } = await getItems({ batteryPct: 15 })
  expect(battery.lightColors.content).toBe(THEMES.light.error)
})

test("says that the battery is unknown", async () => {
  const { battery } = await getItems({ batteryPct: null })
  expect(battery.label).toBe("Battery unknown")
})

test("says that there is no Event", async () => {
  const { lastEvent } = await getItems({ lastEvent: null })
  expect(lastEvent.label).toBe("No events yet")
})

test.each([
  ...Object.keys(EVENT_TYPES).map((type) => ({
    lastEvent: { ...LAST_EVENT, type },
  })),
  ...[null, 10, 30, 60].map((batteryPct) => ({ batteryPct })),
  ...["reconnecting", "camera_unavailable", "offline"].map((status) => ({
    status,
  })),
  { charging: true, locked: true, lastEvent: null },
])("has an SF Symbol for every icon of %j", async (overrides) => {
  const symbols = Object.values(await getItems(overrides)).map(
    ({ symbol }) => symbol,
  )
  expect(symbols).not.toContain("circle")
})

describe("expiry", () => {
  test("schedules the end of the status from the time of the reading", async () => {
    const updatedAtMs = LOCAL_NOW_MS - 2 * MINUTE_MS
    const { entries } = await createSummary({
      reading: createReading({}, updatedAtMs),
    })
    expect(
      entries.map((entry) => [entry.startsAtMs, entry.station.status.label]),
    ).toEqual([
      [LOCAL_NOW_MS, "Online"],
      [updatedAtMs + STATUS_TTL_MS, "Status unknown"],
      [MIDNIGHT_MS, "Status unknown"],
    ])
  })

  test.each([
    ["an expired reading", LOCAL_NOW_MS - STATUS_TTL_MS],
    ["a reading from the future", LOCAL_NOW_MS + MINUTE_MS],
  ])("never says Online for %s", async (_, updatedAtMs) => {
    const summary = await createSummary({
      reading: createReading({}, updatedAtMs),
    })
    expect(JSON.stringify(summary)).not.toContain("Online")
  })

  test("adds the date to the times at midnight", async () => {
    const entry = (await createSummary()).entries.at(-1)
    expect(entry.caption).toMatch(/^Updated Mar 1\d, 09:30$/)
    expect(entry.station.lastEvent.label).toMatch(/^Barking · Mar 1\d, 09:10$/)
  })

  test("keeps the entries in order when midnight precedes the expiry", async () => {
    const nowMs = MIDNIGHT_MS - MINUTE_MS
    const { entries } = await createSummary({
      nowMs,
      reading: createReading({}, nowMs),
    })
    expect(entries.map(({ startsAtMs }) => startsAtMs)).toEqual([
      nowMs,
      MIDNIGHT_MS,
      nowMs + STATUS_TTL_MS,
    ])
  })
})

test.each(PROMPT_STATES)(
  "the %s state has one entry and no Station data",
  async (_, input, caption) => {
    const summary = await createSummary(input)
    expect(summary.entries).toMatchObject([{ title: "Sunpatch", caption }])
    expect(JSON.stringify(summary)).not.toMatch(/Kitchen|station-1/)
  },
)

test("links a Station to Live", async () => {
  expect(getLinkedRoute((await createEntry()).url)).toMatchObject({
    name: "Live",
    params: { stationId: "station-1" },
  })
})

test("links an account without a Station to pairing", async () => {
  const reading = { station: null, updatedAtMs: LOCAL_NOW_MS }
  expect(getLinkedRoute((await createEntry({ reading })).url).name).toBe("Pair")
})

test("translates and formats for the locale", async () => {
  const reading = createReading({ status: "camera_unavailable" })
  const { station } = await createEntry({ locale: "de", reading })
  expect(station.status.label).toBe(
    require("@/locales/de/common.json").status.cameraUnavailable,
  )
  expect(station.battery.label).toBe("82\u00a0%")
})

test.each([
  ["ar", true],
  ["en", false],
])("isRightToLeft in %s is %s", async (locale, expected) => {
  expect((await createSummary({ locale })).isRightToLeft).toBe(expected)
})

test("contains no value that a property list cannot store", async () => {
  const reading = createReading({ batteryPct: null, lastEvent: null })
  const summary = await createSummary({ reading })
  const json = JSON.stringify(summary, (_, value) => value ?? null)
  expect(json).not.toContain("null")
})
