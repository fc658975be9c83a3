import { PetFace } from "@/components/Illustrations/PetFace"
import { Text } from "@/components/Ui/Text"
import { RADIUS, SPACING, ThemeContext, THEMES } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import { useId, type ReactElement, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg"

const GRADIENT_START_COLOR = THEMES.dark.onPrimaryContainer
const GRADIENT_END_COLOR = THEMES.light.primary

interface SunCardProps {
  title: string
  captions: string[]
  children?: ReactNode
}

/** The amber card that stands for a plan. It looks the same in both themes. */
export function SunCard({
  title,
  captions,
  children,
}: SunCardProps): ReactElement {
  const isLargeText = useIsLargeText()
  // A browser resolves a shared id to the first gradient, which may be on a hidden screen.
  const gradientId = useId().replace(/\W/g, "")
  return (
    <ThemeContext value={THEMES.light}>
      <View style={[styles.card, isLargeText && styles.largeTextCard]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                <Stop offset="0" stopColor={GRADIENT_START_COLOR} />
                <Stop offset="1" stopColor={GRADIENT_END_COLOR} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
        <View style={styles.summary}>
          <View style={styles.labels}>
            <Text role="heading" variant="heading" color="onPrimary">
              {title}
            </Text>
            {captions.map((caption) => (
              <Text key={caption} variant="caption" color="onPrimary">
                {caption}
              </Text>
            ))}
          </View>
          {!isLargeText && <PetFace species="dog" size={56} />}
        </View>
        {children}
      </View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.lg,
    padding: SPACING.screen,
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: GRADIENT_END_COLOR,
  },
  largeTextCard: { paddingHorizontal: SPACING.md },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  labels: { flex: 1, gap: 2 },
})
