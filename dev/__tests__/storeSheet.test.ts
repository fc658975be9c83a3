import { Alert } from "react-native"
import { showStoreSheet } from "../storeSheet"

function openSheet() {
  const alert = jest.spyOn(Alert, "alert")
  const choice = showStoreSheet("premium_monthly")
  const [, , buttons, options] = alert.mock.lastCall
  return { choice, buttons, options }
}

test("resolves with the choice of the pressed button", async () => {
  const { choice, buttons } = openSheet()
  buttons.find(({ text }) => text === "Decline the card").onPress()
  expect(await choice).toBe("failed")
})

test("treats a dismissal as a cancellation", async () => {
  const { choice, options } = openSheet()
  options.onDismiss()
  expect(await choice).toBe("cancelled")
})
