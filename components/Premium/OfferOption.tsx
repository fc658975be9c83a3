import { Chip, type ChipProps } from "@/components/Ui/Chip"
import { Icon } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { Touchable } from "@/components/Ui/Touchable"
import type { Offer } from "@/services/billing"
import { RADIUS, SPACING, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { PRODUCT_TEXT_KEYS } from "./products"

export const OFFER_HEIGHT = 64

interface OfferOptionProps {
  offer: Offer
  badge?: Pick<ChipProps, "label" | "tone">
  isSelected: boolean
  isDisabled: boolean
  onSelect(): void
}

export function OfferOption({
  offer,
  badge,
  isSelected,
  isDisabled,
  onSelect,
}: OfferOptionProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const keys = PRODUCT_TEXT_KEYS[offer.productId]
  const name = t(keys.name)
  const price = t(keys.price, { price: offer.displayPrice })
  const colors = {
    backgroundColor: theme.surface,
    borderColor: isSelected ? theme.primary : theme.outlineVariant,
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[name, price, badge?.label].filter(Boolean).join(", ")}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, colors]}
    >
      <Icon
        name={isSelected ? "circle-check" : "circle"}
        color={isSelected ? "onPrimaryContainer" : "outline"}
      />
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {price}
          </Text>
        </View>
        {badge && <Chip {...badge} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  option: {
    minHeight: OFFER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.field,
  },
  // A long badge wraps below the labels instead of squeezing them.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  labels: { flexShrink: 1 },
})
