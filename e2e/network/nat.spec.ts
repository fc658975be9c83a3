import type { Page } from "@playwright/test"
import { pairStation, signIn, watchStation } from "../support/flows"
import { readPeerStats } from "../support/peerProbe"
import type { NetworkLab } from "./lab/networkLab"
import { expect, test } from "./lab/test"
import { listCandidateTypes, startLiveSession } from "./support/liveSession"

const MEDIA_SAMPLE_BYTES = 500_000
/** Covers pings and late API responses, and is a twentieth of the media. */
const MAX_API_BYTES = 25_000

/** Returns the API server's traffic while the Viewer receives MEDIA_SAMPLE_BYTES of media. */
async function measureApiBytes(
  lab: NetworkLab,
  viewerPage: Page,
): Promise<number> {
  const readMediaBytes = async (): Promise<number> =>
    (await readPeerStats(viewerPage)).mediaBytesReceived
  // The first interval lets the Live screen finish loading its assets.
  await expect
    .poll(readMediaBytes, { timeout: 60_000 })
    .toBeGreaterThan(MEDIA_SAMPLE_BYTES / 2)

  const initialApiBytes = lab.readApiByteCount()
  const initialMediaBytes = await readMediaBytes()
  await expect
    .poll(readMediaBytes, { timeout: 60_000 })
    .toBeGreaterThan(initialMediaBytes + MEDIA_SAMPLE_BYTES)
  return lab.readApiByteCount() - initialApiBytes
}

test("media takes a direct path through two cone NATs", async ({
  lab,
  server,
  stationPage,
  viewerPage,
}) => {
  await startLiveSession({ server, stationPage, viewerPage })

  const directType = expect.stringMatching(/^[sp]rflx$/)
  await expect
    .poll(() => listCandidateTypes(viewerPage))
    .toEqual([directType, directType])
  expect(await measureApiBytes(lab, viewerPage)).toBeLessThan(MAX_API_BYTES)
})

test("media takes the relay through symmetric NATs", async ({
  lab,
  server,
  stationPage,
  viewerPage,
}) => {
  lab.setNatMode("symmetric")

  await startLiveSession({ server, stationPage, viewerPage })

  expect(await listCandidateTypes(viewerPage)).toContain("relay")
  expect(await measureApiBytes(lab, viewerPage)).toBeLessThan(MAX_API_BYTES)
})

test("media takes the TCP relay when UDP is blocked", async ({
  lab,
  server,
  stationPage,
  viewerPage,
}) => {
  lab.setNatMode("udp-blocked")

  await startLiveSession({ server, stationPage, viewerPage })

  const { selectedPair } = await readPeerStats(viewerPage)
  expect(selectedPair).toMatchObject({
    localType: "relay",
    relayProtocol: "tcp",
  })
  expect(await measureApiBytes(lab, viewerPage)).toBeLessThan(MAX_API_BYTES)
})

test.describe("with short-lived TURN credentials", () => {
  const CREDENTIAL_TTL_SEC = 10
  test.use({
    serverEnvironment: { TURN_CREDENTIAL_TTL_SEC: String(CREDENTIAL_TTL_SEC) },
  })

  test("a Station that outlives its credentials accepts a new Viewer", async ({
    lab,
    server,
    stationPage,
    viewerPage,
  }) => {
    // The Station is reachable only through its own TURN allocation.
    lab.station.setNatMode("udp-blocked")
    await signIn(viewerPage, server)
    await pairStation(viewerPage, stationPage, server)
    await viewerPage.goto("about:blank")
    // coturn checks the expiry against the real clock.
    await stationPage.waitForTimeout((CREDENTIAL_TTL_SEC + 2) * 1000)

    await viewerPage.goto(server.url)
    await watchStation(viewerPage)

    const { selectedPair } = await readPeerStats(stationPage)
    expect(selectedPair?.localType).toBe("relay")
  })
})
