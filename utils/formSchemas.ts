import { object, string, type StringSchema } from "yup"

export const MAX_NAME_LENGTH = 30
const MAX_EMAIL_LENGTH = 254

/** Directional marks and zero-width spaces, which come along when an address is pasted. */
const INVISIBLE_CHARACTERS =
  /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g

/** Only catches typing errors; the server decides what a valid address is. */
export const emailFormSchema = object({
  email: string()
    .transform((email: string) =>
      email
        .normalize("NFKC")
        .replace(INVISIBLE_CHARACTERS, "")
        .trim()
        .toLowerCase(),
    )
    .max(MAX_EMAIL_LENGTH)
    .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/)
    .required(),
})

/** One line of text, which may be empty. */
export function createTextSchema(maxLength: number): StringSchema<string> {
  return (
    string()
      .transform((text: string) => text.replace(/\s+/g, " ").trim())
      .defined()
      // Counts code points, as the server does.
      .test("max", (text) => [...text].length <= maxLength)
  )
}

export const nameFormSchema = object({
  name: createTextSchema(MAX_NAME_LENGTH).required(),
})
