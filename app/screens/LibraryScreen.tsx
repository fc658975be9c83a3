import { ClipList } from "@/components/Library/ClipList"
import { SnapshotGallery } from "@/components/Library/SnapshotGallery"
import { RecordingsSection } from "@/components/Recordings/RecordingsSection"
import { TabHeader } from "@/components/Ui/Header"
import { ScreenFrame } from "@/components/Ui/Screen"
import { SegmentedControl } from "@/components/Ui/SegmentedControl"
import { SPACING } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import type { ScreenProps } from "../navigation/routes"

const SECTIONS = ["snapshots", "recordings", "clips"] as const

export function LibraryScreen({
  navigation,
  route,
}: ScreenProps<"Library">): ReactElement {
  const { t } = useTranslation()
  const { params } = route
  // A link can name any section.
  const section =
    SECTIONS.find((each) => each === params?.section) ?? "snapshots"
  const header = (
    <View style={styles.header}>
      <TabHeader title={t("library.title")} />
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
    </View>
  )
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

const styles = StyleSheet.create({ header: { gap: SPACING.md } })
