import { PetEditor } from "@/components/Pets/PetEditor"
import { PetsGate } from "@/components/Pets/PetsGate"
import { StackHeader } from "@/components/Ui/Header"
import { Screen } from "@/components/Ui/Screen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ScreenProps } from "../navigation/routes"

export function EditPetScreen({
  navigation,
  route,
}: ScreenProps<"EditPet">): ReactElement {
  const { t } = useTranslation()
  const { petId } = route.params
  return (
    <Screen header={<StackHeader title={t("pets.edit")} />}>
      <PetsGate>
        {(pets, stations) => (
          <PetEditor
            key={petId}
            pet={pets.find(({ id }) => id === petId)}
            stations={stations}
            onClose={navigation.goBack}
          />
        )}
      </PetsGate>
    </Screen>
  )
}
