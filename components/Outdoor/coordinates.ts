import type { Location } from "@/api/schema"
import { convertToAsciiDigit } from "@/utils/codes"

const COORDINATE_DECIMALS = 2
const MAX_TEXT_LENGTH = 2000

const NUMBER = String.raw`\d+(?:\.\d+)?`
/** A sign, degrees, then optional minutes and seconds. */
const ANGLE = `([+-]?)(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`
const SEPARATOR = " ?[,;/ ] ?"
const LETTER_LAST_PATTERN = new RegExp(
  `^${ANGLE}(?: ?[NS])?${SEPARATOR}${ANGLE}(?: ?[EW])?$`,
)
const LETTER_FIRST_PATTERN = new RegExp(
  `^[NS] ?${ANGLE}${SEPARATOR}[EW] ?${ANGLE}$`,
)
/** The pair in a geo: URI or in a map's link, such as /@52.52,13.40 or ?ll=52.52%2C13.40. */
const LINK_PATTERN =
  /(?:^geo:|^https?:.*?[@=])(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/i

function normalizeText(text: string): string {
  const asciiText = text
    .replace(/º/g, "°")
    .normalize("NFKC")
    .replace(/./g, (character) => convertToAsciiDigit(character) || character)
    .replace(/[()[\]\u200e\u200f\u061c\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[−–]/g, "-")
    .replace(/[′’]/g, "'")
    .replace(/''|”/g, '"')
    .replace(/٫/g, ".")
    .replace(/[،、]/g, ";")
    .replace(/\s+/g, " ")
    .trim()
    .toUpperCase()
  // Without a decimal point, a comma between digits is a decimal comma: "52,52" is one number.
  return asciiText.includes(".") ? asciiText : (
      asciiText.replace(/(\d+),(\d+)/g, "$1.$2")
    )
}

/** Returns NaN for minutes or seconds of 60 or more. */
function parseAngle(
  [sign, degrees, minutes = "0", seconds = "0"]: string[],
  hasNegativeLetter: boolean,
): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN
  const magnitude =
    Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600
  return sign === "-" || hasNegativeLetter ? -magnitude : magnitude
}

/** Parses a latitude followed by a longitude. Returns null rather than guess. */
export function parseCoordinates(text: string): Location | null {
  if (text.length > MAX_TEXT_LENGTH) return null
  const linkMatch = LINK_PATTERN.exec(text.trim())
  const pair = normalizeText(
    linkMatch ? `${linkMatch[1]} ${linkMatch[2]}` : text,
  )
  const match =
    LETTER_LAST_PATTERN.exec(pair) ?? LETTER_FIRST_PATTERN.exec(pair)
  if (!match) return null
  const latitude = parseAngle(match.slice(1, 5), pair.includes("S"))
  const longitude = parseAngle(match.slice(5, 9), pair.includes("W"))
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
  return isInRange ? roundLocation({ latitude, longitude }) : null
}

/** The exact position never leaves the device. */
export function roundLocation({ latitude, longitude }: Location): Location {
  return {
    latitude: Number(latitude.toFixed(COORDINATE_DECIMALS)),
    longitude: Number(longitude.toFixed(COORDINATE_DECIMALS)),
  }
}

/** The hemisphere letters keep the order unambiguous in right-to-left text, where a minus sign would move. */
export function formatCoordinates({ latitude, longitude }: Location): string {
  const formatAngle = (degrees: number): string =>
    `${Math.abs(degrees).toFixed(COORDINATE_DECIMALS)}°`
  return `${formatAngle(latitude)}${latitude < 0 ? "S" : "N"}, ${formatAngle(longitude)}${longitude < 0 ? "W" : "E"}`
}
