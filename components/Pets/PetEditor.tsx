import type { Pet, Station } from "@/api/schema"
import { Button } from "@/components/Ui/Button"
import { Notice } from "@/components/Ui/Notice"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { PetForm } from "./PetForm"

interface PetEditorProps {
  /** Absent if the pet does not exist. */
  pet: Pet | undefined
  stations: Station[]
  onClose(): void
}

/** Keeps the form on screen when its pet is deleted, until the screen has closed. */
export function PetEditor({ pet, ...formProps }: PetEditorProps): ReactElement {
  const { t } = useTranslation()
  const [initialPet] = useState(pet)
  const shownPet = pet ?? initialPet
  if (shownPet) return <PetForm pet={shownPet} {...formProps} />
  return (
    <Notice
      icon="paw-print"
      title={t("pets.missingTitle")}
      description={t("errors.notFound")}
    >
      <Button label={t("common.close")} onPress={formProps.onClose} />
    </Notice>
  )
}
