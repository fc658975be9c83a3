import { createClipDraft, moveClipEdge } from "../clipRange"

const SPAN = { startMs: 0, endMs: 600_500 }
const draft = createClipDraft(SPAN, 100_000)

test.each([
  ["starts at the playhead", SPAN, 100_000, [100_000, 120_000]],
  [
    "starts earlier near the end of the recording",
    SPAN,
    595_000,
    [580_000, 600_000],
  ],
  ["covers a short recording", { startMs: 0, endMs: 4300 }, 1000, [0, 4000]],
])("a new clip %s", (_, span, timeMs, [startMs, endMs]) => {
  expect(createClipDraft(span, timeMs).range).toEqual({ startMs, endMs })
})

test("a recording under a second has no clip", () => {
  expect(createClipDraft({ startMs: 0, endMs: 900 }, 0)).toBeNull()
})

test.each([
  ["snaps to a second", "startMs", 95_400, [95_000, 120_000]],
  ["stays within its bounds", "startMs", 0, [70_000, 120_000]],
  ["stops a second before the end", "startMs", 150_000, [119_000, 120_000]],
  ["stops a second after the start", "endMs", 80_000, [100_000, 101_000]],
])("a handle %s", (_, edge, timeMs, [startMs, endMs]) => {
  expect(moveClipEdge(draft, edge, timeMs)).toEqual({ startMs, endMs })
})

test("the other handle follows past 60 s", () => {
  const longDraft = { ...draft, range: { startMs: 100_000, endMs: 160_000 } }
  expect(moveClipEdge(longDraft, "startMs", 90_000)).toEqual({
    startMs: 90_000,
    endMs: 150_000,
  })
})
