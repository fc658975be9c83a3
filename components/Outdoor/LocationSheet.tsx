import { useSetStationLocation } from "@/api/outdoor"
import type { Location, Station } from "@/api/schema"
import { useErrorMessage } from "@/api/useErrorMessage"
import { Button } from "@/components/Ui/Button"
import { FieldError } from "@/components/Ui/FieldError"
import { Sheet, type SheetVisibility } from "@/components/Ui/Sheet"
import { TextField } from "@/components/Ui/TextField"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { formatCoordinates, parseCoordinates } from "./coordinates"
import { DeviceLocationButton } from "./DeviceLocationButton"

const EXAMPLE_COORDINATES = "48.86,\u00a02.35"

export function LocationSheet({
  station,
  ...sheet
}: SheetVisibility & { station: Station }): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet
      {...sheet}
      title={t("location.titleNamed", { name: station.name })}
      description={t("location.description")}
    >
      <LocationForm station={station} onSaved={sheet.onClose} />
    </Sheet>
  )
}

function LocationForm({
  station,
  onSaved,
}: {
  station: Station
  onSaved(): void
}): ReactElement {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const setLocation = useSetStationLocation(station.id)
  const [text, setText] = useState(
    station.location ? formatCoordinates(station.location) : "",
  )
  const [isInvalid, setInvalid] = useState(false)
  const saveLocation = (location: Location | null): void =>
    setLocation.mutate(location, { onSuccess: onSaved })

  function submitText(): void {
    const location = parseCoordinates(text)
    setInvalid(location === null)
    if (location) saveLocation(location)
  }

  return (
    <>
      <DeviceLocationButton onLocate={saveLocation} />
      <TextField
        label={t("location.coordinates")}
        placeholder={EXAMPLE_COORDINATES}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        error={
          isInvalid ?
            t("location.invalid", { example: EXAMPLE_COORDINATES })
          : undefined
        }
        autoComplete="off"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        selectTextOnFocus
      />
      {setLocation.error && (
        <FieldError message={getErrorMessage(setLocation.error)} />
      )}
      <Button
        label={t("common.save")}
        onPress={submitText}
        isLoading={setLocation.isPending}
      />
      {station.location && (
        <Button
          variant="text"
          label={t("location.remove")}
          onPress={() => saveLocation(null)}
        />
      )}
    </>
  )
}
