import type { Pet, Station } from "@/api/schema"
import { Button } from "@/components/Ui/Button"
import { useSheet } from "@/components/Ui/Sheet"
import { Text } from "@/components/Ui/Text"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { LocationSheet } from "./LocationSheet"
import { PetPanel } from "./PetPanel"

export function LocationPrompt({
  pet,
  station,
}: {
  pet: Pet
  station: Station
}): ReactElement {
  const { t } = useTranslation()
  const { open, ...sheet } = useSheet()
  return (
    <PetPanel pet={pet}>
      <Text color="onSurfaceVariant">
        {t("outdoor.needsLocation", { name: station.name })}
      </Text>
      <Button icon="map-pin" label={t("location.set")} onPress={open} />
      <LocationSheet station={station} {...sheet} />
    </PetPanel>
  )
}
