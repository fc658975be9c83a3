import type { Locator } from "@playwright/test"
import {
  getButton,
  getField,
  getHeading,
  getOption,
  getPairingCodeDigits,
  showPairingCode,
  signIn,
} from "./support/flows"
import { expect, sharedServerTest as test } from "./support/test"
import { createTranslator } from "./support/translator"

/** Metro names a locale's chunk after its file, common.json. */
const CATALOG_CHUNK_PATTERN = /\/common-\w+\.js$/

function readLeftEdge(locator: Locator): Promise<number> {
  return locator.evaluate((element) => element.getBoundingClientRect().left)
}

function readDigitsLeftToRight(container: Locator): Promise<string> {
  return container.getByText(/^\d$/).evaluateAll((digits) =>
    digits
      .sort(
        (first, second) =>
          first.getBoundingClientRect().left -
          second.getBoundingClientRect().left,
      )
      .map(({ textContent }) => textContent)
      .join(""),
  )
}

test("applies a searched language at once and keeps it after a reload", async ({
  page,
}) => {
  const t = createTranslator("de")
  await page.goto("/")
  await getButton(page, "Language").click()
  await getField(page, "Search languages").fill("german")
  await expect(page.getByRole("radio")).toHaveCount(1)

  await getOption(page, "Deutsch").click()
  await expect(getHeading(page, t("language.title"))).toBeVisible()

  await page.goto("/")
  await expect(getHeading(page, t("signIn.title"))).toBeVisible()
})

test("downloads only the strings of the device's language", async ({
  openDevice,
}) => {
  const page = await openDevice({ locale: "zh-TW" })
  const chunkUrls: string[] = []
  page.on("request", (request) => {
    if (CATALOG_CHUNK_PATTERN.test(request.url())) chunkUrls.push(request.url())
  })

  await page.goto("/")

  await expect(
    getHeading(page, createTranslator("zh-Hant")("signIn.title")),
  ).toBeVisible()
  expect(chunkUrls).toHaveLength(1)
})

for (const locale of ["ar", "he"] as const) {
  test.describe(`in ${locale}`, () => {
    const t = createTranslator(locale)
    test.use({ locale })

    test("mirrors the layout", async ({ page }) => {
      await page.goto("/pair")

      expect(
        await readLeftEdge(getButton(page, t("common.back"))),
      ).toBeGreaterThan(
        await readLeftEdge(getHeading(page, t("stationPair.title"))),
      )
    })

    test("puts the side rail on the right", async ({ page, server, email }) => {
      await page.setViewportSize({ width: 1280, height: 800 })
      await signIn(page, server, email, t)

      expect(await readLeftEdge(page.getByRole("tablist"))).toBeGreaterThan(
        await readLeftEdge(getHeading(page, t("home.title"))),
      )
    })

    test("keeps the code's digits left to right", async ({
      page,
      server,
      email,
    }) => {
      await signIn(page, server, email, t)
      const code = await showPairingCode(page, t)

      expect(await readDigitsLeftToRight(getPairingCodeDigits(page))).toBe(code)
    })
  })
}
