import { useEffect, useEffectEvent } from "react"
import { Platform } from "react-native"

/** In a browser, holding the space bar talks, unless a focused control uses that key. */
export function useTalkKey(
  isEnabled: boolean,
  onPress: () => void,
  onRelease: () => void,
): void {
  const handlePress = useEffectEvent(onPress)
  const handleRelease = useEffectEvent(onRelease)

  useEffect(() => {
    if (Platform.OS !== "web" || !isEnabled) return

    function handleKeyDown(event: KeyboardEvent): void {
      if (event.code !== "Space" || event.target !== document.body) return
      event.preventDefault()
      if (!event.repeat) handlePress()
    }
    function handleKeyUp(event: KeyboardEvent): void {
      if (event.code === "Space") handleRelease()
    }

    window.addEventListener("keydown", handleKeyDown)
    window.addEventListener("keyup", handleKeyUp)
    return () => {
      window.removeEventListener("keydown", handleKeyDown)
      window.removeEventListener("keyup", handleKeyUp)
    }
  }, [isEnabled])
}
