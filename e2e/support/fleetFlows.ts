import { expect, type Locator, type Page } from "@playwright/test"
import { emulateBattery } from "./browserState"
import { getButton, getStationCard, pairStation } from "./flows"
import type { TestServer } from "./testServer"
import { translateToEnglish } from "./translator"

export const ROOM_NAMES = ["Hallway", "Living room", "Kitchen"] as const

/** Pairs a Station for each of ROOM_NAMES, which needs Premium, and returns their pages. */
export async function pairRooms(
  viewerPage: Page,
  openDevice: () => Promise<Page>,
  server: TestServer,
  t = translateToEnglish,
): Promise<Page[]> {
  const stationPages: Page[] = []
  for (const [index, name] of ROOM_NAMES.entries()) {
    const page = await openDevice()
    const level = 0.86 - 0.22 * index
    await emulateBattery(page, { level, charging: index === 0 })
    await pairStation(viewerPage, page, server, name, t)
    stationPages.push(page)
  }
  return stationPages
}

export function getTileBadge(viewerPage: Page, name: string): Locator {
  return getStationCard(viewerPage, name).getByRole("status")
}

export async function expectLiveTiles(
  viewerPage: Page,
  names: readonly string[] = ROOM_NAMES,
  t = translateToEnglish,
): Promise<void> {
  for (const name of names) {
    await expect(getTileBadge(viewerPage, name)).toContainText(
      t("status.connectedLive"),
    )
  }
}

export async function openFleet(
  viewerPage: Page,
  t = translateToEnglish,
): Promise<void> {
  await getButton(viewerPage, t("fleet.title")).click()
  await expectLiveTiles(viewerPage, ROOM_NAMES, t)
}
