import { THEMES } from "@/utils/theme"
import { html } from "./html"

const COLORS = THEMES.light

/** The system font covers every script. The padding is the page margin, which iOS ignores in @page. */
export const REPORT_STYLE = html`<style>
  @page {
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    padding: 40px 48px;
    font:
      13px/1.45 system-ui,
      sans-serif;
    color: ${COLORS.onSurface};
    background: ${COLORS.surface};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  h1 {
    font-size: 28px;
    line-height: 1.3;
  }
  h2 {
    font-size: 14px;
  }
  header {
    padding-bottom: 12px;
    border-bottom: 3px solid ${COLORS.primary};
  }
  section {
    margin-top: 18px;
    break-inside: avoid;
  }
  svg {
    display: block;
    width: 100%;
    margin: 6px 0;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    overflow-wrap: normal;
  }
  th,
  td {
    padding: 4px 8px;
    text-align: end;
    border-bottom: 1px solid ${COLORS.outlineVariant};
  }
  th:first-child {
    text-align: start;
  }
  tbody th {
    font-weight: 400;
  }
  tfoot,
  dd {
    font-weight: 700;
  }
  tfoot {
    background: ${COLORS.primaryContainer};
  }
  thead,
  dt,
  .secondary {
    color: ${COLORS.onSurfaceVariant};
  }
  dl {
    display: flex;
    gap: 10px;
    margin-bottom: 10px;
  }
  dl div {
    flex: 1;
    padding: 10px 14px;
    border-radius: 12px;
    background: ${COLORS.background};
  }
  dd {
    font-size: 17px;
  }
  .masthead {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    font-weight: 700;
    color: ${COLORS.onPrimaryContainer};
  }
  .notes p {
    margin-top: 4px;
    font-size: 11.5px;
  }
</style>`
