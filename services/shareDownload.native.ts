import { File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { getMimeType } from "./fileStoreTypes"
import { withSharedCopy } from "./sharedCopies.native"

/** Downloads `url` and opens the share sheet with the file, so that the URL stays private. */
export async function shareDownload(
  url: string,
  sharedName: string,
): Promise<void> {
  await withSharedCopy(sharedName, async (copy) => {
    await File.downloadFileAsync(url, copy)
    await shareAsync(copy.uri, { mimeType: getMimeType(sharedName) })
  })
}
