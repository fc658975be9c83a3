import { useFontScale } from "@/utils/fontScale"
import { useLocale } from "@/utils/i18n/i18n"
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from "@/utils/theme"
import { getTextStyle, MAX_FONT_SCALE } from "@/utils/typography"
import type { ReactElement } from "react"
import { ControlRow } from "./ControlRow"
import type { TimeRowProps } from "./timeRowProps"

export function TimeRow({
  time,
  onChange,
  ...rowProps
}: TimeRowProps): ReactElement {
  const theme = useTheme()
  const { fontFamily, fontSize = 16 } = getTextStyle("label", useLocale())
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE)
  return (
    <ControlRow {...rowProps}>
      <input
        type="time"
        required
        aria-label={rowProps.title}
        value={time}
        onChange={({ currentTarget }) => onChange(currentTarget.value)}
        style={{
          minHeight: MIN_TOUCH_SIZE,
          paddingBlock: SPACING.xs,
          boxSizing: "border-box",
          paddingInline: SPACING.md,
          border: "none",
          borderRadius: RADIUS.tile,
          fontFamily: fontFamily ?? "system-ui",
          fontSize: fontSize * fontScale,
          color: theme.onSurface,
          backgroundColor: theme.surfaceContainer,
          colorScheme: theme.isDark ? "dark" : "light",
        }}
      />
    </ControlRow>
  )
}
