import { useAlertSettings, useSetAlertToggle } from "@/api/alerts"
import type { EventType } from "@/api/schema"
import { EVENT_TYPES } from "@/components/Events/eventTypes"
import { Row, type RowProps } from "@/components/Ui/Row"
import { Skeleton } from "@/components/Ui/Skeleton"
import { SwitchRow } from "@/components/Ui/SwitchRow"
import { useErrorToast } from "@/components/Ui/Toast"
import { useIsDisconnected } from "@/components/Viewer/viewerContext"
import { RADIUS } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

interface AlertToggleRowProps extends Pick<RowProps, "description"> {
  eventType: EventType
  hasIconTile?: boolean
}

export function AlertToggleRow({
  eventType,
  description,
  hasIconTile,
}: AlertToggleRowProps): ReactElement {
  const { t } = useTranslation()
  const showErrorToast = useErrorToast()
  const isDisconnected = useIsDisconnected()
  const settings = useAlertSettings().data
  const setToggle = useSetAlertToggle()
  const { icon, tone, labelKey } = EVENT_TYPES[eventType]
  const rowProps = {
    icon,
    iconTone: hasIconTile ? tone : undefined,
    title: t(labelKey),
    description,
  }

  if (!settings) {
    return <Row {...rowProps} trailing={<Skeleton style={styles.skeleton} />} />
  }
  const pendingValue = setToggle.isPending ? setToggle.variables.enabled : null
  return (
    <SwitchRow
      {...rowProps}
      isOn={pendingValue ?? settings.enabledTypes.includes(eventType)}
      isDisabled={isDisconnected}
      onChange={(enabled) =>
        setToggle.mutate({ eventType, enabled }, { onError: showErrorToast })
      }
    />
  )
}

const styles = StyleSheet.create({
  skeleton: { width: 50, height: 30, borderRadius: RADIUS.full },
})
