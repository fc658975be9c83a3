import { useEffect, useEffectEvent, type RefObject } from "react"
import { Platform, type View } from "react-native"

/** In a browser, listens to a view's element. Unlike React's, the listener can prevent scrolling. */
export function useBrowserEvent<Type extends "keydown" | "wheel">(
  viewRef: RefObject<View | null>,
  type: Type,
  onEvent: (event: HTMLElementEventMap[Type]) => void,
): void {
  const handleEvent = useEffectEvent(onEvent)

  useEffect(() => {
    if (Platform.OS !== "web") return
    const element = viewRef.current as unknown as HTMLElement
    const listener = (event: HTMLElementEventMap[Type]): void =>
      handleEvent(event)
    element.addEventListener(type, listener, { passive: false })
    return () => element.removeEventListener(type, listener)
  }, [viewRef, type])
}
