import { PDFDocument } from "@cantoo/pdf-lib"
import { PAGE_SIZE } from "./mailPdfTypes"
import { rasterizeHtml } from "./rasterizeHtml"

const CSS_PIXELS_PER_POINT = 96 / 72

/**
 * The page is a picture that the browser has laid out. A PDF library would need an embedded font
 * and its own shaping and bidi algorithm for every script that a name can be in.
 */
export async function createPdf(
  html: string,
  title: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const jpegDataUrl = await rasterizeHtml(
    html,
    Math.round(PAGE_SIZE.width * CSS_PIXELS_PER_POINT),
  )
  const pdf = await PDFDocument.create()
  pdf.setTitle(title)
  const image = await pdf.embedJpg(jpegDataUrl)
  const size = image.scaleToFit(PAGE_SIZE.width, PAGE_SIZE.height)
  pdf.addPage([PAGE_SIZE.width, PAGE_SIZE.height]).drawImage(image, {
    ...size,
    x: (PAGE_SIZE.width - size.width) / 2,
    y: PAGE_SIZE.height - size.height,
  })
  return Uint8Array.from(await pdf.save())
}
