import { useStations } from "@/api/stations"
import { ScheduleList } from "@/components/Schedules/ScheduleList"
import { SchedulesGate } from "@/components/Schedules/SchedulesGate"
import { StackHeader } from "@/components/Ui/Header"
import { Screen } from "@/components/Ui/Screen"
import { ConnectionBanner } from "@/components/Viewer/ConnectionBanner"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ScreenProps } from "../navigation/routes"

export function SchedulesScreen({
  navigation,
}: ScreenProps<"Schedules">): ReactElement {
  const { t } = useTranslation()
  const { refetch } = useStations()
  return (
    <Screen
      header={<StackHeader title={t("schedules.title")} />}
      onRefresh={refetch}
    >
      <SchedulesGate onAddStation={() => navigation.navigate("Pair")}>
        {(stations) => (
          <>
            <ConnectionBanner />
            <ScheduleList
              stations={stations}
              onAdd={() => navigation.navigate("ScheduleForm")}
              onEdit={({ id }) =>
                navigation.navigate("ScheduleForm", { scheduleId: id })
              }
            />
          </>
        )}
      </SchedulesGate>
    </Screen>
  )
}
