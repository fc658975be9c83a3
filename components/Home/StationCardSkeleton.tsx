import { Card } from "@/components/Ui/Card"
import { Skeleton } from "@/components/Ui/Skeleton"
import { SPACING } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

export function StationCardSkeleton(): ReactElement {
  const { t } = useTranslation()
  return (
    <Card accessible role="progressbar" aria-label={t("common.loading")}>
      <Skeleton style={styles.picture} />
      <View style={styles.labels}>
        <Skeleton style={styles.name} />
        <Skeleton style={styles.event} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9, borderRadius: 0 },
  labels: { gap: SPACING.sm, padding: SPACING.lg },
  name: { width: "45%", height: 20 },
  event: { width: "30%", height: 12 },
})
