import type { Insights, InsightsDay, Pet, Station } from "@/api/schema"
import { computeCalmChartLayout } from "@/components/Insights/calmChartLayout"
import { COUNT_TYPES, getMeasuredCount } from "@/components/Insights/countTypes"
import {
  NO_VALUE,
  type InsightsFormatters,
} from "@/components/Insights/useInsightsFormatters"
import type { Week } from "@/components/Insights/weeks"
import {
  getBreedName,
  listPetTraits,
  SPECIES_LABEL_KEYS,
} from "@/components/Pets/petLabels"
import { isRightToLeft, type Locale } from "@/utils/i18n/locales"
import { THEMES } from "@/utils/theme"
import type { TFunction } from "i18next"
import { html, type Html } from "./html"
import { REPORT_STYLE } from "./reportStyle"

const COLORS = THEMES.light
const CHART_SIZE = { width: 680, height: 140 }
const WEEKDAY_ROW_HEIGHT = 20

export interface Report {
  pet: Pet
  week: Week
  /** The Stations that `insights` covers. */
  stations: Station[]
  insights: Insights
  locale: Locale
  t: TFunction
  formatters: InsightsFormatters
}

/** Isolates each item, so that one in another script keeps its position. */
function renderList(items: string[]): Html[] {
  return items.map(
    (item, index) => html`${index > 0 ? " · " : ""}<bdi>${item}</bdi>`,
  )
}

function renderHeader({ pet, week, t, formatters }: Report): Html {
  // Without a breed, the traits already begin with the species.
  const species =
    getBreedName(pet, t) === null ? [] : [t(SPECIES_LABEL_KEYS[pet.species])]
  return html`<header>
    <p class="masthead">
      <span>${renderList(["Sunpatch", t("report.title")])}</span
      ><span>${formatters.formatPeriodWithYear(week)}</span>
    </p>
    <h1><bdi>${pet.name}</bdi></h1>
    <p class="secondary">
      ${renderList([...species, ...listPetTraits(pet, t)])}
    </p>
  </header>`
}

function renderSummary({ insights, stations, t, formatters }: Report): Html {
  const findings = [
    formatters.describeChange(insights),
    formatters.describePeak(insights),
  ]
  return html`<section>
    <dl>
      <div>
        <dt>${t("insights.calmScore")}</dt>
        <dd>${formatters.formatValue(insights.calmScore)}</dd>
      </div>
      <div>
        <dt>${t("report.timeMonitored")}</dt>
        <dd>${formatters.formatDuration(insights.monitoredSec)}</dd>
      </div>
      <div>
        <dt>${t("report.rooms")}</dt>
        <dd>${renderList(stations.map(({ name }) => name))}</dd>
      </div>
    </dl>
    <ul>
      ${findings.filter((finding) => finding !== null).map((finding) => html`<li>${finding}</li>`)}
    </ul>
  </section>`
}

function renderChart({
  insights: { days },
  locale,
  t,
  formatters,
}: Report): Html {
  const layout = computeCalmChartLayout(
    days.map(({ calmScore }) => calmScore),
    CHART_SIZE,
    isRightToLeft(locale),
  )
  const height = CHART_SIZE.height + WEEKDAY_ROW_HEIGHT
  return html`<section>
    <h2>${t("insights.calmScore")}</h2>
    <svg
      viewBox="0 0 ${CHART_SIZE.width} ${height}"
      font-size="11"
      text-anchor="middle"
      fill="${COLORS.onSurfaceVariant}"
    >
      ${layout.gridlines.map(({ score, y, path }) => html`<path d="${path}" stroke="${COLORS.outlineVariant}" /><text x="${layout.axisLabelX}" y="${y + 4}">${formatters.formatValue(score)}</text>`)}
      <path
        d="${layout.areaPath}"
        fill="${COLORS.primary}"
        fill-opacity="0.16"
      />
      <path
        d="${layout.linePath}"
        fill="none"
        stroke="${COLORS.primary}"
        stroke-width="3"
      />
      ${layout.points.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="4" fill="${COLORS.onPrimaryContainer}" />`)}
      ${days.map(({ date }, index) => html`<text x="${layout.columnXs[index]}" y="${height - 8}">${formatters.formatWeekday(date)}</text>`)}
    </svg>
  </section>`
}

function renderRow(
  label: string,
  period: InsightsDay | Insights,
  formatters: InsightsFormatters,
): Html {
  const cells = [
    period.monitoredSec > 0 ?
      formatters.formatDuration(period.monitoredSec)
    : NO_VALUE,
    formatters.formatValue(period.calmScore),
    ...COUNT_TYPES.map(({ type }) =>
      formatters.formatValue(getMeasuredCount(period, type)),
    ),
  ]
  return html`<tr>
    <th>${label}</th>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`
}

function renderTable({ insights, t, formatters }: Report): Html {
  const headings = [
    t("report.day"),
    t("report.timeMonitored"),
    t("insights.calmScore"),
    ...COUNT_TYPES.map(({ labelKey }) => t(labelKey)),
  ]
  return html`<section>
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th>${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${insights.days.map((day) => renderRow(formatters.formatDay(day.date), day, formatters))}
      </tbody>
      <tfoot>
        ${renderRow(t("report.week"), insights, formatters)}
      </tfoot>
    </table>
  </section>`
}

/** Returns a self-contained HTML document that fits one A4 page. */
export function renderReport(report: Report): string {
  const { locale, t } = report
  return html`<!doctype html>
    <html lang="${locale}" dir="${isRightToLeft(locale) ? "rtl" : "ltr"}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t("report.title")}</title>
        ${REPORT_STYLE}
      </head>
      <body>
        ${[renderHeader(report), renderSummary(report), renderChart(report), renderTable(report)]}
        <section class="notes">
          <h2>${t("report.aboutTitle")}</h2>
          <p>${t("insights.method")}</p>
          <p>${t("report.counting")}</p>
          <p>${t("report.limits")}</p>
        </section>
      </body>
    </html>`.markup
}
