import { Row } from "@/components/Ui/Row"
import { useLocale } from "@/utils/i18n/i18n"
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from "@/utils/theme"
import { getTextStyle } from "@/utils/typography"
import type { ReactElement } from "react"
import type { TimeRowProps } from "./timeRowProps"

export function TimeRow({
  time,
  onChange,
  ...rowProps
}: TimeRowProps): ReactElement {
  const theme = useTheme()
  const { fontFamily, fontSize } = getTextStyle("label", useLocale())
  return (
    <Row
      {...rowProps}
      trailing={
        <input
          type="time"
          required
          aria-label={rowProps.title}
          value={time}
          onChange={({ currentTarget }) => onChange(currentTarget.value)}
          style={{
            minHeight: MIN_TOUCH_SIZE,
            paddingBlock: 0,
            paddingInline: SPACING.md,
            border: "none",
            borderRadius: RADIUS.tile,
            fontFamily: fontFamily ?? "system-ui",
            fontSize,
            color: theme.onSurface,
            backgroundColor: theme.surfaceContainer,
            colorScheme: theme.isDark ? "dark" : "light",
          }}
        />
      }
    />
  )
}
