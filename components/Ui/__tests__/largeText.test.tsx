import { runAndSettle, setWindowSize } from "@/test/app"
import { render, screen } from "@testing-library/react-native"
import { Button } from "../Button"
import { Icon } from "../Icon"
import { Row } from "../Row"
import { SegmentedControl } from "../SegmentedControl"
import { Text } from "../Text"

test.each([
  [1.3, 1],
  [1.5, 0],
])(
  "at a font scale of %d, a row has %d icons",
  async (fontScale, iconCount) => {
    setWindowSize(390, 844, fontScale)
    render(<Row icon="bell" title="Alerts" />)
    await runAndSettle()
    expect(screen.UNSAFE_queryAllByType(Icon)).toHaveLength(iconCount)
  },
)

test("a button omits its icon with large text", () => {
  setWindowSize(390, 844, 2)
  render(<Button icon="plus" label="Add" onPress={jest.fn()} />)
  expect(screen.UNSAFE_queryByType(Icon)).toBeNull()
})

test("segments wrap with large text", () => {
  setWindowSize(390, 844, 2)
  render(
    <SegmentedControl
      segments={[{ value: "clips", label: "Clips" }]}
      value="clips"
      onChange={jest.fn()}
    />,
  )
  expect(screen.root).toHaveStyle({ flexWrap: "wrap" })
})

test.each([
  ["body", 2],
  ["heading", 1.7],
  ["title", 1.4],
] as const)("%s text grows up to %d times", (variant, multiplier) => {
  render(<Text variant={variant}>Hallway</Text>)
  expect(screen.getByText("Hallway")).toHaveProp(
    "maxFontSizeMultiplier",
    multiplier,
  )
})
