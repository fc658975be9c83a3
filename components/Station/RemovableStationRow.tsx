import type { Station } from "@/api/schema"
import { IconButton } from "@/components/Ui/IconButton"
import { Row } from "@/components/Ui/Row"
import { useSheet } from "@/components/Ui/Sheet"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { DeleteStationSheet } from "./DeleteStationSheet"
import { PLATFORM_ICONS } from "./platformIcons"

export function RemovableStationRow({
  station,
}: {
  station: Station
}): ReactElement {
  const { t } = useTranslation()
  const { open, ...sheet } = useSheet()
  return (
    <>
      <Row
        icon={PLATFORM_ICONS[station.platform]}
        iconTone="primary"
        title={station.name}
        description={station.deviceName}
        trailing={
          <IconButton
            icon="trash-2"
            label={t("station.removeNamed", { name: station.name })}
            onPress={open}
          />
        }
      />
      <DeleteStationSheet station={station} {...sheet} />
    </>
  )
}
