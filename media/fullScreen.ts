import { lockAsync, OrientationLock } from "expo-screen-orientation"

/** Rejections are ignored: iPhone Safari has no Fullscreen API, and desktops cannot rotate. */
export async function setFullScreen(isFullScreen: boolean): Promise<void> {
  try {
    if (isFullScreen) {
      await document.documentElement.requestFullscreen()
      await lockAsync(OrientationLock.LANDSCAPE)
    } else if (document.fullscreenElement) {
      await document.exitFullscreen()
    }
  } catch {
    // The screen's own full-screen layout applies in either case.
  }
}
