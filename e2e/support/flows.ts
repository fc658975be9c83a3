import { expect, type Locator, type Page } from "@playwright/test"
import type { TestServer } from "./testServer"

export const OWNER_EMAIL = "owner@example.com"
export const STATION_NAME = "Hallway"

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true })
}

/** The connection badge of Live or of Station mode. */
export function getBadge(page: Page): Locator {
  return page.getByRole("status")
}

export function getStationCard(page: Page, name = STATION_NAME): Locator {
  return page.getByRole("group", { name, exact: true })
}

export async function signIn(
  page: Page,
  server: TestServer,
  email = OWNER_EMAIL,
): Promise<void> {
  await page.goto(server.url)
  await page.getByRole("textbox", { name: "Email" }).fill(email)
  await getButton(page, "Send me a code").click()
  await page
    .getByRole("textbox", { name: "Sign-in code" })
    .fill(await server.readSignInCode(email))
  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible()
}

/** Opens Pair from Home and returns the code on screen. */
export async function showPairingCode(viewerPage: Page): Promise<string> {
  await getButton(viewerPage, "Add a Station").click()
  const label = await viewerPage
    .getByRole("img", { name: "Pairing code" })
    .getAttribute("aria-label")
  return (label ?? "").replace(/\D/g, "")
}

/** Redeems `code` on `stationPage`, names the Station and enters Station mode. */
export async function setUpStation(
  stationPage: Page,
  server: TestServer,
  code: string,
  name = STATION_NAME,
): Promise<void> {
  await stationPage.goto(`${server.url}/pair`)
  await stationPage.getByRole("textbox", { name: "Pairing code" }).fill(code)
  await stationPage.getByRole("textbox", { name: "Name" }).fill(name)
  await getButton(stationPage, "Start camera").click()
}

/** Starts and ends with `viewerPage` on Home; ends with the Station online. */
export async function pairStation(
  viewerPage: Page,
  stationPage: Page,
  server: TestServer,
  name = STATION_NAME,
): Promise<void> {
  await setUpStation(
    stationPage,
    server,
    await showPairingCode(viewerPage),
    name,
  )
  await getButton(viewerPage, "Done").click()
  await expect(getStationCard(viewerPage, name)).toContainText("Online")
}

export async function watchStation(
  viewerPage: Page,
  name = STATION_NAME,
): Promise<void> {
  await getButton(viewerPage, `Watch ${name}`).click()
  await expect(getBadge(viewerPage)).toContainText("Connected · Live")
}
