import { expect, type Page } from "@playwright/test"
import { gzipSync } from "node:zlib"
import {
  getHeading,
  getStationCard,
  openTab,
  signIn,
  watchStation,
} from "../support/flows"
import { pairStation, test } from "./test"

const MAX_FIRST_LOAD_BYTES = 700_000
const REDEMPTIONS_PER_MINUTE = 10

const readToken = (page: Page, key: string): Promise<string> =>
  page.evaluate((name) => localStorage.getItem(name) ?? "", key)

test("an owner signs in by mail, pairs a Station and watches it", async ({
  page,
  stationPage,
  deployment,
}) => {
  await signIn(page, deployment, "watcher@example.com")
  await pairStation(page, stationPage, deployment)
  await watchStation(page)
})

test("only a Station downloads the sound model, and it listens", async ({
  page,
  stationPage,
  deployment,
}) => {
  const viewerUrls: string[] = []
  page.on("request", (request) => viewerUrls.push(request.url()))
  await signIn(page, deployment, "listener@example.com")
  await pairStation(page, stationPage, deployment)

  await openTab(page, "Events")
  await expect(
    page.getByRole("button", { name: /^(Barking|Sound detected), / }),
  ).toBeVisible({
    timeout: 30_000,
  })
  expect(viewerUrls.filter((url) => /\.(tflite|wasm)/.test(url))).toEqual([])
})

test("the operator grants a plan with the installed package", async ({
  page,
  deployment,
}) => {
  await signIn(page, deployment, "granted@example.com")
  deployment.runModule(
    "sunpatch.plans.cli",
    "grant",
    "granted@example.com",
    "premium",
  )
  await openTab(page, "Settings")
  await expect(getHeading(page, "You’re on Premium")).toBeVisible()
})

test("devices return after a restart, and no log holds a token, a code or a client address", async ({
  page,
  stationPage,
  deployment,
}) => {
  await signIn(page, deployment, "restart@example.com")
  await pairStation(page, stationPage, deployment)

  await deployment.server.stop()
  // The proxy logs each socket that it cannot forward.
  await expect.poll(() => deployment.proxy.output).toContain('"status":50')
  await deployment.startServer()

  await expect(getStationCard(page)).toContainText("Online", {
    timeout: 30_000,
  })
  const code = await deployment.readSignInCode("restart@example.com")
  expect(deployment.logs).not.toContain(await readToken(page, "ownerToken"))
  expect(deployment.logs).not.toContain(
    await readToken(stationPage, "stationToken"),
  )
  expect(deployment.logs).not.toMatch(new RegExp(`[^.\\d]${code}\\D`))
  expect(deployment.proxy.output).not.toMatch(/"(remote|client)_ip"/)
})

test("the server logs one JSON object a line", ({ deployment }) => {
  for (const line of deployment.server.output.trim().split("\n")) {
    expect(JSON.parse(line)).toMatchObject({
      level: expect.any(String),
      message: expect.any(String),
    })
  }
})

test("the server is ready", async ({ request }) => {
  await expect(await request.get("/api/ready")).toBeOK()
})

test("the scripts of the first load are at most 700 KB gzipped", async ({
  request,
}) => {
  const html = await (await request.get("/")).text()
  const sources = [...html.matchAll(/<script src="([^"]+)"/g)].map(
    (match) => match[1]!,
  )
  let totalBytes = 0
  for (const source of sources) {
    totalBytes += gzipSync(await (await request.get(source)).body()).length
  }
  expect(sources).not.toEqual([])
  expect(totalBytes).toBeLessThanOrEqual(MAX_FIRST_LOAD_BYTES)
})

test("a deep link gets the app, which no other site can frame", async ({
  request,
}) => {
  const response = await request.get("/events")
  expect(response.headers()).toMatchObject({
    "content-type": expect.stringContaining("text/html"),
    "content-security-policy": "frame-ancestors 'none'",
  })
})

// Last, because it uses up the address's limit.
test("a forged X-Forwarded-For does not evade a rate limit", async ({
  request,
}) => {
  const statuses: number[] = []
  for (let index = 0; index <= REDEMPTIONS_PER_MINUTE; index++) {
    const response = await request.post("/api/pairing-codes/redeem", {
      headers: { "X-Forwarded-For": `198.51.100.${index}` },
      data: {
        code: "000000",
        name: "Hallway",
        deviceName: "Pixel",
        platform: "phone",
      },
    })
    statuses.push(response.status())
  }
  expect(statuses.at(-1)).toBe(429)
})
