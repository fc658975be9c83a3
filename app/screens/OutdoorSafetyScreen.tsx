import { OUTDOOR_SAFETY_KEY } from "@/api/outdoor"
import { SafetyCards } from "@/components/Outdoor/SafetyCards"
import { EmptyPets } from "@/components/Pets/EmptyPets"
import { PetsGate } from "@/components/Pets/PetsGate"
import { StackHeader } from "@/components/Ui/Header"
import { Screen } from "@/components/Ui/Screen"
import { ConnectionBanner } from "@/components/Viewer/ConnectionBanner"
import { useQueryClient } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ScreenProps } from "../navigation/routes"

export function OutdoorSafetyScreen({
  navigation,
}: ScreenProps<"OutdoorSafety">): ReactElement {
  const { t } = useTranslation()
  const queryClient = useQueryClient()
  return (
    <Screen
      header={<StackHeader title={t("outdoor.title")} />}
      onRefresh={() =>
        queryClient.invalidateQueries({ queryKey: OUTDOOR_SAFETY_KEY })
      }
    >
      <ConnectionBanner />
      <PetsGate>
        {(pets, stations) =>
          pets.length === 0 ?
            <EmptyPets onAddPet={() => navigation.navigate("AddPet")} />
          : <SafetyCards
              pets={pets}
              stations={stations}
              onAddStation={() => navigation.navigate("Pair")}
            />
        }
      </PetsGate>
    </Screen>
  )
}
