import type { Locator, Page } from "@playwright/test"
import { randomUUID } from "node:crypto"
import type { RedeemResponse, Segment, Timeline } from "../../api/schema"
import { openTab } from "./flows"
import type { OwnerApi } from "./ownerApi"
import type { TestServer } from "./testServer"
import { translateToEnglish } from "./translator"

const HOUR_MS = 3_600_000

export async function openRecordings(
  page: Page,
  t = translateToEnglish,
): Promise<void> {
  await openTab(page, t("library.title"))
  await openTab(page, t("recordings.title"))
}

export function getSlider(page: Page, name: string): Locator {
  return page.getByRole("slider", { name, exact: true })
}

/** Drags horizontally from the centre of `locator`. */
export async function dragBy(
  locator: Locator,
  distancePx: number,
): Promise<void> {
  const { mouse } = locator.page()
  await locator.hover()
  const { x, y, width, height } = (await locator.boundingBox())!
  const target = [x + width / 2 + distancePx, y + height / 2] as const
  await mouse.down()
  await mouse.move(...target, { steps: 10 })
  await mouse.up()
}

export async function listSegments(
  api: OwnerApi,
  stationId: string,
): Promise<Segment[]> {
  const range = `startMs=${Date.now() - HOUR_MS}&endMs=${Date.now() + HOUR_MS}`
  const route = `/api/stations/${stationId}/timeline?${range}`
  return (await api.sendRequest<Timeline>("GET", route)).segments
}

/** Uploads `content` as a Station does, and returns the response's status. */
export async function uploadSegment(
  server: TestServer,
  { station, token }: RedeemResponse,
  content: Blob,
  startedAtMs: number,
): Promise<number> {
  const query = `startedAtMs=${startedAtMs}&sentAtMs=${Date.now()}`
  const response = await fetch(
    `${server.localUrl}/api/stations/${station.id}/recordings/${randomUUID()}?${query}`,
    {
      method: "PUT",
      headers: { Authorization: `Bearer ${token}` },
      body: content,
    },
  )
  return response.status
}

/** Stores back-to-back copies of the Station's newest segment, from `startMs`. */
export async function seedSegments(
  server: TestServer,
  stationId: string,
  startMs: number,
  segmentCount: number,
): Promise<void> {
  await server.sendRequest("POST", "/api/dev/recordings", {
    body: { stationId, ageSec: (Date.now() - startMs) / 1000, segmentCount },
  })
}
