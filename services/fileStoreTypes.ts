export class StorageFullError extends Error {
  constructor(byteLength: number, cause?: unknown) {
    super(`The device has no space for byteLength=${byteLength}`, { cause })
  }
}

export interface FileUri {
  uri: string
  /** Frees the memory behind `uri`, which is invalid afterwards. */
  release?(): void
}

/** Files that persist on this device. A path is "directory/name", relative to the store's root. */
export interface FileStore {
  /** Writes all of `bytes` or nothing. Rejects with StorageFullError when there is no space. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>
  readFile(path: string): Promise<Uint8Array>
  /** Returns a URI that an image or an audio player can load. */
  openUri(path: string): Promise<FileUri>
  /** Returns the file names, without reading the files. A missing directory is empty. */
  listFiles(directory: string): Promise<string[]>
  removeFile(path: string): Promise<void>
  removeDirectory(directory: string): Promise<void>
}

const MIME_TYPES: Record<string, string> = {
  jpg: "image/jpeg",
  wav: "audio/wav",
  m4a: "audio/mp4",
  mp4: "video/mp4",
}

export function getMimeType(path: string): string {
  return (
    MIME_TYPES[path.slice(path.lastIndexOf(".") + 1)] ??
    "application/octet-stream"
  )
}
