import { emulateFontScale } from "./support/browserState"
import { getField, getHeading } from "./support/flows"
import { expect, sharedServerTest as test } from "./support/test"
import { translateToEnglish as t } from "./support/translator"

test.beforeEach(async ({ page }) => {
  await page.goto("/")
  await emulateFontScale(page, 2)
})

test("a field follows the browser's font size", async ({ page }) => {
  await expect(getField(page, "Email")).toHaveCSS("font-size", "32px")
})

test("a title stops growing at its maximum multiplier", async ({ page }) => {
  const title = getHeading(page, t("signIn.title"))
  await expect(title).toHaveCSS("font-size", "42px")
})
