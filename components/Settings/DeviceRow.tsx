import { useSignOutDevice } from "@/api/devices"
import type { SignedInDevice } from "@/api/schema"
import { PLATFORM_ICONS } from "@/components/Station/platformIcons"
import { ConfirmSheet } from "@/components/Ui/ConfirmSheet"
import { IconButton } from "@/components/Ui/IconButton"
import { Row } from "@/components/Ui/Row"
import { useSheet } from "@/components/Ui/Sheet"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { useNow } from "@/utils/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function DeviceRow({
  device,
}: {
  device: SignedInDevice
}): ReactElement {
  const { t } = useTranslation()
  const { formatRelativeTime } = useFormatters()
  const nowMs = useNow(30_000)
  const signOutDevice = useSignOutDevice()
  const { open, ...sheet } = useSheet()
  const { id, name, platform, current, lastSeenAt } = device

  function getDescription(): string {
    if (current) return t("settings.thisDevice")
    if (lastSeenAt === null) return t("status.online")
    const time = formatRelativeTime(Date.parse(lastSeenAt), nowMs)
    return t("account.lastSeen", { time })
  }

  return (
    <>
      <Row
        icon={PLATFORM_ICONS[platform]}
        iconTone={current ? "primary" : "neutral"}
        title={name}
        description={getDescription()}
        trailing={
          !current && (
            <IconButton
              icon="log-out"
              label={t("account.signOutNamed", { name })}
              onPress={() => {
                signOutDevice.reset()
                open()
              }}
            />
          )
        }
      />
      <ConfirmSheet
        {...sheet}
        title={t("account.signOutTitle", { name })}
        description={t("account.signOutDescription")}
        confirmLabel={t("settings.signOut")}
        isPending={signOutDevice.isPending}
        error={signOutDevice.error}
        onConfirm={() => signOutDevice.mutate(id)}
      />
    </>
  )
}
