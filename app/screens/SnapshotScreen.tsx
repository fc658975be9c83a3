import { useSnapshots } from "@/api/library"
import { SnapshotViewer } from "@/components/Library/SnapshotViewer"
import { DarkTheme } from "@/components/Ui/DarkTheme"
import { StackHeader } from "@/components/Ui/Header"
import { Notice } from "@/components/Ui/Notice"
import { Screen } from "@/components/Ui/Screen"
import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ScreenProps } from "../navigation/routes"

export function SnapshotScreen({
  navigation,
  route,
}: ScreenProps<"Snapshot">): ReactElement {
  const { t } = useTranslation()
  const { data: snapshots = [], isPending, isFetching } = useSnapshots()
  const index = snapshots.findIndex(({ id }) => id === route.params.snapshotId)
  const snapshot = snapshots[index]

  return (
    <DarkTheme>
      <StatusBar style="light" />
      {snapshot ?
        <SnapshotViewer
          snapshot={snapshot}
          newerSnapshot={snapshots[index - 1]}
          olderSnapshot={snapshots[index + 1]}
          onShow={({ id }) => navigation.setParams({ snapshotId: id })}
          onClose={navigation.goBack}
        />
      : <Screen header={<StackHeader title={t("snapshots.title")} />}>
          {!isPending && !isFetching && (
            <Notice
              icon="image-off"
              title={t("snapshots.missingTitle")}
              description={t("snapshots.missingDescription")}
            />
          )}
        </Screen>
      }
    </DarkTheme>
  )
}
