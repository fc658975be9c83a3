import { Button } from "@/components/Ui/Button"
import { Notice } from "@/components/Ui/Notice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function EmptyPets({ onAddPet }: { onAddPet(): void }): ReactElement {
  const { t } = useTranslation()
  return (
    <Notice
      icon="paw-print"
      title={t("pets.emptyTitle")}
      description={t("pets.emptyDescription")}
    >
      <Button icon="plus" label={t("pets.add")} onPress={onAddPet} />
    </Notice>
  )
}
