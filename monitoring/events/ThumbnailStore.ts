import type { FileStore } from "@/services/fileStoreTypes"
import { FileCache } from "@/streaming/station/FileCache"

export const MAX_THUMBNAIL_COUNT = 500

/** The pictures of the newest Events. They leave the Station only peer to peer. */
export class ThumbnailStore {
  private readonly files: FileCache
  private writeQueue = Promise.resolve()

  constructor(fileStore: FileStore, directory: string) {
    this.files = new FileCache(fileStore, directory, MAX_THUMBNAIL_COUNT)
  }

  storeThumbnail(eventId: string, capture: Promise<Uint8Array | null>): void {
    this.writeQueue = this.writeQueue
      .then(async () => {
        const jpeg = await capture
        if (jpeg) await this.files.storeFile(`${eventId}.jpg`, jpeg)
      })
      .catch((error: unknown) => {
        console.warn(
          `Storing the thumbnail of eventId=${eventId} failed`,
          error,
        )
      })
  }

  /** Waits for pending writes, because a Viewer can hear of an Event before its picture is stored. */
  async readThumbnail(eventId: string): Promise<Uint8Array | null> {
    await this.writeQueue
    return this.files.readFile(`${eventId}.jpg`).catch(() => null)
  }
}
