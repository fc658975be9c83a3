import { requireDiskSpace } from "@/services/diskSpace.native"
import { Directory, File, Paths } from "expo-file-system"
import type { RecordedSegment } from "./segmentTypes"

const temporaryDirectory = new Directory(Paths.cache, "segments")

/** Returns the URI of the directory to which the native recorder writes. */
export function createTemporaryDirectory(): string {
  temporaryDirectory.create({ idempotent: true })
  return temporaryDirectory.uri
}

/** Deletes the temporary files whose name satisfies `shouldDelete`. Never throws. */
export function deleteTemporaryFiles(
  shouldDelete: (fileName: string) => boolean,
): void {
  try {
    if (!temporaryDirectory.exists) return
    for (const file of temporaryDirectory.list()) {
      if (shouldDelete(file.name)) file.delete()
    }
  } catch (error) {
    console.warn("Deleting temporary segment files failed", error)
  }
}

export function createSegment(
  fileName: string,
  startedAtMs: number,
): RecordedSegment {
  const file = new File(temporaryDirectory, fileName)
  return {
    format: "mp4",
    startedAtMs,
    byteLength: file.size,
    async moveTo(path) {
      try {
        // A move needs no space, but the recorder's next file does.
        requireDiskSpace(file.size)
        const destination = new File(Paths.document, path)
        destination.parentDirectory.create({
          intermediates: true,
          idempotent: true,
        })
        await file.move(destination, { overwrite: true })
      } catch (error) {
        deleteTemporaryFiles((name) => name === fileName)
        throw error
      }
    },
  }
}
