import type { Species } from "@/api/schema"
import { PetFace } from "@/components/Illustrations/PetFace"
import { RADIUS, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

const FACE_RATIO = 0.66

export function PetAvatar({
  species,
  size = 52,
}: {
  species: Species
  size?: number
}): ReactElement {
  const theme = useTheme()
  return (
    <View
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: theme.primaryContainer },
      ]}
    >
      <PetFace species={species} size={size * FACE_RATIO} />
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
})
