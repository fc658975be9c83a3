import { Chip } from "@/components/Ui/Chip"
import { Text } from "@/components/Ui/Text"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { SPACING } from "@/utils/theme"
import { useNow } from "@/utils/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

/** Hours and minutes, in any digit set, without a day period such as "PM". */
const DIGITS_PATTERN = /(\p{Nd}+[:.]\p{Nd}+)/u

interface StationClockProps {
  stationName: string
  watcherNames: string[]
}

/** The time, the Station's name and who is watching. */
export function StationClock({
  stationName,
  watcherNames,
}: StationClockProps): ReactElement {
  const { t } = useTranslation()
  const { formatTime } = useFormatters()
  const nowMs = useNow(1000)
  const [prefix, digits, suffix] = formatTime(nowMs).split(DIGITS_PATTERN)
  const count = watcherNames.length
  return (
    <View style={styles.clock}>
      <Text
        variant="heading"
        maxFontSizeMultiplier={1}
        isCentered
        style={styles.time}
      >
        {prefix}
        <Text variant="display" maxFontSizeMultiplier={1} isTabular>
          {digits}
        </Text>
        {suffix}
      </Text>
      <Text role="heading" variant="heading" isCentered>
        {stationName}
      </Text>
      <View aria-live="polite" style={styles.watchers}>
        {count === 0 ?
          <Chip icon="eye-off" label={t("stationMode.nobodyWatching")} />
        : <Chip
            tone="primary"
            icon="eye"
            label={t("stationMode.watching", { count })}
          />
        }
        {watcherNames.map((name, index) => (
          <Text
            key={index}
            variant="caption"
            color="onSurfaceVariant"
            isCentered
          >
            {name}
          </Text>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  clock: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
  },
  time: { lineHeight: 84, opacity: 0.85 },
  watchers: { alignItems: "center", gap: SPACING.xs, marginTop: SPACING.sm },
})
