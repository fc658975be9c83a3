import { setFullScreen } from "@/media/fullScreen"
import { useIsPhoneLandscape } from "@/utils/theme"
import { useEffect, useState } from "react"

export interface FullScreen {
  isActive: boolean
  /** False when only the phone's rotation causes it; turning the phone then leaves it. */
  canToggle: boolean
  toggle(): void
}

export function useFullScreen(): FullScreen {
  const [isRequested, setRequested] = useState(false)
  const isPhoneLandscape = useIsPhoneLandscape()

  useEffect(() => {
    if (!isRequested) return
    void setFullScreen(true)
    return () => void setFullScreen(false)
  }, [isRequested])

  return {
    isActive: isRequested || isPhoneLandscape,
    canToggle: isRequested || !isPhoneLandscape,
    toggle: () => setRequested(!isRequested),
  }
}
