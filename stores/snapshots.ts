import { getAccountDirectory } from "@/services/accountDirectory"
import { fileStore } from "@/services/fileStore"

export interface Snapshot {
  /** The file's name. It holds all of the metadata, so there is no index to keep consistent. */
  id: string
  path: string
  stationId: string
  takenAtMs: number
}

const FILE_NAME_PATTERN = /^(\d+)_([\w-]+)\.jpg$/

function getDirectory(accountId: string): string {
  return `${getAccountDirectory(accountId)}/snapshots`
}

function parseFileName(accountId: string, id: string): Snapshot[] {
  const [, takenAtMs, stationId] = FILE_NAME_PATTERN.exec(id) ?? []
  if (stationId === undefined) return []
  return [
    {
      id,
      path: `${getDirectory(accountId)}/${id}`,
      stationId,
      takenAtMs: Number(takenAtMs),
    },
  ]
}

/** Returns the account's snapshots, newest first, without reading any image. */
export async function listSnapshots(accountId: string): Promise<Snapshot[]> {
  const fileNames = await fileStore.listFiles(getDirectory(accountId))
  return fileNames
    .flatMap((fileName) => parseFileName(accountId, fileName))
    .sort((first, second) => second.takenAtMs - first.takenAtMs)
}

export async function saveSnapshot(
  accountId: string,
  stationId: string,
  jpegBytes: Uint8Array,
): Promise<Snapshot> {
  const takenAtMs = Date.now()
  const id = `${takenAtMs}_${stationId}.jpg`
  const path = `${getDirectory(accountId)}/${id}`
  await fileStore.writeFile(path, jpegBytes)
  return { id, path, stationId, takenAtMs }
}

export function deleteSnapshot({ path }: Snapshot): Promise<void> {
  return fileStore.removeFile(path)
}
