import { AppState, Platform } from "react-native"

/** Calls `listener` when the app loses focus, with whether it is also out of sight. */
export function subscribeToFocusLoss(
  listener: (isHidden: boolean) => void,
): () => void {
  const subscriptions = [
    AppState.addEventListener("change", (state) => {
      if (state !== "active") listener(state === "background")
    }),
  ]
  // Android stays "active" under the notification shade.
  if (Platform.OS === "android") {
    subscriptions.push(AppState.addEventListener("blur", () => listener(false)))
  }
  return () => subscriptions.forEach((subscription) => subscription.remove())
}
