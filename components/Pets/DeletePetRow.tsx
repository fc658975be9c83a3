import { useDeletePet } from "@/api/pets"
import type { Pet } from "@/api/schema"
import { ConfirmSheet } from "@/components/Ui/ConfirmSheet"
import { ButtonRow } from "@/components/Ui/Row"
import { Section } from "@/components/Ui/Section"
import { useSheet } from "@/components/Ui/Sheet"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function DeletePetRow({
  pet,
  onDeleted,
}: {
  pet: Pet
  onDeleted(): void
}): ReactElement {
  const { t } = useTranslation()
  const { open, ...sheet } = useSheet()
  const deletePet = useDeletePet()
  return (
    <>
      <Section>
        <ButtonRow
          icon="trash-2"
          title={t("pets.delete")}
          isDestructive
          onPress={() => {
            deletePet.reset()
            open()
          }}
        />
      </Section>
      <ConfirmSheet
        {...sheet}
        title={t("pets.deleteTitle", { name: pet.name })}
        description={t("pets.deleteDescription")}
        confirmLabel={t("common.delete")}
        isPending={deletePet.isPending}
        error={deletePet.error}
        onConfirm={() => deletePet.mutate(pet.id, { onSuccess: onDeleted })}
      />
    </>
  )
}
