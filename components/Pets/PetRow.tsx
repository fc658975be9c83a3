import type { Pet } from "@/api/schema"
import { Text } from "@/components/Ui/Text"
import { useLocale } from "@/utils/i18n/i18n"
import { isRightToLeft } from "@/utils/i18n/locales"
import { SPACING } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { PetAvatar } from "./PetAvatar"
import { listPetTraits } from "./petLabels"

const RIGHT_TO_LEFT_MARK = "\u200f"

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
  const isLargeText = useIsLargeText()
  // A breed typed in Latin letters would otherwise set the direction of the whole line.
  const directionMark = isRightToLeft(useLocale()) ? RIGHT_TO_LEFT_MARK : ""
  return (
    <View style={styles.row}>
      {!isLargeText && <PetAvatar species={pet.species} />}
      <View style={styles.labels}>
        <View style={styles.title}>
          <Text variant="heading">{pet.name}</Text>
          {badge}
        </View>
        <Text variant="caption" color="onSurfaceVariant">
          {description ?? directionMark + listPetTraits(pet, t).join(" · ")}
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
