import { device } from "../fakes/device"

/** The file holds the HTML in place of a PDF. */
export const printToFileAsync = jest.fn(async ({ html }) => {
  const uri = "file:///cache/print.pdf"
  device.files.set(uri, Buffer.from(html))
  return { uri, numberOfPages: 1 }
})
