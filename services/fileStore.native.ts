import { createId } from "@/utils/ids"
import { Directory, File, Paths } from "expo-file-system"
import { requireDiskSpace } from "./diskSpace"
import type { FileStore } from "./fileStoreTypes"

export const fileStore: FileStore = {
  async writeFile(path, bytes) {
    requireDiskSpace(bytes.length)
    const file = new File(Paths.document, path)
    file.parentDirectory.create({ intermediates: true, idempotent: true })
    // Written elsewhere and then moved, so that an interrupted write leaves no partial file.
    const temporaryFile = new File(Paths.cache, createId())
    try {
      temporaryFile.write(bytes)
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete()
      throw error
    }
    await temporaryFile.move(file, { overwrite: true })
  },

  readFile: (path) => new File(Paths.document, path).bytes(),

  openUri: async (path) => ({ uri: new File(Paths.document, path).uri }),

  async listFiles(path) {
    const directory = new Directory(Paths.document, path)
    return directory.exists ? directory.list().map(({ name }) => name) : []
  },

  async removeFile(path) {
    const file = new File(Paths.document, path)
    if (file.exists) file.delete()
  },

  async removeDirectory(path) {
    const directory = new Directory(Paths.document, path)
    if (directory.exists) directory.delete()
  },
}
