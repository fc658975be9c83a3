import { setPageVisibility } from "./network/support/pageVisibility"
import { getBadge } from "./support/flows"
import { expect, sharedServerTest as test } from "./support/test"

test("a Station requests the wake lock again when its tab is shown", async ({
  stationPage,
}) => {
  let requestCount = 0
  await stationPage.exposeFunction(
    "recordWakeLockRequest",
    () => requestCount++,
  )
  await stationPage.addInitScript(`
    const { request } = WakeLock.prototype
    WakeLock.prototype.request = function (type) {
      recordWakeLockRequest()
      return request.call(this, type)
    }`)
  await stationPage.reload()
  await expect.poll(() => requestCount).toBe(1)

  await setPageVisibility(stationPage, "hidden")
  await setPageVisibility(stationPage, "visible")

  await expect.poll(() => requestCount).toBe(2)
})

test("a hidden Station whose timers fire once a minute keeps sending heartbeats", async ({
  stationPage,
}) => {
  let heartbeatCount = 0
  stationPage.on("websocket", (socket) =>
    socket.on("framesent", ({ payload }) => {
      if (JSON.parse(String(payload)).type === "heartbeat") heartbeatCount++
    }),
  )
  await stationPage.clock.install()
  await stationPage.reload()
  await expect(getBadge(stationPage)).toContainText("Connected")
  await expect.poll(() => heartbeatCount).toBeGreaterThan(0)
  await setPageVisibility(stationPage, "hidden")

  for (let minuteIndex = 0; minuteIndex < 3; minuteIndex++) {
    const previousCount = heartbeatCount
    // Fires each due timer once, as a throttled tab does.
    await stationPage.clock.fastForward("01:00")
    await expect.poll(() => heartbeatCount).toBeGreaterThan(previousCount)
  }
})
