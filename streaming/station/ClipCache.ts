import type { FileStore } from "@/services/fileStoreTypes"
import type { ClipFormat } from "../peerMessages"
import { FileCache } from "./FileCache"

/** Five clips for each of three Viewers. */
export const MAX_CACHED_CLIP_COUNT = 15

export interface ClipKey {
  clipId: string
  format: ClipFormat
}

/** The comfort clips that a Station has received. */
export class ClipCache {
  private readonly files: FileCache

  constructor(fileStore: FileStore, directory: string) {
    this.files = new FileCache(fileStore, directory, MAX_CACHED_CLIP_COUNT)
  }

  findPath({ clipId, format }: ClipKey): Promise<string | null> {
    return this.files.findPath(`${clipId}.${format}`)
  }

  storeClip({ clipId, format }: ClipKey, bytes: Uint8Array): Promise<string> {
    return this.files.storeFile(`${clipId}.${format}`, bytes)
  }
}
