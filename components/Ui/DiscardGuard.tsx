import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ConfirmSheet } from "./ConfirmSheet"

/** Asks before the screen closes while `hasChanges`. To leave after a save, render it with false first. */
export function DiscardGuard({
  hasChanges,
}: {
  hasChanges: boolean
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  )
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))
  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t("discard.title")}
      description={t("discard.description")}
      confirmLabel={t("discard.confirm")}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  )
}
