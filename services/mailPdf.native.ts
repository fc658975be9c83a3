import { File } from "expo-file-system"
import { composeAsync, isAvailableAsync } from "expo-mail-composer"
import { printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { PAGE_SIZE, type PdfDelivery, type PdfMail } from "./mailPdfTypes"
import { withSharedCopy } from "./sharedCopies.native"

/** Opens the mail composer with the PDF attached, or the share sheet on a phone without mail. */
export async function mailPdf({
  html,
  fileName,
  subject,
  body,
}: PdfMail): Promise<PdfDelivery> {
  const { uri } = await printToFileAsync({ html, ...PAGE_SIZE })
  await withSharedCopy(fileName, async (copy) => {
    await new File(uri).move(copy)
    if (await isAvailableAsync()) {
      await composeAsync({ subject, body, attachments: [copy.uri] })
    } else {
      await shareAsync(copy.uri, {
        mimeType: "application/pdf",
        UTI: "com.adobe.pdf",
        dialogTitle: subject,
      })
    }
  })
  return { kind: "attached" }
}
