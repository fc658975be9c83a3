import type { Event } from "@/api/schema"
import { Row } from "@/components/Ui/Row"
import { Touchable } from "@/components/Ui/Touchable"
import { useFormatDuration } from "@/utils/i18n/useFormatDuration"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { RADIUS, useTheme } from "@/utils/theme"
import { Image } from "expo-image"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { EVENT_TYPES, isDetectedEvent } from "./eventTypes"
import { useEventThumbnail } from "./useEventThumbnail"

/** A shorter Event is a moment, and its duration says nothing. */
const MIN_SHOWN_DURATION_SEC = 3

interface EventRowProps {
  event: Event
  stationName: string
  isFirstOfDay: boolean
  isLastOfDay: boolean
  onOpenRecording(event: Event): void
}

/** One row of a day's card. The list is virtualized, so each row draws its part of the card. */
export function EventRow({
  event,
  stationName: name,
  isFirstOfDay,
  isLastOfDay,
  onOpenRecording,
}: EventRowProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const formatDuration = useFormatDuration()
  const time = useFormatters().formatTime(Date.parse(event.occurredAt))
  const thumbnailUri = useEventThumbnail(event)
  const { icon, tone, labelKey } = EVENT_TYPES[event.type]
  const durationSec = event.durationSec ?? 0
  const details =
    durationSec < MIN_SHOWN_DURATION_SEC ?
      t("events.details", { time, name })
    : t("events.detailsWithDuration", {
        time,
        name,
        duration: formatDuration(durationSec),
      })

  const row = (
    <Row
      icon={icon}
      iconTone={tone}
      title={t(labelKey)}
      description={details}
      trailing={
        thumbnailUri && (
          <Image
            source={thumbnailUri}
            cachePolicy="none"
            accessibilityLabel={t("home.pictureFrom", { time })}
            style={styles.thumbnail}
          />
        )
      }
    />
  )
  return (
    <View
      style={[
        { backgroundColor: theme.surface, borderColor: theme.outlineVariant },
        isFirstOfDay ? styles.first : styles.divided,
        isLastOfDay && styles.last,
      ]}
    >
      {isDetectedEvent(event) ?
        <Touchable
          label={`${t(labelKey)}, ${details}`}
          accessibilityHint={t("events.openRecording")}
          onPress={() => onOpenRecording(event)}
        >
          {row}
        </Touchable>
      : row}
    </View>
  )
}

const styles = StyleSheet.create({
  first: { borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  divided: { borderTopWidth: 1 },
  last: {
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
  },
  // The negative margin keeps the row's height when the picture arrives.
  thumbnail: { width: 72, height: 48, marginVertical: -3, borderRadius: 12 },
})
