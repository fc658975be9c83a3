import { PickerRow } from "@/components/Ui/Picker"
import { updatePreferences, usePreference } from "@/stores/preferences"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function DataSaverRow(): ReactElement {
  const { t } = useTranslation()
  return (
    <PickerRow
      icon="signal"
      title={t("dataSaver.title")}
      description={t("dataSaver.description")}
      options={[
        { value: "off", title: t("dataSaver.off") },
        {
          value: "cellular",
          title: t("dataSaver.cellular"),
          description: t("dataSaver.cellularDescription"),
        },
        { value: "always", title: t("dataSaver.always") },
      ]}
      value={usePreference("dataSaverMode")}
      onChange={(dataSaverMode) => updatePreferences({ dataSaverMode })}
    />
  )
}
