import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { fileStore } from "./fileStore"
import { getMimeType } from "./fileStoreTypes"

/** Opens the share sheet with a copy named `sharedName`, so that the stored name stays private. */
export async function shareFile(
  path: string,
  sharedName: string,
): Promise<void> {
  const { uri } = await fileStore.openUri(path)
  const copy = new File(Paths.cache, sharedName)
  await new File(uri).copy(copy, { overwrite: true })
  await shareAsync(copy.uri, { mimeType: getMimeType(path) })
}
