import { downloadFile } from "./downloadFile"

/** Opens the share sheet, or downloads the file in a browser that cannot share files. */
export async function shareBrowserFile(file: File): Promise<void> {
  if (!navigator.canShare?.({ files: [file] })) return downloadFile(file)
  await navigator.share({ files: [file] }).catch((error: DOMException) => {
    // The press that permits sharing expires while a large file loads.
    if (error.name === "NotAllowedError") downloadFile(file)
    else if (error.name !== "AbortError") throw error
  })
}
