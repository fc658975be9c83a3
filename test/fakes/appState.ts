import { AppState } from "react-native"

const listeners = new Set()

export function installFakeAppState() {
  listeners.clear()
  AppState.currentState = "active"
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) => {
      if (type === "change") listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    })
}

export function changeAppState(state) {
  AppState.currentState = state
  for (const listener of [...listeners]) listener(state)
}
