import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from "react-native-android-widget"
import { STATUS_TTL_MS } from "../buildSummary"
import { SURFACES } from "../surfaces.android"
import { createSummary, LOCAL_NOW_MS } from "./support"

const mockNativeModule = {
  scheduleWidgetUpdate: jest.fn(),
  sendToWear: jest.fn(),
}

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireNativeModule: (name) => (name === "Glance" ? mockNativeModule : {}),
}))
jest.mock("react-native-android-widget", () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}))

const [widget, watch] = SURFACES

beforeEach(() => jest.clearAllMocks())

test("draws the current entry in both themes at the widget's size", async () => {
  const summary = await createSummary()
  await widget.showSummary(summary)
  const [{ renderWidget }] = requestWidgetUpdate.mock.lastCall
  const props = { entry: summary.entries[0], width: 300, height: 120 }
  expect(renderWidget({ width: 300, height: 120 })).toMatchObject({
    light: { props: { ...props, isDark: false } },
    dark: { props: { ...props, isDark: true } },
  })
})

test("schedules an update for the expiry of the status", async () => {
  await widget.showSummary(await createSummary())
  expect(mockNativeModule.scheduleWidgetUpdate).toHaveBeenCalledWith(
    "StationWidget",
    LOCAL_NOW_MS + STATUS_TTL_MS,
  )
})

test("schedules no update while signed out", async () => {
  await widget.showSummary(await createSummary({ isSignedIn: false }))
  expect(mockNativeModule.scheduleWidgetUpdate).not.toHaveBeenCalled()
})

test.each([
  ["WIDGET_ADDED", ["publish", "refresh"]],
  ["WIDGET_UPDATE", ["publish", "refresh"]],
  ["WIDGET_RESIZED", ["publish"]],
  ["WIDGET_DELETED", []],
])("%s calls %j in order", async (widgetAction, expectedCalls) => {
  const calls = []
  widget.listen({
    publish: async () => calls.push("publish"),
    refresh: async () => calls.push("refresh"),
  })
  await registerWidgetTaskHandler.mock.lastCall[0]({ widgetAction })
  expect(calls).toEqual(expectedCalls)
})

test("sends the summary to Wear OS as JSON", async () => {
  const summary = await createSummary()
  await watch.showSummary(summary)
  const [json] = mockNativeModule.sendToWear.mock.lastCall
  expect(JSON.parse(json)).toEqual(summary)
})
