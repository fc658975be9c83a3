import type { IssuedPairingCode } from "@/api/pairing"
import { Button } from "@/components/Ui/Button"
import { Card } from "@/components/Ui/Card"
import { CodeDigits } from "@/components/Ui/CodeDigits"
import { Footnote } from "@/components/Ui/Footnote"
import { Notice } from "@/components/Ui/Notice"
import { Skeleton } from "@/components/Ui/Skeleton"
import { Spacer } from "@/components/Ui/Spacer"
import { Text } from "@/components/Ui/Text"
import { createPairingLink } from "@/utils/codes"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { RADIUS, SPACING, THEMES, useTheme } from "@/utils/theme"
import { useNow } from "@/utils/useNow"
import type { ReactElement } from "react"
import { Trans, useTranslation } from "react-i18next"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import QRCode from "react-native-qrcode-svg"

const QR_CODE_SIZE = 208

interface PairingCodeCardProps {
  /** Undefined while the code is being issued. */
  pairingCode: IssuedPairingCode | undefined
  onRenew(): void
}

export function PairingCodeCard({
  pairingCode,
  onRenew,
}: PairingCodeCardProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const { formatTimer } = useFormatters()
  const remainingMs = (pairingCode?.expiresAtMs ?? Infinity) - useNow(500)

  if (remainingMs <= 0) {
    return (
      <Notice
        icon="timer-off"
        title={t("pair.expiredTitle")}
        description={t("pair.expiredDescription")}
      >
        <Button icon="refresh-cw" label={t("pair.renew")} onPress={onRenew} />
      </Notice>
    )
  }

  return (
    <>
      <Text color="onSurfaceVariant">
        <Trans
          i18nKey="pair.instructions"
          components={{ strong: <Text variant="label" /> }}
        />
      </Text>
      {pairingCode ?
        <Card style={styles.card}>
          <View
            accessible
            role="img"
            aria-label={t("pair.qrCode")}
            style={styles.qrCode}
          >
            <QRCode
              value={createPairingLink(pairingCode.code)}
              size={QR_CODE_SIZE}
              color={THEMES.light.onSurface}
            />
          </View>
          <View
            accessible
            role="img"
            aria-label={t("pair.codeLabel", {
              code: [...pairingCode.code].join(" "),
            })}
          >
            <CodeDigits
              code={pairingCode.code}
              backgroundColor="surfaceContainer"
            />
          </View>
          <Footnote
            icon="timer"
            text={t("pair.validFor", { time: formatTimer(remainingMs) })}
            isCentered
          />
        </Card>
      : <Skeleton style={styles.skeleton} />}
      <Card style={styles.waiting}>
        <ActivityIndicator aria-hidden color={theme.onPrimaryContainer} />
        <Text variant="label">
          {pairingCode ? t("pair.waiting") : t("common.loading")}
        </Text>
      </Card>
      <Spacer />
      <Footnote icon="shield-check" text={t("pair.encrypted")} isCentered />
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.screen },
  // A QR code needs a light margin to scan, in the dark theme too.
  qrCode: {
    alignSelf: "center",
    padding: SPACING.lg,
    borderRadius: RADIUS.field,
    backgroundColor: THEMES.light.surface,
  },
  skeleton: { height: 390, borderRadius: RADIUS.card },
  waiting: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
  },
})
