import { fileStore } from "@/services/fileStore"

export const SEGMENT_DURATION_MS = 60_000

/** Returns back-to-back segments, with ids "segment-<firstIndex>" onwards. */
export function createSegments(startMs, count, firstIndex = 1) {
  return Array.from({ length: count }, (_, index) => ({
    id: `segment-${firstIndex + index}`,
    startMs: startMs + index * SEGMENT_DURATION_MS,
    endMs: startMs + (index + 1) * SEGMENT_DURATION_MS,
  }))
}

/** Returns what a segment recorder passes to `onSegment`. */
export function createRecordedSegment(startedAtMs, byteLength = 3) {
  return {
    format: "mp4",
    startedAtMs,
    byteLength,
    moveTo: (path) => fileStore.writeFile(path, Uint8Array.of(1, 2, 3)),
  }
}
