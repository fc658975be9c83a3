import { RADIUS, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View, type ViewStyle } from "react-native"
import { IconButton } from "./IconButton"
import { Text } from "./Text"

interface Step {
  label: string
  isDisabled?: boolean
  onPress(): void
}

interface PeriodStepperProps {
  /** Names the period that is shown. */
  label: string
  previous: Step
  next: Step
  style: ViewStyle
}

export function PeriodStepper({
  label,
  previous,
  next,
  style,
}: PeriodStepperProps): ReactElement {
  const backgroundColor = useTheme().surfaceContainer
  return (
    <View style={[styles.stepper, { backgroundColor }, style]}>
      <IconButton icon="chevron-left" {...previous} />
      <Text
        aria-live="polite"
        variant="caption"
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
      <IconButton icon="chevron-right" {...next} />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.full,
  },
  label: { flexGrow: 1, flexShrink: 1 },
})
