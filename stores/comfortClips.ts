import type { EncodedClip } from "@/media/captureTypes"
import { getAccountDirectory } from "@/services/accountDirectory"
import { fileStore } from "@/services/fileStore"
import { createId } from "@/utils/ids"

export const MAX_CLIP_COUNT = 5

/** Stored as `<id>.json` beside the audio file `<id>.<format>`. */
interface ClipMetadata {
  version: 1
  id: string
  name: string
  format: EncodedClip["format"]
  byteLength: number
  durationSec: number
  createdAtMs: number
}

export interface ComfortClip extends ClipMetadata {
  path: string
}

export class ClipLimitError extends Error {
  constructor() {
    super(`The account already has MAX_CLIP_COUNT=${MAX_CLIP_COUNT} clips`)
  }
}

function getDirectory(accountId: string): string {
  return `${getAccountDirectory(accountId)}/clips`
}

function getAudioPath(accountId: string, { id, format }: ClipMetadata): string {
  return `${getDirectory(accountId)}/${id}.${format}`
}

function getMetadataPath(accountId: string, { id }: ClipMetadata): string {
  return `${getDirectory(accountId)}/${id}.json`
}

function writeMetadata(
  accountId: string,
  metadata: ClipMetadata,
): Promise<void> {
  const bytes = new TextEncoder().encode(JSON.stringify(metadata))
  return fileStore.writeFile(getMetadataPath(accountId, metadata), bytes)
}

/** Returns the account's clips, oldest first. */
export async function listClips(accountId: string): Promise<ComfortClip[]> {
  const directory = getDirectory(accountId)
  const fileNames = await fileStore.listFiles(directory)
  const clips = await Promise.all(
    fileNames
      .filter((fileName) => fileName.endsWith(".json"))
      .map(async (fileName) => {
        const bytes = await fileStore.readFile(`${directory}/${fileName}`)
        const metadata: ClipMetadata = JSON.parse(
          new TextDecoder().decode(bytes),
        )
        return { ...metadata, path: getAudioPath(accountId, metadata) }
      }),
  )
  return clips.sort((first, second) => first.createdAtMs - second.createdAtMs)
}

export async function saveClip(
  accountId: string,
  name: string,
  { bytes, format, durationSec }: EncodedClip,
): Promise<ComfortClip> {
  if ((await listClips(accountId)).length >= MAX_CLIP_COUNT)
    throw new ClipLimitError()
  const metadata: ClipMetadata = {
    version: 1,
    id: createId(),
    name,
    format,
    byteLength: bytes.length,
    durationSec,
    createdAtMs: Date.now(),
  }
  // The metadata makes a clip visible, so it is written last and removed first.
  const audioPath = getAudioPath(accountId, metadata)
  await fileStore.writeFile(audioPath, bytes)
  await writeMetadata(accountId, metadata).catch(async (error: unknown) => {
    await fileStore.removeFile(audioPath)
    throw error
  })
  return { ...metadata, path: audioPath }
}

export function renameClip(
  accountId: string,
  { path: _path, ...metadata }: ComfortClip,
  name: string,
): Promise<void> {
  return writeMetadata(accountId, { ...metadata, name })
}

export async function deleteClip(
  accountId: string,
  clip: ComfortClip,
): Promise<void> {
  await fileStore.removeFile(getMetadataPath(accountId, clip))
  await fileStore.removeFile(clip.path)
}
