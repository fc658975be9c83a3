import { expect, type Page } from "@playwright/test"
import {
  getBadge,
  pairStation,
  signIn,
  watchStation,
} from "../../support/flows"
import { readPeerStats } from "../../support/peerProbe"
import type { TestServer } from "../../support/testServer"
import {
  CONNECTED_BADGE,
  startRecording,
  waitForSteadyFrames,
} from "./viewerRecorder"

const RECOVERY_TIMEOUT_MS = 30_000
/** Frames that were received before a fault are presented within this time. */
const BUFFER_DRAIN_MS = 1000

export interface Devices {
  server: TestServer
  stationPage: Page
  viewerPage: Page
}

/** Signs in, pairs and watches, and records the Viewer from the Live badge on. */
export async function startLiveSession({
  server,
  stationPage,
  viewerPage,
}: Devices): Promise<void> {
  await signIn(viewerPage, server)
  await pairStation(viewerPage, stationPage, server)
  await watchStation(viewerPage)
  await startRecording(viewerPage)
}

/** Expects newly received frames under the Connected badge. */
export async function expectLiveVideo(viewerPage: Page): Promise<void> {
  await waitForSteadyFrames(
    viewerPage,
    Date.now() + BUFFER_DRAIN_MS,
    RECOVERY_TIMEOUT_MS,
  )
  await expect(getBadge(viewerPage)).toContainText(CONNECTED_BADGE)
}

/** Expects the Station's sound to play from now on. */
export async function expectAudio(viewerPage: Page): Promise<void> {
  let previousEnergy = Infinity
  await expect
    .poll(async () => {
      const { audioEnergy } = await readPeerStats(viewerPage)
      const energyIncrease = audioEnergy - previousEnergy
      previousEnergy = audioEnergy
      return energyIncrease
    })
    .toBeGreaterThan(0.001)
}

/** Returns the local and remote type of the candidate pair that carries the media. */
export async function listCandidateTypes(page: Page): Promise<unknown[]> {
  const { selectedPair } = await readPeerStats(page)
  return [selectedPair?.localType, selectedPair?.remoteType]
}
