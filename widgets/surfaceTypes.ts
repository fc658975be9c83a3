import type { GlanceSummary } from "./summary"

/** The same on both systems. The config plugins register the widgets under it. */
export const WIDGET_NAME = "StationWidget"

export interface GlanceActions {
  /** Sends the stored reading to every surface. */
  publish(): Promise<void>
  /** Fetches a reading, and publishes it if the request succeeds. */
  refresh(): Promise<boolean>
}

/** A widget or a watch. */
export interface Surface {
  showSummary(summary: GlanceSummary): Promise<void>
  /** Subscribes to the surface's requests for an update. Called once. */
  listen?(actions: GlanceActions): void
}
