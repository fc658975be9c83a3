// The screens that both the screenshots and the language test visit.
// Each function returns its pages to the screen on which it found them.

import { expect, type Page } from "@playwright/test"
import {
  getBadge,
  getButton,
  getField,
  getHeading,
  getRowButton,
  getStationCard,
  openStationDetails,
  openTab,
  requestSignInCode,
  showPairingCode,
  STATION_NAME,
  watchStation,
} from "../support/flows"
import { closeSheet } from "../support/presenceFlows"
import type { Tour } from "./tour"

/** Starts on Sign-in. */
export async function visitSignedOutScreens(
  { t, capture }: Tour,
  page: Page,
  email: string,
): Promise<void> {
  await expect(getHeading(page, t("signIn.title"))).toBeVisible()
  await capture(page, "sign-in")

  await requestSignInCode(page, email, t)
  await expect(getField(page, t("verify.codeLabel"))).toBeVisible()
  await capture(page, "sign-in-code")
  await getButton(page, t("common.back")).click()

  await getButton(page, t("stationPair.title")).click()
  await expect(getField(page, t("stationPair.codeLabel"))).toBeVisible()
  await capture(page, "use-as-station")
  await getButton(page, t("common.back")).click()
}

/** Starts on Home, in an account without Stations. */
export async function visitEmptyHome(
  { t, capture }: Tour,
  page: Page,
): Promise<void> {
  await expect(getHeading(page, t("home.empty.title"))).toBeVisible()
  await capture(page, "home-empty")

  await showPairingCode(page, t)
  await capture(page, "pair")
  await getButton(page, t("common.back")).click()
}

/** Starts on Home, with the Station online. */
export async function visitStationScreens(
  { t, capture }: Tour,
  viewerPage: Page,
  stationPage: Page,
): Promise<void> {
  await expect(getStationCard(viewerPage)).toContainText(t("status.online"))
  await expect(getStationCard(viewerPage).locator("img")).not.toHaveCount(0)
  await capture(viewerPage, "home")

  await openStationDetails(viewerPage, STATION_NAME, t)
  await expect(getButton(viewerPage, t("station.remove"))).toBeVisible()
  await capture(viewerPage, "station-details")
  await getButton(viewerPage, t("common.back")).click()

  await watchStation(viewerPage, STATION_NAME, t)
  await capture(viewerPage, "live")
  await expect(getBadge(stationPage)).toContainText(t("status.connected"))
  await capture(stationPage, "station-mode-watched")
  await visitLiveSheets({ t, capture }, viewerPage)
  await getButton(viewerPage, t("common.close")).click()
}

/** Starts on Live, on a device that has not used its microphone. */
async function visitLiveSheets(
  { t, capture }: Tour,
  page: Page,
): Promise<void> {
  for (const [buttonKey, name] of [
    ["faceCam.title", "live-face-cam-sheet"],
    ["comfort.action", "live-comfort-sheet-empty"],
    ["talk.hold", "live-microphone-sheet"],
  ] as const) {
    await getButton(page, t(buttonKey)).click()
    await expect(page.getByRole("dialog")).toBeVisible()
    await capture(page, name)
    await closeSheet(page, t)
  }
}

/** Starts on Home, in an account without snapshots or clips. */
export async function visitEmptyLibrary(
  { t, capture }: Tour,
  page: Page,
): Promise<void> {
  await openTab(page, t("library.title"))
  await openTab(page, t("snapshots.title"))
  await expect(getHeading(page, t("snapshots.emptyTitle"))).toBeVisible()
  await capture(page, "snapshots-empty")

  await openTab(page, t("clips.title"))
  await expect(getHeading(page, t("clips.emptyTitle"))).toBeVisible()
  await capture(page, "clips-empty")

  await getButton(page, t("clips.record")).click()
  await expect(getButton(page, t("clips.startRecording"))).toBeVisible()
  await capture(page, "clip-recorder")
  await getButton(page, t("common.back")).click()
  await openTab(page, t("home.title"))
}

/** Starts on Home. */
export async function visitSettings(
  { t, capture }: Tour,
  page: Page,
): Promise<void> {
  await openTab(page, t("settings.title"))
  await expect(getHeading(page, t("plan.free"))).toBeVisible()
  await capture(page, "settings")

  await getRowButton(page, t("language.title")).click()
  await expect(getField(page, t("language.search"))).toBeVisible()
  await capture(page, "language")
  await getButton(page, t("common.back")).click()
  await openTab(page, t("home.title"))
}
