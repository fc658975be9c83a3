import type { RecordedSegment } from "@/media/segmentTypes"
import type { FileStore } from "@/services/fileStoreTypes"
import { StorageFullError } from "@/services/fileStoreTypes"

/** About 100 minutes at the full bitrate. */
export const MAX_QUEUE_BYTES = 500_000_000
const FILE_NAME_PATTERN = /^(\d+)_([^_]+)_(\d+)\.(?:mp4|webm)$/

export interface QueuedSegment {
  id: string
  path: string
  startedAtMs: number
  byteLength: number
}

export interface SegmentQueueDependencies {
  fileStore: FileStore
  directory: string
  createId(): string
  /** False once the pairing has been erased. */
  isPaired(): boolean
}

export function sumByteLengths(segments: QueuedSegment[]): number {
  return segments.reduce((sum, { byteLength }) => sum + byteLength, 0)
}

/** The segments that await upload. A file's name is its metadata, so a restart loses nothing. */
export class SegmentQueue {
  constructor(private readonly dependencies: SegmentQueueDependencies) {}

  /** Oldest first. */
  async listSegments(): Promise<QueuedSegment[]> {
    const { fileStore, directory } = this.dependencies
    const names = await fileStore.listFiles(directory)
    return names
      .flatMap((name) => {
        const [, startedAtMs, id, byteLength] =
          FILE_NAME_PATTERN.exec(name) ?? []
        if (id === undefined) return []
        return {
          id,
          path: `${directory}/${name}`,
          startedAtMs: Number(startedAtMs),
          byteLength: Number(byteLength),
        }
      })
      .sort((a, b) => a.startedAtMs - b.startedAtMs)
  }

  /** Evicts the oldest segments to stay within MAX_QUEUE_BYTES. */
  async addSegment(segment: RecordedSegment): Promise<void> {
    const { fileStore, directory, createId, isPaired } = this.dependencies
    const { startedAtMs, byteLength, format } = segment
    const path = `${directory}/${Math.round(startedAtMs)}_${createId()}_${byteLength}.${format}`
    try {
      await segment.moveTo(path)
    } catch (error) {
      // Frees space for the next segment, so that a full device keeps its newest footage.
      if (error instanceof StorageFullError)
        await this.evictBytes(2 * byteLength)
      throw error
    }
    // The recorder delivers its last segment after a revocation has erased the directory.
    if (!isPaired()) return fileStore.removeFile(path)
    const totalBytes = sumByteLengths(await this.listSegments())
    await this.evictBytes(totalBytes - MAX_QUEUE_BYTES)
  }

  removeSegment({ path }: QueuedSegment): Promise<void> {
    return this.dependencies.fileStore.removeFile(path)
  }

  private async evictBytes(byteCount: number): Promise<void> {
    let remainingBytes = byteCount
    for (const segment of await this.listSegments()) {
      if (remainingBytes <= 0) return
      await this.removeSegment(segment)
      remainingBytes -= segment.byteLength
    }
  }
}
