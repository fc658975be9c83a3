import { registerApp } from "@/app/registerApp"
import { updatePreferences } from "@/stores/preferences"
import { tokenActions } from "@/stores/tokens"
import {
  advanceTime,
  launchApp,
  launchSignedIn,
  runAndSettle,
  server,
} from "@/test/app"
import { changeAppState } from "@/test/fakes/appState"
import { OWNER_TOKEN } from "@/test/fakes/routes"
import { createStation } from "@/test/fixtures"
import { applyLocale, i18n } from "@/utils/i18n/i18n"
import { screen } from "@testing-library/react-native"
import * as BackgroundTask from "expo-background-task"
import * as Notifications from "expo-notifications"
import { defineTask } from "expo-task-manager"
import { STATUS_TTL_MS } from "../buildSummary"
import { publishGlance } from "../publish"
import { getReading, readingEvents, storeReading } from "../reading"
import { SURFACES } from "../surfaces"

jest.mock("../surfaces", () => ({
  SURFACES: [
    { showSummary: jest.fn(async () => undefined), listen: jest.fn() },
    { showSummary: jest.fn(async () => undefined) },
  ],
}))
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }))
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}))
jest.mock("expo-notifications", () => ({
  ...require("@/test/mocks/notifications"),
  BackgroundNotificationTaskResult: { NewData: 0, NoData: 1 },
}))
jest.mock("@/stores/tokens", () => {
  const tokens = jest.requireActual("@/stores/tokens")
  return { ...tokens, subscribeToTokens: jest.fn(tokens.subscribeToTokens) }
})

const PERIODIC_TASK = "glance-periodic-refresh"
const PUSH_TASK = "glance-push-refresh"
const KITCHEN = createStation()
const HALLWAY = createStation({ id: "station-2", name: "Hallway" })

const getShownEntry = (surface = SURFACES[0]) =>
  surface.showSummary.mock.lastCall[0].entries[0]
const getShownStatus = () => getShownEntry().station.status.label

/** Loads the bundle without rendering, as a background launch does. */
const loadBundle = () => runAndSettle(() => registerApp(() => null))

async function loadBundleSignedIn(stations) {
  server.stations = stations
  tokenActions.storeToken("owner", OWNER_TOKEN)
  await loadBundle()
}

/** Resolves with the task's result, and with the entry that was shown when it returned. */
async function runTask(taskName) {
  const [, task] = defineTask.mock.calls.find(([name]) => name === taskName)
  const outcome = task().then((result) => ({ result, entry: getShownEntry() }))
  await runAndSettle()
  return outcome
}

afterEach(() => {
  readingEvents.all.clear()
  i18n.off("languageChanged", publishGlance)
  const { subscribeToTokens } = jest.requireMock("@/stores/tokens")
  for (const { value: unsubscribe } of subscribeToTokens.mock.results)
    unsubscribe()
})

describe("in the background", () => {
  test("uses the chosen language although no screen has applied it", async () => {
    i18n.language = undefined
    updatePreferences({ localeOverride: "de" })
    await loadBundleSignedIn([createStation({ status: "reconnecting" })])
    await runTask(PERIODIC_TASK)
    expect(getShownStatus()).toBe(
      require("@/locales/de/common.json").status.reconnecting,
    )
  })

  test.each([
    [PERIODIC_TASK, BackgroundTask.BackgroundTaskResult.Success],
    [PUSH_TASK, Notifications.BackgroundNotificationTaskResult.NewData],
  ])("%s publishes a new reading before it returns", async (name, result) => {
    await loadBundleSignedIn([KITCHEN, HALLWAY])
    expect(await runTask(name)).toMatchObject({
      result,
      entry: { title: "Kitchen" },
    })
  })

  test("a failed refresh does not renew the reading", async () => {
    await loadBundleSignedIn([KITCHEN])
    await runTask(PERIODIC_TASK)
    const reading = getReading()
    server.isReachable = false
    const { result } = await runTask(PERIODIC_TASK)
    expect(result).toBe(BackgroundTask.BackgroundTaskResult.Failed)
    expect(getReading()).toEqual(reading)
  })

  test("a revoked token clears the summary before the task returns", async () => {
    await loadBundleSignedIn([KITCHEN])
    await runTask(PERIODIC_TASK)
    server.refuseRoute("GET /stations", 401, "unauthorized")
    const { entry } = await runTask(PERIODIC_TASK)
    expect(entry.caption).toBe("Sign in to see your pet")
  })

  test("a response that arrives after a sign-out is not stored", async () => {
    await loadBundleSignedIn([KITCHEN])
    server.routes["GET /stations"] = () => {
      tokenActions.discardToken("owner", OWNER_TOKEN)
      return [KITCHEN]
    }
    await runTask(PERIODIC_TASK)
    expect(getReading()).toBeNull()
  })

  test("a response does not replace a reading stored during its request", async () => {
    await loadBundleSignedIn([KITCHEN])
    server.routes["GET /stations"] = () => {
      const station = createStation({ status: "offline" })
      storeReading(OWNER_TOKEN, [station], Date.now())
      return [KITCHEN]
    }
    await runTask(PERIODIC_TASK)
    expect(getShownStatus()).toBe("Offline")
  })

  test("a signed-in device registers both tasks", async () => {
    await loadBundleSignedIn([])
    expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(PUSH_TASK)
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(
      PERIODIC_TASK,
      { minimumInterval: 15 },
    )
  })

  test("a signed-out device is not woken periodically", async () => {
    await loadBundle()
    expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled()
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(
      PERIODIC_TASK,
    )
  })

  test("a surface can request a refresh", async () => {
    await loadBundleSignedIn([KITCHEN])
    await runAndSettle(SURFACES[0].listen.mock.lastCall[0].refresh)
    expect(getShownEntry().title).toBe("Kitchen")
  })

  test("a failing surface does not affect the others", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation()
    SURFACES[0].showSummary.mockRejectedValueOnce(new Error("No widget host"))
    await loadBundle()
    expect(getShownEntry(SURFACES[1]).caption).toBe("Sign in to see your pet")
    expect(warn).toHaveBeenCalledTimes(1)
  })
})

describe("with the app open", () => {
  beforeEach(loadBundle)

  test("publishes the signed-out state", async () => {
    await launchApp()
    expect(getShownEntry().caption).toBe("Sign in to see your pet")
  })

  test("publishes the first Station", async () => {
    await launchSignedIn([KITCHEN, HALLWAY])
    expect(getShownEntry().title).toBe("Kitchen")
  })

  test("publishes a change of the first Station", async () => {
    await launchSignedIn([KITCHEN])
    await runAndSettle(() =>
      server.publishStation({ ...KITCHEN, status: "offline" }),
    )
    expect(getShownStatus()).toBe("Offline")
  })

  test("publishes the Event of an alert", async () => {
    await launchSignedIn([KITCHEN])
    const lastEvent = { type: "meow", occurredAt: new Date().toISOString() }
    server.stations = [{ ...KITCHEN, lastEvent }]
    const alert = { id: "event-1", stationId: KITCHEN.id, type: "meow" }
    await runAndSettle(() => server.sendMessage({ type: "alert", alert }))
    expect(getShownEntry().station.lastEvent.label).toMatch(/^Meowing/)
  })

  test("ignores a change of another Station", async () => {
    await launchSignedIn([KITCHEN, HALLWAY])
    const reading = getReading()
    await runAndSettle(() =>
      server.publishStation({ ...HALLWAY, status: "offline" }),
    )
    expect(getReading()).toEqual(reading)
  })

  test("shows the next Station when the first is removed", async () => {
    await launchSignedIn([KITCHEN, HALLWAY])
    await runAndSettle(() => server.removeStation(KITCHEN.id))
    expect(getShownEntry().title).toBe("Hallway")
  })

  test("clears the summary when the only Station is removed", async () => {
    await launchSignedIn([KITCHEN])
    await runAndSettle(() => server.removeStation(KITCHEN.id))
    expect(getShownEntry().caption).toBe("Add your first Station")
  })

  test("clears the summary and the reading on sign-out", async () => {
    await launchSignedIn([KITCHEN])
    await runAndSettle(() => tokenActions.discardToken("owner", OWNER_TOKEN))
    expect(getShownEntry().caption).toBe("Sign in to see your pet")
    expect(getReading()).toBeNull()
  })

  test("publishes a change of language", async () => {
    await launchSignedIn([KITCHEN])
    await runAndSettle(() => applyLocale("de"))
    expect(getShownEntry().station.battery.label).toBe("82\u00a0%")
  })

  test("does not take the restored cache for a new reading", async () => {
    await launchSignedIn([KITCHEN])
    await advanceTime(2000)
    screen.unmount()
    await advanceTime(STATUS_TTL_MS)
    server.isReachable = false
    await launchApp()
    expect(screen.getByRole("heading", { name: "Kitchen" })).toBeVisible()
    expect(getShownStatus()).toBe("Status unknown")
  })

  test("refreshes when the owner leaves for the home screen", async () => {
    await launchSignedIn([KITCHEN])
    await advanceTime(STATUS_TTL_MS)
    await runAndSettle(() => changeAppState("background"))
    expect(Date.now() - getReading().updatedAtMs).toBeLessThan(1000)
  })
})
