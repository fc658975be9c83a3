import type { Pet } from "@/api/schema"
import { PetRow } from "@/components/Pets/PetRow"
import { SPACING } from "@/utils/theme"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

/** The content of an expanded card: the pet, then `children`. */
export function PetPanel({
  pet,
  children,
}: {
  pet: Pet
  children: ReactNode
}): ReactElement {
  return (
    <>
      <PetRow pet={pet} />
      <View style={styles.body}>{children}</View>
    </>
  )
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: 0 },
})
