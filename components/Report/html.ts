const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
}

/** Markup whose interpolated text has been escaped. */
export interface Html {
  readonly markup: string
}

type HtmlValue = string | number | Html | Html[] | null

function renderValue(value: HtmlValue): string {
  if (value === null) return ""
  if (Array.isArray(value)) return value.map(renderValue).join("")
  if (typeof value === "object") return value.markup
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character])
}

/** A template tag that escapes every value except the result of another `html` template. */
export function html(
  parts: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return {
    markup: parts.reduce(
      (markup, part, index) => markup + renderValue(values[index - 1]) + part,
    ),
  }
}
