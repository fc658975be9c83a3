import { createStore, del, get, promisifyRequest, set } from "idb-keyval"
import { getMimeType, StorageFullError, type FileStore } from "./fileStoreTypes"

const database = createStore("sunpatch-files", "files")

function getDirectoryRange(directory: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`)
}

async function readFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(path, database)
  if (!bytes) throw new Error(`No file at path=${path}`)
  return bytes
}

export const fileStore: FileStore = {
  async writeFile(path, bytes) {
    // Asks the browser not to evict the files when the disk runs low. Absent on plain HTTP.
    void navigator.storage?.persist()
    try {
      await set(path, bytes, database)
    } catch (error) {
      const isFull =
        (error as DOMException | null)?.name === "QuotaExceededError"
      throw isFull ? new StorageFullError(bytes.length, error) : error
    }
  },

  readFile,

  async openUri(path) {
    const blob = new Blob([await readFile(path)], { type: getMimeType(path) })
    const uri = URL.createObjectURL(blob)
    return { uri, release: () => URL.revokeObjectURL(uri) }
  },

  async listFiles(directory) {
    const paths = await database("readonly", (store) =>
      promisifyRequest(store.getAllKeys(getDirectoryRange(directory))),
    )
    return paths.map((path) => String(path).slice(directory.length + 1))
  },

  removeFile: (path) => del(path, database),

  removeDirectory: (directory) =>
    database("readwrite", (store) => {
      store.delete(getDirectoryRange(directory))
      return promisifyRequest(store.transaction)
    }),
}
