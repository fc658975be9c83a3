import { ButtonRow } from "@/components/Ui/Row"
import { getHourCycle } from "@/utils/i18n/device"
import { useTheme } from "@/utils/theme"
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker"
import dayjs from "dayjs"
import type { ReactElement } from "react"
import { Platform, StyleSheet } from "react-native"
import { ControlRow } from "./ControlRow"
import { convertTimeToDate } from "./timeOfDay"
import type { TimeRowProps } from "./timeRowProps"
import { useScheduleFormatters } from "./useScheduleFormatters"

/** The system's time picker: a dialog on Android, and a compact control on iOS. */
export function TimeRow({
  time,
  onChange,
  ...rowProps
}: TimeRowProps): ReactElement {
  const theme = useTheme()
  const { formatTimeOfDay } = useScheduleFormatters()
  const pickerProps = {
    mode: "time",
    value: convertTimeToDate(time),
    onValueChange: (_: unknown, date: Date) =>
      onChange(dayjs(date).format("HH:mm")),
  } as const

  if (Platform.OS === "android") {
    return (
      <ButtonRow
        {...rowProps}
        value={formatTimeOfDay(time)}
        onPress={() =>
          DateTimePickerAndroid.open({
            ...pickerProps,
            is24Hour: getHourCycle() === "h23",
          })
        }
      />
    )
  }
  return (
    <ControlRow {...rowProps}>
      <DateTimePicker
        {...pickerProps}
        display="compact"
        style={styles.picker}
        accessibilityLabel={rowProps.title}
        accentColor={theme.onPrimaryContainer}
        themeVariant={theme.isDark ? "dark" : "light"}
      />
    </ControlRow>
  )
}

const styles = StyleSheet.create({ picker: { alignSelf: "flex-start" } })
