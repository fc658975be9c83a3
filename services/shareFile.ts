import { downloadFile } from "./downloadFile"
import { fileStore } from "./fileStore"
import { getMimeType } from "./fileStoreTypes"

/** Opens the share sheet, or downloads the file in a browser that cannot share files. */
export async function shareFile(
  path: string,
  sharedName: string,
): Promise<void> {
  const bytes = (await fileStore.readFile(path)) as Uint8Array<ArrayBuffer>
  const file = new File([bytes], sharedName, { type: getMimeType(path) })

  if (navigator.canShare?.({ files: [file] })) {
    return navigator.share({ files: [file] }).catch((error: DOMException) => {
      if (error.name !== "AbortError") throw error
    })
  }
  downloadFile(file)
}
