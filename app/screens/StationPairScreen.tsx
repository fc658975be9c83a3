import { useRedeemPairingCode } from "@/api/pairing"
import { CodeForm } from "@/components/Auth/CodeForm"
import { ScannerPanel } from "@/components/Pair/ScannerPanel"
import { PairedStationNotice } from "@/components/StationMode/PairedStationNotice"
import { Banner } from "@/components/Ui/Banner"
import { StackHeader } from "@/components/Ui/Header"
import { Screen } from "@/components/Ui/Screen"
import { Text } from "@/components/Ui/Text"
import { usePairedStation } from "@/stores/pairing"
import { useToken } from "@/stores/tokens"
import { normalizeCode } from "@/utils/codes"
import { useState, type ReactElement } from "react"
import { Trans, useTranslation } from "react-i18next"
import type { ScreenProps } from "../navigation/routes"
import { useRootNavigation } from "../navigation/useRootNavigation"

export function StationPairScreen({
  route,
}: ScreenProps<"StationPair">): ReactElement {
  const { t } = useTranslation()
  const { goBack, resetTo } = useRootNavigation()
  const token = useToken("station")
  const station = usePairedStation()
  const redeemCode = useRedeemPairingCode()
  const [scannedCode, setScannedCode] = useState<string | null>(null)
  // A link only fills in the code: a stranger's link must not turn this device into their camera.
  const linkedCode = normalizeCode(String(route.params?.code ?? ""))
  const initialCode = scannedCode ?? linkedCode

  function submitCode(code: string): void {
    redeemCode.mutate(
      { code, name: t("rooms.livingRoom") },
      { onSuccess: () => resetTo("StationSetup") },
    )
  }

  const header = <StackHeader title={t("stationPair.title")} onBack={goBack} />
  if (token !== null && station !== null && !redeemCode.isPending) {
    return (
      <Screen header={header}>
        <PairedStationNotice
          token={token}
          station={station}
          onStart={() => resetTo("StationMode")}
        />
      </Screen>
    )
  }

  return (
    <Screen header={header}>
      <Text color="onSurfaceVariant">
        <Trans
          i18nKey="stationPair.instructions"
          components={{ strong: <Text variant="label" /> }}
        />
      </Text>
      {linkedCode === "" ?
        <ScannerPanel
          onCode={(code) => {
            setScannedCode(code)
            submitCode(code)
          }}
        />
      : <Banner
          tone="warning"
          icon="shield-alert"
          title={t("stationPair.linkWarning")}
        />
      }
      <CodeForm
        key={initialCode}
        label={t("stationPair.codeLabel")}
        submitLabel={t("stationPair.submit")}
        initialCode={initialCode}
        request={redeemCode}
        onSubmit={submitCode}
      />
    </Screen>
  )
}
