import type { Page } from "@playwright/test"
import { emulateBattery } from "./support/browserState"
import { convertImageToVideo } from "./support/fakeMedia"
import {
  getBadge,
  getButton,
  getField,
  getHeading,
  getStationCard,
  pairStation,
  showPairingCode,
  signIn,
  watchStation,
} from "./support/flows"
import { waitForDecodedFrames } from "./support/peerProbe"
import { expect, sharedServerTest as test } from "./support/test"

interface Traffic {
  hosts: Set<string>
  policyViolations: string[]
}

async function recordTraffic(page: Page, traffic: Traffic): Promise<void> {
  const recordUrl = (url: string): void => {
    if (/^(http|ws)s?:/.test(url)) traffic.hosts.add(new URL(url).host)
  }
  page.on("request", (request) => recordUrl(request.url()))
  page.on("websocket", (socket) => recordUrl(socket.url()))
  page.on("console", (message) => {
    if (/Content.Security.Policy/i.test(message.text())) {
      traffic.policyViolations.push(message.text())
    }
  })
  // A violation whose exception the page catches, such as an eval, writes no console message.
  await page.addInitScript(() =>
    addEventListener("securitypolicyviolation", (event) =>
      console.error(
        `Content Security Policy: ${event.violatedDirective} ${event.blockedURI}`,
      ),
    ),
  )
}

test("a Station paired by code is online with its battery", async ({
  viewerPage,
  openDevice,
  server,
}) => {
  await expect(getHeading(viewerPage, "Add your first Station")).toBeVisible()
  const stationPage = await openDevice()
  await emulateBattery(stationPage, { level: 0.86, charging: false })

  await pairStation(viewerPage, stationPage, server)

  await expect(viewerPage.getByRole("group")).toHaveCount(1)
  await expect(getStationCard(viewerPage)).toContainText("Online")
  await expect(
    getStationCard(viewerPage).getByRole("img", { name: "Battery 86%" }),
  ).toBeVisible()
})

test("pairs by scanning the QR code with the camera", async ({
  viewerPage,
  launchDevice,
}, testInfo) => {
  await showPairingCode(viewerPage)
  const imagePath = testInfo.outputPath("qr-code.png")
  await viewerPage
    .getByRole("img", { name: "QR code for pairing" })
    .screenshot({ path: imagePath })
  const stationPage = await launchDevice({
    videoPath: convertImageToVideo(imagePath),
  })

  await stationPage.goto("/")
  await getButton(stationPage, "Use as Station").click()
  await getButton(stationPage, "Scan QR code").click()

  await expect(getHeading(stationPage, "Set up this Station")).toBeVisible()
  await expect(getHeading(viewerPage, "Your Station is paired")).toBeVisible()
})

test("cancels the code on leaving Pair", async ({ viewerPage, openDevice }) => {
  const code = await showPairingCode(viewerPage)
  const cancellation = viewerPage.waitForResponse(
    (response) => response.request().method() === "DELETE",
  )
  await getButton(viewerPage, "Back").click()
  await cancellation

  const stationPage = await openDevice()
  await stationPage.goto("/pair")
  await getField(stationPage, "Pairing code").fill(code)

  await expect(stationPage.getByRole("alert")).toContainText(
    "That code is wrong or has expired",
  )
})

test("two tabs of one browser keep their roles as Viewer and Station", async ({
  viewerPage,
  context,
  server,
}) => {
  const stationPage = await context.newPage()
  await pairStation(viewerPage, stationPage, server)

  await stationPage.reload()
  await viewerPage.reload()
  await watchStation(viewerPage)

  await waitForDecodedFrames(viewerPage)
  await expect(getBadge(stationPage)).toContainText("Connected")
})

test("contacts only its own host and violates no content security policy", async ({
  page,
  openDevice,
  server,
  email,
}) => {
  const stationPage = await openDevice()
  const traffic: Traffic = { hosts: new Set(), policyViolations: [] }
  await recordTraffic(page, traffic)
  await recordTraffic(stationPage, traffic)

  await signIn(page, server, email)
  await stationPage.goto("/pair")
  const decoderResponse = stationPage.waitForResponse(/\.wasm$/)
  await getButton(stationPage, "Scan QR code").click()
  await (await decoderResponse).finished()
  await pairStation(page, stationPage, server)
  await watchStation(page)

  expect([...traffic.hosts]).toEqual([new URL(server.url).host])
  expect(traffic.policyViolations).toEqual([])
})
