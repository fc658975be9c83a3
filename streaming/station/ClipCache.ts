import type { FileStore } from "@/services/fileStoreTypes"
import type { ClipFormat } from "../peerMessages"

/** Five clips for each of three Viewers. */
export const MAX_CACHED_CLIP_COUNT = 15

export interface ClipKey {
  clipId: string
  format: ClipFormat
}

/** The comfort clips that a Station has received. File names start with their time, oldest first. */
export class ClipCache {
  constructor(
    private readonly fileStore: FileStore,
    private readonly directory: string,
  ) {}

  async findPath({ clipId, format }: ClipKey): Promise<string | null> {
    const fileNames = await this.fileStore.listFiles(this.directory)
    const fileName = fileNames.find((name) =>
      name.endsWith(`.${clipId}.${format}`),
    )
    return fileName === undefined ? null : `${this.directory}/${fileName}`
  }

  /** Stores the clip, evicts the oldest beyond the limit, and returns the new file's path. */
  async storeClip(
    { clipId, format }: ClipKey,
    bytes: Uint8Array,
  ): Promise<string> {
    const fileNames = (await this.fileStore.listFiles(this.directory)).sort()
    for (const fileName of fileNames.slice(0, 1 - MAX_CACHED_CLIP_COUNT)) {
      await this.fileStore.removeFile(`${this.directory}/${fileName}`)
    }
    const path = `${this.directory}/${Date.now()}.${clipId}.${format}`
    await this.fileStore.writeFile(path, bytes)
    return path
  }
}
