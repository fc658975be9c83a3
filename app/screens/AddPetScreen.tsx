import { PetForm } from "@/components/Pets/PetForm"
import { PetsGate } from "@/components/Pets/PetsGate"
import { StackHeader } from "@/components/Ui/Header"
import { Screen } from "@/components/Ui/Screen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ScreenProps } from "../navigation/routes"

export function AddPetScreen({
  navigation,
}: ScreenProps<"AddPet">): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen header={<StackHeader title={t("pets.add")} />}>
      <PetsGate>
        {(_, stations) => (
          <PetForm stations={stations} onClose={navigation.goBack} />
        )}
      </PetsGate>
    </Screen>
  )
}
