import { fileStore } from "@/services/fileStore"
import { mailPdf } from "@/services/mailPdf"
import { SHARED_COPY_TTL_MS } from "@/services/sharedCopies.native"
import { shareDownload } from "@/services/shareDownload"
import { shareFile } from "@/services/shareFile"
import { tokenActions } from "@/stores/tokens"
import { device } from "@/test/fakes/device"
import { OWNER_TOKEN } from "@/test/fakes/routes"
import { resetState } from "@/test/resetState"
import { File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { registerApp } from "../registerApp"

jest.mock("@/widgets/startGlance", () => ({ startGlance: jest.fn() }))
jest.mock("../startSignOutTask", () => ({ startSignOutTask: jest.fn() }))

const BYTES = Uint8Array.of(1, 2, 3)

const listCacheUris = () =>
  [...device.files.keys()].filter((uri) => uri.startsWith("file:///cache"))
const loadBundle = () => registerApp(() => null)
const shareClip = () =>
  shareDownload("https://sunpatch.test/clip.mp4", "Clip.mp4")

async function shareSnapshot() {
  await fileStore.writeFile("snapshot.jpg", BYTES)
  await shareFile("snapshot.jpg", "Snapshot.jpg")
}

const mailReport = () =>
  mailPdf({ html: "<p></p>", fileName: "Report.pdf", subject: "", body: "" })

beforeEach(() => {
  resetState()
  File.downloadFileAsync = jest.fn(async (_url, file) => file.write(BYTES))
  tokenActions.storeToken("owner", OWNER_TOKEN)
  loadBundle()
})

describe.each([
  ["clip", shareClip],
  ["snapshot", shareSnapshot],
  ["report", mailReport],
])("the copy of a %s", (_kind, shareItem) => {
  beforeEach(() => shareItem())

  test("stays readable for the receiving app", () => {
    jest.advanceTimersByTime(SHARED_COPY_TTL_MS - 1)
    expect(listCacheUris()).toHaveLength(1)
  })

  test("is deleted after SHARED_COPY_TTL_MS", () => {
    jest.advanceTimersByTime(SHARED_COPY_TTL_MS)
    expect(listCacheUris()).toEqual([])
  })

  test("is deleted at sign-out", () => {
    tokenActions.discardToken("owner", OWNER_TOKEN)
    expect(listCacheUris()).toEqual([])
  })

  test("is deleted at the next launch", () => {
    loadBundle()
    expect(listCacheUris()).toEqual([])
  })
})

test("a copy is deleted after the share sheet failed", async () => {
  shareAsync.mockRejectedValueOnce(new Error("No activity"))
  await expect(shareClip()).rejects.toThrow("No activity")
  jest.advanceTimersByTime(SHARED_COPY_TTL_MS)
  expect(listCacheUris()).toEqual([])
})

test("an earlier copy's expiry keeps a newer copy of the same name", async () => {
  await shareClip()
  jest.advanceTimersByTime(SHARED_COPY_TTL_MS - 1)
  await shareClip()
  jest.advanceTimersByTime(1)
  expect(listCacheUris()).toEqual([shareAsync.mock.lastCall[0]])
})

test("storing a Station token keeps a copy", async () => {
  await shareClip()
  tokenActions.storeToken("station", "station-token")
  expect(listCacheUris()).toHaveLength(1)
})
