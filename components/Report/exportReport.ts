import { mailPdf } from "@/services/mailPdf"
import type { PdfDelivery } from "@/services/mailPdfTypes"
import { renderReport, type Report } from "./reportTemplate"

export function exportReport(report: Report): Promise<PdfDelivery> {
  const { pet, week, t, formatters } = report
  return mailPdf({
    html: renderReport(report),
    fileName: `sunpatch-report-${week.start}.pdf`,
    subject: t("report.subject", { name: pet.name }),
    body: t("report.body", {
      name: pet.name,
      period: formatters.formatPeriodWithYear(week),
    }),
  })
}
