import { usePets } from "@/api/pets"
import { EmptyPets } from "@/components/Pets/EmptyPets"
import { PetCard } from "@/components/Pets/PetCard"
import { PetsGate } from "@/components/Pets/PetsGate"
import { TabHeader } from "@/components/Ui/Header"
import { IconButton } from "@/components/Ui/IconButton"
import { ButtonRow } from "@/components/Ui/Row"
import { Screen } from "@/components/Ui/Screen"
import { Section } from "@/components/Ui/Section"
import { ConnectionBanner } from "@/components/Viewer/ConnectionBanner"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ScreenProps } from "../navigation/routes"

export function PetsScreen({ navigation }: ScreenProps<"Pets">): ReactElement {
  const { t } = useTranslation()
  const { data, refetch } = usePets()
  const addPet = (): void => navigation.navigate("AddPet")
  const header = (
    <TabHeader title={t("pets.title")}>
      {!!data?.length && (
        <IconButton icon="plus" label={t("pets.add")} onPress={addPet} />
      )}
    </TabHeader>
  )
  return (
    <Screen header={header} onRefresh={refetch}>
      {data && <ConnectionBanner />}
      <PetsGate>
        {(pets, stations) =>
          pets.length === 0 ?
            <EmptyPets onAddPet={addPet} />
          : pets.map((pet) => (
              <PetCard
                key={pet.id}
                pet={pet}
                stations={stations}
                onEdit={() => navigation.navigate("EditPet", { petId: pet.id })}
              />
            ))
        }
      </PetsGate>
      <Section>
        <ButtonRow
          icon="thermometer-sun"
          iconTone="warning"
          title={t("outdoor.title")}
          description={t("outdoor.description")}
          onPress={() => navigation.navigate("OutdoorSafety")}
        />
        <ButtonRow
          icon="chart-spline"
          iconTone="success"
          title={t("insights.title")}
          description={t("insights.description")}
          onPress={() => navigation.navigate("Insights")}
        />
      </Section>
    </Screen>
  )
}
