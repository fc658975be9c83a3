import {
  confirmSheet,
  getButton,
  getField,
  getRowButton,
  openAccount,
  openTab,
  signIn,
} from "../support/flows"
import { RESEND_DELAY_SEC } from "../support/ownerApi"
import { visitSettings } from "./coreScreens"
import { expect, test } from "./test"

test("settings", async ({ tour, viewerPage }) => {
  const { t, capture } = tour
  await visitSettings(tour, viewerPage)

  await openTab(viewerPage, t("settings.title"))
  await getRowButton(viewerPage, t("dataSaver.title")).click()
  await capture(viewerPage, "settings-data-saver-sheet")
  await confirmSheet(viewerPage, t("common.close"))

  await getRowButton(viewerPage, t("temperature.title")).click()
  await capture(viewerPage, "settings-temperature-sheet")
  await confirmSheet(viewerPage, t("common.close"))

  await getButton(viewerPage, t("plan.upgrade")).click()
  await expect(viewerPage.getByText(t("offer.unavailable"))).toBeVisible()
  await capture(viewerPage, "upgrade-unavailable")
  await getButton(viewerPage, t("common.back")).click()

  await getButton(viewerPage, t("licenses.title")).click()
  await capture(viewerPage, "licenses")
  await getRowButton(viewerPage, "@babel/runtime").click()
  await capture(viewerPage, "licenses-sheet")
  await confirmSheet(viewerPage, t("common.close"))
  await getButton(viewerPage, t("common.back")).click()

  await getRowButton(viewerPage, t("language.title")).click()
  await getField(viewerPage, t("language.search")).fill("Klingon")
  await capture(viewerPage, "language-no-match")
})

test("account", async ({ tour, viewerPage, openDevice, server, email }) => {
  const { t, capture } = tour
  await server.advanceClock(RESEND_DELAY_SEC)
  await signIn(await openDevice(), server, email, t)
  await openAccount(viewerPage, t)
  await expect(viewerPage.getByText(t("settings.thisDevice"))).toBeVisible()
  await capture(viewerPage, "account")

  await getButton(viewerPage, t("settings.signOut")).click()
  await capture(viewerPage, "account-sign-out-sheet")
  await confirmSheet(viewerPage, t("common.close"))

  await getButton(viewerPage, t("account.delete")).click()
  await capture(viewerPage, "account-delete-sheet")
})
