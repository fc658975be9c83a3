import { ClipList } from "@/components/Library/ClipList"
import { SnapshotGallery } from "@/components/Library/SnapshotGallery"
import { TabHeader } from "@/components/Ui/Header"
import { ScreenFrame } from "@/components/Ui/Screen"
import { SegmentedControl } from "@/components/Ui/SegmentedControl"
import { SPACING } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import type { ScreenProps } from "../navigation/routes"

export function LibraryScreen({
  navigation,
  route,
}: ScreenProps<"Library">): ReactElement {
  const { t } = useTranslation()
  const section = route.params?.section === "clips" ? "clips" : "snapshots"
  const header = (
    <View style={styles.header}>
      <TabHeader title={t("library.title")} />
      <SegmentedControl
        segments={[
          { value: "snapshots", label: t("snapshots.title") },
          { value: "clips", label: t("clips.title") },
        ]}
        value={section}
        onChange={(nextSection) =>
          navigation.setParams({ section: nextSection })
        }
      />
    </View>
  )
  return (
    <ScreenFrame header={header} width="wide">
      {section === "snapshots" ?
        <SnapshotGallery
          onOpenSnapshot={(snapshotId) =>
            navigation.navigate("Snapshot", { snapshotId })
          }
        />
      : <ClipList onRecordClip={() => navigation.navigate("RecordClip")} />}
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } })
