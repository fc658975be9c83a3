import type { Page } from "@playwright/test"
import {
  CHOICE_LABELS,
  STORE_SHEET_TITLE,
  type StoreChoice,
} from "../../dev/storeSheetTypes"
import { getButton, openTab } from "./flows"
import type { TestServer } from "./testServer"
import { translateToEnglish } from "./translator"

export async function setFoundersSold(
  server: TestServer,
  sold: number,
): Promise<void> {
  await server.sendRequest("POST", "/api/dev/founders", { body: { sold } })
}

/** Goes from any tab to the upgrade screen. */
export async function openUpgrade(
  page: Page,
  t = translateToEnglish,
): Promise<void> {
  await openTab(page, t("settings.title"))
  await getButton(page, t("plan.upgrade")).click()
}

/** Selects Founders on the upgrade screen and opens the fake store's sheet. */
export async function startFoundersPurchase(
  page: Page,
  t = translateToEnglish,
): Promise<void> {
  await page.getByRole("radio", { name: t("offer.founders") }).click()
  await getButton(page, t("offer.becomeFounder")).click()
  await page.getByRole("dialog", { name: STORE_SHEET_TITLE }).waitFor()
}

export async function chooseStoreResult(
  page: Page,
  choice: StoreChoice,
): Promise<void> {
  await page
    .getByRole("dialog", { name: STORE_SHEET_TITLE })
    .getByRole("button", { name: CHOICE_LABELS[choice], exact: true })
    .click()
}
