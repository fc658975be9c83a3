import { fileStore } from "./fileStore"
import { getMimeType } from "./fileStoreTypes"
import { shareBrowserFile } from "./shareBrowserFile"

export async function shareFile(
  path: string,
  sharedName: string,
): Promise<void> {
  const bytes = (await fileStore.readFile(path)) as Uint8Array<ArrayBuffer>
  const type = getMimeType(path)
  await shareBrowserFile(new File([bytes], sharedName, { type }))
}
