import type { Page } from "@playwright/test"
import path from "node:path"
import type { InputUse } from "./mediaProbe.page"
import { bundlePageScript } from "./pageScript"
import { waitUntil } from "./waitUntil"

const PAGE_SCRIPT = bundlePageScript(path.join(__dirname, "mediaProbe.page.ts"))
const TIMEOUT_MS = 20_000
const SILENCE_DURATION_MS = 1000

/** Probes the page's current document and each later one. A reload resets the readings. */
export async function installMediaProbe(page: Page): Promise<void> {
  await page.addInitScript(PAGE_SCRIPT)
  await page.evaluate(PAGE_SCRIPT)
}

/** Returns the microphone and camera tracks that the page has opened, oldest first. */
export function listInputUses(page: Page): Promise<InputUse[]> {
  return page.evaluate(() => window.inputUses)
}

/** Returns "audio" for an open microphone and "video" for an open camera. */
export async function listOpenInputs(page: Page): Promise<string[]> {
  return (await listInputUses(page))
    .filter(({ durationMs }) => durationMs === null)
    .map(({ kind }) => kind)
}

/** Returns the total duration of the non-silent samples that the page has played. */
export function readAudibleSec(page: Page): Promise<number> {
  return page.evaluate(() => window.audibleDurationSec)
}

/** Waits until the page has played `durationSec` more of non-silent audio. */
export async function waitForAudio(
  page: Page,
  durationSec = 0.5,
): Promise<void> {
  const expectedSec = (await readAudibleSec(page)) + durationSec
  await waitUntil(
    `${durationSec} s of audio`,
    async () => (await readAudibleSec(page)) >= expectedSec,
    TIMEOUT_MS,
  )
}

/** Waits until the page has been silent for `durationMs`, and returns `readAudibleSec`. */
export async function waitForSilence(
  page: Page,
  durationMs = SILENCE_DURATION_MS,
): Promise<number> {
  let audibleSec = 0
  let grewAtMs = performance.now()
  await waitUntil(
    `${durationMs} ms of silence`,
    async () => {
      const currentSec = await readAudibleSec(page)
      if (currentSec > audibleSec) grewAtMs = performance.now()
      audibleSec = currentSec
      return performance.now() - grewAtMs >= durationMs
    },
    TIMEOUT_MS,
  )
  return audibleSec
}
