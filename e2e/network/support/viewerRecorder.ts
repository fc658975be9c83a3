import type { Page } from "@playwright/test"
import path from "node:path"
import { bundlePageScript } from "../../support/pageScript"
import { waitUntil } from "../../support/waitUntil"
import type { ViewerRecording } from "./viewerRecorder.page"

export const CONNECTED_BADGE = /connected/i
export const RECONNECTING_BADGE = /reconnecting/i
export const OFFLINE_BADGE = /offline/i

const TIMEOUT_MS = 20_000
const STEADY_FRAME_COUNT = 5
const STEADY_WINDOW_MS = 1000
const RECORDER_SCRIPT = bundlePageScript(
  path.join(__dirname, "viewerRecorder.page.ts"),
)

/** Records until `page` navigates. */
export async function startRecording(page: Page): Promise<void> {
  await page.evaluate(RECORDER_SCRIPT)
}

/** Returns the entries from the wall-clock time `sinceMs` on. */
export function readRecording(
  page: Page,
  sinceMs: number = 0,
): Promise<ViewerRecording> {
  return page.evaluate((startMs) => {
    const { badges, frames, tapAtMs } = window.viewerRecording
    return {
      badges: badges.filter(({ atMs }) => atMs >= startMs),
      frames: frames.filter(({ atMs }) => atMs >= startMs),
      tapAtMs,
    }
  }, sinceMs)
}

/** Returns the milliseconds from `sinceMs` until the badge changed to `pattern`. */
export async function waitForBadge(
  page: Page,
  pattern: RegExp,
  sinceMs: number,
  timeoutMs: number = TIMEOUT_MS,
): Promise<number> {
  const badge = await waitUntil(
    `the badge ${pattern}`,
    async () => {
      const { badges } = await readRecording(page, sinceMs)
      return badges.find(({ text }) => pattern.test(text))
    },
    timeoutMs,
  )
  return badge.atMs - sinceMs
}

/**
 * Returns the time of the first frame from `sinceMs` on that starts a run of
 * STEADY_FRAME_COUNT frames within STEADY_WINDOW_MS, so that a stray frame does not count.
 */
export async function waitForSteadyFrames(
  page: Page,
  sinceMs: number,
  timeoutMs: number = TIMEOUT_MS,
): Promise<number> {
  const frame = await waitUntil(
    "steady frames",
    async () => {
      const { frames } = await readRecording(page, sinceMs)
      return frames.find(({ atMs }, index) => {
        const lastFrame = frames[index + STEADY_FRAME_COUNT - 1]
        return lastFrame && lastFrame.atMs - atMs <= STEADY_WINDOW_MS
      })
    },
    timeoutMs,
  )
  return frame.atMs
}
