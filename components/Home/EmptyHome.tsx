import { Hero } from "@/components/Illustrations/Hero"
import { Button } from "@/components/Ui/Button"
import { Row } from "@/components/Ui/Row"
import { Section } from "@/components/Ui/Section"
import { Text } from "@/components/Ui/Text"
import { CONTENT_WIDTH, SPACING } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

export function EmptyHome({
  onAddStation,
}: {
  onAddStation(): void
}): ReactElement {
  const { t } = useTranslation()
  // With large text, the steps would push the button out of view.
  const isLargeText = useIsLargeText()
  const addButton = (
    <Button icon="plus" label={t("pair.title")} onPress={onAddStation} />
  )
  return (
    <View style={styles.empty}>
      <Hero />
      <View style={styles.introduction}>
        <Text role="heading" variant="heading" isCentered>
          {t("home.empty.title")}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {t("home.empty.description")}
        </Text>
      </View>
      {isLargeText && addButton}
      <Section>
        <Row
          icon="smartphone"
          iconTone="primary"
          title={t("home.empty.deviceTitle")}
          description={t("home.empty.deviceDescription")}
        />
        <Row
          icon="scan-line"
          iconTone="primary"
          title={t("home.empty.scanTitle")}
          description={t("home.empty.scanDescription")}
        />
        <Row
          icon="plug-zap"
          iconTone="primary"
          title={t("home.empty.aimTitle")}
          description={t("home.empty.aimDescription")}
        />
      </Section>
      {!isLargeText && addButton}
    </View>
  )
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    width: "100%",
    maxWidth: CONTENT_WIDTH.narrow,
    alignSelf: "center",
    gap: SPACING.lg,
  },
  introduction: { gap: SPACING.xs },
})
