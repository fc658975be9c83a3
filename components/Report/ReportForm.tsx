import type { Pet } from "@/api/schema"
import { useInsightsFormatters } from "@/components/Insights/useInsightsFormatters"
import { Banner } from "@/components/Ui/Banner"
import { Button } from "@/components/Ui/Button"
import { FieldError } from "@/components/Ui/FieldError"
import { OptionRow } from "@/components/Ui/OptionRow"
import { Section } from "@/components/Ui/Section"
import { useLocale } from "@/utils/i18n/i18n"
import { useMutation } from "@tanstack/react-query"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { exportReport } from "./exportReport"
import type { Report } from "./reportTemplate"

export type ReportData = Pick<Report, "insights" | "week" | "stations">

interface ReportFormProps extends ReportData {
  pets: Pet[]
  defaultPet: Pet
  onSent(): void
}

export function ReportForm({
  pets,
  defaultPet,
  onSent,
  ...data
}: ReportFormProps): ReactElement {
  const { t } = useTranslation()
  const locale = useLocale()
  const formatters = useInsightsFormatters()
  const [chosenPetId, setChosenPetId] = useState<string>()
  const pet = pets.find(({ id }) => id === chosenPetId) ?? defaultPet
  const {
    mutate,
    data: delivery,
    isPending,
    isError,
  } = useMutation({ mutationFn: exportReport })

  function createReport(): void {
    mutate(
      { ...data, pet, locale, t, formatters },
      { onSuccess: ({ kind }) => kind === "attached" && onSent() },
    )
  }

  if (delivery?.kind === "downloaded") {
    return (
      <>
        <Banner tone="success" icon="download" title={t("report.saved")} />
        <Button
          icon="mail"
          label={t("report.openDraft")}
          onPress={delivery.openDraft}
        />
      </>
    )
  }
  return (
    <>
      <Section>
        {pets.map(({ id, name, species }) => (
          <OptionRow
            key={id}
            icon={species}
            title={name}
            isSelected={id === pet.id}
            onSelect={() => setChosenPetId(id)}
          />
        ))}
      </Section>
      {isError && <FieldError message={t("report.failed")} />}
      <Button
        icon="file-text"
        label={t("report.create")}
        isLoading={isPending}
        onPress={createReport}
      />
    </>
  )
}
