import { ScheduleForm } from "@/components/Schedules/ScheduleForm"
import { SchedulesGate } from "@/components/Schedules/SchedulesGate"
import { StackHeader } from "@/components/Ui/Header"
import { Screen } from "@/components/Ui/Screen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ScreenProps } from "../navigation/routes"

export function ScheduleFormScreen({
  navigation,
  route,
}: ScreenProps<"ScheduleForm">): ReactElement {
  const { t } = useTranslation()
  const scheduleId = route.params?.scheduleId
  const title = scheduleId ? t("schedules.edit") : t("schedules.add")
  return (
    <Screen header={<StackHeader title={title} />}>
      <SchedulesGate onAddStation={() => navigation.navigate("Pair")}>
        {(stations) => (
          <ScheduleForm
            stations={stations}
            scheduleId={scheduleId}
            onDone={() => navigation.popTo("Schedules")}
          />
        )}
      </SchedulesGate>
    </Screen>
  )
}
