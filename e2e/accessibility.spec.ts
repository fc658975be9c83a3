import type { Locator, Page } from "@playwright/test"
import {
  visitEmptyHome,
  visitEmptyLibrary,
  visitSettings,
  visitSignedOutScreens,
  visitStationScreens,
} from "./screenshots/coreScreens"
import { waitForStableLayout, type Tour } from "./screenshots/tour"
import { findAccessibilityViolations } from "./support/accessibility"
import {
  getBadge,
  getButton,
  getField,
  getHeading,
  getOption,
  getRowButton,
  pairStation,
  signIn,
  STATION_NAME,
} from "./support/flows"
import { expect, sharedServerTest as test } from "./support/test"
import { translateToEnglish } from "./support/translator"

const MAX_TAB_PRESS_COUNT = 40

/** Presses Tab until `control` has the focus. */
async function tabTo(page: Page, control: Locator): Promise<void> {
  await expect(control).toBeVisible()
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await control.evaluate((element) => element.matches(":focus"))) break
    await page.keyboard.press("Tab")
  }
  await expect(control).toBeFocused()
}

async function activateByKeyboard(
  page: Page,
  control: Locator,
  key = "Enter",
): Promise<void> {
  await tabTo(page, control)
  await page.keyboard.press(key)
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`the core screens have no serious violation in the ${colorScheme} theme`, async ({
    page,
    openDevice,
    server,
    email,
  }) => {
    const violations: string[] = []
    const tour: Tour = {
      t: translateToEnglish,
      async capture(capturedPage, name) {
        await waitForStableLayout(capturedPage)
        for (const violation of await findAccessibilityViolations(
          capturedPage,
        )) {
          violations.push(`${name}: ${violation}`)
        }
      },
    }
    await page.emulateMedia({ colorScheme })
    await page.goto("/")
    await visitSignedOutScreens(tour, page, `other-${email}`)
    await signIn(page, server, email)
    await visitEmptyHome(tour, page)
    await visitSettings(tour, page)
    await visitEmptyLibrary(tour, page)
    const stationPage = await openDevice()
    await pairStation(page, stationPage, server)
    await visitStationScreens(tour, page, stationPage)

    expect(violations).toEqual([])
  })
}

test("an owner signs in by keyboard", async ({ page, server, email }) => {
  await page.goto("/")
  await tabTo(page, getField(page, "Email"))
  await page.keyboard.type(`${email}\n`)
  await tabTo(page, getField(page, "Sign-in code"))
  await page.keyboard.type(await server.readSignInCode(email))
  await expect(getHeading(page, "Home")).toBeVisible()
})

test("an owner opens and closes Live by keyboard", async ({
  viewerPage: page,
  stationPage: _stationPage,
}) => {
  await activateByKeyboard(page, getButton(page, `Watch ${STATION_NAME}`))
  await expect(getBadge(page)).toContainText("Live")
  await activateByKeyboard(page, getButton(page, "Close"))
  await expect(getHeading(page, "Home")).toBeVisible()
})

test("tabs, sheets and switches work by keyboard", async ({
  viewerPage: page,
}) => {
  await activateByKeyboard(page, page.getByRole("tab", { name: "Settings" }))
  await activateByKeyboard(page, getRowButton(page, "Data saver"))
  await activateByKeyboard(page, getOption(page, "Always"), "Space")
  await expect(getButton(page, "Data saver, Always")).toBeVisible()

  const motionSwitch = page.getByRole("switch", { name: "Motion" })
  await activateByKeyboard(page, motionSwitch, "Space")
  await expect(motionSwitch).toBeChecked()
})
