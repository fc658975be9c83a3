/** A4, in points. */
export const PAGE_SIZE = { width: 595, height: 842 }

export interface PdfMail {
  /** A self-contained document: no script, and no external font or picture. */
  html: string
  fileName: string
  subject: string
  body: string
}

export type PdfDelivery =
  | { kind: "attached" }
  /** A page cannot attach a file. `openDraft` is for a browser that blocked the first draft as a pop-up. */
  | { kind: "downloaded"; openDraft(): void }
