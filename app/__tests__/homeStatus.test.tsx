import {
  advanceTime,
  launchSignedIn,
  pressButton,
  pressControl,
  relaunchApp,
  runAndSettle,
  server,
} from "@/test/app"
import { createSchedule, createStation } from "@/test/fixtures"
import { HOUR_MS } from "@/utils/durations"
import { screen } from "@testing-library/react-native"

const kitchen = createStation({
  charging: true,
  quietSince: "2026-03-14T08:48:00Z",
})
const hallway = { ...kitchen, id: "station-2", name: "Hallway" }

const recentBark = {
  lastEvent: { type: "bark", occurredAt: "2026-03-14T09:29:08Z" },
  quietSince: "2026-03-14T09:30:08Z",
}

const queryQuietBanner = () => screen.queryByText(/quiet/)

test("counts the quiet from the Station that heard something last", async () => {
  await launchSignedIn([
    kitchen,
    { ...hallway, quietSince: "2026-03-14T09:20:00Z" },
  ])
  expect(screen.getByText("All quiet for 10 min")).toBeOnTheScreen()
})

test.each([
  ["Can’t reach Kitchen", { status: "offline" }],
  ["Kitchen can’t see. Check its camera.", { status: "camera_unavailable" }],
  ["Kitchen can’t hear. Check its microphone.", { microphoneAvailable: false }],
  ["Kitchen isn’t monitoring", { monitoring: false }],
  ["Kitchen is unplugged and running on battery", { charging: false }],
  ["Kitchen heard something just now", recentBark],
  ["Getting ready to listen…", { quietSince: null }],
])("says %s instead of claiming quiet", async (text, update) => {
  await launchSignedIn([{ ...kitchen, ...update }, hallway])
  expect(screen.getByText(text)).toBeOnTheScreen()
  expect(queryQuietBanner()).toBeNull()
})

test("does not call a Station without a battery reading unplugged", async () => {
  await launchSignedIn([{ ...kitchen, batteryPct: null, charging: false }])
  expect(queryQuietBanner()).toBeOnTheScreen()
})

test("claims no quiet without a connection", async () => {
  await launchSignedIn([kitchen])
  server.isReachable = false
  await runAndSettle(() => server.socket.closeFromServer())
  expect(queryQuietBanner()).toBeNull()
})

test("claims no quiet from the stored Stations while they are fetched", async () => {
  await launchSignedIn([kitchen])
  await advanceTime(2000)
  server.routes["GET /stations"] = () => new Promise(() => undefined)
  await relaunchApp()
  expect(queryQuietBanner()).toBeNull()
})

test("claims no quiet from the stored Stations after their request fails", async () => {
  await launchSignedIn([kitchen])
  await advanceTime(2000)
  server.refuseRoute("GET /stations", 500, "internal_error")
  await relaunchApp()
  expect(queryQuietBanner()).toBeNull()
})

test("claims no quiet for a stored Station after news of another", async () => {
  await launchSignedIn([kitchen, hallway])
  await advanceTime(2000)
  server.refuseRoute("GET /stations", 500, "internal_error")
  await relaunchApp()
  await runAndSettle(() => server.publishStation({ ...kitchen, batteryPct: 9 }))
  expect(queryQuietBanner()).toBeNull()
})

test("counts the quiet on the server's clock when this device's is ahead", async () => {
  server.clockOffsetMs = -HOUR_MS
  await launchSignedIn([{ ...kitchen, quietSince: "2026-03-14T08:20:00Z" }])
  expect(screen.getByText("All quiet for 10 min")).toBeOnTheScreen()
})

test("corrects the quiet after this device's clock is set forward", async () => {
  await launchSignedIn([{ ...kitchen, quietSince: "2026-03-14T09:20:00Z" }])
  jest.setSystemTime(Date.now() + HOUR_MS)
  server.clockOffsetMs = -HOUR_MS
  await advanceTime(20_000)
  expect(screen.getByText("All quiet for 10 min")).toBeOnTheScreen()
})

test("reports a recent sound although this device's clock is ahead", async () => {
  jest.setSystemTime(Date.now() + HOUR_MS)
  server.clockOffsetMs = -HOUR_MS
  await launchSignedIn([{ ...kitchen, ...recentBark }])
  expect(screen.getByText("Kitchen heard something just now")).toBeOnTheScreen()
})

test("does not report the start of listening as a sound", async () => {
  await launchSignedIn([{ ...kitchen, quietSince: null }])
  await advanceTime(3000)
  const occurredAt = new Date().toISOString()
  const lastEvent = { type: "motion", occurredAt }
  const station = { ...kitchen, lastEvent, quietSince: occurredAt }
  await runAndSettle(() =>
    server.sendMessage({ type: "station_status", station }),
  )
  expect(screen.getByText("Listening, and all is quiet")).toBeOnTheScreen()
})

test("reports no sound because this device's clock is behind", async () => {
  await launchSignedIn([{ ...kitchen, quietSince: "2026-03-14T09:35:00Z" }])
  expect(screen.getByText("Listening, and all is quiet")).toBeOnTheScreen()
})

test("says when a schedule turns monitoring on again", async () => {
  const schedules = [createSchedule()]
  await launchSignedIn([
    { ...kitchen, premium: true, monitoring: false, schedules },
  ])
  expect(
    screen.getByText(/^Turns on today at (22:00|10:00\sPM)$/),
  ).toBeOnTheScreen()
})

test("switches monitoring on from the banner", async () => {
  await launchSignedIn([{ ...kitchen, monitoring: false }])
  await pressButton("Turn on")
  expect(server.stations[0].monitoring).toBe(true)
})

test("shows a Station's last Event on its card", async () => {
  const lastEvent = { type: "bark", occurredAt: "2026-03-14T08:48:00Z" }
  await launchSignedIn([{ ...kitchen, lastEvent }])
  expect(screen.getByText("Barking · 42 minutes ago")).toBeOnTheScreen()
})

test("dates the last Event on the server's clock", async () => {
  server.clockOffsetMs = -HOUR_MS
  const lastEvent = { type: "bark", occurredAt: "2026-03-14T07:48:00Z" }
  await launchSignedIn([{ ...kitchen, lastEvent }])
  expect(screen.getByText("Barking · 42 minutes ago")).toBeOnTheScreen()
})

test("sets the motion sensitivity in Station details", async () => {
  await launchSignedIn([kitchen])
  await pressButton("Details for Kitchen")
  await pressButton("Motion sensitivity, Medium")
  await pressControl("radio", "High")
  expect(server.stations[0].motionSensitivity).toBe("high")
})
