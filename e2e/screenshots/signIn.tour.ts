import { getButton, getField, requestSignInCode } from "../support/flows"
import { visitSignedOutScreens } from "./coreScreens"
import { expect, test } from "./test"

test("sign-in", async ({ tour, page, email }) => {
  const { t, capture } = tour
  await page.goto("/")
  await visitSignedOutScreens(tour, page, email)

  await requestSignInCode(page, "sam@example", t)
  await expect(page.getByRole("alert")).toBeVisible()
  await capture(page, "sign-in-invalid-email")

  await requestSignInCode(page, email, t)
  await getField(page, t("verify.codeLabel")).fill("482913")
  await expect(page.getByRole("alert")).toContainText(t("errors.invalidCode"))
  await capture(page, "sign-in-code-refused")

  await getButton(page, t("common.back")).click()
  await page.context().setOffline(true)
  await requestSignInCode(page, "robin@example.com", t)
  await expect(page.getByRole("alert")).toContainText(t("errors.unreachable"))
  await capture(page, "sign-in-unreachable")
})
