import {
  launchSignedIn,
  pressButton,
  pressControl,
  runAndSettle,
  server,
} from "@/test/app"
import { createStation } from "@/test/fixtures"
import { screen } from "@testing-library/react-native"

const kitchen = createStation({
  charging: true,
  quietSince: "2026-03-14T08:48:00Z",
})
const hallway = { ...kitchen, id: "station-2", name: "Hallway" }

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
  ["Kitchen heard something just now", { quietSince: "2026-03-14T09:30:50Z" }],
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

test("sets the motion sensitivity in Station details", async () => {
  await launchSignedIn([kitchen])
  await pressButton("Details for Kitchen")
  await pressButton("Motion sensitivity, Medium")
  await pressControl("radio", "High")
  expect(server.stations[0].motionSensitivity).toBe("high")
})
