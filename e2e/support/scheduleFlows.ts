import type { Page } from "@playwright/test"
import { getButton } from "./flows"
import { translateToEnglish } from "./translator"

/** Goes from Schedules to the form, and fills in the times and every day of the week. */
export async function fillDailySchedule(
  viewerPage: Page,
  start: string,
  end: string,
  t = translateToEnglish,
): Promise<void> {
  await getButton(viewerPage, t("schedules.add")).click()
  await viewerPage.getByLabel(t("schedules.start"), { exact: true }).fill(start)
  await viewerPage.getByLabel(t("schedules.end"), { exact: true }).fill(end)
  for (const day of await viewerPage.getByRole("checkbox").all()) {
    await day.check()
  }
}
