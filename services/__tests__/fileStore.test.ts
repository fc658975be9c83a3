import { device, resetDevice } from "@/test/fakes/device"
import { File } from "expo-file-system"
import { fileStore } from "../fileStore"

const PATH = "first/second/file.jpg"
const BYTES = Uint8Array.of(1, 2, 3)

beforeEach(async () => {
  resetDevice()
  await fileStore.writeFile(PATH, BYTES)
})

test("writes to the document directory and leaves no temporary file", async () => {
  const { uri } = await fileStore.openUri(PATH)
  expect(uri).toBe(`file:///document/${PATH}`)
  expect([...device.files]).toEqual([[uri, BYTES]])
})

test("replaces an existing file", async () => {
  await fileStore.writeFile(PATH, Uint8Array.of(4))
  expect(await fileStore.readFile(PATH)).toEqual(Uint8Array.of(4))
})

test("keeps the previous content and no partial file after a failed write", async () => {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function () {
    device.files.set(this.uri, Uint8Array.of(4))
    throw new Error("ENOSPC")
  })
  await expect(fileStore.writeFile(PATH, Uint8Array.of(4, 5))).rejects.toThrow(
    "ENOSPC",
  )
  expect([...device.files.values()]).toEqual([BYTES])
})

test("lists a missing directory as empty", async () => {
  expect(await fileStore.listFiles("missing")).toEqual([])
})

test("removes a directory with its subdirectories", async () => {
  await fileStore.removeDirectory("first")
  expect(device.files.size).toBe(0)
})

test("ignores the removal of a missing file or directory", async () => {
  await expect(fileStore.removeFile("missing.jpg")).resolves.toBeUndefined()
  await expect(fileStore.removeDirectory("missing")).resolves.toBeUndefined()
})
