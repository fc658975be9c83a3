/** Markup whose interpolated text has been escaped. */
export interface Html {
  readonly markup: string
}

type HtmlValue = string | number | Html | Html[] | undefined

function renderValue(value: HtmlValue): string {
  if (value === undefined) return ""
  if (Array.isArray(value)) return value.map(renderValue).join("")
  if (typeof value === "object") return value.markup
  return String(value).replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  )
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
