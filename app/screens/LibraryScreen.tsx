import { ClipList } from "@/components/Library/ClipList"
import { SnapshotGallery } from "@/components/Library/SnapshotGallery"
import { RecordingsSection } from "@/components/Recordings/RecordingsSection"
import { TabHeader } from "@/components/Ui/Header"
import { ScreenFrame } from "@/components/Ui/Screen"
import { SegmentedControl } from "@/components/Ui/SegmentedControl"
import { SIDEBAR_WIDTH } from "@/components/Ui/SidebarLayout"
import { SPACING } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import type { ScreenProps } from "../navigation/routes"

const SECTIONS = ["snapshots", "recordings", "clips"] as const
/** From this window width, the segments fit beside the title. */
const INLINE_HEADER_MIN_WIDTH = 660

export function LibraryScreen({
  navigation,
  route,
}: ScreenProps<"Library">): ReactElement {
  const { t } = useTranslation()
  const { params } = route
  // A link can name any section.
  const section =
    SECTIONS.find((each) => each === params?.section) ?? "snapshots"
  const isLargeText = useIsLargeText()
  const { width } = useWindowDimensions()
  const segmentedControl = (
    <SegmentedControl
      segments={[
        { value: "snapshots", label: t("snapshots.title") },
        { value: "recordings", label: t("recordings.title") },
        { value: "clips", label: t("clips.title") },
      ]}
      value={section}
      onChange={(nextSection) =>
        navigation.setParams({ section: nextSection, eventTimeMs: undefined })
      }
    />
  )
  const header =
    width >= INLINE_HEADER_MIN_WIDTH && !isLargeText ?
      <TabHeader title={t("library.title")}>
        <View style={styles.inlineSegments}>{segmentedControl}</View>
      </TabHeader>
    : <View style={styles.header}>
        <TabHeader title={t("library.title")} />
        {segmentedControl}
      </View>
  return (
    <ScreenFrame header={header} width="wide">
      {section === "snapshots" && (
        <SnapshotGallery
          onOpenSnapshot={(snapshotId) =>
            navigation.navigate("Snapshot", { snapshotId })
          }
        />
      )}
      {params?.section === "recordings" && (
        <RecordingsSection
          target={params}
          onSelectStation={(stationId) =>
            navigation.setParams({ stationId, eventTimeMs: undefined })
          }
          onOpenClips={() => navigation.navigate("SavedClips")}
          onClipSaved={({ id }) =>
            navigation.navigate("SavedClip", { clipId: id })
          }
          onAddStation={() => navigation.navigate("Pair")}
        />
      )}
      {section === "clips" && (
        <ClipList onRecordClip={() => navigation.navigate("RecordClip")} />
      )}
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  inlineSegments: { minWidth: SIDEBAR_WIDTH },
})
