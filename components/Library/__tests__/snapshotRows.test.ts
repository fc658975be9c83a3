import { groupSnapshotRows } from "../snapshotRows"

function getLayout(times, columnCount) {
  const snapshots = times.map((time) => ({
    id: time,
    takenAtMs: new Date(time).getTime(),
  }))
  return groupSnapshotRows(snapshots, columnCount).map((row) =>
    row.type === "day" ? "day" : row.snapshots.length,
  )
}

test("returns no rows for no snapshots", () => {
  expect(getLayout([], 2)).toEqual([])
})

test("fills rows of columnCount under one heading", () => {
  const times = ["2026-03-14T12:00", "2026-03-14T11:00", "2026-03-14T10:00"]
  expect(getLayout(times, 2)).toEqual(["day", 2, 1])
})

test("starts a heading and a row at local midnight", () => {
  const times = ["2026-03-14T00:00", "2026-03-13T23:59"]
  expect(getLayout(times, 2)).toEqual(["day", 1, "day", 1])
})

test("separates the same date of two years", () => {
  const times = ["2026-03-14T12:00", "2025-03-14T12:00"]
  expect(getLayout(times, 2)).toEqual(["day", 1, "day", 1])
})
