import { fileStore } from "@/services/fileStore"
import { StorageFullError } from "@/services/fileStoreTypes"
import { device } from "@/test/fakes/device"
import { createRecording } from "@/test/fixtures"
import { resetState } from "@/test/resetState"
import {
  ClipLimitError,
  deleteClip,
  listClips,
  MAX_CLIP_COUNT,
  renameClip,
  saveClip,
} from "../comfortClips"

const ACCOUNT_ID = "account-1"

function recordClip(name = "Good girl", accountId = ACCOUNT_ID) {
  jest.advanceTimersByTime(1000)
  return saveClip(accountId, name, createRecording())
}

beforeEach(resetState)
afterEach(() => jest.spyOn(fileStore, "writeFile").mockRestore())

test("lists clips oldest first, with names in any script", async () => {
  const clips = [await recordClip("いい子 🐶"), await recordClip("مرحبا")]
  expect(await listClips(ACCOUNT_ID)).toEqual(clips)
})

test("stores the recording's bytes", async () => {
  const { path } = await recordClip()
  expect(await fileStore.readFile(path)).toEqual(createRecording().bytes)
})

test.each(['{"version":1,"id":"a', "", "null", "{}"])(
  "lists the other clips beside the metadata %j",
  async (text) => {
    const [corruptClip, clip] = [await recordClip(), await recordClip()]
    const metadataPath = corruptClip.path.replace(/\w+$/, "json")
    await fileStore.writeFile(metadataPath, new TextEncoder().encode(text))
    expect(await listClips(ACCOUNT_ID)).toEqual([clip])
  },
)

test("lists nothing for another account", async () => {
  await recordClip()
  expect(await listClips("account-2")).toEqual([])
})

test("limits each account to five clips", async () => {
  for (let index = 0; index < MAX_CLIP_COUNT; index++) await recordClip()
  await expect(recordClip()).rejects.toThrow(ClipLimitError)
  await expect(recordClip("Hello", "account-2")).resolves.toBeDefined()
})

test("changes only the name on a rename", async () => {
  const clip = await recordClip()
  await renameClip(ACCOUNT_ID, clip, "Dinner")
  expect(await listClips(ACCOUNT_ID)).toEqual([{ ...clip, name: "Dinner" }])
})

test("removes both files on a delete", async () => {
  await deleteClip(ACCOUNT_ID, await recordClip())
  expect(device.files.size).toBe(0)
})

test("keeps a clip whose rename meets a full disk", async () => {
  const clip = await recordClip()
  device.availableDiskSpace = 0
  await expect(renameClip(ACCOUNT_ID, clip, "Dinner")).rejects.toThrow(
    StorageFullError,
  )
  expect(await listClips(ACCOUNT_ID)).toEqual([clip])
})

test("leaves no audio file when the metadata cannot be written", async () => {
  const { writeFile } = fileStore
  jest
    .spyOn(fileStore, "writeFile")
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(new StorageFullError(1))
  await expect(recordClip()).rejects.toThrow(StorageFullError)
  expect(device.files.size).toBe(0)
})
