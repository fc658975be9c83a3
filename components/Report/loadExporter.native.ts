import { exportReport } from "./exportReport"

/** A phone has the whole bundle already. */
export async function loadExporter(): Promise<typeof exportReport> {
  return exportReport
}
