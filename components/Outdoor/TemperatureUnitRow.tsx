import { PickerRow } from "@/components/Ui/Picker"
import { updatePreferences, usePreference } from "@/stores/preferences"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function TemperatureUnitRow(): ReactElement {
  const { t } = useTranslation()
  const override = usePreference("temperatureUnitOverride")
  return (
    <PickerRow
      icon="thermometer"
      title={t("temperature.title")}
      options={[
        { value: null, title: t("temperature.device") },
        { value: "celsius", title: t("temperature.celsius") },
        { value: "fahrenheit", title: t("temperature.fahrenheit") },
      ]}
      value={override}
      onChange={(temperatureUnitOverride) =>
        updatePreferences({ temperatureUnitOverride })
      }
    />
  )
}
