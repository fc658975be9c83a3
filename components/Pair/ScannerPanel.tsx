import { Banner } from "@/components/Ui/Banner"
import { Button } from "@/components/Ui/Button"
import { Card } from "@/components/Ui/Card"
import { IconTile } from "@/components/Ui/IconTile"
import { Text } from "@/components/Ui/Text"
import { QrScanner } from "@/media/QrScanner"
import { parsePairingLink } from "@/utils/codes"
import {
  MEDIA_COLORS,
  RADIUS,
  SPACING,
  useIsShortWindow,
  useTheme,
} from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

type ScannerState = "idle" | "scanning" | "foreign_code" | "failed"

export function ScannerPanel({
  onCode,
}: {
  onCode(code: string): void
}): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const isShortWindow = useIsShortWindow()
  const isLargeText = useIsLargeText()
  const [state, setState] = useState<ScannerState>("idle")

  function handleScan(text: string): void {
    const code = parsePairingLink(text)
    setState(code === null ? "foreign_code" : "idle")
    if (code !== null) onCode(code)
  }

  if (state === "scanning" || state === "foreign_code") {
    return (
      <>
        <View
          accessible
          role="img"
          aria-label={t("scanner.viewfinder")}
          style={styles.viewfinder}
        >
          <QrScanner onScan={handleScan} onError={() => setState("failed")} />
          <View style={[styles.target, { borderColor: theme.primary }]} />
        </View>
        {state === "foreign_code" && (
          <Banner
            tone="warning"
            icon="qr-code"
            title={t("scanner.foreignCode")}
          />
        )}
      </>
    )
  }

  return (
    <Card style={styles.card}>
      {state === "failed" ?
        <Banner tone="warning" icon="camera-off" title={t("scanner.failed")} />
      : <View style={styles.explanation}>
          {!isShortWindow && !isLargeText && (
            <IconTile icon="scan-qr-code" size="large" />
          )}
          <Text variant="caption" color="onSurfaceVariant" isCentered>
            {t("scanner.explanation")}
          </Text>
        </View>
      }
      <Button
        variant="secondary"
        icon="scan-line"
        label={t("scanner.start")}
        onPress={() => setState("scanning")}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.screen },
  explanation: { alignItems: "center", gap: SPACING.md },
  viewfinder: {
    aspectRatio: 5 / 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: MEDIA_COLORS.backdrop,
  },
  target: {
    height: "70%",
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: RADIUS.card,
  },
})
