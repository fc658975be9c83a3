import type { exportReport } from "./exportReport"

/** Downloads the template and the PDF library, which stay out of the first load. */
export async function loadExporter(): Promise<typeof exportReport> {
  return (await import("./exportReport")).exportReport
}
