import { createPairingLink, normalizeCode, parsePairingLink } from "../codes"

test.each([
  "482 913",
  " 482-913\n",
  "\u200e482913\u200f",
  "Your code is 482913.",
  "48291377",
  "٤٨٢٩١٣",
  "۴۸۲۹۱۳",
  "४८२९१३",
  "๔๘๒๙๑๓",
  "４８２９１３",
])("normalizes %j", (text) => {
  expect(normalizeCode(text)).toBe("482913")
})

test("parses its own pairing link, with leading zeros", () => {
  expect(parsePairingLink(createPairingLink("004213"))).toBe("004213")
})

test.each([
  "482913",
  "https://example.com/pair?code=482913",
  "sunpatch://pair?code=48291",
  "sunpatch://pair?code=4829137",
  "sunpatch://pair?code=482913&extra=1",
])("rejects the pairing link %s", (text) => {
  expect(parsePairingLink(text)).toBeNull()
})
