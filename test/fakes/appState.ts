import mitt from "mitt"
import { AppState } from "react-native"

const events = mitt()

export function installFakeAppState() {
  events.all.clear()
  AppState.currentState = "active"
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) => {
      events.on(type, listener)
      return { remove: () => events.off(type, listener) }
    })
}

export function changeAppState(state) {
  AppState.currentState = state
  events.emit("change", state)
}

/** Android reports this under the notification shade, and stays "active". */
export function blurApp() {
  events.emit("blur")
}
