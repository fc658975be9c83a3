import { RADIUS, TONES, useTheme, type Tone } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Icon, type IconName } from "./Icon"

interface IconTileProps {
  icon: IconName
  tone?: Tone
  size?: "regular" | "large"
}

export function IconTile({
  icon,
  tone = "primary",
  size = "regular",
}: IconTileProps): ReactElement {
  const theme = useTheme()
  const { container, content } = TONES[tone]
  return (
    <View
      style={[styles.tile, styles[size], { backgroundColor: theme[container] }]}
    >
      <Icon name={icon} color={content} size={size === "large" ? 34 : 22} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  regular: { width: 42, height: 42, borderRadius: RADIUS.tile },
  large: { width: 76, height: 76, borderRadius: RADIUS.card },
})
