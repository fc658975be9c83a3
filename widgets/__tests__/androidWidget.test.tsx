import { THEMES } from "@/utils/theme"
import { buildWidgetTree } from "react-native-android-widget/src/api/build-widget-tree"
import { StationWidget } from "../android/StationWidget"
import {
  createEntry,
  createSummary,
  flattenTree,
  PROMPT_STATES,
} from "./support"

const SIZES = [
  { width: 140, height: 120 },
  { width: 170, height: 200 },
  { width: 360, height: 120 },
  { width: 360, height: 200 },
]

/** Returns the tree that the library hands to its native side. */
function renderWidget(entry, props) {
  return buildWidgetTree(
    <StationWidget
      entry={entry}
      isDark={false}
      isRightToLeft={false}
      {...props}
    />,
  )
}

const findLabels = (tree) =>
  flattenTree(tree)
    .map(({ props }) => props)
    .filter(({ fontFamily }) => fontFamily?.startsWith("Manrope"))

const getTexts = (tree) => findLabels(tree).map(({ text }) => text)

describe.each(SIZES)("$width × $height dp", (size) => {
  test("shows the Station and the update time", async () => {
    expect(getTexts(renderWidget(await createEntry(), size)).sort()).toEqual([
      "82%",
      "Barking · 09:10",
      "Kitchen",
      "Online",
      "Updated 09:30",
    ])
  })

  test("keeps the update time after the status has expired", async () => {
    const { entries } = await createSummary()
    expect(getTexts(renderWidget(entries[1], size))).toEqual(
      expect.arrayContaining(["Status unknown", "Updated 09:30"]),
    )
  })

  test.each(PROMPT_STATES)("shows the %s state", async (_, input, caption) => {
    const tree = renderWidget(await createEntry(input), size)
    expect(getTexts(tree)).toEqual(["Sunpatch", caption])
  })
})

test("is one labelled control that opens Live", async () => {
  const entry = await createEntry()
  expect(renderWidget(entry, SIZES[0]).props).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: "sunpatch://stations/station-1/live" },
    accessibilityLabel: entry.accessibilityLabel,
  })
})

test.each(["light", "dark"])("uses the %s theme", async (name) => {
  const theme = THEMES[name]
  const tree = renderWidget(await createEntry(), {
    ...SIZES[1],
    isDark: theme.isDark,
  })
  expect(tree.props.backgroundGradient.from).toBe(theme.surface)
  expect(findLabels(tree).slice(0, 2)).toMatchObject([
    { text: "Kitchen", color: theme.onSurface },
    { text: "Online", color: theme.success },
  ])
})

test("mirrors its rows from right to left", async () => {
  const tree = renderWidget(await createEntry(), {
    ...SIZES[3],
    isRightToLeft: true,
  })
  expect(findLabels(tree).slice(0, 2)).toMatchObject([
    { text: "82%", textAlign: "right" },
    { text: "Online", textAlign: "right" },
  ])
})

test("enlarges its text with the widget", async () => {
  const entry = await createEntry()
  const [small, large] = SIZES.slice(0, 2).map(
    (size) => findLabels(renderWidget(entry, size))[0].fontSize,
  )
  expect(large).toBeGreaterThan(small)
})
