import type { EventType } from "@/api/schema"
import { EVENT_TYPES } from "@/components/Events/eventTypes"
import { RADIUS, TONES, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

const EVENT_DOT_SIZE = 9

export function EventDot({ type }: { type: EventType }): ReactElement {
  const backgroundColor = useTheme()[TONES[EVENT_TYPES[type].tone].content]
  return <View style={[styles.dot, { backgroundColor }]} />
}

const styles = StyleSheet.create({
  dot: {
    width: EVENT_DOT_SIZE,
    height: EVENT_DOT_SIZE,
    borderRadius: RADIUS.full,
  },
})
