// Runs in the page, and finds visible text that a reader cannot read as it was written.

export interface TextFault {
  kind: "raw_key" | "overflow" | "broken_word"
  text: string
}

declare global {
  interface Window {
    findTextFaults(keyPrefixes: string[]): TextFault[]
  }
}

const TOLERANCE_PX = 1.5
const DEFAULT_ROOT_FONT_SIZE_PX = 16
/** The share of a phone's width that a row with a trailing control leaves to its text. */
const MIN_TEXT_WIDTH_RATIO = 0.65
/** A timeline's labels slide under its edges, and a dismissed toast slides out of the window. */
const SLIDING_TEXT_SELECTOR = "[role=slider], [aria-hidden=true] [aria-live]"
const ICON_FONT_FAMILY = "lucide"
/** These scripts may wrap inside a word, as may a word with a soft hyphen. */
const BREAKABLE_WORD_PATTERN =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}\p{scx=Thai}\u00ad]/u

window.findTextFaults = (keyPrefixes) => {
  const rawKeyPattern = new RegExp(
    `\\b(${keyPrefixes.join("|")})\\.[a-z]|\\{\\{|</?strong>`,
  )
  const textNodes = listVisibleTextNodes()
  const rawKeys = [...textNodes.map(({ data }) => data), ...listLabels()]
    .filter((text) => rawKeyPattern.test(text))
    .map((text): TextFault => ({ kind: "raw_key", text }))
  return [...rawKeys, ...textNodes.flatMap(findLayoutFaults)]
}

function listVisibleTextNodes(): Text[] {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  const nodes: Text[] = []
  while (walker.nextNode()) nodes.push(walker.currentNode as Text)
  return nodes.filter(
    ({ parentElement: element }) =>
      element?.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      }) &&
      !getComputedStyle(element).fontFamily.includes(ICON_FONT_FAMILY) &&
      !isScreenReaderOnly(element),
  )
}

function isScreenReaderOnly(element: HTMLElement): boolean {
  return element.offsetWidth <= 1 && element.offsetHeight <= 1
}

function listLabels(): string[] {
  return ["aria-label", "placeholder"].flatMap((name) =>
    [...document.querySelectorAll(`[${name}]`)].map(
      (element) => element.getAttribute(name) ?? "",
    ),
  )
}

function findLayoutFaults(node: Text): TextFault[] {
  const faults: TextFault[] = []
  const segmenter = new Intl.Segmenter(document.documentElement.lang, {
    granularity: "word",
  })
  const wordRects: DOMRect[] = []
  for (const { segment, index, isWordLike } of segmenter.segment(node.data)) {
    if (!isWordLike) continue
    const range = new Range()
    range.setStart(node, index)
    range.setEnd(node, index + segment.length)
    const rects = [...range.getClientRects()].filter(({ width }) => width > 0)
    wordRects.push(...rects)
    if (
      spansLines(rects) &&
      !BREAKABLE_WORD_PATTERN.test(segment) &&
      !isEnlargedBeyondLine(rects)
    ) {
      faults.push({ kind: "broken_word", text: segment })
    }
  }
  const isSliding = node.parentElement?.closest(SLIDING_TEXT_SELECTOR)
  if (!isSliding && overflowsAncestor(node, wordRects))
    faults.push({ kind: "overflow", text: node.data })
  return faults
}

function spansLines([firstRect, ...otherRects]: DOMRect[]): boolean {
  return otherRects.some(
    ({ top, height }) => top - (firstRect?.top ?? top) > height / 2,
  )
}

/** True for a word that the font size setting makes too wide for a row, so that it has to break. */
function isEnlargedBeyondLine(rects: DOMRect[]): boolean {
  const { fontSize } = getComputedStyle(document.documentElement)
  const wordWidth = rects.reduce((sum, { width }) => sum + width, 0)
  return (
    parseFloat(fontSize) > DEFAULT_ROOT_FONT_SIZE_PX &&
    wordWidth > window.innerWidth * MIN_TEXT_WIDTH_RATIO
  )
}

/** True for an element with `numberOfLines`, which ends its text with an ellipsis. */
function hasEllipsis(element: HTMLElement): boolean {
  return getComputedStyle(element).textOverflow === "ellipsis"
}

/** Checks each axis up to the nearest ancestor that scrolls along it. */
function overflowsAncestor(node: Text, wordRects: DOMRect[]): boolean {
  let visibleRects = wordRects
  let isScrollableX = false
  let isScrollableY = false
  for (
    let element = node.parentElement;
    element;
    element = element.parentElement
  ) {
    const { display, overflowX, overflowY } = getComputedStyle(element)
    if (display === "inline" || display === "contents") continue
    isScrollableX ||= overflowX === "auto" || overflowX === "scroll"
    isScrollableY ||= overflowY === "auto" || overflowY === "scroll"
    const box = element.getBoundingClientRect()
    if (hasEllipsis(element)) visibleRects = [box]
    for (const { left, right, top, bottom, height } of visibleRects) {
      const excessX = Math.max(box.left - left, right - box.right)
      const excessY = Math.max(box.top - top, bottom - box.bottom)
      if (!isScrollableX && excessX > TOLERANCE_PX) return true
      // A word's rectangle includes the font's ascent and descent, which exceed a tight line height.
      if (!isScrollableY && excessY > height / 3) return true
    }
  }
  return false
}
