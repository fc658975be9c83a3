import type { Station } from "@/api/schema"
import { Button } from "@/components/Ui/Button"
import { Icon } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import {
  MEDIA_COLORS,
  SPACING,
  useIsShortWindow,
  useTheme,
} from "@/utils/theme"
import type { ReactElement } from "react"
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native"
import type { Live } from "./useLiveSession"
import { useNotLiveExplanation } from "./useNotLiveExplanation"

/** The message has to fit on the picture. */
const MAX_FONT_SCALE = 1.5

/** Dims the last frame and says why the picture is not live. */
export function NotLiveOverlay({
  station,
  live,
}: {
  station: Station
  live: Live
}): ReactElement {
  const theme = useTheme()
  const isShortWindow = useIsShortWindow()
  const { icon, title, description, action } = useNotLiveExplanation(
    station,
    live,
  )

  return (
    <ScrollView style={styles.overlay} contentContainerStyle={styles.content}>
      {icon ?
        !isShortWindow && <Icon name={icon} size={34} />
      : <ActivityIndicator aria-hidden size="large" color={theme.primary} />}
      <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE} isCentered>
        {title}
      </Text>
      {description !== undefined && (
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
          style={styles.description}
        >
          {description}
        </Text>
      )}
      {action && <Button {...action} />}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: MEDIA_COLORS.scrim },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: 52,
    paddingBottom: SPACING.md,
  },
  description: { maxWidth: 420, marginBottom: SPACING.xs, opacity: 0.85 },
})
