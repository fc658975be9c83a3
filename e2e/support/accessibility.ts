import type { Page } from "@playwright/test"
import axe from "axe-core"

const SERIOUS_IMPACTS = ["serious", "critical"]

/** Returns the serious and critical WCAG 2.2 AA violations on the page, one line for each element. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  if (await page.evaluate(() => !("axe" in window)))
    await page.evaluate(axe.source)
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({
      runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"],
      resultTypes: ["violations"],
    }),
  )
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ""))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, target }) => `${id}: ${target} ${html}`),
    )
}
