// Shows that the checker behind languages.spec.ts detects each kind of fault in the real layout.

import type { Page } from "@playwright/test"
import { emulateFontScale } from "./support/browserState"
import { expect, sharedServerTest as test } from "./support/test"
import { findTextFaults } from "./support/textFaults"

const LONG_WORD = "Haustierüberwachungskameraeinstellungsassistent"
const LONG_SENTENCE =
  "Send me a code that signs me in on this device right now please"

async function replaceButtonLabel(
  page: Page,
  text: string,
  cssText = "",
): Promise<void> {
  await page.goto("/")
  await page.getByText("Send me a code").evaluate(
    (label: HTMLElement, replacement) => {
      label.textContent = replacement.text
      label.style.cssText += replacement.cssText
    },
    { text, cssText },
  )
}

test("accepts a sentence that wraps between words", async ({ page }) => {
  await replaceButtonLabel(page, LONG_SENTENCE)

  expect(await findTextFaults(page)).toEqual([])
})

test("detects a raw key", async ({ page }) => {
  await replaceButtonLabel(page, "signIn.sendCode")

  expect(await findTextFaults(page)).toEqual([
    { kind: "raw_key", text: "signIn.sendCode" },
  ])
})

test("detects a word that breaks across lines", async ({ page }) => {
  await replaceButtonLabel(page, LONG_WORD)

  expect(await findTextFaults(page)).toEqual([
    { kind: "broken_word", text: LONG_WORD },
  ])
})

test("accepts a break in a word that large text makes wider than a row", async ({
  page,
}) => {
  await replaceButtonLabel(page, LONG_WORD)
  await emulateFontScale(page, 2)

  expect(await findTextFaults(page)).toEqual([])
})

test("detects a short word that breaks in large text", async ({ page }) => {
  await replaceButtonLabel(page, "Continue", "width: 80px")
  await emulateFontScale(page, 2)

  expect(await findTextFaults(page)).toEqual([
    { kind: "broken_word", text: "Continue" },
  ])
})

test("accepts a text that ends with an ellipsis", async ({ page }) => {
  await replaceButtonLabel(
    page,
    LONG_SENTENCE,
    "white-space: nowrap; overflow: hidden; text-overflow: ellipsis",
  )

  expect(await findTextFaults(page)).toEqual([])
})

for (const cssText of [
  "white-space: nowrap",
  "height: 22px; overflow: hidden",
]) {
  test(`detects overflow under "${cssText}"`, async ({ page }) => {
    await replaceButtonLabel(page, LONG_SENTENCE, cssText)

    expect(await findTextFaults(page)).toEqual([
      { kind: "overflow", text: LONG_SENTENCE },
    ])
  })
}
