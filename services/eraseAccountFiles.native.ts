import { Paths } from "expo-file-system"
import { getAccountDirectory } from "./accountDirectory"
import { fileStore } from "./fileStore"

/** expo-asset's copies of the app's own fonts and models, which are in use. */
const BUNDLED_ASSET_PREFIX = "ExponentAsset-"

/** Also empties the cache directory, which holds the copies made for sharing and recording. */
export async function eraseAccountFiles(accountId: string): Promise<void> {
  await fileStore.removeDirectory(getAccountDirectory(accountId))
  for (const entry of Paths.cache.list()) {
    if (entry.name.startsWith(BUNDLED_ASSET_PREFIX)) continue
    try {
      entry.delete()
    } catch {
      // The system owns some entries of the cache directory and refuses their deletion.
    }
  }
}
