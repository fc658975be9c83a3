import { RADIUS, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { LinearTransition } from "react-native-reanimated"
import { Row, type RowProps } from "./Row"
import { Touchable } from "./Touchable"

const THUMB_TRANSITION = LinearTransition.duration(140)

interface SwitchRowProps extends Omit<RowProps, "value" | "trailing"> {
  isOn: boolean
  onChange(isOn: boolean): void
  isDisabled?: boolean
}

/** Decorative: the control around it carries the role and the label. */
export function SwitchTrack({
  isOn,
  isDisabled,
}: Pick<SwitchRowProps, "isOn" | "isDisabled">): ReactElement {
  const theme = useTheme()
  const trackStyle = {
    backgroundColor: isOn ? theme.primary : theme.outline,
    alignItems: isOn ? "flex-end" : "flex-start",
  } as const
  return (
    <View style={[styles.track, trackStyle, isDisabled && styles.disabled]}>
      <Animated.View layout={THUMB_TRANSITION} style={styles.thumb} />
    </View>
  )
}

/** The whole row is the switch, which makes it one large target with one label. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={rowProps.title}
      accessibilityHint={rowProps.description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <Row
        {...rowProps}
        trailing={<SwitchTrack isOn={isOn} isDisabled={isDisabled} />}
      />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.full },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.full,
    backgroundColor: "#FFFFFF",
  },
  disabled: { opacity: 0.5 },
})
