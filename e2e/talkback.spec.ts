import { expect, type Page } from "@playwright/test"
import {
  confirmSheet,
  getBadge,
  getButton,
  pairStation,
  signIn,
  watchStation,
} from "./support/flows"
import {
  listOpenInputs,
  readAudibleSec,
  waitForAudio,
  waitForSilence,
} from "./support/mediaProbe"
import { isolatedMediaTest, mediaTest as test } from "./support/mediaTest"
import { OwnerApi, RESEND_DELAY_SEC } from "./support/ownerApi"
import {
  readPeerStats,
  waitForDecodedFrames,
  waitForIdleCounter,
} from "./support/peerProbe"
import {
  approveMicrophone,
  getSheet,
  holdTalkButton,
} from "./support/presenceFlows"

async function expectMicrophoneOff(
  viewerPage: Page,
  stationPage: Page,
): Promise<void> {
  await expect(viewerPage.getByText("Your mic is off")).toBeVisible()
  expect(await listOpenInputs(viewerPage)).toEqual([])
  await waitForSilence(stationPage)
}

test.describe("while watching", () => {
  test.beforeEach(async ({ viewerPage, stationPage: _stationPage }) => {
    await watchStation(viewerPage)
    await approveMicrophone(viewerPage)
  })

  test("with 5 s left, a 10 s press plays 5 s on the Station and disables the button", async ({
    viewerPage,
    stationPage,
    server,
    email,
  }) => {
    await server.setRemainingTalkSec(email, 5)
    await expect(viewerPage.getByText("· 5 s left this week")).toBeVisible()

    await holdTalkButton(viewerPage)
    await waitForAudio(stationPage)
    const audibleSec = await waitForSilence(stationPage, 5000)

    expect(audibleSec).toBeGreaterThan(4)
    expect(audibleSec).toBeLessThan(5.3)
    expect(await listOpenInputs(viewerPage)).toEqual([])
    await expect(getButton(viewerPage, "Hold to talk")).toBeDisabled()
    await expect(viewerPage.getByText("Premium has no limit.")).toBeVisible()
  })

  test("the microphone sends only while the button is held", async ({
    viewerPage,
    stationPage,
  }) => {
    await waitForDecodedFrames(viewerPage)
    expect(await listOpenInputs(viewerPage)).toEqual([])
    expect((await readPeerStats(viewerPage)).mediaBytesSent).toBe(0)

    await holdTalkButton(viewerPage)
    await waitForAudio(stationPage)
    await expect(viewerPage.getByText("They can hear you")).toBeVisible()
    expect(await listOpenInputs(viewerPage)).toEqual(["audio"])

    await viewerPage.mouse.up()
    await expectMicrophoneOff(viewerPage, stationPage)
    await waitForIdleCounter(viewerPage, "mediaBytesSent")
  })

  test("the button and its caption fit a 320 x 568 screen", async ({
    viewerPage,
  }) => {
    await viewerPage.setViewportSize({ width: 320, height: 568 })

    await expect(getButton(viewerPage, "Hold to talk")).toBeInViewport({
      ratio: 1,
    })
    await expect(viewerPage.getByText("Your mic is off")).toBeInViewport({
      ratio: 1,
    })
  })

  test("the space bar talks while it is held", async ({
    viewerPage,
    stationPage,
  }) => {
    await viewerPage.keyboard.down("Space")
    await waitForAudio(stationPage)

    await viewerPage.keyboard.up("Space")
    await expectMicrophoneOff(viewerPage, stationPage)
  })

  test("losing focus releases the button", async ({
    viewerPage,
    stationPage,
  }) => {
    await holdTalkButton(viewerPage)
    await waitForAudio(stationPage)

    // Playwright keeps every page focused, so the event is dispatched directly.
    await viewerPage.evaluate(() => window.dispatchEvent(new Event("blur")))

    await expectMicrophoneOff(viewerPage, stationPage)
  })

  test("a reload during a press gains no seconds", async ({
    viewerPage,
    stationPage,
    server,
  }) => {
    const ownerApi = await OwnerApi.create(server, viewerPage)
    await holdTalkButton(viewerPage)
    await waitForAudio(stationPage, 2.1)

    await viewerPage.reload()
    const audibleSec = await waitForSilence(stationPage, 2000)

    const { remainingSec, weeklySec } = (await ownerApi.getAccount()).talkback
    expect(remainingSec).toBeLessThanOrEqual(weeklySec - audibleSec)
    await expect(
      viewerPage.getByText(`· ${remainingSec} s left this week`),
    ).toBeVisible()
  })

  test("Premium talks past the free allowance", async ({
    viewerPage,
    stationPage,
    server,
    email,
  }) => {
    await server.setRemainingTalkSec(email, 0)
    await expect(getButton(viewerPage, "Hold to talk")).toBeDisabled()

    await server.setPlan(email, "premium")
    await expect(getButton(viewerPage, "Hold to talk")).toBeEnabled()
    await holdTalkButton(viewerPage)

    await waitForAudio(stationPage, 2)
    await expect(
      viewerPage.getByText("Your mic is on", { exact: true }),
    ).toBeVisible()
  })

  test("losing the Station releases the button, and talk works after it returns", async ({
    viewerPage,
    stationPage,
  }) => {
    await holdTalkButton(viewerPage)
    await waitForAudio(stationPage)

    await stationPage.goto("about:blank")
    await expect(getBadge(viewerPage)).toContainText("Reconnecting")
    expect(await listOpenInputs(viewerPage)).toEqual([])
    await viewerPage.mouse.up()

    await stationPage.goto("/")
    await expect(getBadge(viewerPage)).toContainText("Connected · Live")
    expect(await readAudibleSec(stationPage)).toBe(0)
    await holdTalkButton(viewerPage)
    await waitForAudio(stationPage)
  })
})

test("a denied microphone is explained, and the video continues", async ({
  launchDevice,
  page: stationPage,
  server,
  email,
}) => {
  const viewerPage = await launchDevice({ mediaPermission: "denied" })
  await signIn(viewerPage, server, email)
  await pairStation(viewerPage, stationPage, server)
  await watchStation(viewerPage)

  await getButton(viewerPage, "Hold to talk").click()
  await confirmSheet(viewerPage, "Continue")

  await expect(getSheet(viewerPage, "The microphone is blocked")).toBeVisible()
  await expect(getButton(viewerPage, "Try again")).toBeVisible()
  await waitForDecodedFrames(viewerPage)
})

isolatedMediaTest(
  "a second Viewer is told that someone is talking",
  async ({ viewerPage, stationPage, openDevice, server, email }) => {
    await server.advanceClock(RESEND_DELAY_SEC)
    // The reload sends a heartbeat, which keeps the Station online after the clock's jump.
    await stationPage.reload()
    const secondPage = await openDevice()
    await signIn(secondPage, server, email)
    for (const page of [viewerPage, secondPage]) {
      await watchStation(page)
      await approveMicrophone(page)
    }
    await holdTalkButton(viewerPage)
    await waitForAudio(stationPage)

    await holdTalkButton(secondPage)

    await expect(
      secondPage.getByText("Someone else is talking on this Station."),
    ).toBeVisible()
    await expect(secondPage.getByText("Your mic is off")).toBeVisible()
    await expect(viewerPage.getByText("They can hear you")).toBeVisible()
  },
)
