import { useOutdoorSafety } from "@/api/outdoor"
import type { Location, Pet, SafetyHour } from "@/api/schema"
import { PetRow } from "@/components/Pets/PetRow"
import { Banner } from "@/components/Ui/Banner"
import { Chip } from "@/components/Ui/Chip"
import { Skeleton } from "@/components/Ui/Skeleton"
import { Touchable } from "@/components/Ui/Touchable"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { HourlyChart } from "./HourlyChart"
import { OutlookBanner } from "./OutlookBanner"
import { PetPanel } from "./PetPanel"
import { useTemperatureFormatters } from "./useTemperatureFormatters"
import { VerdictPanel } from "./VerdictPanel"
import { VERDICTS } from "./verdicts"

const EXPANDED_SKELETON_HEIGHT = 340
const COLLAPSED_SKELETON_HEIGHT = 24

interface PetForecastProps {
  pet: Pet
  location: Location
  timeZone: string
  isExpanded: boolean
  onExpand(): void
}

export function PetForecast({
  pet,
  location,
  timeZone,
  isExpanded,
  onExpand,
}: PetForecastProps): ReactElement {
  const { t } = useTranslation()
  const safety = useOutdoorSafety(pet, location)
  if (safety.status === "current" && !isExpanded) {
    return (
      <ForecastSummary pet={pet} hour={safety.currentHour} onPress={onExpand} />
    )
  }
  return (
    <PetPanel pet={pet}>
      {safety.status === "loading" && (
        <Skeleton
          style={{
            height:
              isExpanded ? EXPANDED_SKELETON_HEIGHT : COLLAPSED_SKELETON_HEIGHT,
          }}
        />
      )}
      {safety.status === "unavailable" && (
        <Banner
          tone="neutral"
          icon="cloud-off"
          title={t("outdoor.unavailable")}
          action={{ label: t("common.retry"), onPress: safety.retry }}
        />
      )}
      {safety.status === "current" && (
        <>
          <VerdictPanel pet={pet} hour={safety.currentHour} />
          <HourlyChart hours={safety.hours} timeZone={timeZone} />
          <OutlookBanner
            currentHour={safety.currentHour}
            hours={safety.hours}
            timeZone={timeZone}
          />
        </>
      )}
    </PetPanel>
  )
}

function ForecastSummary({
  pet,
  hour,
  onPress,
}: {
  pet: Pet
  hour: SafetyHour
  onPress(): void
}): ReactElement {
  const { t } = useTranslation()
  const { formatTemperature } = useTemperatureFormatters()
  const { icon, tone, labelKey } = VERDICTS[hour.verdict]
  const summary = t("outdoor.summary", {
    air: formatTemperature(hour.airTemperatureC),
    pavement: formatTemperature(hour.pavementTemperatureC),
  })
  return (
    <Touchable
      label={`${pet.name}, ${t(labelKey)}`}
      accessibilityHint={summary}
      aria-expanded={false}
      onPress={onPress}
    >
      <PetRow
        pet={pet}
        description={summary}
        badge={<Chip icon={icon} tone={tone} label={t(labelKey)} />}
      />
    </Touchable>
  )
}
