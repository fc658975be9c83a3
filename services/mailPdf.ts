import { downloadFile } from "./downloadFile"
import type { PdfDelivery, PdfMail } from "./mailPdfTypes"

/** Downloads the PDF and opens a mail draft. */
export async function mailPdf({
  html,
  fileName,
  subject,
  body,
}: PdfMail): Promise<PdfDelivery> {
  // The PDF library is large, so it is downloaded on first use.
  const { createPdf } = await import("./createPdf")
  const bytes = await createPdf(html, subject)
  downloadFile(new File([bytes], fileName, { type: "application/pdf" }))
  // expo-mail-composer encodes a space as "+", which mail clients show literally.
  const url = `mailto:?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`
  const openDraft = (): void => void window.open(url, "_blank", "noopener")
  openDraft()
  return { kind: "downloaded", openDraft }
}
