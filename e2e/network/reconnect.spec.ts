// Recovery from network faults. No test taps after the fault.
import { getBadge, pairStation, signIn, watchStation } from "../support/flows"
import { waitForDecodedFrames } from "../support/peerProbe"
import { DEGRADED_LINK } from "./lab/networkLab"
import { expect, test } from "./lab/test"
import {
  expectAudio,
  expectLiveVideo,
  listCandidateTypes,
  startLiveSession,
} from "./support/liveSession"
import {
  OFFLINE_BADGE,
  readRecording,
  RECONNECTING_BADGE,
  startRecording,
  waitForBadge,
} from "./support/viewerRecorder"

test.describe("during a Session", () => {
  test.beforeEach(({ server, stationPage, viewerPage }) =>
    startLiveSession({ server, stationPage, viewerPage }),
  )

  test("the Station's Wi-Fi loss shows Reconnecting, then Offline, then recovers", async ({
    lab,
    viewerPage,
  }) => {
    const lossAtMs = Date.now()
    lab.station.setLinkDown()

    await test.step("Reconnecting within 3 s, over the last frame", async () => {
      expect(
        await waitForBadge(viewerPage, RECONNECTING_BADGE, lossAtMs),
      ).toBeLessThan(3000)
      await expect(
        viewerPage.getByText(/Not live – last frame .*\d:\d\d/),
      ).toBeVisible()
      await expect(viewerPage.locator("video")).not.toHaveJSProperty(
        "videoHeight",
        0,
      )
    })
    await test.step("Offline after 30 s", async () => {
      const durationMs = await waitForBadge(
        viewerPage,
        OFFLINE_BADGE,
        lossAtMs,
        40_000,
      )
      expect(durationMs).toBeGreaterThan(29_000)
      expect(durationMs).toBeLessThan(33_000)
    })
    await test.step("Connected once the network returns", async () => {
      lab.station.setLinkUp()
      await expectLiveVideo(viewerPage)
      await expect(viewerPage.getByText("Not live")).toBeHidden()
    })
  })

  test("video returns after a silent drop that outlasts the peer connection", async ({
    lab,
    viewerPage,
  }) => {
    lab.station.setSilentDrop(true)
    await expect(getBadge(viewerPage)).toContainText(RECONNECTING_BADGE)
    await expect
      .poll(
        () =>
          viewerPage.evaluate(async () => {
            const connections = await window.readPeerConnectionStats()
            return connections.map(({ connectionState }) => connectionState)
          }),
        { timeout: 30_000 },
      )
      .toContain("failed")

    lab.station.setSilentDrop(false)

    await expectLiveVideo(viewerPage)
  })

  test("video and audio return after a short outage at the Viewer", async ({
    lab,
    viewerPage,
  }) => {
    await expectAudio(viewerPage)
    lab.viewer.setLinkDown()
    await expect(
      viewerPage.getByText("This device can’t reach Sunpatch"),
    ).toBeVisible()

    lab.viewer.setLinkUp()

    await expectLiveVideo(viewerPage)
    await expectAudio(viewerPage)
  })

  test("video returns after the Viewer switches to cellular", async ({
    lab,
    viewerPage,
  }) => {
    await lab.viewer.switchUplink("cellular")

    await expectLiveVideo(viewerPage)
  })

  test("video returns after a switch with no offline interval", async ({
    lab,
    viewerPage,
  }) => {
    lab.viewer.switchUplinkWithoutGap("cellular")

    await expectLiveVideo(viewerPage)
  })

  test("video returns after both sides switch at once", async ({
    lab,
    viewerPage,
  }) => {
    await Promise.all([
      lab.viewer.switchUplink("cellular"),
      lab.station.switchUplink("cellular"),
    ])

    await expectLiveVideo(viewerPage)
  })
})

test("video returns after a switch on a relay-only path", async ({
  lab,
  server,
  stationPage,
  viewerPage,
}) => {
  lab.setNatMode("symmetric")
  await startLiveSession({ server, stationPage, viewerPage })

  await lab.viewer.switchUplink("cellular")

  await expectLiveVideo(viewerPage)
  expect(await listCandidateTypes(viewerPage)).toContain("relay")
})

test("the badge stays Connected at 2% loss and 500 kbps", async ({
  lab,
  server,
  stationPage,
  viewerPage,
}) => {
  await signIn(viewerPage, server)
  await pairStation(viewerPage, stationPage, server)
  lab.viewer.setImpairment(DEGRADED_LINK)
  await watchStation(viewerPage)
  await startRecording(viewerPage)

  await waitForDecodedFrames(viewerPage, 400, 60_000)

  const { badges } = await readRecording(viewerPage)
  expect(badges.map(({ text }) => text)).toEqual(["Connected · Live"])
})
