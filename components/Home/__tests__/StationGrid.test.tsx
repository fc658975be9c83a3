import { setWindowSize } from "@/test/app"
import { render, screen } from "@testing-library/react-native"
import { View } from "react-native"
import { StationGrid } from "../StationGrid"

test.each([
  ["an upright phone", 2, "100%", 390, 844],
  ["a phone on its side", 1, "50%", 844, 390],
  ["an upright tablet", 1, "100%", 820, 1180],
  ["an upright tablet", 2, "50%", 820, 1180],
])(
  "on %s with %d Stations, a card takes %s of the width",
  (_, cardCount, expectedWidth, width, height) => {
    setWindowSize(width, height)
    render(
      <StationGrid>
        {Array.from({ length: cardCount }, (_, index) => (
          <View key={index} />
        ))}
      </StationGrid>,
    )
    expect(screen.toJSON().children[0].props.style).toContainEqual(
      expect.objectContaining({ width: expectedWidth }),
    )
  },
)
