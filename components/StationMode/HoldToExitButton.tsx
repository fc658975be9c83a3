import { Icon } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { playPressHaptic, playSuccessHaptic } from "@/utils/haptics"
import { RADIUS, SPACING, useTheme } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet } from "react-native"
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"

const HOLD_DURATION_MS = 1500
const RELEASE_DURATION_MS = 150

/** Needs a long press, so that a paw or a nose cannot stop the Station. */
export function HoldToExitButton({ onExit }: { onExit(): void }): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const isLargeText = useIsLargeText()
  const progress = useSharedValue(0)
  const fillStyle = useAnimatedStyle(() => ({
    width: `${progress.get() * 100}%`,
  }))

  function startHold(): void {
    playPressHaptic()
    progress.set(
      withTiming(1, {
        duration: HOLD_DURATION_MS,
        easing: Easing.linear,
        // The fill shows the remaining time, so it is not decorative motion.
        reduceMotion: ReduceMotion.Never,
      }),
    )
  }

  return (
    <Pressable
      role="button"
      aria-label={t("stationMode.holdToExit")}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={onExit}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={startHold}
      onPressOut={() =>
        progress.set(withTiming(0, { duration: RELEASE_DURATION_MS }))
      }
      onLongPress={() => {
        playSuccessHaptic()
        onExit()
      }}
      style={[styles.button, { backgroundColor: theme.surface }]}
    >
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: theme.outlineVariant },
          fillStyle,
        ]}
      />
      {!isLargeText && <Icon name="log-out" size={20} />}
      <Text variant="label" isCentered selectable={false}>
        {t("stationMode.holdToExit")}
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    overflow: "hidden",
  },
  fill: { position: "absolute", top: 0, bottom: 0, start: 0 },
})
