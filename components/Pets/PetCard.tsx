import type { Pet, Station } from "@/api/schema"
import { Card } from "@/components/Ui/Card"
import { Footnote } from "@/components/Ui/Footnote"
import { Icon } from "@/components/Ui/Icon"
import { Touchable } from "@/components/Ui/Touchable"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { listPetTraits } from "./petLabels"
import { PetRow } from "./PetRow"
import { findPetStation } from "./petStations"

interface PetCardProps {
  pet: Pet
  stations: Station[]
  onEdit(): void
}

export function PetCard({ pet, stations, onEdit }: PetCardProps): ReactElement {
  const { t } = useTranslation()
  const stationName = findPetStation(pet, stations)?.name ?? t("pets.noStation")
  return (
    <Card>
      <Touchable
        label={t("pets.editNamed", { name: pet.name })}
        accessibilityHint={[...listPetTraits(pet, t), stationName].join(", ")}
        onPress={onEdit}
      >
        <PetRow
          pet={pet}
          trailing={
            <Icon name="chevron-right" size={18} color="onSurfaceVariant" />
          }
        >
          <Footnote icon="video" text={stationName} />
        </PetRow>
      </Touchable>
    </Card>
  )
}
