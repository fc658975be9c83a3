import { create } from "zustand"
import { persist } from "zustand/middleware"
import { accountStorage, createPersistStorage } from "./storage"

// Stored, because the registration outlasts a launch without a connection.
const usePushStore = create<{ isActive: boolean }>()(
  persist((): { isActive: boolean } => ({ isActive: false }), {
    name: "push",
    version: 1,
    storage: createPersistStorage(accountStorage),
  }),
)

/** True once the server has this device's token and a gateway to send through. */
export const useIsPushActive = (): boolean =>
  usePushStore(({ isActive }) => isActive)

export function setPushActive(isActive: boolean): void {
  usePushStore.setState({ isActive })
}

export function clearPushState(): void {
  setPushActive(false)
  usePushStore.persist.clearStorage()
}
