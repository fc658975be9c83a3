import { createSegments } from "@/test/recordings"
import { MINUTE_MS } from "@/utils/durations"
import { computeTimelineLayout } from "../timelineLayout"

const DAY = { startMs: 0, endMs: 1440 * MINUTE_MS }

const computeLayout = (content, msPerPx, viewport = DAY) =>
  computeTimelineLayout(
    { segments: [], events: [], ...content },
    DAY,
    viewport,
    msPerPx,
  )

test("a full day of segments is one span", () => {
  expect(
    computeLayout({ segments: createSegments(0, 1440) }, 200_000).spans,
  ).toEqual([DAY])
})

test("a gap appears once it is wide enough to see", () => {
  const segments = [
    ...createSegments(0, 1),
    ...createSegments(2 * MINUTE_MS, 1),
  ]
  expect(computeLayout({ segments }, 200_000).spans).toHaveLength(1)
  expect(computeLayout({ segments }, 16_000).spans).toHaveLength(2)
})

test("a crash is shown in place of the motion beside it", () => {
  const events = ["motion", "crash", "motion"].map((type, index) => ({
    type,
    timeMs: index * 1000,
  }))
  expect(computeLayout({ events }, 16_000).markers).toEqual([events[1]])
})

test("only the viewport's markers and ticks are laid out", () => {
  const events = createSegments(0, 1440).map(({ startMs }) => ({
    type: "bark",
    timeMs: startMs,
  }))
  const viewport = { startMs: 10 * MINUTE_MS, endMs: 15 * MINUTE_MS }
  const { markers, ticksMs } = computeLayout({ events }, 1000, viewport)
  expect(markers).toHaveLength(5)
  expect(ticksMs.map((timeMs) => timeMs / MINUTE_MS)).toEqual([10, 12, 14])
})
