import { getDeviceLocale } from "@/utils/i18n/i18n"
import { isRightToLeft } from "@/utils/i18n/locales"
import { THEMES } from "@/utils/theme"
import {
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from "react-native-watch-connectivity"
import { stationWidget } from "./ios/stationWidget"
import type { Surface } from "./surfaceTypes"

const widget: Surface = {
  async showSummary(summary) {
    // WidgetKit lays out in the system language's direction, which the app's language can oppose.
    const isMirrored =
      summary.isRightToLeft !== isRightToLeft(getDeviceLocale())
    stationWidget.updateTimeline(
      summary.entries.map((entry) => ({
        date: new Date(entry.startsAtMs),
        props: { entry, themes: THEMES, isMirrored },
      })),
    )
  },
}

const watch: Surface = {
  async showSummary(summary) {
    if (await getIsWatchAppInstalled())
      updateApplicationContext({ summary: JSON.stringify(summary) })
  },

  listen({ publish, refresh }) {
    watchEvents.on("installed", publish)
    // The watch app sends a message when it opens, which launches this app in the background.
    watchEvents.on("message", refresh)
  },
}

export const SURFACES = [widget, watch]
