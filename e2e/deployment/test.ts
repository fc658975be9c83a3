import { test as base, type Page } from "@playwright/test"
import { openDevicePage } from "../support/devicePage"
import { getButton, setUpStation, showPairingCode } from "../support/flows"
import { Deployment } from "./deployment"

const INSTALL_TIMEOUT_MS = 300_000

/** Every test shares one deployment, so each signs in with its own address. */
export const test = base.extend<
  { stationPage: Page },
  { deployment: Deployment }
>({
  deployment: [
    async ({}, provide) => {
      const deployment = new Deployment()
      try {
        await deployment.start()
        await provide(deployment)
      } finally {
        await deployment.dispose()
      }
    },
    { scope: "worker", timeout: INSTALL_TIMEOUT_MS },
  ],
  baseURL: ({ deployment }, provide) => provide(deployment.url),
  stationPage: async ({ browser }, provide) => {
    const page = await openDevicePage(browser)
    await provide(page)
    await page.context().close()
  },
})

export async function pairStation(
  viewerPage: Page,
  stationPage: Page,
  deployment: Deployment,
): Promise<void> {
  await setUpStation(stationPage, deployment, await showPairingCode(viewerPage))
  await getButton(viewerPage, "Done").click()
}
