import { advancePageDate } from "../support/browserState"
import { getButton, getField, requestSignInCode } from "../support/flows"
import { RESEND_DELAY_SEC } from "../support/ownerApi"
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

test("a second code", async ({ tour: { t, capture }, page, server, email }) => {
  await page.clock.install()
  await page.goto("/")
  await requestSignInCode(page, email, t)
  await server.readSignInCode(email)
  await server.advanceClock(RESEND_DELAY_SEC)
  await advancePageDate(page, RESEND_DELAY_SEC)
  await getButton(page, t("verify.resend")).click()
  await expect(page.getByText(t("verify.resent"))).toBeInViewport({ ratio: 1 })
  await capture(page, "sign-in-code-resent")
})
