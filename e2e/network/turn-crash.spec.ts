import { waitForDecodedFrames } from "../support/peerProbe"
import { expect, test } from "./lab/test"
import {
  expectAudio,
  expectLiveVideo,
  listCandidateTypes,
  startLiveSession,
} from "./support/liveSession"
import { RECONNECTING_BADGE, waitForBadge } from "./support/viewerRecorder"

test("relayed video and audio return without a tap after coturn is killed", async ({
  lab,
  server,
  stationPage,
  viewerPage,
}) => {
  lab.setNatMode("symmetric")
  await startLiveSession({ server, stationPage, viewerPage })
  await waitForDecodedFrames(viewerPage, 30, 30_000)

  const killedAtMs = Date.now()
  await lab.turn.stop()
  await waitForBadge(viewerPage, RECONNECTING_BADGE, killedAtMs)
  await lab.turn.start()

  await expectLiveVideo(viewerPage)
  await expectAudio(viewerPage)
  expect(await listCandidateTypes(viewerPage)).toContain("relay")
})
