import { PetsGate } from "@/components/Pets/PetsGate"
import { findPetStation } from "@/components/Pets/petStations"
import { Banner } from "@/components/Ui/Banner"
import { Button } from "@/components/Ui/Button"
import { Sheet, useSheet } from "@/components/Ui/Sheet"
import { useRef, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ReportForm, type ReportData } from "./ReportForm"

export function ExportReportButton({
  onAddPet,
  ...data
}: ReportData & { onAddPet(): void }): ReactElement {
  const { t } = useTranslation()
  const { open, ...sheet } = useSheet()
  // A screen that opens before the sheet has closed would appear behind it.
  const isAddingPet = useRef(false)

  function closeAndAddPet(): void {
    isAddingPet.current = true
    sheet.onClose()
  }

  function handleDismissed(): void {
    if (isAddingPet.current) onAddPet()
    isAddingPet.current = false
  }

  return (
    <>
      <Button icon="file-text" label={t("report.export")} onPress={open} />
      <Sheet
        {...sheet}
        title={t("report.title")}
        description={t("report.description")}
        onDismissed={handleDismissed}
      >
        <PetsGate>
          {(pets) => {
            const defaultPet =
              pets.find((pet) => findPetStation(pet, data.stations)) ?? pets[0]
            return defaultPet ?
                <ReportForm
                  {...data}
                  pets={pets}
                  defaultPet={defaultPet}
                  onSent={sheet.onClose}
                />
              : <>
                  <Banner
                    tone="info"
                    icon="paw-print"
                    title={t("report.needsPet")}
                  />
                  <Button
                    icon="plus"
                    label={t("pets.add")}
                    onPress={closeAndAddPet}
                  />
                </>
          }}
        </PetsGate>
      </Sheet>
    </>
  )
}
