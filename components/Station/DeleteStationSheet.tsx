import type { Station } from "@/api/schema"
import { useDeleteStation } from "@/api/stations"
import { ConfirmSheet } from "@/components/Ui/ConfirmSheet"
import type { SheetVisibility } from "@/components/Ui/Sheet"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function DeleteStationSheet({
  station,
  isOpen,
  onClose,
}: SheetVisibility & { station: Station }): ReactElement {
  const { t } = useTranslation()
  const deleteStation = useDeleteStation()
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={() => {
        onClose()
        if (deleteStation.isError) deleteStation.reset()
      }}
      title={t("station.removeTitle", { name: station.name })}
      description={[
        t("station.removeDescription"),
        t("recordings.removeWarning"),
      ].join("\n\n")}
      confirmLabel={t("station.remove")}
      isPending={deleteStation.isPending}
      error={deleteStation.error}
      onConfirm={() => deleteStation.mutate(station.id)}
    />
  )
}
