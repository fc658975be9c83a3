import { usePreference } from "@/stores/preferences"
import { useLocales } from "expo-localization"
import { useTranslation } from "react-i18next"

export interface TemperatureFormatters {
  /** "30°C" or "86°F". */
  formatTemperature(celsius: number): string
  /** "30°" or "86°". */
  formatDegrees(celsius: number): string
}

export function useTemperatureFormatters(): TemperatureFormatters {
  const { t } = useTranslation()
  const deviceUnit = useLocales()[0].temperatureUnit
  const isFahrenheit =
    (usePreference("temperatureUnitOverride") ?? deviceUnit) === "fahrenheit"
  // Adding 0 turns -0 into 0.
  const getDegrees = (celsius: number): number =>
    Math.round(isFahrenheit ? (celsius * 9) / 5 + 32 : celsius) + 0
  return {
    formatTemperature: (celsius) =>
      t(
        isFahrenheit ?
          "temperature.fahrenheitValue"
        : "temperature.celsiusValue",
        { degrees: getDegrees(celsius) },
      ),
    formatDegrees: (celsius) =>
      t("temperature.shortValue", { degrees: getDegrees(celsius) }),
  }
}
