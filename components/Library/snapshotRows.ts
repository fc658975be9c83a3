import type { Snapshot } from "@/stores/snapshots"

export type SnapshotRow =
  | { key: string; type: "day"; dayMs: number }
  | { key: string; type: "snapshots"; snapshots: Snapshot[] }

/** Lays out snapshots, newest first, as a heading for each local day followed by its grid rows. */
export function groupSnapshotRows(
  snapshots: Snapshot[],
  columnCount: number,
): SnapshotRow[] {
  const rows: SnapshotRow[] = []
  let currentDay: string | undefined
  for (const snapshot of snapshots) {
    const day = new Date(snapshot.takenAtMs).toDateString()
    if (day !== currentDay)
      rows.push({ key: day, type: "day", dayMs: snapshot.takenAtMs })
    currentDay = day

    const lastRow = rows.at(-1)
    if (
      lastRow?.type === "snapshots" &&
      lastRow.snapshots.length < columnCount
    ) {
      lastRow.snapshots.push(snapshot)
    } else {
      rows.push({ key: snapshot.id, type: "snapshots", snapshots: [snapshot] })
    }
  }
  return rows
}
