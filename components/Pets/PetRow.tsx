import type { Pet } from "@/api/schema"
import { Text } from "@/components/Ui/Text"
import { SPACING } from "@/utils/theme"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { PetAvatar } from "./PetAvatar"
import { listPetTraits } from "./petLabels"

interface PetRowProps {
  pet: Pet
  /** Replaces the pet's traits. */
  description?: string
  /** Shown beside the name, or below it if both do not fit. */
  badge?: ReactNode
  trailing?: ReactNode
  /** Shown below the description. */
  children?: ReactNode
}

export function PetRow({
  pet,
  description,
  badge,
  trailing,
  children,
}: PetRowProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      <PetAvatar species={pet.species} />
      <View style={styles.labels}>
        <View style={styles.title}>
          <Text variant="heading">{pet.name}</Text>
          {badge}
        </View>
        <Text variant="caption" color="onSurfaceVariant">
          {description ?? listPetTraits(pet, t).join(" · ")}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  title: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  labels: { flex: 1, gap: 2 },
})
