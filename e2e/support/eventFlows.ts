import { expect, type Locator, type Page } from "@playwright/test"
import { getButton, openStationDetails, STATION_NAME } from "./flows"
import { translateToEnglish } from "./translator"

/** The rows of the Events screen that have `label`. */
export function getEventRows(page: Page, label: string): Locator {
  return page.getByRole("button", { name: `${label}, ` })
}

/** Switches monitoring in Station details. Starts and ends on Home. */
export async function setMonitoring(
  viewerPage: Page,
  isOn: boolean,
  t = translateToEnglish,
): Promise<void> {
  const getSwitch = (isChecked: boolean): Locator =>
    viewerPage.getByRole("switch", {
      name: t(isChecked ? "station.monitoringOn" : "station.monitoringOff"),
    })
  await openStationDetails(viewerPage, STATION_NAME, t)
  await getSwitch(!isOn).click()
  await expect(getSwitch(isOn)).toBeVisible()
  await getButton(viewerPage, t("common.back")).click()
}
