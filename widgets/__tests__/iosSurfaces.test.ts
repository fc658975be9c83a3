import * as watchConnectivity from "react-native-watch-connectivity"
import { stationWidget } from "../ios/stationWidget"
import { SURFACES } from "../surfaces.ios"
import { createSummary } from "./support"

jest.mock("expo-widgets", () => ({
  createWidget: () => ({ updateTimeline: jest.fn() }),
}))
jest.mock("react-native-watch-connectivity", () => ({
  getIsWatchAppInstalled: jest.fn(async () => true),
  updateApplicationContext: jest.fn(),
  watchEvents: { on: jest.fn() },
}))

const [widget, watch] = SURFACES
const getTimeline = () => stationWidget.updateTimeline.mock.lastCall[0]

beforeEach(() => jest.clearAllMocks())

test("gives WidgetKit every entry with its start date", async () => {
  const summary = await createSummary()
  await widget.showSummary(summary)
  expect(getTimeline()).toMatchObject(
    summary.entries.map((entry) => ({
      date: new Date(entry.startsAtMs),
      props: { entry },
    })),
  )
})

test.each([
  ["en", false],
  ["he", true],
])("on an English device, isMirrored in %s is %s", async (locale, expected) => {
  await widget.showSummary(await createSummary({ locale }))
  expect(getTimeline()[0].props.isMirrored).toBe(expected)
})

test("puts the summary in the watch's application context", async () => {
  const summary = await createSummary()
  await watch.showSummary(summary)
  const [context] = watchConnectivity.updateApplicationContext.mock.lastCall
  expect(JSON.parse(context.summary)).toEqual(summary)
})

test("sends nothing without the watch app", async () => {
  watchConnectivity.getIsWatchAppInstalled.mockResolvedValueOnce(false)
  await watch.showSummary(await createSummary())
  expect(watchConnectivity.updateApplicationContext).not.toHaveBeenCalled()
})

test.each([
  ["installed", "publish"],
  ["message", "refresh"],
])("the watch's %s event calls %s", (eventName, actionName) => {
  const actions = { publish: jest.fn(), refresh: jest.fn() }
  watch.listen(actions)
  const listeners = new Map(watchConnectivity.watchEvents.on.mock.calls)
  listeners.get(eventName)()
  expect(actions[actionName]).toHaveBeenCalledTimes(1)
})
