import { create } from "zustand"

const usePushStore = create(() => ({ isActive: false }))

/** True once the server has this device's token and a gateway to send through. */
export const useIsPushActive = (): boolean =>
  usePushStore(({ isActive }) => isActive)

export function setPushActive(isActive: boolean): void {
  usePushStore.setState({ isActive })
}
