import type { Station } from "@/api/schema"
import { RecentEventChip } from "@/components/Events/RecentEventChip"
import { SelfView } from "@/components/Presence/SelfView"
import { TalkButton } from "@/components/Presence/TalkButton"
import { TalkCaption } from "@/components/Presence/TalkCaption"
import type { Presence } from "@/components/Presence/usePresence"
import { BatteryChip } from "@/components/Station/BatteryChip"
import { IconButton } from "@/components/Ui/IconButton"
import { showErrorMessage } from "@/components/Ui/Toast"
import type { VideoSize } from "@/media/viewTypes"
import {
  MEDIA_COLORS,
  RADIUS,
  SPACING,
  useIsShortWindow,
  useIsWideLayout,
} from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native"
import { LiveVideo } from "./LiveVideo"
import { SnapshotConfirmation } from "./SnapshotConfirmation"
import type { FullScreen } from "./useFullScreen"
import type { Live } from "./useLiveSession"
import type { SnapshotControl } from "./useSnapshot"

/** Room above and below a landscape picture for the badge and the buttons. */
const CONTROL_BANDS_HEIGHT = 132
const MAX_WINDOW_HEIGHT_RATIO = 0.44
/** Fits the not-live message. */
const MIN_HEIGHT = 200
/** Fit the explanation and the button of a Session that is ended, refused or offline. */
const EXPLANATION_HEIGHT = 350
const LARGE_TEXT_EXPLANATION_HEIGHT = 520
/** The header and the panel. A window taller than a phone's gives the rest to the picture. */
const RESERVED_HEIGHT = 520

/** The state that the stage and the panel share. */
export interface LiveControls {
  live: Live
  presence: Presence
  snapshot: SnapshotControl
  canTalk: boolean
  /** Null for a plan without a limit. */
  remainingTalkSec: number | null
  isEnhanced: boolean
  setEnhanced(isEnhanced: boolean): void
}

interface LiveStageProps {
  station: Station
  controls: LiveControls
  fullScreen: FullScreen
  onClose(): void
  onOpenSnapshot(snapshotId: string): void
}

/** Sizes the video for the layout. In full screen it also carries the panel's main controls. */
export function LiveStage({
  station,
  controls,
  fullScreen,
  onClose,
  onOpenSnapshot,
}: LiveStageProps): ReactElement {
  const { t } = useTranslation()
  const window = useWindowDimensions()
  const isWide = useIsWideLayout()
  const isLargeText = useIsLargeText()
  const isShortWindow = useIsShortWindow()
  const [aspectRatio, setAspectRatio] = useState(16 / 9)
  const {
    live,
    presence,
    snapshot,
    canTalk,
    remainingTalkSec,
    isEnhanced,
    setEnhanced,
  } = controls
  const { confirmedSnapshot } = snapshot
  // On a small phone, the not-live message reaches the bottom of the picture.
  const hasRoomForEvent =
    live.status === "connected" || fullScreen.isActive || !isShortWindow
  const hasTalkCaption =
    fullScreen.isActive &&
    (presence.talkStatus !== "idle" || remainingTalkSec === 0)

  function handleSizeChange({ width, height }: VideoSize): void {
    if (height > 0) setAspectRatio(width / height)
  }

  function handleEnhanceFailure(): void {
    setEnhanced(false)
    showErrorMessage(t("errors.unknown"))
  }

  function getLayoutStyle(): ViewStyle {
    if (fullScreen.isActive) return styles.fill
    if (isWide) return styles.wide
    const isStopped =
      live.status === "ended" ||
      live.status === "offline" ||
      live.refusalCode !== null
    const explanationHeight =
      isLargeText ? LARGE_TEXT_EXPLANATION_HEIGHT : EXPLANATION_HEIGHT
    return {
      height: Math.max(getPortraitHeight(), isStopped ? explanationHeight : 0),
    }
  }

  function getPortraitHeight(): number {
    const pictureHeight = window.width / aspectRatio
    const maxHeight = Math.max(
      window.height * MAX_WINDOW_HEIGHT_RATIO,
      window.height - RESERVED_HEIGHT,
    )
    const bandedHeight = pictureHeight + CONTROL_BANDS_HEIGHT
    // Without room for the bands, the controls lie over the picture.
    const compactHeight = Math.min(
      maxHeight,
      Math.max(pictureHeight, MIN_HEIGHT),
    )
    return bandedHeight <= maxHeight ? bandedHeight : compactHeight
  }

  return (
    <View style={[styles.stage, getLayoutStyle()]}>
      <LiveVideo
        station={station}
        live={live}
        fullScreen={fullScreen}
        isEnhanced={isEnhanced}
        isTalking={presence.talkStatus !== "idle"}
        onEnhanceFailure={handleEnhanceFailure}
        onSizeChange={handleSizeChange}
        topEnd={
          <>
            {presence.selfViewStream && (
              <SelfView stream={presence.selfViewStream} />
            )}
            {fullScreen.isActive && (
              <View style={styles.fullScreenHeader}>
                <BatteryChip battery={station} />
                <IconButton
                  variant="media"
                  icon="x"
                  label={t("common.close")}
                  onPress={onClose}
                />
              </View>
            )}
          </>
        }
        bottomStart={
          <>
            {hasRoomForEvent && !hasTalkCaption && !confirmedSnapshot && (
              <RecentEventChip stationId={station.id} />
            )}
            {hasTalkCaption && (
              <View style={styles.talkCaption}>
                <TalkCaption
                  talkStatus={presence.talkStatus}
                  remainingSec={remainingTalkSec}
                />
              </View>
            )}
            {confirmedSnapshot && (
              <SnapshotConfirmation
                snapshot={confirmedSnapshot}
                onPress={() => onOpenSnapshot(confirmedSnapshot.id)}
              />
            )}
          </>
        }
        bottomEnd={
          fullScreen.isActive &&
          live.status === "connected" && (
            <>
              {presence.faceCamMode !== null && (
                <IconButton
                  variant="media"
                  icon="video-off"
                  label={t("faceCam.stop")}
                  onPress={presence.stopFaceCam}
                />
              )}
              <IconButton
                variant="media"
                icon="camera"
                label={t("snapshots.take")}
                onPress={snapshot.takeSnapshot}
              />
              <TalkButton
                presence={presence}
                isDisabled={!canTalk}
                size="small"
              />
            </>
          )
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { overflow: "hidden", backgroundColor: MEDIA_COLORS.backdrop },
  fill: { flex: 1 },
  wide: {
    flex: 1,
    marginStart: SPACING.screen,
    marginBottom: SPACING.screen,
    borderRadius: RADIUS.card,
  },
  talkCaption: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: MEDIA_COLORS.control,
  },
  fullScreenHeader: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
})
