import type { Station } from "@/api/schema"
import { useNotLiveExplanation } from "@/components/Live/useNotLiveExplanation"
import type { Live } from "@/components/Live/useLiveSession"
import { Button } from "@/components/Ui/Button"
import { Text } from "@/components/Ui/Text"
import { useViewer } from "@/components/Viewer/viewerContext"
import type { LiveState } from "@/streaming/viewer/LiveSession"
import { SPACING } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

function hasExpired({ status, refusalCode }: LiveState): boolean {
  return status === "ended" && refusalCode === null
}

/** Says why a tile is not live. A press beside its button falls through to the tile. */
export function TileExplanation({
  station,
  live,
}: {
  station: Station
  live: Live
}): ReactElement {
  const { client } = useViewer()
  const { title, description, action } = useNotLiveExplanation(station, live)
  // The tiles' Sessions start together and so expire together; one tap continues them all.
  const continueWatching = (): void =>
    client.sessionStore.getState().forEach((session) => {
      if (hasExpired(session.store.getState())) session.start()
    })

  return (
    <View style={styles.explanation}>
      <View style={styles.message}>
        <Text variant="label" isCentered>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" isCentered style={styles.description}>
            {description}
          </Text>
        )}
      </View>
      {action && (
        <Button
          label={action.label}
          onPress={hasExpired(live) ? continueWatching : action.onPress}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  explanation: {
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: "box-none",
  },
  message: { maxWidth: "100%", gap: 2, pointerEvents: "none" },
  description: { opacity: 0.85 },
})
