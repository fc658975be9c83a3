import { MINUTE_MS } from "@/utils/durations"
import { createId } from "@/utils/ids"
import { Directory, File, Paths } from "expo-file-system"

const DIRECTORY_NAME = "shared"

/** On Android, the receiving app may open the file after the share sheet has closed. */
export const SHARED_COPY_TTL_MS = 10 * MINUTE_MS

function deleteDirectory(directory: Directory): void {
  try {
    if (directory.exists) directory.delete()
  } catch (error) {
    console.warn(`Deleting ${directory.uri} failed`, error)
  }
}

/**
 * Calls `shareCopy` with a cache file named `fileName`, which it must write and share.
 * The file is deleted SHARED_COPY_TTL_MS after `shareCopy` settles.
 */
export async function withSharedCopy(
  fileName: string,
  shareCopy: (copy: File) => Promise<void>,
): Promise<void> {
  // One directory per call, so that an earlier timer cannot delete a newer copy of the same name.
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, createId())
  directory.create({ intermediates: true })
  try {
    await shareCopy(new File(directory, fileName))
  } finally {
    setTimeout(() => deleteDirectory(directory), SHARED_COPY_TTL_MS)
  }
}

/** Deletes every copy at once. Never throws. */
export function deleteSharedCopies(): void {
  deleteDirectory(new Directory(Paths.cache, DIRECTORY_NAME))
}
