import ar from "@/locales/ar/common.json"
import de from "@/locales/de/common.json"
import {
  enterText,
  getButton,
  getHeading,
  launchApp,
  launchSignedIn,
  pressButton,
  pressControl,
  relaunchApp,
  server,
} from "@/test/app"
import { screen } from "@testing-library/react-native"
import { reloadAppAsync } from "expo"
import { I18nManager } from "react-native"

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  reloadAppAsync: jest.fn(),
}))

beforeEach(() => {
  I18nManager.isRTL = false
})

describe("from Sign-in", () => {
  beforeEach(async () => {
    await launchApp()
    await pressButton("Language")
  })

  test("lists 34 languages and selects the device's", () => {
    expect(screen.getAllByRole("radio")).toHaveLength(35)
    expect(screen.getByRole("radio", { name: "Same as device" })).toBeChecked()
  })

  test.each(["deutsch", "German"])("finds Deutsch by %s", async (query) => {
    await enterText("Search languages", query)
    expect(screen.getByRole("radio")).toHaveAccessibleName("Deutsch")
  })

  test("explains a search without a match", async () => {
    await enterText("Search languages", "Klingon")
    expect(getHeading("No language found")).toBeOnTheScreen()
  })

  test("applies a language at once, without a reload", async () => {
    await pressControl("radio", "Deutsch")
    await pressButton(de.common.back)
    expect(getButton(de.signIn.sendCode)).toBeOnTheScreen()
    expect(reloadAppAsync).not.toHaveBeenCalled()
  })

  test("keeps the language after a restart", async () => {
    await pressControl("radio", "Deutsch")
    await relaunchApp()
    expect(getButton(de.signIn.sendCode)).toBeOnTheScreen()
  })
})

describe("from Settings", () => {
  beforeEach(async () => {
    await launchSignedIn()
    await pressControl("tab", "Settings")
    await pressButton("Language, English")
  })

  test("stores the language on the server", async () => {
    await pressControl("radio", "Deutsch")
    expect(server.account.locale).toBe("de")
  })

  test("reloads for a change of direction and returns to the same screen and history", async () => {
    await pressControl("radio", "العربية")
    expect(reloadAppAsync).toHaveBeenCalledTimes(1)
    I18nManager.isRTL = true
    await relaunchApp()
    expect(getHeading(ar.language.title)).toBeOnTheScreen()
    await pressButton(ar.common.back)
    expect(getHeading(ar.settings.title)).toBeOnTheScreen()
  })
})
