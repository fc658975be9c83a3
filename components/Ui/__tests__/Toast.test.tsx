import { launchApp, pressElement, runAndSettle } from "@/test/app"
import { screen } from "@testing-library/react-native"
import { showErrorMessage } from "../Toast"

test("a press hides a toast that has no action", async () => {
  await launchApp()
  await runAndSettle(() => showErrorMessage("Not saved"))
  await pressElement(screen.getByText("Not saved"))
  expect(screen.queryByText("Not saved")).toBeNull()
})
