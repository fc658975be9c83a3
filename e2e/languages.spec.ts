import type { Page } from "@playwright/test"
import { LOCALE_NAMES, LOCALES, type Locale } from "../utils/i18n/locales"
import {
  visitEmptyHome,
  visitSettings,
  visitSignedOutScreens,
  visitStationScreens,
} from "./screenshots/coreScreens"
import { waitForStableLayout, type Tour } from "./screenshots/tour"
import { emulateBattery } from "./support/browserState"
import { openDevicePage } from "./support/devicePage"
import { getOption, pairStation, signIn } from "./support/flows"
import { expect, sharedServerTest } from "./support/test"
import { findTextFaults } from "./support/textFaults"
import { createTranslator } from "./support/translator"

const NARROW_VIEWPORT = { width: 360, height: 740 }
const ACTION_TIMEOUT_MS = 20_000

interface Devices {
  signedOutPage: Page
  emptyHomePage: Page
  viewerPage: Page
  stationPage: Page
}

/** The devices sign in and pair once per worker, and each test switches their language. */
const test = sharedServerTest.extend<object, { devices: Devices }>({
  devices: [
    async ({ browser, workerServer }, provide) => {
      async function openPage(): Promise<Page> {
        const page = await openDevicePage(browser, {
          baseURL: workerServer.url,
          viewport: NARROW_VIEWPORT,
        })
        page.setDefaultTimeout(ACTION_TIMEOUT_MS)
        return page
      }
      const devices: Devices = {
        signedOutPage: await openPage(),
        emptyHomePage: await openPage(),
        viewerPage: await openPage(),
        stationPage: await openPage(),
      }
      // "Battery unknown" is the widest label that shares a row with a badge or a title.
      await emulateBattery(devices.stationPage, null)
      await signIn(devices.emptyHomePage, workerServer, "robin@example.com")
      await signIn(devices.viewerPage, workerServer, "sam@example.com")
      await pairStation(devices.viewerPage, devices.stationPage, workerServer)
      await provide(devices)
      await Promise.all(
        Object.values(devices).map((page) => page.context().close()),
      )
    },
    { scope: "worker", timeout: 90_000 },
  ],
})

/** Selects `locale` in the picker and returns to the device's start screen. */
async function selectLocale(page: Page, locale: Locale): Promise<void> {
  await page.goto("/language")
  await getOption(page, LOCALE_NAMES[locale]).click()
  await expect(page.locator("html")).toHaveAttribute("lang", locale)
  await page.goto("/")
}

test.describe.configure({ mode: "parallel" })

for (const locale of LOCALES) {
  test(`the core screens are legible at 360 px in ${locale}`, async ({
    devices,
    email,
  }) => {
    const faults: string[] = []
    const tour: Tour = {
      t: createTranslator(locale),
      async capture(page, name) {
        await waitForStableLayout(page)
        for (const { kind, text } of await findTextFaults(page)) {
          faults.push(`${name}: ${kind}: ${text}`)
        }
      },
    }
    await Promise.all(
      Object.values(devices).map((page) => selectLocale(page, locale)),
    )

    await Promise.all([
      visitSignedOutScreens(tour, devices.signedOutPage, email),
      visitEmptyHome(tour, devices.emptyHomePage).then(() =>
        visitSettings(tour, devices.emptyHomePage),
      ),
      visitStationScreens(tour, devices.viewerPage, devices.stationPage),
    ])

    expect(faults).toEqual([])
  })
}
