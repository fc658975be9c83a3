export const CODE_LENGTH = 6

const PAIRING_LINK_PREFIX = "sunpatch://pair?code="

/** The code point of zero in each digit set that the supported locales' keyboards produce. */
const ZERO_CODE_POINTS = [
  0x0030, // ASCII
  0x0660, // Arabic-Indic
  0x06f0, // Extended Arabic-Indic
  0x0966, // Devanagari
  0x0e50, // Thai
  0xff10, // Full-width
]

/** Returns an empty string unless `character` is a digit. */
export function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0)
  const zero = ZERO_CODE_POINTS.find(
    (candidate) => codePoint >= candidate && codePoint <= candidate + 9,
  )
  return zero === undefined ? "" : String(codePoint - zero)
}

/** Returns the first CODE_LENGTH digits of typed or pasted text, as ASCII. */
export function normalizeCode(text: string): string {
  return [...text].map(convertToAsciiDigit).join("").slice(0, CODE_LENGTH)
}

export function createPairingLink(code: string): string {
  return PAIRING_LINK_PREFIX + code
}

/** Returns null for a QR code that is not a Sunpatch pairing link. */
export function parsePairingLink(text: string): string | null {
  if (!text.startsWith(PAIRING_LINK_PREFIX)) return null
  const code = text.slice(PAIRING_LINK_PREFIX.length)
  return /^\d{6}$/.test(code) ? code : null
}
