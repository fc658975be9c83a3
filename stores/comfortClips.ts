import type { EncodedClip } from "@/media/captureTypes"
import { getAccountDirectory } from "@/services/accountDirectory"
import { fileStore } from "@/services/fileStore"
import { CLIP_FORMATS } from "@/streaming/peerMessages"
import { createId } from "@/utils/ids"
import { number, object, string, type InferType } from "yup"

export const MAX_CLIP_COUNT = 5

/** Stored as `<id>.json` beside the audio file `<id>.<format>`. */
const METADATA_SCHEMA = object({
  version: number().oneOf([1]).required(),
  id: string().required(),
  name: string().defined(),
  format: string().oneOf(CLIP_FORMATS).required(),
  byteLength: number().required(),
  durationSec: number().required(),
  createdAtMs: number().required(),
})

type ClipMetadata = InferType<typeof METADATA_SCHEMA>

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

function parseMetadata(bytes: Uint8Array): ClipMetadata | null {
  try {
    const metadata: unknown = JSON.parse(new TextDecoder().decode(bytes))
    return METADATA_SCHEMA.validateSync(metadata, { strict: true })
  } catch {
    return null
  }
}

/** Returns the account's clips, oldest first. One with corrupt metadata is left out. */
export async function listClips(accountId: string): Promise<ComfortClip[]> {
  const directory = getDirectory(accountId)
  const fileNames = await fileStore.listFiles(directory)
  const clips = await Promise.all(
    fileNames
      .filter((fileName) => fileName.endsWith(".json"))
      .map(async (fileName) => {
        const bytes = await fileStore.readFile(`${directory}/${fileName}`)
        const metadata = parseMetadata(bytes)
        if (metadata === null) return []
        return { ...metadata, path: getAudioPath(accountId, metadata) }
      }),
  )
  return clips
    .flat()
    .sort((first, second) => first.createdAtMs - second.createdAtMs)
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
