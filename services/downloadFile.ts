/** Long enough for the browser to start the download. */
const DOWNLOAD_URI_LIFETIME_MS = 60_000

/** Saves `file` to the browser's downloads. */
export function downloadFile(file: File): void {
  const link = document.createElement("a")
  link.href = URL.createObjectURL(file)
  link.download = file.name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URI_LIFETIME_MS)
}
