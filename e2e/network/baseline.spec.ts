// Checks the lab's NAT modes and the benchmark's PeerJS baseline against each other.
import { PeerJsDriver } from "../../benchmarks/connection/baseline/peerJsDriver"
import { readPeerStats, waitForDecodedFrames } from "../support/peerProbe"
import { expect, test as base } from "./lab/test"

const test = base.extend<{ driver: PeerJsDriver }>({
  driver: async ({ lab }, provide) => provide(await PeerJsDriver.start(lab)),
})

async function startCall(driver: PeerJsDriver): Promise<void> {
  await driver.open()
  await driver.tap()
  await waitForDecodedFrames(driver.viewerPage)
}

async function listCandidateTypes(driver: PeerJsDriver): Promise<unknown[]> {
  const { selectedPair } = await readPeerStats(driver.viewerPage)
  return [selectedPair?.localType, selectedPair?.remoteType]
}

test("cone NATs allow a direct path", async ({ driver }) => {
  await startCall(driver)

  const directType = expect.stringMatching(/^[sp]rflx$/)
  await expect
    .poll(() => listCandidateTypes(driver))
    .toEqual([directType, directType])
})

test("symmetric NATs force a relay", async ({ lab, driver }) => {
  lab.setNatMode("symmetric")

  await startCall(driver)

  expect(await listCandidateTypes(driver)).toContain("relay")
})

test("blocked UDP forces a relay over TCP", async ({ lab, driver }) => {
  lab.setNatMode("udp-blocked")

  await startCall(driver)

  const { selectedPair } = await readPeerStats(driver.viewerPage)
  expect(selectedPair?.relayProtocol).toBe("tcp")
})

test("the fake microphone's sound reaches the Viewer", async ({ driver }) => {
  await startCall(driver)

  await expect
    .poll(async () => (await readPeerStats(driver.viewerPage)).audioEnergy)
    .toBeGreaterThan(0.001)
})

test("the watchdog calls again after a handover", async ({ lab, driver }) => {
  await startCall(driver)

  await lab.viewer.switchUplink("cellular")

  const pollOptions = { intervals: [50] }
  await expect.poll(() => driver.getStatus(), pollOptions).toBe("reconnecting")
  await expect.poll(() => driver.getStatus(), pollOptions).toBe("connected")
})
