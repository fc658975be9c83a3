import { measureLink, startEchoServer } from "./lab/measureLink"
import { DEGRADED_LINK } from "./lab/networkLab"
import { expect, test } from "./lab/test"

const SATURATING_LOAD = {
  packetCount: 600,
  packetBytes: 1200,
  packetsPerSec: 150,
}

test.beforeEach(({ lab }) => startEchoServer(lab))

test("the two access links add up to an 80 ms round trip", ({ lab }) => {
  const roundTripMs =
    measureLink(lab.station).medianRoundTripMs! +
    measureLink(lab.viewer).medianRoundTripMs!

  expect(roundTripMs).toBeGreaterThan(78)
  expect(roundTripMs).toBeLessThan(100)
})

test("a degraded link loses 2% of packets in each direction", ({ lab }) => {
  lab.viewer.setImpairment(DEGRADED_LINK)

  const { roundTripLossPercent } = measureLink(lab.viewer, {
    packetCount: 2500,
    packetsPerSec: 500,
  })

  expect(roundTripLossPercent).toBeGreaterThan(2.2)
  expect(roundTripLossPercent).toBeLessThan(5.8)
})

test("a degraded link carries at most 500 kbps", ({ lab }) => {
  lab.viewer.setImpairment(DEGRADED_LINK)

  const { rateKbps } = measureLink(lab.viewer, SATURATING_LOAD)

  expect(rateKbps).toBeGreaterThan(420)
  expect(rateKbps).toBeLessThan(510)
})

test("a degraded link bounds its queueing delay", ({ lab }) => {
  lab.viewer.setImpairment(DEGRADED_LINK)

  const { medianRoundTripMs } = measureLink(lab.viewer, SATURATING_LOAD)

  expect(medianRoundTripMs).toBeGreaterThan(DEGRADED_LINK.queueMs)
  expect(medianRoundTripMs).toBeLessThan(2 * DEGRADED_LINK.queueMs)
})

test("removing an impairment restores the rate", ({ lab }) => {
  lab.viewer.setImpairment(DEGRADED_LINK)
  lab.viewer.setImpairment(null)

  expect(measureLink(lab.viewer, SATURATING_LOAD).rateKbps).toBeGreaterThan(
    1300,
  )
})

test("a silent drop discards every packet until it ends", ({ lab }) => {
  lab.station.setSilentDrop(true)
  expect(measureLink(lab.station).roundTripLossPercent).toBe(100)

  lab.station.setSilentDrop(false)
  expect(measureLink(lab.station).roundTripLossPercent).toBe(0)
})

test("the cellular uplink reaches the server", async ({ lab }) => {
  await lab.viewer.switchUplink("cellular")

  expect(measureLink(lab.viewer).roundTripLossPercent).toBe(0)
})
