import { LANDSCAPE_VIEWPORT } from "../support/chromium"
import { getButton, getHeading, openTab } from "../support/flows"
import { OwnerApi } from "../support/ownerApi"
import { DEV_WEB_ROOT } from "../support/paths"
import {
  chooseStoreResult,
  openUpgrade,
  setFoundersSold,
  startFoundersPurchase,
} from "../support/storeFlows"
import { expect, test } from "./test"

test.use({ webRoot: DEV_WEB_ROOT })

test("upgrade", async ({ tour: { t, capture }, viewerPage: page, server }) => {
  async function captureAt(title: string, name: string): Promise<void> {
    await expect(getHeading(page, title)).toBeVisible()
    await capture(page, name)
  }

  const ownerApi = await OwnerApi.create(server, page)
  await ownerApi.addStation(t("rooms.livingRoom"))
  await ownerApi.addStation(t("rooms.kitchen"))
  await setFoundersSold(server, 1688)
  await openTab(page, t("settings.title"))
  await captureAt(t("plan.free"), "settings-founders-offer")

  await openUpgrade(page, t)
  await expect(getButton(page, t("offer.subscribe"))).toBeVisible()
  await capture(page, "upgrade")
  await page.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(page, "upgrade")

  await startFoundersPurchase(page, t)
  await chooseStoreResult(page, "failed")
  await captureAt(t("purchase.failedTitle"), "upgrade-failed")
  await getButton(page, t("purchase.backToPlans")).click()

  await getButton(page, t("offer.becomeFounder")).click()
  await chooseStoreResult(page, "cancelled")
  await expect(page.getByText(t("purchase.cancelled"))).toBeVisible()
  await capture(page, "upgrade-cancelled")

  await startFoundersPurchase(page, t)
  await setFoundersSold(server, 2000)
  await chooseStoreResult(page, "success")
  await captureAt(t("purchase.soldOutTitle"), "upgrade-sold-out")
  await getButton(page, t("purchase.backToPlans")).click()

  await getButton(page, t("offer.subscribe")).click()
  await chooseStoreResult(page, "interrupted")
  await captureAt(t("purchase.unconfirmedTitle"), "upgrade-unconfirmed")

  await getButton(page, t("plan.restore")).click()
  await captureAt(t("purchase.premiumTitle"), "upgrade-success")
  await getButton(page, t("common.done")).click()
  await captureAt(t("plan.premium"), "settings-premium")

  await setFoundersSold(server, 1688)
  await page.reload()
  await getButton(page, t("plan.upgrade")).click()
  await expect(getButton(page, t("offer.becomeFounder"))).toBeVisible()
  await capture(page, "upgrade-subscriber")
})
