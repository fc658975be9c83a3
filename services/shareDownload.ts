import { getMimeType } from "./fileStoreTypes"
import { shareBrowserFile } from "./shareBrowserFile"

/** Downloads `url` and shares the file, so that the URL stays private. */
export async function shareDownload(
  url: string,
  sharedName: string,
): Promise<void> {
  const response = await fetch(url)
  if (!response.ok)
    throw new Error(`The download failed: status=${response.status}`)
  const type = getMimeType(sharedName)
  await shareBrowserFile(
    new File([await response.blob()], sharedName, { type }),
  )
}
