import { cacheTalkback } from "@/api/account"
import { showToast } from "@/components/Ui/Toast"
import type { InputKind } from "@/media/captureTypes"
import { openInputDevice } from "@/media/inputDevice"
import { getPreference } from "@/stores/preferences"
import type { LiveSession } from "@/streaming/viewer/LiveSession"
import {
  Uplink,
  type FaceCamMode,
  type UplinkState,
} from "@/streaming/viewer/Uplink"
import { playWarningHaptic } from "@/utils/haptics"
import { createId } from "@/utils/ids"
import { useIsFocused } from "@react-navigation/native"
import { useQueryClient } from "@tanstack/react-query"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"
import type { InputRequest } from "./InputPermissionSheet"
import { subscribeToFocusLoss } from "@/services/focusLoss"

export interface Presence extends UplinkState {
  startTalk(): void
  stopTalk(): void
  startFaceCam(mode: FaceCamMode): void
  stopFaceCam(): void
  /** The permission to explain or to report as denied, if any. */
  inputRequest: InputRequest | null
  setInputRequest(inputRequest: InputRequest | null): void
}

/** Talk and Face Cam for one Session. Key the component by `session`. */
export function usePresence(session: LiveSession): Presence {
  const { t } = useTranslation()
  const queryClient = useQueryClient()
  const isFocused = useIsFocused()
  const [uplink] = useState(
    () => new Uplink({ openInputDevice, createId }, session),
  )
  const [inputRequest, setInputRequest] = useState<InputRequest | null>(null)

  // The microphone and camera are in use only while the controls that show it are on screen.
  useEffect(() => {
    if (isFocused) return uplink.attach()
  }, [uplink, isFocused])

  useEffect(
    () =>
      subscribeToFocusLoss((isHidden) => {
        uplink.stopTalk()
        if (isHidden) uplink.stopFaceCam()
      }),
    [uplink],
  )

  useEffect(() => {
    uplink.events.on("remainingSec", (remainingSec) =>
      cacheTalkback(queryClient, { remainingSec }),
    )
    uplink.events.on("talkRefused", (reason) => {
      playWarningHaptic()
      if (reason === "busy")
        showToast({ tone: "info", icon: "users", title: t("talk.busy") })
    })
    uplink.events.on("captureFailed", ({ kind, reason }) =>
      setInputRequest({ kind, failure: reason }),
    )
    return () => uplink.events.all.clear()
  }, [uplink, queryClient, t])

  /** Explains the permission first if the system is about to ask for it. */
  function startWithInput(
    kind: InputKind,
    start: () => void,
    onApproved?: () => void,
  ): void {
    if (getPreference("approvedInputs").includes(kind)) start()
    else setInputRequest({ kind, onApproved })
  }

  return {
    ...useStore(uplink.store),
    startTalk: () =>
      startWithInput("microphone", () => void uplink.startTalk()),
    stopTalk: () => uplink.stopTalk(),
    startFaceCam: (mode) => {
      const start = (): void => void uplink.startFaceCam(mode)
      startWithInput("camera", start, start)
    },
    stopFaceCam: () => uplink.stopFaceCam(),
    inputRequest,
    setInputRequest,
  }
}
