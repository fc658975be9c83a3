import { scheduleWidgetUpdate, sendToWear } from "@/modules/glance"
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from "react-native-android-widget"
import { StationWidget } from "./android/StationWidget"
import { WIDGET_NAME, type Surface } from "./surfaceTypes"

const widget: Surface = {
  async showSummary({ entries: [entry, nextEntry], isRightToLeft }) {
    // The widget is a bitmap, so an alarm has it drawn again when the next entry starts.
    if (nextEntry) scheduleWidgetUpdate(WIDGET_NAME, nextEntry.startsAtMs)
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: ({ width, height }) => {
        const props = { entry, isRightToLeft, width, height }
        return {
          light: <StationWidget {...props} isDark={false} />,
          dark: <StationWidget {...props} isDark />,
        }
      },
    })
  },

  listen({ publish, refresh }) {
    registerWidgetTaskHandler(async ({ widgetAction }) => {
      if (widgetAction === "WIDGET_DELETED") return
      // An expired status is removed first, because the request can take 10 s to fail.
      await publish()
      if (widgetAction !== "WIDGET_RESIZED") await refresh()
    })
  },
}

const watch: Surface = {
  showSummary: async (summary) => sendToWear(JSON.stringify(summary)),
}

export const SURFACES = [widget, watch]
