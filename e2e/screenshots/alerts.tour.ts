import type { Page } from "@playwright/test"
import { ScriptedStation } from "../support/alerts"
import { getButton, getHeading, openTab } from "../support/flows"
import { expect, test } from "./test"

const OFFLINE_ALERT_DELAY_SEC = 125

/** Null removes the API, as in a phone's browser. */
async function emulatePermission(
  page: Page,
  permission: NotificationPermission | null,
): Promise<void> {
  await page.evaluate((value) => {
    if (value === null) Reflect.deleteProperty(window, "Notification")
    else Object.assign(window, { Notification: { permission: value } })
    window.dispatchEvent(new Event("focus"))
  }, permission)
}

test("alerts", async ({ tour, server, viewerPage, openDevice }) => {
  const { t, capture } = tour
  const station = await ScriptedStation.start(
    server,
    viewerPage,
    await openDevice(),
  )
  await openTab(viewerPage, t("settings.title"))
  await station.reportEvent("bark")
  // Waits for the toast to stop moving.
  await getButton(viewerPage, t("alerts.watch")).click({ trial: true })
  await capture(viewerPage, "alert-toast")

  await server.advanceClock(OFFLINE_ALERT_DELAY_SEC)
  await getButton(viewerPage, t("station.details")).click({ trial: true })
  await capture(viewerPage, "alert-toast-offline")

  await viewerPage.goto("/settings/alerts")
  await expect(viewerPage.getByRole("switch")).toHaveCount(7)
  for (const permission of ["granted", "default", "denied", null] as const) {
    await emulatePermission(viewerPage, permission)
    await capture(
      viewerPage,
      `alerts-permission-${permission ?? "unsupported"}`,
    )
  }

  await viewerPage.route("**/api/alert-settings", (route) => route.abort())
  await viewerPage.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes("REACT_QUERY"))
      .forEach((key) => localStorage.removeItem(key)),
  )
  await viewerPage.reload()
  await expect(getHeading(viewerPage, t("alerts.errorTitle"))).toBeVisible()
  await capture(viewerPage, "alerts-error")
})
