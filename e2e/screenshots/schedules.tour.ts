import { confirmSheet, getButton, getHeading } from "../support/flows"
import { fillDailySchedule } from "../support/scheduleFlows"
import { expect, test } from "./test"

test("schedules", async ({
  tour: { t, capture },
  viewerPage,
  stationPage: _stationPage,
  server,
  email,
}) => {
  const addButton = getButton(viewerPage, t("schedules.add"))
  const saveButton = getButton(viewerPage, t("common.save"))
  await viewerPage.goto("/schedules")
  await expect(getButton(viewerPage, t("plan.upgrade"))).toBeVisible()
  await capture(viewerPage, "schedules-locked")

  await server.setPlan(email, "premium")
  await expect(addButton).toBeVisible()
  await capture(viewerPage, "schedules-empty")

  await fillDailySchedule(viewerPage, "22:00", "06:00", t)
  await capture(viewerPage, "schedule-form")
  await saveButton.click()
  await addButton.click()
  const endInput = viewerPage.getByLabel(t("schedules.end"), { exact: true })
  await endInput.fill("09:00")
  await expect(viewerPage.getByRole("alert")).toBeVisible()
  await capture(viewerPage, "schedule-form-error")
  await endInput.fill("17:30")
  await saveButton.click()
  await expect(getHeading(viewerPage, t("schedules.title"))).toBeVisible()
  await capture(viewerPage, "schedules")

  await viewerPage
    .getByRole("button", { name: t("schedules.everyDay") })
    .click()
  await getButton(viewerPage, t("common.delete")).click()
  await capture(viewerPage, "schedule-delete-sheet")
  await confirmSheet(viewerPage, t("common.close"))
  await getButton(viewerPage, t("common.back")).click()

  await server.setPlan(email, "free")
  await expect(viewerPage.getByText(t("schedules.paused"))).toBeVisible()
  await capture(viewerPage, "schedules-paused")
})
