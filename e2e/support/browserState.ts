import type { Page } from "@playwright/test"

export interface Battery {
  level: number
  charging: boolean
}

/** Sets the battery from the next page load on. Null removes the API, as in Safari and Firefox. */
export async function emulateBattery(
  page: Page,
  battery: Battery | null,
): Promise<void> {
  await page.addInitScript((values) => {
    Reflect.deleteProperty(Navigator.prototype, "getBattery")
    if (values === null) return
    const manager = Object.assign(new EventTarget(), values)
    Object.assign(navigator, { getBattery: async () => manager })
  }, battery)
}

/** Returns every key and value of the page's local storage as one string. */
export function readLocalStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify({ ...localStorage }))
}

/** Moves the page's date forward without running its timers. Requires `page.clock.install()`. */
export async function advancePageDate(
  page: Page,
  advanceSec: number,
): Promise<void> {
  const nowMs = await page.evaluate(() => Date.now())
  await page.clock.setSystemTime(nowMs + advanceSec * 1000)
}

/** Sets the root font size, as the browser's font size setting does. */
export async function emulateFontScale(
  page: Page,
  fontScale: number,
): Promise<void> {
  await page.evaluate((scale) => {
    document.documentElement.style.fontSize = `${scale * 100}%`
  }, fontScale)
}
