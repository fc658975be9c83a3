import { File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { fileStore } from "./fileStore"
import { getMimeType } from "./fileStoreTypes"
import { withSharedCopy } from "./sharedCopies.native"

/** Opens the share sheet with a copy named `sharedName`, so that the stored name stays private. */
export async function shareFile(
  path: string,
  sharedName: string,
): Promise<void> {
  const { uri } = await fileStore.openUri(path)
  await withSharedCopy(sharedName, async (copy) => {
    await new File(uri).copy(copy)
    await shareAsync(copy.uri, { mimeType: getMimeType(path) })
  })
}
