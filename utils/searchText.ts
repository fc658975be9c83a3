/** Accents, Hebrew and Arabic vowel marks, and the hamza that NFKD splits from an alef. */
const COMBINING_MARKS = /[\u0300-\u036f\u05b0-\u05c7\u064b-\u0655]/g
const SEPARATORS = /[\s\-·・'’]/g
const HIRAGANA = /[\u3041-\u3096]/g
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60

/** Letters that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  ø: "o",
  đ: "d",
  ı: "i",
  ł: "l",
  œ: "oe",
  ς: "σ",
}

/** Returns `text` without the differences that a search ignores: case, accents, separators and kana type. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARKS, "")
    .replace(SEPARATORS, "")
    .replace(HIRAGANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    )
    .replace(/./g, (letter) => BASE_LETTERS[letter] ?? letter)
}
