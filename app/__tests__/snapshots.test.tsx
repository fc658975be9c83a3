import { fileStore } from "@/services/fileStore"
import { listSnapshots } from "@/stores/snapshots"
import {
  getButton,
  getHeading,
  pressButton,
  pressElement,
  pressSheetButton,
  runAndSettle,
  server,
  setWindowSize,
} from "@/test/app"
import { createAccount } from "@/test/fixtures"
import { ACCOUNT_ID, openLibrary, storeSnapshot } from "@/test/library"
import { DAY_MS } from "@/utils/durations"
import { screen } from "@testing-library/react-native"
import { shareAsync } from "expo-sharing"

const getTiles = () => screen.getAllByRole("button", { name: /^Snapshot from/ })

test("says how to take the first snapshot", async () => {
  await openLibrary()
  expect(getHeading("No snapshots yet")).toBeOnTheScreen()
})

test("groups snapshots by day", async () => {
  for (const dayCount of [0, 1, 5]) await storeSnapshot(dayCount * DAY_MS)
  await openLibrary()
  const headings = screen.getAllByRole("heading", {
    name: /Today|Yesterday|March/,
  })
  expect(headings.map(({ props }) => props.children)).toEqual([
    "Today",
    "Yesterday",
    expect.stringContaining("March"),
  ])
})

test("loads only the first rows of 1,000 snapshots", async () => {
  for (let index = 0; index < 1000; index++) await storeSnapshot(index * 1000)
  const openUri = jest.spyOn(fileStore, "openUri")
  await openLibrary()
  expect(openUri).toHaveBeenCalled()
  expect(openUri.mock.calls.length).toBeLessThan(50)
})

test("shows another account nothing", async () => {
  await storeSnapshot()
  server.account = createAccount({ id: "account-2" })
  await openLibrary()
  expect(getHeading("No snapshots yet")).toBeOnTheScreen()
})

describe("the viewer", () => {
  let olderSnapshot

  beforeEach(async () => {
    olderSnapshot = await storeSnapshot(60_000)
    await storeSnapshot()
    await openLibrary()
    await pressElement(getTiles()[0])
  })

  async function deleteShownSnapshot() {
    await pressButton("Delete")
    await pressSheetButton("Delete")
  }

  test("steps to the oldest snapshot", async () => {
    expect(getButton("Newer snapshot")).toBeDisabled()
    await pressButton("Older snapshot")
    expect(getButton("Older snapshot")).toBeDisabled()
  })

  test("keeps its controls when the phone turns on its side", async () => {
    await runAndSettle(() => setWindowSize(844, 390))
    await pressButton("Older snapshot")
    expect(getButton("Newer snapshot")).toBeEnabled()
    expect(getButton("Share")).toBeOnTheScreen()
  })

  test("shares the snapshot under a dated name", async () => {
    await pressButton("Share")
    expect(shareAsync.mock.lastCall[0]).toMatch(/Sunpatch-2026-03-14.*\.jpg$/)
  })

  test("deletes the snapshot and shows the next", async () => {
    await deleteShownSnapshot()
    expect(await listSnapshots(ACCOUNT_ID)).toEqual([olderSnapshot])
    expect(getButton("Older snapshot")).toBeDisabled()
  })

  test("returns to the empty gallery after the last deletion", async () => {
    await deleteShownSnapshot()
    await deleteShownSnapshot()
    expect(getHeading("No snapshots yet")).toBeOnTheScreen()
  })
})
