import { computeCalmChartLayout } from "../calmChartLayout"

const SIZE = { width: 320, height: 140 }

test("interrupts the line at a day without a score", () => {
  const { linePath, points } = computeCalmChartLayout(
    [90, 95, null, 80, null, 99, 100],
    SIZE,
    false,
  )
  expect(points).toHaveLength(5)
  expect(linePath.replace(/[^MC]/g, "")).toBe("MCMC")
})

test.each([
  [[100], [90, 95, 100]],
  [
    [80, 99],
    [70, 85, 100],
  ],
  [[0], [0, 50, 100]],
  [[null], [90, 95, 100]],
])("fits the axis to %j", (scores, expectedScores) => {
  const { gridlines } = computeCalmChartLayout(scores, SIZE, false)
  expect(gridlines.map(({ score }) => score)).toEqual(expectedScores)
})

test("puts the first day on the right when mirrored", () => {
  const [first, second] = computeCalmChartLayout([90, 95], SIZE, true).points
  expect(first.x).toBeGreaterThan(second.x)
})
