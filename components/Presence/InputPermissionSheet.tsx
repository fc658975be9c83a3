import { Button } from "@/components/Ui/Button"
import { PermissionActions } from "@/components/Ui/PermissionActions"
import { Sheet } from "@/components/Ui/Sheet"
import {
  CaptureError,
  type CaptureFailureReason,
  type InputKind,
} from "@/media/captureTypes"
import { openInputDevice } from "@/media/inputDevice"
import { getPreference, updatePreferences } from "@/stores/preferences"
import { useMutation } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export interface InputRequest {
  kind: InputKind
  /** Undefined before the system has been asked. */
  failure?: CaptureFailureReason
  onApproved?(): void
}

const TEXT_KEYS = {
  microphone: {
    icon: "mic",
    allow: "permissions.microphone.allow",
    reason: "permissions.microphone.reason",
    denied: "permissions.microphone.denied",
    unavailable: "permissions.microphone.unavailable",
  },
  camera: {
    icon: "video",
    allow: "permissions.camera.allow",
    reason: "permissions.camera.reason",
    denied: "permissions.camera.denied",
    unavailable: "permissions.camera.unavailable",
  },
} as const

/** Opens the device once, which makes the system ask for its permission. */
async function approveInput(kind: InputKind): Promise<void> {
  const device = await openInputDevice(kind)
  device.close()
  updatePreferences({
    approvedInputs: [...new Set([...getPreference("approvedInputs"), kind])],
  })
}

interface InputPermissionSheetProps {
  request: InputRequest
  onChange(request: InputRequest | null): void
}

/** Explains the microphone or camera permission before the system asks, and after a failure. */
export function InputPermissionSheet({
  request,
  onChange,
}: InputPermissionSheetProps): ReactElement {
  const { t } = useTranslation()
  const { kind, failure } = request
  const keys = TEXT_KEYS[kind]
  const approval = useMutation({ mutationFn: approveInput })

  function requestApproval(): void {
    approval.mutate(kind, {
      onSuccess: () => {
        onChange(null)
        request.onApproved?.()
      },
      onError: (error) =>
        onChange({
          ...request,
          failure: error instanceof CaptureError ? error.reason : "unavailable",
        }),
    })
  }

  const title =
    failure === undefined ? t(keys.allow)
    : failure === "denied" ? t(keys.denied)
    : t(keys.unavailable)
  const description =
    failure === "insecure_context" ? t("permissions.insecure")
    : failure === "unavailable" ? t("permissions.inUse")
    : t(keys.reason)

  return (
    <Sheet
      isOpen
      onClose={() => onChange(null)}
      title={title}
      description={description}
    >
      {failure === "denied" && <PermissionActions onRetry={requestApproval} />}
      {(failure === undefined || failure === "unavailable") && (
        <Button
          icon={keys.icon}
          label={failure ? t("common.retry") : t("common.continue")}
          isLoading={approval.isPending}
          onPress={requestApproval}
        />
      )}
    </Sheet>
  )
}
