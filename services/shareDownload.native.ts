import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { getMimeType } from "./fileStoreTypes"

/** Downloads `url` and opens the share sheet with the file, so that the URL stays private. */
export async function shareDownload(
  url: string,
  sharedName: string,
): Promise<void> {
  const destination = new File(Paths.cache, sharedName)
  await File.downloadFileAsync(url, destination, { idempotent: true })
  await shareAsync(destination.uri, { mimeType: getMimeType(sharedName) })
}
