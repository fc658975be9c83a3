import { UpgradeButton } from "@/components/Premium/UpgradeButton"
import { ComfortAction } from "@/components/Presence/ComfortAction"
import { FaceCamAction } from "@/components/Presence/FaceCamAction"
import { TalkButton } from "@/components/Presence/TalkButton"
import { TalkCaption } from "@/components/Presence/TalkCaption"
import { Footnote } from "@/components/Ui/Footnote"
import { CONTENT_WIDTH, SPACING, useIsWideLayout } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import {
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native"
import { LiveAction } from "./LiveAction"
import type { LiveControls } from "./LiveStage"
import { SoundMeter } from "./SoundMeter"

/** Below this window height, the large talk button and its caption would need scrolling. */
const COMPACT_WINDOW_HEIGHT = 780

interface LivePanelProps {
  controls: LiveControls
  /** Hidden rather than unmounted in full screen, so that a clip keeps sending. */
  isHidden: boolean
  onRecordClip(): void
}

/** The controls under the video, or beside it in the wide layout. */
export function LivePanel({
  controls,
  isHidden,
  onRecordClip,
}: LivePanelProps): ReactElement {
  const { t } = useTranslation()
  const isWide = useIsWideLayout()
  const { height } = useWindowDimensions()
  const isLargeText = useIsLargeText()
  const isCompact = !isWide && (height < COMPACT_WINDOW_HEIGHT || isLargeText)
  const { live, presence, snapshot, canTalk, isEnhanced, setEnhanced } =
    controls
  const { link } = live.session
  const isConnected = live.status === "connected"

  return (
    <ScrollView
      // Scrolling would take over the touch and end a press of the talk button.
      scrollEnabled={presence.talkStatus === "idle"}
      style={[isWide && styles.wide, isHidden && styles.hidden]}
      contentContainerStyle={[
        styles.content,
        isWide && styles.wideContent,
        isCompact && styles.compactContent,
      ]}
    >
      <View style={styles.meter}>
        <SoundMeter link={link} isConnected={isConnected && !isHidden} />
      </View>
      <View style={styles.actions}>
        <LiveAction
          icon="camera"
          label={t("snapshots.take")}
          isDisabled={!isConnected}
          onPress={snapshot.takeSnapshot}
        />
        <FaceCamAction presence={presence} isConnected={isConnected} />
        <ComfortAction
          link={link}
          isConnected={isConnected}
          onRecordClip={onRecordClip}
        />
        <LiveAction
          icon="moon-star"
          label={t("nightEnhance.title")}
          isSwitch
          isActive={isEnhanced}
          isDisabled={!isConnected}
          onPress={() => setEnhanced(!isEnhanced)}
        />
      </View>
      <View style={[styles.talk, isCompact && styles.compactTalk]}>
        <TalkButton
          presence={presence}
          isDisabled={!canTalk}
          size={isCompact ? "medium" : "large"}
        />
        <TalkCaption
          talkStatus={presence.talkStatus}
          remainingSec={controls.remainingTalkSec}
          isBesideButton={isCompact}
        />
        {isWide && canTalk && Platform.OS === "web" && (
          <Footnote icon="keyboard" text={t("talk.keyHint")} />
        )}
      </View>
      {controls.remainingTalkSec === 0 && presence.talkStatus === "idle" && (
        <UpgradeButton variant="text" />
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: CONTENT_WIDTH.narrow,
    alignSelf: "center",
    justifyContent: "space-evenly",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  wide: { flexGrow: 0, width: 400 },
  wideContent: {
    justifyContent: "center",
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
  },
  compactContent: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  compactTalk: { flexDirection: "row", gap: SPACING.md },
  hidden: { display: "none" },
  meter: { paddingHorizontal: SPACING.lg },
  actions: { flexDirection: "row" },
  talk: {
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
})
