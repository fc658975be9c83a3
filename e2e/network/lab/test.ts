import { test as base, type Page } from "@playwright/test"
import { openDevicePage } from "../../support/devicePage"
import type { TestServer } from "../../support/testServer"
import { NetworkLab } from "./networkLab"

interface Fixtures {
  /** Server settings. Set them with `test.use`. */
  serverEnvironment: Record<string, string>
  lab: NetworkLab
  server: TestServer
  /** A blank page in the Station's namespace. Its base URL is the server's. */
  stationPage: Page
  /** A blank page in the Viewer's namespace. Its base URL is the server's. */
  viewerPage: Page
}

export const test = base.extend<Fixtures>({
  serverEnvironment: [{}, { option: true }],

  lab: async ({}, provide) => {
    const lab = await NetworkLab.start()
    await provide(lab)
    await lab.dispose()
  },

  server: async ({ lab, serverEnvironment }, provide, testInfo) => {
    const server = await lab.startServer({ environment: serverEnvironment })
    await provide(server)
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach("server.log", { body: server.output })
    }
  },

  stationPage: async ({ lab, server }, provide) => {
    const browser = await lab.station.launchBrowser()
    await provide(await openDevicePage(browser, { baseURL: server.url }))
  },

  viewerPage: async ({ lab, server }, provide) => {
    const browser = await lab.viewer.launchBrowser()
    await provide(await openDevicePage(browser, { baseURL: server.url }))
  },
})

export { expect } from "@playwright/test"
