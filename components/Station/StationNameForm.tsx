import { NameForm } from "@/components/Ui/NameForm"
import type { ComponentProps, ReactElement } from "react"
import { useTranslation } from "react-i18next"

type StationNameFormProps = Omit<
  ComponentProps<typeof NameForm>,
  "label" | "suggestions"
>

export function StationNameForm(props: StationNameFormProps): ReactElement {
  const { t } = useTranslation()
  return (
    <NameForm
      label={t("station.nameLabel")}
      suggestions={[
        t("rooms.livingRoom"),
        t("rooms.kitchen"),
        t("rooms.bedroom"),
        t("rooms.hallway"),
      ]}
      {...props}
    />
  )
}
