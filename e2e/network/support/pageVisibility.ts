import type { Page } from "@playwright/test"

/** Reports `state` to the app. A headless page is otherwise always visible. */
export async function setPageVisibility(
  page: Page,
  state: DocumentVisibilityState,
): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperties(document, {
      visibilityState: { value, configurable: true },
      hidden: { value: value === "hidden", configurable: true },
    })
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true }))
  }, state)
}
