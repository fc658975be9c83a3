import { useUpdatePairedStation } from "@/api/pairing"
import { StationNameForm } from "@/components/Station/StationNameForm"
import { Banner } from "@/components/Ui/Banner"
import { StackHeader } from "@/components/Ui/Header"
import { Row } from "@/components/Ui/Row"
import { Screen } from "@/components/Ui/Screen"
import { Section } from "@/components/Ui/Section"
import { usePairedStation } from "@/stores/pairing"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { RedirectToStart } from "../navigation/RedirectToStart"
import { useRootNavigation } from "../navigation/useRootNavigation"

export function StationSetupScreen(): ReactElement {
  const { t } = useTranslation()
  const { goBack, resetTo } = useRootNavigation()
  const station = usePairedStation()
  const updateStation = useUpdatePairedStation(station?.id ?? "")
  if (station === null) return <RedirectToStart />

  return (
    <Screen
      header={<StackHeader title={t("stationSetup.title")} onBack={goBack} />}
    >
      <Banner
        tone="success"
        icon="circle-check"
        title={t("stationSetup.paired")}
      />
      <StationNameForm
        initialName={station.name}
        submitLabel={t("stationSetup.start")}
        request={updateStation}
        onSubmit={(name) =>
          updateStation.mutate(
            { name },
            { onSuccess: () => resetTo("StationMode") },
          )
        }
      >
        <Section
          title={t("stationSetup.permissionsTitle")}
          footer={t("stationSetup.keepOpen")}
        >
          <Row
            icon="video"
            iconTone="primary"
            title={t("station.camera")}
            description={t("stationSetup.cameraReason")}
          />
          <Row
            icon="mic"
            iconTone="primary"
            title={t("stationSetup.microphone")}
            description={t("stationSetup.microphoneReason")}
          />
        </Section>
      </StationNameForm>
    </Screen>
  )
}
