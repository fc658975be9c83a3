import { lockAsync, OrientationLock } from "expo-screen-orientation"

export function setFullScreen(isFullScreen: boolean): Promise<void> {
  return lockAsync(
    isFullScreen ? OrientationLock.LANDSCAPE : OrientationLock.DEFAULT,
  )
}
