import type { Page } from "@playwright/test"
import path from "node:path"
import { bundlePageScript } from "./pageScript"
import type { TextFault } from "./textFaults.page"
import { readCatalog } from "./translator"

const PAGE_SCRIPT = bundlePageScript(path.join(__dirname, "textFaults.page.ts"))
const KEY_PREFIXES = Object.keys(readCatalog("en"))

/** Returns the raw keys, overflowing or clipped texts and broken words on `page`. */
export async function findTextFaults(page: Page): Promise<TextFault[]> {
  await page.evaluate(PAGE_SCRIPT)
  return page.evaluate(
    (keyPrefixes) => window.findTextFaults(keyPrefixes),
    KEY_PREFIXES,
  )
}
