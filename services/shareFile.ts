import { fileStore } from "./fileStore"
import { getMimeType } from "./fileStoreTypes"

/** Long enough for the browser to start the download. */
const DOWNLOAD_URI_LIFETIME_MS = 60_000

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
  const link = document.createElement("a")
  link.href = URL.createObjectURL(file)
  link.download = sharedName
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URI_LIFETIME_MS)
}
