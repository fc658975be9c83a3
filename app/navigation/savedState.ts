import { deviceStorage } from "@/stores/storage"
import type { InitialState } from "@react-navigation/native"

const STATE_KEY = "navigationStateBeforeReload"

/** Lets the app return to the same screen after a change of layout direction reloads it. */
export function saveNavigationState(state: object | undefined): void {
  if (state) deviceStorage.setItem(STATE_KEY, JSON.stringify(state))
}

/** Returns the saved state once. */
export function takeSavedNavigationState(): InitialState | undefined {
  const savedState = deviceStorage.getItem(STATE_KEY)
  deviceStorage.removeItem(STATE_KEY)
  return savedState === null ? undefined : JSON.parse(savedState)
}
