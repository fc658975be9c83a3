import {
  test as base,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test"
import { randomBytes } from "node:crypto"
import { createLaunchOptions, type ChromiumOptions } from "./chromium"
import { openDevicePage } from "./devicePage"
import { prepareSmallFakeVideo } from "./fakeMedia"
import { pairStation, signIn } from "./flows"
import { WEB_ROOT } from "./paths"
import { installPeerProbe } from "./peerProbe"
import { TestServer } from "./testServer"

interface Fixtures {
  /** Server settings. Set them with `test.use`. */
  serverEnvironment: Record<string, string>
  /** The web export that the server serves. Set it with `test.use`. */
  webRoot: string
  /** A server per test, so that clocks, rate limits and data are isolated. */
  server: TestServer
  /** An address that no other test uses. */
  email: string
  /** Opens a further device beside `page`. Its base URL is the server's. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>
  /** Opens a device in its own Chromium, for another camera or permission. */
  launchDevice: (options: ChromiumOptions) => Promise<Page>
  /** `page`, signed in as `email` and on Home. */
  viewerPage: Page
  /** A device in Station mode, paired with `viewerPage` as STATION_NAME. */
  stationPage: Page
}

export const test = base.extend<Fixtures>({
  serverEnvironment: [{}, { option: true }],
  webRoot: [WEB_ROOT, { option: true }],

  // Two workers that each encode full-size footage would saturate a two-core machine.
  launchOptions: ({}, provide) =>
    provide(createLaunchOptions({ videoPath: prepareSmallFakeVideo() })),

  server: async ({ serverEnvironment, webRoot }, provide, testInfo) => {
    const server = await TestServer.start({
      environment: serverEnvironment,
      webRoot,
    })
    await provide(server)
    await server.dispose()
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach("server.log", { body: server.output })
    }
  },

  baseURL: ({ server }, provide) => provide(server.url),

  email: ({}, provide) =>
    provide(`${randomBytes(4).toString("hex")}@example.com`),

  context: async ({ context }, provide) => {
    await installPeerProbe(context)
    await provide(context)
  },

  openDevice: async ({ browser, baseURL }, provide) => {
    const pages: Page[] = []
    await provide(async (options) => {
      const page = await openDevicePage(browser, { baseURL, ...options })
      pages.push(page)
      return page
    })
    await Promise.all(pages.map((page) => page.context().close()))
  },

  launchDevice: async ({ playwright, baseURL }, provide) => {
    const browsers: Browser[] = []
    await provide(async (options) => {
      const browser = await playwright.chromium.launch(
        createLaunchOptions(options),
      )
      browsers.push(browser)
      return openDevicePage(browser, { baseURL })
    })
    await Promise.all(browsers.map((browser) => browser.close()))
  },

  viewerPage: async ({ page, server, email }, provide) => {
    await signIn(page, server, email)
    await provide(page)
  },

  stationPage: async ({ viewerPage, openDevice, server }, provide) => {
    const stationPage = await openDevice()
    await pairStation(viewerPage, stationPage, server)
    await provide(stationPage)
  },
})

/** For tests that use their own `email` and neither stop the server nor move its clock. */
export const sharedServerTest = test.extend<
  object,
  { workerServer: TestServer }
>({
  workerServer: [
    async ({}, provide) => {
      const server = await TestServer.start()
      await provide(server)
      await server.dispose()
    },
    { scope: "worker" },
  ],

  server: async ({ workerServer }, provide, testInfo) => {
    const outputOffset = workerServer.output.length
    await provide(workerServer)
    if (testInfo.status !== testInfo.expectedStatus) {
      const body = workerServer.output.slice(outputOffset)
      await testInfo.attach("server.log", { body })
    }
  },
})

export { expect } from "@playwright/test"
