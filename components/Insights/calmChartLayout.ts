/** The geometry of the calm score chart, which the screen and the report both draw. */

const MAX_SCORE = 100
const AXIS_STEP = 10
/** Keeps a point on the top or bottom gridline inside the drawing. */
const VERTICAL_PADDING = 10
/** The strip at the start that holds the gridlines' labels. */
export const AXIS_WIDTH = 26

interface Point {
  x: number
  y: number
}

export interface CalmChartLayout {
  axisLabelX: number
  gridlines: { score: number; y: number; path: string }[]
  /** The centre of each day's column. */
  columnXs: number[]
  points: Point[]
  /** SVG paths. A day without a score interrupts both. */
  linePath: string
  areaPath: string
}

/** Splits `points` at each null, and drops the runs that are too short for a line. */
function splitIntoRuns(points: (Point | null)[]): Point[][] {
  const runs: Point[][] = [[]]
  for (const point of points) {
    if (point) runs.at(-1)?.push(point)
    else runs.push([])
  }
  return runs.filter((run) => run.length > 1)
}

/** The curve is level at each point, so it never overshoots a score. */
function createCurve(run: Point[]): string {
  return run
    .map(({ x, y }, index) => {
      const previous = run[index - 1]
      if (!previous) return `M${x},${y}`
      const middleX = (previous.x + x) / 2
      return `C${middleX},${previous.y} ${middleX},${y} ${x},${y}`
    })
    .join("")
}

export function computeCalmChartLayout(
  scores: (number | null)[],
  { width, height }: { width: number; height: number },
  isMirrored: boolean,
): CalmChartLayout {
  const lowestScore = Math.min(
    MAX_SCORE,
    ...scores.filter((score) => score !== null),
  )
  const axisMin = Math.max(
    0,
    Math.floor((lowestScore - 1) / AXIS_STEP) * AXIS_STEP,
  )
  const bottom = height - VERTICAL_PADDING
  const columnWidth = (width - AXIS_WIDTH) / scores.length
  const getX = (offset: number): number =>
    isMirrored ? width - offset : offset
  const getY = (score: number): number =>
    bottom -
    ((score - axisMin) / (MAX_SCORE - axisMin)) * (bottom - VERTICAL_PADDING)

  const getColumnX = (index: number): number =>
    getX(AXIS_WIDTH + (index + 0.5) * columnWidth)
  const points = scores.map((score, index) =>
    score === null ? null : { x: getColumnX(index), y: getY(score) },
  )
  const runs = splitIntoRuns(points)
  return {
    axisLabelX: getX(AXIS_WIDTH / 2 - 2),
    gridlines: [axisMin, (axisMin + MAX_SCORE) / 2, MAX_SCORE].map((score) => ({
      score,
      y: getY(score),
      path: `M${getX(AXIS_WIDTH)},${getY(score)}H${getX(width)}`,
    })),
    columnXs: scores.map((_, index) => getColumnX(index)),
    points: points.filter((point) => point !== null),
    linePath: runs.map(createCurve).join(""),
    areaPath: runs
      .map((run) => `${createCurve(run)}V${bottom}H${run[0]?.x}Z`)
      .join(""),
  }
}
