import { fileStore } from "@/services/fileStore"
import { StorageFullError } from "@/services/fileStoreTypes"
import { device } from "@/test/fakes/device"
import { resetState } from "@/test/resetState"
import { deleteSnapshot, listSnapshots, saveSnapshot } from "../snapshots"

function takeSnapshot() {
  jest.advanceTimersByTime(1000)
  return saveSnapshot("account-1", "station-1", Uint8Array.of(1, 2, 3))
}

beforeEach(resetState)

test("lists snapshots newest first", async () => {
  const snapshots = [await takeSnapshot(), await takeSnapshot()]
  expect(await listSnapshots("account-1")).toEqual(snapshots.reverse())
})

test("lists nothing for another account", async () => {
  await takeSnapshot()
  expect(await listSnapshots("account-2")).toEqual([])
})

test("ignores a file that is not a snapshot", async () => {
  await fileStore.writeFile(
    "accounts/account-1/snapshots/.DS_Store",
    Uint8Array.of(1),
  )
  expect(await listSnapshots("account-1")).toEqual([])
})

test("deletes only the given snapshot", async () => {
  const snapshot = await takeSnapshot()
  await deleteSnapshot(await takeSnapshot())
  expect(await listSnapshots("account-1")).toEqual([snapshot])
})

test("keeps earlier snapshots when the disk is full", async () => {
  const snapshot = await takeSnapshot()
  device.availableDiskSpace = 0
  await expect(takeSnapshot()).rejects.toThrow(StorageFullError)
  expect(await listSnapshots("account-1")).toEqual([snapshot])
})
