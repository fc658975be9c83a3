import type { Page, ViewportSize } from "@playwright/test"
import path from "node:path"
import { isLocale } from "../../utils/i18n/locales"
import { findAccessibilityViolations } from "../support/accessibility"
import { emulateBattery, emulateFontScale } from "../support/browserState"
import {
  createLaunchOptions,
  LANDSCAPE_VIEWPORT,
  PHONE_VIEWPORT,
} from "../support/chromium"
import { pairStation, signIn, STATION_NAME } from "../support/flows"
import { REPOSITORY_ROOT } from "../support/paths"
import { test as base, expect } from "../support/test"
import { findTextFaults } from "../support/textFaults"
import { createTranslator } from "../support/translator"
import { waitForStableLayout, type Tour } from "./tour"

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "screenshots")

interface Variant {
  name: string
  colorScheme: "light" | "dark"
  viewport: ViewportSize
  fontScale?: number
}

/** The only variant captured of a page whose viewport is already wider than tall. */
const LANDSCAPE_VARIANT: Variant = {
  name: "landscape",
  colorScheme: "light",
  viewport: LANDSCAPE_VIEWPORT,
}

const VARIANTS = [
  { name: "phone-light", colorScheme: "light", viewport: PHONE_VIEWPORT },
  { name: "phone-dark", colorScheme: "dark", viewport: PHONE_VIEWPORT },
  {
    name: "small",
    colorScheme: "light",
    viewport: { width: 320, height: 568 },
  },
  // Between two other viewports, because the app reads the font scale on a resize.
  {
    name: "large-text",
    colorScheme: "light",
    viewport: PHONE_VIEWPORT,
    fontScale: 2,
  },
  {
    name: "tablet",
    colorScheme: "light",
    viewport: { width: 820, height: 1180 },
  },
  {
    name: "desktop",
    colorScheme: "light",
    viewport: { width: 1280, height: 800 },
  },
] as const

async function applyVariant(
  page: Page,
  { colorScheme, viewport, fontScale = 1 }: Variant,
): Promise<void> {
  await emulateFontScale(page, fontScale)
  await page.emulateMedia({ colorScheme })
  await page.setViewportSize(viewport)
  await waitForStableLayout(page)
}

/** `tour.capture` writes screenshots/<locale>/<variant>/<name>.png for every variant, checks its text, and scans English for accessibility. */
export const test = base.extend<{ tour: Tour }>({
  launchOptions: ({}, provide) => provide(createLaunchOptions()),

  email: "sam@example.com",

  tour: async ({ locale }, provide) => {
    if (!isLocale(locale))
      throw new Error(`SCREENSHOT_LOCALES has an unknown locale: ${locale}`)
    await provide({
      t: createTranslator(locale),
      async capture(page, name, restoreState) {
        const { width, height } = page.viewportSize() ?? PHONE_VIEWPORT
        for (const variant of width > height ? [LANDSCAPE_VARIANT] : VARIANTS) {
          await applyVariant(page, variant)
          await restoreState?.()
          await page.screenshot({
            path: path.join(
              OUTPUT_DIRECTORY,
              locale,
              variant.name,
              `${name}.png`,
            ),
          })
          const textFaults = await findTextFaults(page)
          expect.soft(textFaults, `${name}, ${variant.name}`).toEqual([])
          if (locale === "en" && variant.name.startsWith("phone")) {
            const violations = await findAccessibilityViolations(page)
            expect.soft(violations, `${name}, ${variant.name}`).toEqual([])
          }
        }
        await applyVariant(page, VARIANTS[0])
      },
    })
  },

  viewerPage: async ({ page, server, email, tour }, provide) => {
    await signIn(page, server, email, tour.t)
    await provide(page)
  },

  stationPage: async ({ viewerPage, openDevice, server, tour }, provide) => {
    const stationPage = await openDevice()
    await emulateBattery(stationPage, { level: 0.86, charging: true })
    await pairStation(viewerPage, stationPage, server, STATION_NAME, tour.t)
    await provide(stationPage)
  },
})

export { expect } from "@playwright/test"
