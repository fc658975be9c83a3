import type { Station } from "@/api/schema"
import { InputPermissionSheet } from "@/components/Presence/InputPermissionSheet"
import { usePresence } from "@/components/Presence/usePresence"
import { useRemainingTalkSec } from "@/components/Presence/useRemainingTalkSec"
import { useTalkKey } from "@/components/Presence/useTalkKey"
import { useWakeLock } from "@/media/useWakeLock"
import type { LiveSession } from "@/streaming/viewer/LiveSession"
import { useIsWideLayout, useTheme } from "@/utils/theme"
import { useIsFocused } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import { useEffect, useEffectEvent, useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { LiveHeader } from "./LiveHeader"
import { LivePanel } from "./LivePanel"
import { LiveStage, type LiveControls } from "./LiveStage"
import { useFullScreen } from "./useFullScreen"
import { useLive, useOpenSession } from "./useLiveSession"
import { useSnapshot } from "./useSnapshot"

interface LivePlayerProps {
  station: Station
  onClose(): void
  onOpenDetails(): void
  onOpenSnapshot(snapshotId: string): void
  onRecordClip(): void
}

/** Watches `station` for as long as it is mounted. */
export function LivePlayer(props: LivePlayerProps): ReactElement {
  const theme = useTheme()
  const session = useOpenSession(props.station.id)
  useWakeLock()
  return (
    <View style={[styles.fill, { backgroundColor: theme.background }]}>
      {session && <SessionLayout {...props} session={session} />}
    </View>
  )
}

function SessionLayout({
  station,
  session,
  onClose,
  onOpenDetails,
  onOpenSnapshot,
  onRecordClip,
}: LivePlayerProps & { session: LiveSession }): ReactElement {
  const isWide = useIsWideLayout()
  const isFocused = useIsFocused()
  const fullScreen = useFullScreen()
  const live = useLive(session)
  const presence = usePresence(session)
  const snapshot = useSnapshot(station.id, live.videoStream)
  const remainingTalkSec = useRemainingTalkSec()
  const [isEnhanced, setEnhanced] = useState(false)

  // The last second is charged as it starts, so a press in progress outlasts a count of 0.
  const canTalk =
    live.status === "connected" &&
    (remainingTalkSec !== 0 || presence.talkStatus !== "idle")
  useTalkKey(canTalk && isFocused, presence.startTalk, presence.stopTalk)
  // Each layout has its own talk button, and one that disappears under the thumb reports no release.
  const stopTalk = useEffectEvent(presence.stopTalk)
  useEffect(() => stopTalk(), [fullScreen.isActive])
  const controls: LiveControls = {
    live,
    presence,
    snapshot,
    canTalk,
    remainingTalkSec,
    isEnhanced,
    setEnhanced,
  }

  // One tree serves every layout, so that a rotation does not remount the video.
  return (
    <SafeAreaView
      edges={fullScreen.isActive ? [] : undefined}
      style={styles.fill}
    >
      {fullScreen.isActive ?
        <StatusBar hidden />
      : <LiveHeader
          station={station}
          startedAtMs={live.status === "ended" ? null : live.startedAtMs}
          onClose={onClose}
          onOpenDetails={onOpenDetails}
        />
      }
      <View style={[styles.fill, isWide && styles.wideBody]}>
        <LiveStage
          station={station}
          controls={controls}
          fullScreen={fullScreen}
          onClose={onClose}
          onOpenSnapshot={onOpenSnapshot}
        />
        <LivePanel
          controls={controls}
          isHidden={fullScreen.isActive}
          onRecordClip={onRecordClip}
        />
      </View>
      {presence.inputRequest && (
        <InputPermissionSheet
          request={presence.inputRequest}
          onChange={presence.setInputRequest}
        />
      )}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wideBody: { flexDirection: "row" },
})
