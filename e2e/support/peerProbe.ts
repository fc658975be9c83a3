import type { BrowserContext, Page } from "@playwright/test"
import path from "node:path"
import { bundlePageScript } from "./pageScript"
import type {
  CandidatePair,
  ConnectionStats,
  MediaCounters,
} from "./peerProbe.page"
import { waitUntil } from "./waitUntil"

const IDLE_DURATION_MS = 2000

/** Counters are sums over the open connections, so they fall when one closes. */
export interface PeerStats extends MediaCounters {
  openConnectionCount: number
  /** The pair of the newest connection that has carried media. */
  selectedPair?: CandidatePair
  /** The open connections, oldest first. */
  connections: ConnectionStats[]
}

/** Makes `readPeerStats` work on every page that `context` loads from now on. */
export async function installPeerProbe(context: BrowserContext): Promise<void> {
  await context.addInitScript(
    bundlePageScript(path.join(__dirname, "peerProbe.page.ts")),
  )
}

export async function readPeerStats(page: Page): Promise<PeerStats> {
  const connections = await page.evaluate(() =>
    window.readPeerConnectionStats(),
  )
  const sumCounter = (name: keyof MediaCounters): number =>
    connections.reduce((total, stats) => total + stats[name], 0)
  return {
    framesDecoded: sumCounter("framesDecoded"),
    audioEnergy: sumCounter("audioEnergy"),
    mediaBytesReceived: sumCounter("mediaBytesReceived"),
    mediaBytesSent: sumCounter("mediaBytesSent"),
    dataChannelBytesSent: sumCounter("dataChannelBytesSent"),
    openConnectionCount: connections.length,
    selectedPair: connections.findLast(
      (stats) => stats.mediaBytesReceived + stats.mediaBytesSent > 0,
    )?.selectedPair,
    connections,
  }
}

/** Waits until `page` decodes `frameCount` more frames, across connection changes. */
export async function waitForDecodedFrames(
  page: Page,
  frameCount: number = 10,
  timeoutMs: number = 15_000,
): Promise<void> {
  let previousTotal = (await readPeerStats(page)).framesDecoded
  let decodedCount = 0
  await waitUntil(
    `${frameCount} decoded frames`,
    async () => {
      const { framesDecoded } = await readPeerStats(page)
      decodedCount += Math.max(0, framesDecoded - previousTotal)
      previousTotal = framesDecoded
      return decodedCount >= frameCount
    },
    timeoutMs,
  )
}

/** Waits until `counter` on `page` has not grown for IDLE_DURATION_MS. */
export async function waitForIdleCounter(
  page: Page,
  counter: keyof MediaCounters,
  timeoutMs: number = 15_000,
): Promise<void> {
  let previousValue = 0
  let grewAtMs = performance.now()
  await waitUntil(
    `${counter} to stop growing`,
    async () => {
      const value = (await readPeerStats(page))[counter]
      if (value > previousValue) grewAtMs = performance.now()
      previousValue = value
      return performance.now() - grewAtMs >= IDLE_DURATION_MS
    },
    timeoutMs,
  )
}
