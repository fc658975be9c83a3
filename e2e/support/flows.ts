import { expect, type Locator, type Page } from "@playwright/test"
import { OwnerApi } from "./ownerApi"
import type { TestServer } from "./testServer"
import { translateToEnglish } from "./translator"

export const OWNER_EMAIL = "owner@example.com"
export const STATION_NAME = "Hallway"

/** What the flows need of a test server or a deployment. */
type AppServer = Pick<TestServer, "url" | "readSignInCode">

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true })
}

/** A settings row, whose accessible name is its title followed by its value or description. */
export function getRowButton(page: Page, title: string): Locator {
  return page.getByRole("button", { name: `${title}, ` })
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole("heading", { name, exact: true })
}

export function getField(page: Page, name: string): Locator {
  return page
    .getByRole("textbox", { name, exact: true })
    .or(page.getByRole("searchbox", { name, exact: true }))
}

export function getOption(page: Page, name: string): Locator {
  // An option's description follows its title in the accessible name.
  return page
    .getByRole("radio", { name, exact: true })
    .or(page.getByRole("radio", { name: `${name}, ` }))
}

/** The connection badge of Live or of Station mode. */
export function getBadge(page: Page): Locator {
  return page.getByRole("status")
}

export function getStationCard(page: Page, name = STATION_NAME): Locator {
  return page.getByRole("group", { name, exact: true })
}

/** The six digits on Pair, in any language. */
export function getPairingCodeDigits(page: Page): Locator {
  return page.getByRole("img", { name: /\d( \d){5}/ })
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name, exact: true }).click()
}

/** Presses the button of the open sheet, whose name the screen behind it may share. */
export async function confirmSheet(page: Page, name: string): Promise<void> {
  await page
    .getByRole("dialog")
    .getByRole("button", { name, exact: true })
    .click()
}

/** Goes from Sign-in to the code screen. */
export async function requestSignInCode(
  page: Page,
  email: string,
  t = translateToEnglish,
): Promise<void> {
  await getField(page, t("signIn.emailLabel")).fill(email)
  await getButton(page, t("signIn.sendCode")).click()
}

export async function signIn(
  page: Page,
  server: AppServer,
  email = OWNER_EMAIL,
  t = translateToEnglish,
): Promise<void> {
  await page.goto(server.url)
  await requestSignInCode(page, email, t)
  await getField(page, t("verify.codeLabel")).fill(
    await server.readSignInCode(email),
  )
  await expect(getHeading(page, t("home.title"))).toBeVisible()
}

/** Opens Pair from Home and returns the code on screen. */
export async function showPairingCode(
  viewerPage: Page,
  t = translateToEnglish,
): Promise<string> {
  await getButton(viewerPage, t("pair.title")).click()
  const label =
    await getPairingCodeDigits(viewerPage).getAttribute("aria-label")
  return (label ?? "").replace(/\D/g, "")
}

/** Redeems `code` on `stationPage`, names the Station and enters Station mode. */
export async function setUpStation(
  stationPage: Page,
  server: AppServer,
  code: string,
  name = STATION_NAME,
  t = translateToEnglish,
): Promise<void> {
  await stationPage.goto(`${server.url}/pair`)
  await getField(stationPage, t("stationPair.codeLabel")).fill(code)
  await getField(stationPage, t("station.nameLabel")).fill(name)
  await getButton(stationPage, t("stationSetup.start")).click()
}

/** Starts and ends with `viewerPage` on Home; ends with the Station online. */
export async function pairStation(
  viewerPage: Page,
  stationPage: Page,
  server: TestServer,
  name = STATION_NAME,
  t = translateToEnglish,
): Promise<void> {
  // The fake microphone barks, and the toast would cover the content at an arbitrary moment.
  const ownerApi = await OwnerApi.create(server, viewerPage)
  await ownerApi.disableAlerts(["bark", "meow", "crash"])

  const code = await showPairingCode(viewerPage, t)
  await setUpStation(stationPage, server, code, name, t)
  await getButton(viewerPage, t("common.done")).click()
  // In some languages, the word for offline contains the word for online.
  await expect(
    getStationCard(viewerPage, name).getByText(t("status.online"), {
      exact: true,
    }),
  ).toBeVisible()
}

export async function watchStation(
  viewerPage: Page,
  name = STATION_NAME,
  t = translateToEnglish,
): Promise<void> {
  await getButton(viewerPage, t("home.watch", { name })).click()
  await expect(getBadge(viewerPage)).toContainText(t("status.connectedLive"))
}

/** Goes from Home to Station details. */
export async function openStationDetails(
  viewerPage: Page,
  name = STATION_NAME,
  t = translateToEnglish,
): Promise<void> {
  await getButton(viewerPage, t("station.detailsNamed", { name })).click()
}

/** Goes from any tab to Account. */
export async function openAccount(
  page: Page,
  t = translateToEnglish,
): Promise<void> {
  await openTab(page, t("settings.title"))
  await getRowButton(page, t("settings.account")).click()
}

/** Holds the exit button until Station mode closes. */
export async function exitStationMode(
  stationPage: Page,
  t = translateToEnglish,
): Promise<void> {
  const exitButton = getButton(stationPage, t("stationMode.holdToExit"))
  await exitButton.hover()
  await stationPage.mouse.down()
  await expect(exitButton).toBeHidden()
  await stationPage.mouse.up()
}
