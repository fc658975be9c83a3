import { useSavePet } from "@/api/pets"
import type { Pet, Station } from "@/api/schema"
import { listStationOptions } from "@/components/Station/stationOptions"
import { Button } from "@/components/Ui/Button"
import { PickerSheet } from "@/components/Ui/Picker"
import { useSheet } from "@/components/Ui/Sheet"
import { Text } from "@/components/Ui/Text"
import { useErrorToast } from "@/components/Ui/Toast"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { PetPanel } from "./PetPanel"

interface StationPromptProps {
  pet: Pet
  stations: Station[]
  onAddStation(): void
}

export function StationPrompt({
  pet,
  stations,
  onAddStation,
}: StationPromptProps): ReactElement {
  const { t } = useTranslation()
  const { open, ...sheet } = useSheet()
  const savePet = useSavePet(pet.id)
  const showErrorToast = useErrorToast()
  return (
    <PetPanel pet={pet}>
      <Text color="onSurfaceVariant">{t("outdoor.needsStation")}</Text>
      {stations.length === 0 ?
        <Button
          variant="secondary"
          icon="plus"
          label={t("pair.title")}
          onPress={onAddStation}
        />
      : <Button
          variant="secondary"
          icon="video"
          label={t("outdoor.chooseStation")}
          isLoading={savePet.isPending}
          onPress={open}
        />
      }
      <PickerSheet<string | null>
        {...sheet}
        title={t("outdoor.chooseStation")}
        options={listStationOptions(stations)}
        value={null}
        onChange={(stationId) =>
          savePet.mutate({ ...pet, stationId }, { onError: showErrorToast })
        }
      />
    </PetPanel>
  )
}
