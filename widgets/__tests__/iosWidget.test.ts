import { THEMES } from "@/utils/theme"
import { stationWidget } from "../ios/stationWidget"
import { evaluateLayout } from "./iosLayout"
import {
  createEntry,
  createSummary,
  flattenTree,
  PROMPT_STATES,
} from "./support"

jest.mock("expo-widgets", () => ({
  createWidget: (name, layout) => ({ name, layout }),
}))

const FAMILIES = ["systemSmall", "systemMedium", "accessoryRectangular"]

function renderWidget(entry, { isMirrored = false, ...environment }) {
  return evaluateLayout(
    stationWidget.layout,
    { entry, themes: THEMES, isMirrored },
    { colorScheme: "light", widgetRenderingMode: "fullColor", ...environment },
  )
}

const findNodes = (tree, type) =>
  flattenTree(tree).filter((node) => node.type === type)

const getTexts = (tree) =>
  findNodes(tree, "Text").map(({ props }) => props.children)

const findModifiers = (tree, type) =>
  flattenTree(tree)
    .flatMap(({ props }) => props.modifiers ?? [])
    .filter(({ $type }) => $type === type)

const getColors = (tree, type) =>
  findModifiers(tree, type).map(({ style }) => style.color)

describe.each(FAMILIES)("%s", (widgetFamily) => {
  test("shows the Station and the update time", async () => {
    const tree = renderWidget(await createEntry(), { widgetFamily })
    expect(getTexts(tree).sort()).toEqual([
      "82%",
      "Barking · 09:10",
      "Kitchen",
      "Online",
      "Updated 09:30",
    ])
  })

  test("keeps the update time after the status has expired", async () => {
    const { entries } = await createSummary()
    expect(getTexts(renderWidget(entries[1], { widgetFamily }))).toEqual(
      expect.arrayContaining(["Status unknown", "Updated 09:30"]),
    )
  })

  test.each(PROMPT_STATES)("shows the %s state", async (_, input, caption) => {
    const tree = renderWidget(await createEntry(input), { widgetFamily })
    expect(getTexts(tree)).toEqual(["Sunpatch", caption])
  })

  test("opens Live", async () => {
    const tree = renderWidget(await createEntry(), { widgetFamily })
    expect(findModifiers(tree, "widgetURL")).toMatchObject([
      { url: "sunpatch://stations/station-1/live" },
    ])
  })

  test("is one element for screen readers", async () => {
    const entry = await createEntry()
    const tree = renderWidget(entry, { widgetFamily })
    expect(findModifiers(tree, "accessibilityLabel")).toMatchObject([
      { label: entry.accessibilityLabel },
    ])
  })

  test("has no fill when the system draws in one colour", async () => {
    const tree = renderWidget(await createEntry(), {
      widgetFamily,
      widgetRenderingMode: "accented",
    })
    const fills = getColors(tree, "background")
    expect(fills.filter((color) => color !== "clear")).toEqual([])
  })

  test("renders the placeholder, which has no props", () => {
    const tree = evaluateLayout(stationWidget.layout, {}, { widgetFamily })
    expect(findModifiers(tree, "containerBackground")).toHaveLength(1)
  })
})

test.each(["light", "dark"])("uses the %s theme", async (colorScheme) => {
  const theme = THEMES[colorScheme]
  const tree = renderWidget(await createEntry(), {
    widgetFamily: "systemSmall",
    colorScheme,
  })
  const [{ style }] = findModifiers(tree, "containerBackground")
  expect(style.colors).toContain(theme.surface)
  expect(getColors(tree, "foregroundStyle")).toEqual(
    expect.arrayContaining([theme.onSurface, theme.success]),
  )
})

test("mirrors its rows when the directions differ", async () => {
  const tree = renderWidget(await createEntry(), {
    widgetFamily: "systemMedium",
    isMirrored: true,
  })
  expect(getTexts(tree).slice(0, 2)).toEqual(["82%", "Online"])
  expect(tree.props.alignment).toBe("trailing")
})
