import { updatePreferences, usePreference } from "@/stores/preferences"
import { useState } from "react"

export interface LiveSound {
  isMuted: boolean
  /** True when the browser refused to play sound without a tap. */
  isBlocked: boolean
  toggleMuted(): void
  handlePlaybackBlocked(): void
}

export function useLiveSound(): LiveSound {
  const [isBlocked, setBlocked] = useState(false)
  const isMuted = usePreference("isMuted") || isBlocked
  return {
    isMuted,
    isBlocked,
    toggleMuted: () => {
      setBlocked(false)
      updatePreferences({ isMuted: !isMuted })
    },
    handlePlaybackBlocked: () => setBlocked(true),
  }
}
