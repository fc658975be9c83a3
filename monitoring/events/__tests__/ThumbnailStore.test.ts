import { fileStore } from "@/services/fileStore"
import { resetState } from "@/test/resetState"
import { MAX_THUMBNAIL_COUNT, ThumbnailStore } from "../ThumbnailStore"

const JPEG = Uint8Array.of(1, 2, 3)

beforeEach(resetState)

test("drops the oldest picture beyond MAX_THUMBNAIL_COUNT", async () => {
  const store = new ThumbnailStore(fileStore, "station/thumbnails")
  for (let index = 0; index <= MAX_THUMBNAIL_COUNT; index++) {
    jest.advanceTimersByTime(1000)
    store.storeThumbnail(`event-${index}`, Promise.resolve(JPEG))
    await store.readThumbnail(`event-${index}`)
  }
  expect(await store.readThumbnail("event-0")).toBeNull()
  expect(await store.readThumbnail("event-1")).toEqual(JPEG)
})
