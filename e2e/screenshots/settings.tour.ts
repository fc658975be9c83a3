import {
  confirmSheet,
  getButton,
  getField,
  getRowButton,
  openTab,
} from "../support/flows"
import { visitSettings } from "./coreScreens"
import { test } from "./test"

test("settings", async ({ tour, viewerPage }) => {
  const { t, capture } = tour
  await visitSettings(tour, viewerPage)

  await openTab(viewerPage, t("settings.title"))
  await getRowButton(viewerPage, t("dataSaver.title")).click()
  await capture(viewerPage, "settings-data-saver-sheet")
  await confirmSheet(viewerPage, t("common.close"))

  await getButton(viewerPage, t("settings.signOut")).click()
  await capture(viewerPage, "settings-sign-out-sheet")
  await confirmSheet(viewerPage, t("common.close"))

  await getRowButton(viewerPage, t("language.title")).click()
  await getField(viewerPage, t("language.search")).fill("Klingon")
  await capture(viewerPage, "language-no-match")
})
