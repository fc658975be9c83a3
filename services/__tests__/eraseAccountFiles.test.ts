import { resetDevice } from "@/test/fakes/device"
import { File, Paths } from "expo-file-system"
import { eraseAccountFiles } from "../eraseAccountFiles"

function writeCacheFile(name) {
  const file = new File(Paths.cache, name)
  file.write(Uint8Array.of(1))
  return file
}

beforeEach(resetDevice)

test("deletes a copy that was made for sharing", async () => {
  const file = writeCacheFile("Sunpatch.jpg")
  await eraseAccountFiles("account-1")
  expect(file.exists).toBe(false)
})

test("keeps the app's own assets", async () => {
  const file = writeCacheFile("ExponentAsset-1a2b.ttf")
  await eraseAccountFiles("account-1")
  expect(file.exists).toBe(true)
})

test("continues after an entry that the system protects", async () => {
  writeCacheFile("Snapshots")
  const file = writeCacheFile("Sunpatch.jpg")
  jest.spyOn(File.prototype, "delete").mockImplementationOnce(() => {
    throw new Error("Operation not permitted")
  })
  await eraseAccountFiles("account-1")
  expect(file.exists).toBe(false)
})
