import type { Browser, BrowserContextOptions, Page } from "@playwright/test"
import { PHONE_VIEWPORT } from "./chromium"
import { installPeerProbe } from "./peerProbe"

/** Opens a blank page with its own storage and the peer probe: one device. */
export async function openDevicePage(
  browser: Browser,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    ...options,
  })
  await installPeerProbe(context)
  return context.newPage()
}
