import type { Pet, SafetyHour } from "@/api/schema"
import { Footnote } from "@/components/Ui/Footnote"
import { Icon, type IconName } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { RADIUS, SPACING, TONES, useTheme } from "@/utils/theme"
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
            maxFontSizeMultiplier={1.4}
          >
            {t(labelKey)}
          </Text>
        </View>
        <Text color={content}>{t(getReasonKey(hour, pet))}</Text>
      </View>
      <View style={styles.readings}>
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
  const temperature = useTemperatureFormatters().formatTemperature(celsius)
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${temperature}`}
      style={styles.reading}
    >
      <Footnote icon={icon} text={label} />
      <Text variant="title" maxFontSizeMultiplier={1.4}>
        {temperature}
      </Text>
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
  readings: { flexDirection: "row", gap: SPACING.sm },
  reading: { flex: 1, justifyContent: "flex-end" },
})
