import type { Page } from "@playwright/test"
import type { Translate } from "../support/translator"

/** What a walk through the screens needs in order to run in any language. */
export interface Tour {
  t: Translate
  /** Called with `page` showing the screen or state `name`. `restoreState` shows a transient state again for each variant. */
  capture(
    page: Page,
    name: string,
    restoreState?: () => Promise<void>,
  ): Promise<void>
}

/** Waits for the fonts, the pending renders and every animation that has an end. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready
    await new Promise(requestAnimationFrame)
    await new Promise(requestAnimationFrame)
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations !== Infinity)
        .map(({ finished }) => finished),
    )
  })
}
