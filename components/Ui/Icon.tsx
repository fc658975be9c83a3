import codePoints from "@/assets/icons/codepoints.json"
import { useLocale } from "@/utils/i18n/i18n"
import { isRightToLeft } from "@/utils/i18n/locales"
import { useTheme, type ColorRole } from "@/utils/theme"
import createIconSet from "@expo/vector-icons/createIconSet"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

/** To use another Lucide icon, add it to assets/icons/names.json and run `npm run generate:icons`. */
export type IconName = keyof typeof codePoints

const LucideIcon = createIconSet<IconName, "lucide">(
  codePoints,
  "lucide",
  require("@/assets/icons/lucide.ttf"),
)

export const ICON_FONT_FILES = LucideIcon.font

const DIRECTIONAL_ICONS: IconName[] = [
  "chevron-left",
  "chevron-right",
  "log-out",
  "trending-down",
  "trending-up",
]

interface IconProps {
  name: IconName
  size?: number
  color?: ColorRole
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({
  name,
  size = 22,
  color = "onSurface",
}: IconProps): ReactElement {
  const theme = useTheme()
  const isMirrored =
    isRightToLeft(useLocale()) && DIRECTIONAL_ICONS.includes(name)
  return (
    <LucideIcon
      aria-hidden
      name={name}
      size={size}
      color={theme[color]}
      style={isMirrored && styles.mirrored}
    />
  )
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
})
