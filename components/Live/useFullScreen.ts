import { setFullScreen } from "@/media/fullScreen"
import { useEffect, useState } from "react"
import { useWindowDimensions } from "react-native"

/** Below this height, a landscape window is a phone on its side. */
const MAX_PHONE_LANDSCAPE_HEIGHT = 500

export interface FullScreen {
  isActive: boolean
  /** False when only the phone's rotation causes it; turning the phone then leaves it. */
  canToggle: boolean
  toggle(): void
}

export function useFullScreen(): FullScreen {
  const { width, height } = useWindowDimensions()
  const [isRequested, setRequested] = useState(false)
  const isPhoneLandscape = width > height && height < MAX_PHONE_LANDSCAPE_HEIGHT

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
