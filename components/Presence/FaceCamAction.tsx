import { LiveAction } from "@/components/Live/LiveAction"
import { ButtonRow } from "@/components/Ui/Row"
import { Section } from "@/components/Ui/Section"
import { Sheet, useSheet } from "@/components/Ui/Sheet"
import type { FaceCamMode } from "@/streaming/viewer/Uplink"
import { useRef, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Presence } from "./usePresence"

export function FaceCamAction({
  presence,
  isConnected,
}: {
  presence: Presence
  isConnected: boolean
}): ReactElement {
  const { t } = useTranslation()
  const { open, ...sheet } = useSheet()
  const selectedModeRef = useRef<FaceCamMode>(null)
  const isActive = presence.faceCamMode !== null

  function selectMode(mode: FaceCamMode): void {
    selectedModeRef.current = mode
    sheet.onClose()
  }

  // Starts after the sheet has closed, because the permission sheet may follow it.
  function startSelectedMode(): void {
    if (selectedModeRef.current) presence.startFaceCam(selectedModeRef.current)
    selectedModeRef.current = null
  }

  return (
    <>
      <LiveAction
        icon="smile"
        label={isActive ? t("faceCam.stop") : t("faceCam.title")}
        isActive={isActive}
        isDisabled={!isConnected && !isActive}
        onPress={isActive ? presence.stopFaceCam : open}
      />
      <Sheet
        {...sheet}
        onDismissed={startSelectedMode}
        title={t("faceCam.title")}
        description={t("faceCam.description")}
      >
        <Section>
          <ButtonRow
            icon="timer"
            iconTone="primary"
            title={t("faceCam.glimpse")}
            description={t("faceCam.glimpseDescription")}
            onPress={() => selectMode("glimpse")}
          />
          <ButtonRow
            icon="video"
            iconTone="primary"
            title={t("faceCam.live")}
            description={t("faceCam.liveDescription")}
            onPress={() => selectMode("live")}
          />
        </Section>
      </Sheet>
    </>
  )
}
