import { device } from "@/test/fakes/device"
import { resetState } from "@/test/resetState"
import { shareAsync } from "expo-sharing"
import { fileStore } from "../fileStore"
import { shareFile } from "../shareFile"

const PATH = "snapshots/private.jpg"
const BYTES = Uint8Array.of(1, 2, 3)

beforeEach(async () => {
  resetState()
  await fileStore.writeFile(PATH, BYTES)
  await shareFile(PATH, "Shared.jpg")
})

test("shares a copy under sharedName, with its MIME type", () => {
  const [uri, options] = shareAsync.mock.lastCall
  expect(uri).toMatch(/^file:\/\/\/cache\/.+\/Shared\.jpg$/)
  expect(options).toEqual({ mimeType: "image/jpeg" })
  expect(device.files.get(uri)).toEqual(BYTES)
})

test("shares the same file again", async () => {
  await shareFile(PATH, "Shared.jpg")
  expect(shareAsync).toHaveBeenCalledTimes(2)
})
