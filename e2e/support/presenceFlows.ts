import { expect, type Locator, type Page } from "@playwright/test"
import { confirmSheet, getButton } from "./flows"
import { translateToEnglish } from "./translator"

export function getSheet(page: Page, title: string): Locator {
  return page.getByRole("dialog", { name: title, exact: true })
}

/** The first row of the open sheet whose name contains `title`. */
export function getSheetRow(page: Page, title: string): Locator {
  return page.getByRole("dialog").getByRole("button", { name: title }).first()
}

export function getSnapshotTiles(page: Page, t = translateToEnglish): Locator {
  const [longestPart = ""] = t("snapshots.takenAt", { time: "|" })
    .split("|")
    .sort((first, second) => second.length - first.length)
  return page.getByRole("button", { name: longestPart })
}

export async function closeSheet(
  page: Page,
  t = translateToEnglish,
): Promise<void> {
  await confirmSheet(page, t("common.close"))
  await expect(page.getByRole("dialog")).toBeHidden()
}

/** Answers the explanation that a device's first press of the talk button opens. */
export async function approveMicrophone(
  page: Page,
  t = translateToEnglish,
): Promise<void> {
  await getButton(page, t("talk.hold")).click()
  await confirmSheet(page, t("common.continue"))
  await expect(page.getByRole("dialog")).toBeHidden()
}

/** Holds the talk button until `page.mouse.up()`. */
export async function holdTalkButton(
  page: Page,
  t = translateToEnglish,
): Promise<void> {
  await getButton(page, t("talk.hold")).hover()
  await page.mouse.down()
}

/** Starts Face Cam on a device that has not used it before. */
export async function startFaceCam(
  page: Page,
  mode: "live" | "glimpse",
  t = translateToEnglish,
): Promise<void> {
  await getButton(page, t("faceCam.title")).click()
  await getSheetRow(page, t(`faceCam.${mode}`)).click()
  await confirmSheet(page, t("common.continue"))
}

export async function takeSnapshot(
  page: Page,
  t = translateToEnglish,
): Promise<void> {
  await getButton(page, t("snapshots.take")).click()
  await expect(getButton(page, t("snapshots.saved"))).toBeVisible()
}

/** Goes from the recorder to its review step, with a recording of about `durationSec`. */
export async function recordClip(
  page: Page,
  durationSec: number,
  t = translateToEnglish,
): Promise<void> {
  await getButton(page, t("clips.startRecording")).click()
  const timer = page.getByRole("timer")
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
    await expect(timer).not.toHaveText(await timer.innerText())
  }
  await getButton(page, t("clips.stopRecording")).click()
  await expect(getButton(page, t("common.save"))).toBeVisible()
}
