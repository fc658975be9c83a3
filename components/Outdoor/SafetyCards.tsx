import type { Pet, Station } from "@/api/schema"
import { findPetStation } from "@/components/Pets/petStations"
import { Card } from "@/components/Ui/Card"
import { Text } from "@/components/Ui/Text"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { LocationPrompt } from "./LocationPrompt"
import { PetForecast } from "./PetForecast"
import { StationPrompt } from "./StationPrompt"

interface SafetyCardsProps {
  pets: Pet[]
  stations: Station[]
  onAddStation(): void
}

/** A card for each pet. One forecast is expanded at a time. */
export function SafetyCards({
  pets,
  stations,
  onAddStation,
}: SafetyCardsProps): ReactElement {
  const { t } = useTranslation()
  const [chosenPetId, setChosenPetId] = useState<string>()
  const locatedPets = pets.filter(
    (pet) => findPetStation(pet, stations)?.location,
  )
  const expandedPet =
    locatedPets.find(({ id }) => id === chosenPetId) ?? locatedPets.at(0)

  function renderContent(pet: Pet): ReactElement {
    const station = findPetStation(pet, stations)
    if (!station)
      return (
        <StationPrompt
          pet={pet}
          stations={stations}
          onAddStation={onAddStation}
        />
      )
    if (!station.location) return <LocationPrompt pet={pet} station={station} />
    return (
      <PetForecast
        pet={pet}
        location={station.location}
        timeZone={station.timeZone}
        isExpanded={pet === expandedPet}
        onExpand={() => setChosenPetId(pet.id)}
      />
    )
  }

  return (
    <>
      {pets.map((pet) => (
        <Card key={pet.id} role="group" aria-label={pet.name}>
          {renderContent(pet)}
        </Card>
      ))}
      <Text variant="caption" color="onSurfaceVariant">
        {t("outdoor.disclaimer")}
      </Text>
    </>
  )
}
