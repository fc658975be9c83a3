import {
  blurApp,
  changeAppState,
  installFakeAppState,
} from "@/test/fakes/appState"
import { Platform } from "react-native"
import { subscribeToFocusLoss } from "../focusLoss"

let listener
let unsubscribe

beforeEach(() => {
  installFakeAppState()
  listener = jest.fn()
  unsubscribe = subscribeToFocusLoss(listener)
})

test.each([
  ["active", []],
  ["inactive", [[false]]],
  ["background", [[true]]],
])("reports the state %s as %j", (state, expectedCalls) => {
  changeAppState(state)
  expect(listener.mock.calls).toEqual(expectedCalls)
})

test("reports a blur only on Android", () => {
  blurApp()
  expect(listener.mock.calls).toEqual(
    Platform.OS === "android" ? [[false]] : [],
  )
})

test("reports nothing after unsubscribing", () => {
  unsubscribe()
  changeAppState("background")
  blurApp()
  expect(listener).not.toHaveBeenCalled()
})
