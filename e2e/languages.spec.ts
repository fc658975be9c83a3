import type { Page } from "@playwright/test"
import {
  isLocale,
  LOCALE_NAMES,
  LOCALES,
  type Locale,
} from "../utils/i18n/locales"
import {
  visitEmptyHome,
  visitEmptyLibrary,
  visitSettings,
  visitSignedOutScreens,
  visitStationScreens,
} from "./screenshots/coreScreens"
import { waitForStableLayout, type Tour } from "./screenshots/tour"
import { emulateBattery } from "./support/browserState"
import { openDevicePage } from "./support/devicePage"
import {
  exitStationMode,
  getButton,
  getOption,
  getRowButton,
  openTab,
  pairStation,
  signIn,
} from "./support/flows"
import { expect, sharedServerTest } from "./support/test"
import { findTextFaults } from "./support/textFaults"
import { createTranslator, type Translate } from "./support/translator"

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
      await devices.signedOutPage.goto("/")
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

// The language changes through the app's own screens, which is faster than loading the page again.

async function createPageTranslator(page: Page): Promise<Translate> {
  const locale = await page.locator("html").getAttribute("lang")
  if (!isLocale(locale))
    throw new Error(`The page has an unknown locale: lang=${locale}`)
  return createTranslator(locale)
}

async function selectLocale(page: Page, locale: Locale): Promise<void> {
  await getOption(page, LOCALE_NAMES[locale]).click()
  await expect(page.locator("html")).toHaveAttribute("lang", locale)
  await getButton(page, createTranslator(locale)("common.back")).click()
}

async function switchLocaleOnSignIn(page: Page, locale: Locale): Promise<void> {
  const t = await createPageTranslator(page)
  await getButton(page, t("language.title")).click()
  await selectLocale(page, locale)
}

async function switchLocaleOnHome(page: Page, locale: Locale): Promise<void> {
  const t = await createPageTranslator(page)
  await openTab(page, t("settings.title"))
  await getRowButton(page, t("language.title")).click()
  await selectLocale(page, locale)
  await openTab(page, createTranslator(locale)("home.title"))
}

async function switchLocaleOnStation(
  page: Page,
  locale: Locale,
): Promise<void> {
  await exitStationMode(page, await createPageTranslator(page))
  await switchLocaleOnSignIn(page, locale)
  const t = createTranslator(locale)
  await getButton(page, t("stationPair.title")).click()
  await getButton(page, t("stationPair.resume")).click()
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
    const { signedOutPage, emptyHomePage, viewerPage, stationPage } = devices

    await Promise.all([
      switchLocaleOnSignIn(signedOutPage, locale),
      switchLocaleOnHome(emptyHomePage, locale),
      switchLocaleOnHome(viewerPage, locale),
      switchLocaleOnStation(stationPage, locale),
    ])
    await Promise.all([
      visitSignedOutScreens(tour, signedOutPage, email),
      visitEmptyHome(tour, emptyHomePage)
        .then(() => visitSettings(tour, emptyHomePage))
        .then(() => visitEmptyLibrary(tour, emptyHomePage)),
      visitStationScreens(tour, viewerPage, stationPage),
    ])

    expect(faults).toEqual([])
  })
}
