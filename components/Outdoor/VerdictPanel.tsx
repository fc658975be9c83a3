import type { Pet, SafetyHour } from "@/api/schema"
import { Footnote } from "@/components/Ui/Footnote"
import { Icon, type IconName } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { RADIUS, SPACING, TONES, useTheme } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import { useIsNarrowLayout } from "@/utils/useIsNarrowLayout"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useTemperatureFormatters } from "./useTemperatureFormatters"
import { getReasonKey, VERDICTS } from "./verdicts"

/** An hour's verdict, its reason and its two temperatures. */
export function VerdictPanel({
  pet,
  hour,
}: {
  pet: Pet
  hour: SafetyHour
}): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const isLargeText = useIsLargeText()
  const isNarrow = useIsNarrowLayout()
  const { icon, tone, labelKey } = VERDICTS[hour.verdict]
  const { container, content } = TONES[tone]
  return (
    <>
      <View
        aria-live="polite"
        style={[styles.panel, { backgroundColor: theme[container] }]}
      >
        <View style={styles.verdict}>
          <Icon name={icon} size={28} color={content} />
          <Text
            role="heading"
            variant="title"
            color={content}
            style={isNarrow && !isLargeText && styles.narrowTitle}
          >
            {t(labelKey)}
          </Text>
        </View>
        <Text color={content}>{t(getReasonKey(hour, pet))}</Text>
      </View>
      <View style={[styles.readings, isLargeText && styles.stackedReadings]}>
        <Reading
          icon="thermometer"
          label={t("outdoor.air")}
          celsius={hour.airTemperatureC}
        />
        <Reading
          icon="footprints"
          label={t("outdoor.pavement")}
          celsius={hour.pavementTemperatureC}
        />
      </View>
    </>
  )
}

function Reading({
  icon,
  label,
  celsius,
}: {
  icon: IconName
  label: string
  celsius: number
}): ReactElement {
  const isLargeText = useIsLargeText()
  const temperature = useTemperatureFormatters().formatTemperature(celsius)
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${temperature}`}
      style={!isLargeText && styles.reading}
    >
      <Footnote icon={icon} text={label} />
      <Text variant="title">{temperature}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.field },
  verdict: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  narrowTitle: { fontSize: 24, lineHeight: 32 },
  readings: { flexDirection: "row", gap: SPACING.sm },
  stackedReadings: { flexDirection: "column" },
  reading: { flex: 1, justifyContent: "flex-end" },
})
