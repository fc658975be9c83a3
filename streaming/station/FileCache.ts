import type { FileStore } from "@/services/fileStoreTypes"

/** A directory of at most `maxCount` files. Their names start with their time, oldest first. */
export class FileCache {
  constructor(
    private readonly fileStore: FileStore,
    private readonly directory: string,
    private readonly maxCount: number,
  ) {}

  async findPath(key: string): Promise<string | null> {
    const fileNames = await this.fileStore.listFiles(this.directory)
    const fileName = fileNames.find((name) => name.endsWith(`.${key}`))
    return fileName === undefined ? null : `${this.directory}/${fileName}`
  }

  async readFile(key: string): Promise<Uint8Array | null> {
    const path = await this.findPath(key)
    return path === null ? null : this.fileStore.readFile(path)
  }

  /** Stores the file, evicts the oldest beyond the limit, and returns the new file's path. */
  async storeFile(key: string, bytes: Uint8Array): Promise<string> {
    const fileNames = (await this.fileStore.listFiles(this.directory)).sort()
    for (const fileName of fileNames.slice(0, 1 - this.maxCount)) {
      await this.fileStore.removeFile(`${this.directory}/${fileName}`)
    }
    const path = `${this.directory}/${Date.now()}.${key}`
    await this.fileStore.writeFile(path, bytes)
    return path
  }
}
