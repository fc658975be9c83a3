import { expect, sharedServerTest as test } from "./support/test"

test("the browser can install the web app", async ({ page, context }) => {
  await page.goto("/")
  const session = await context.newCDPSession(page)
  const { installabilityErrors } = await session.send(
    "Page.getInstallabilityErrors",
  )
  // A test's browser context is always incognito.
  const errorIds = installabilityErrors
    .map(({ errorId }) => errorId)
    .filter((errorId) => errorId !== "in-incognito")
  expect(errorIds).toEqual([])
})
