import {
  test as base,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test"
import { openDevicePage } from "./devicePage"
import { installPeerProbe } from "./peerProbe"
import { TestServer } from "./testServer"

interface Fixtures {
  /** Server settings. Set them with `test.use`. */
  serverEnvironment: Record<string, string>
  /** A server per test, so that clocks, rate limits and data are isolated. */
  server: TestServer
  /** Opens a further device beside `page`. Its base URL is the server's. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>
}

export const test = base.extend<Fixtures>({
  serverEnvironment: [{}, { option: true }],

  server: async ({ serverEnvironment }, provide, testInfo) => {
    const server = await TestServer.start({ environment: serverEnvironment })
    await provide(server)
    await server.dispose()
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach("server.log", { body: server.output })
    }
  },

  baseURL: ({ server }, provide) => provide(server.url),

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
})

export { expect } from "@playwright/test"
