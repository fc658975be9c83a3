import { LANDSCAPE_VIEWPORT } from "../support/chromium"
import { confirmSheet, getButton, getHeading, openTab } from "../support/flows"
import { seedClips, seedSnapshots } from "../support/libraryFiles"
import {
  getSheet,
  getSnapshotTiles,
  recordClip,
} from "../support/presenceFlows"
import { visitEmptyLibrary } from "./coreScreens"
import { expect, test } from "./test"

const SNAPSHOT_AGES_MIN = [1, 12, 47, 1450, 1490, 4400, 4420, 4500, 4530]
const CLIP_NAMES = [
  "Good boy, Miso",
  "Back soon",
  "Dinner time",
  "The long goodnight song we sing",
]

test("empty Library", ({ tour, viewerPage }) =>
  visitEmptyLibrary(tour, viewerPage))

test("snapshots", async ({ tour: { t, capture }, viewerPage, server }) => {
  await seedSnapshots(
    viewerPage,
    server,
    SNAPSHOT_AGES_MIN.map((ageMin) => Date.now() - ageMin * 60_000),
  )
  await openTab(viewerPage, t("library.title"))
  const firstTile = getSnapshotTiles(viewerPage, t).first()
  await expect(firstTile.locator("img")).toBeVisible()
  await capture(viewerPage, "snapshots")
  await viewerPage.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(viewerPage, "snapshots")

  await firstTile.click()
  await expect(getButton(viewerPage, t("common.share"))).toBeVisible()
  await capture(viewerPage, "snapshot")
  await viewerPage.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(viewerPage, "snapshot")

  await getButton(viewerPage, t("common.delete")).click()
  await capture(viewerPage, "snapshot-delete-sheet")

  await viewerPage.goto("/library/snapshot?snapshotId=missing")
  await expect(
    getHeading(viewerPage, t("snapshots.missingTitle")),
  ).toBeVisible()
  await capture(viewerPage, "snapshot-missing")
})

test("clip recorder without the microphone", async ({
  tour: { t, capture },
  viewerPage,
}) => {
  await viewerPage.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("", "NotAllowedError"))
  })
  await viewerPage.goto("/library/record")
  await getButton(viewerPage, t("clips.startRecording")).click()
  await expect(
    getHeading(viewerPage, t("permissions.microphone.denied")),
  ).toBeVisible()
  await capture(viewerPage, "clip-recorder-denied")
})

test("comfort clips", async ({ tour: { t, capture }, viewerPage, server }) => {
  await seedClips(viewerPage, server, CLIP_NAMES)
  await openTab(viewerPage, t("library.title"))
  await openTab(viewerPage, t("clips.title"))
  await expect(getButton(viewerPage, t("clips.record"))).toBeVisible()
  await capture(viewerPage, "clips")
  await viewerPage.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(viewerPage, "clips")

  await getButton(viewerPage, t("clips.record")).click()
  await recordClip(viewerPage, 2, t)
  await capture(viewerPage, "clip-review")
  await getButton(viewerPage, t("common.save")).click()
  await expect(
    viewerPage.getByText(t("clips.limit", { count: 5 })),
  ).toBeVisible()
  await capture(viewerPage, "clips-full")

  const name = "Back soon"
  await getButton(viewerPage, t("clips.editNamed", { name })).click()
  await capture(viewerPage, "clip-edit-sheet")
  await confirmSheet(viewerPage, t("common.delete"))
  await expect(
    getSheet(viewerPage, t("clips.deleteTitle", { name })),
  ).toBeVisible()
  await capture(viewerPage, "clip-delete-sheet")
})
